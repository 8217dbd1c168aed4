// Checks the phone builds as far as they go without an SDK: autolinking, release bundles and Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';

const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const DEVELOPMENT_ONLY = /react-native-web|[\\/]standIn[\\/]|[\\/]preview[\\/]|\.web\.js$/;

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const sourcesOf = map => map.sources ?? map.sections.flatMap(section => sourcesOf(section.map));
const reactNative = (...words) =>
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...words], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const isNative = name =>
  existsSync(`node_modules/${name}/android`) &&
  readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec'));
const nativeLibraries = Object.keys(readJson('package.json').dependencies).filter(isNative);
const linked = JSON.parse(reactNative('config')).dependencies;

for (const platform of ['android', 'ios']) {
  const unlinked = nativeLibraries.filter(name => !linked[name]?.platforms[platform]);
  assert.deepEqual(unlinked, [], `Not autolinked on ${platform}`);

  const folder = `dist/${platform}`;
  const bundle = `${folder}/index.js`;
  mkdirSync(folder, { recursive: true });
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
    '--sourcemap-output',
    `${bundle}.map`,
    '--assets-dest',
    folder,
  );
  const leaked = sourcesOf(readJson(`${bundle}.map`)).filter(source =>
    DEVELOPMENT_ONLY.test(source.replace(process.cwd(), '')),
  );
  assert.deepEqual(leaked, [], `Development code is in the ${platform} bundle`);

  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-out', `${folder}/index.hbc`, bundle],
    { stdio: 'inherit' },
  );
  const megabytes = (statSync(`${folder}/index.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${nativeLibraries.length} native libraries linked, ${megabytes} MB of Hermes bytecode`,
  );
}
