// Writes the app, through react-native-web, to dist/preview.
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import Metro from 'metro';

const require = createRequire(import.meta.url);
const FONT = 'MaterialDesignIcons.ttf';

mkdirSync('dist/preview', { recursive: true });
await Metro.runBuild(await Metro.loadConfig({ config: 'preview/metro.config.js' }), {
  entry: 'preview/entry.js',
  platform: 'web',
  dev: false,
  minify: !process.argv.includes('--readable'),
  out: 'dist/preview/app.js',
});
copyFileSync('preview/index.html', 'dist/preview/index.html');
copyFileSync(
  require.resolve(`@react-native-vector-icons/material-design-icons/fonts/${FONT}`),
  `dist/preview/${FONT}`,
);
console.log('Built dist/preview');
