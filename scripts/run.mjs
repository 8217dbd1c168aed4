// Runs a tool that imports the app's source, whose extensionless imports Node cannot follow by itself.
// Usage: node scripts/run.mjs [node flags] ENTRY [arguments]
import { spawnSync } from 'node:child_process';
import { buildSync } from 'esbuild';

const words = process.argv.slice(2);
const entryAt = words.findIndex(word => !word.startsWith('--'));
const outfile = `dist/tools/${words[entryAt].replace(/\W/g, '-')}.cjs`;

buildSync({
  entryPoints: [words[entryAt]],
  outfile,
  bundle: true,
  platform: 'node',
  external: ['playwright-core'],
});
process.exit(spawnSync(process.execPath, words.with(entryAt, outfile), { stdio: 'inherit' }).status ?? 1);
