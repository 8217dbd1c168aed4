const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

/** The folders that each folder of src may import. */
const MAY_IMPORT = {
  router: ['pages', 'stores', 'components', 'utils'],
  pages: ['stores', 'components', 'utils'],
  stores: ['api', 'utils'],
  components: ['utils'],
  api: ['utils'],
  utils: [],
};
const NO_REACT = ['api', 'utils'];

const importDirections = Object.entries(MAY_IMPORT).map(([folder, allowed]) => {
  const barred = Object.keys(MAY_IMPORT).filter(other => other !== folder && !allowed.includes(other));
  const patterns = [
    {
      regex: `^(\\.\\./)+(${[...barred, 'preview', 'test', 'bench'].join('|')})/`,
      message: 'Imports run one way: see docs/architecture.md.',
    },
    { regex: '^dayjs/plugin/timezone', message: 'Wrong on Hermes: use utils/ukTime.' },
    ...(NO_REACT.includes(folder)
      ? [{ regex: '^@?(react|zustand)', message: `${folder} has no React or state.` }]
      : []),
  ];
  return {
    files: [`src/${folder}/**/*.{js,jsx}`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

const NOT_ON_HERMES = [
  'toSorted',
  'groupBy',
  'fromAsync',
  'tz',
  'toLocaleString',
  'toLocaleDateString',
  'toLocaleTimeString',
];

module.exports = [
  { ignores: ['dist', 'android', 'ios', 'coverage', 'vendor'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { eqeqeq: 'error', 'prefer-const': 'error' },
  },
  {
    files: ['App.jsx', 'src/**/*.{js,jsx}'],
    ignores: ['**/*.test.*'],
    ...reactHooks.configs.flat.recommended,
    languageOptions: {
      globals: Object.fromEntries(
        ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'AbortController', 'console'].map(
          name => [name, 'readonly'],
        ),
      ),
    },
    rules: {
      ...reactHooks.configs.flat.recommended.rules,
      'no-restricted-globals': ['error', { name: 'Intl', message: 'Incomplete on Hermes.' }],
      'no-restricted-properties': [
        'error',
        ...NOT_ON_HERMES.map(property => ({ property, message: 'Missing or unreliable on Hermes.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.object.name="Math"] > SpreadElement',
          message: 'A long series overflows the stack: loop instead.',
        },
      ],
    },
  },
  ...importDirections,
  {
    files: ['**/*.web.js', 'preview/entry.js', 'e2e/**', 'bench/{screens,steps}.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['*.config.js', '{preview,scripts,bench,e2e,test}/**', '**/*.test.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**', '**/*.test.*'], languageOptions: { globals: globals.jest } },
];
