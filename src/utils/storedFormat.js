import { isRecord, parseJson } from './json';

/**
 * JSON with a version. `migrations[0]` turns a value of version 1 into version 2, and so on, so the current version
 * is one more than their number. `decode` gives `{value}`, or `{problem}`, which is 'damaged' or 'newer'.
 */
export function createStoredFormat(migrations) {
  const currentVersion = migrations.length + 1;
  return {
    encode: value => JSON.stringify({ version: currentVersion, ...value }),
    decode(text) {
      const stored = parseJson(text);
      if (!isRecord(stored) || !Number.isInteger(stored.version) || stored.version < 1)
        return { problem: 'damaged' };
      const { version, ...value } = stored;
      if (version > currentVersion) return { problem: 'newer' };
      return { value: migrations.slice(version - 1).reduce((older, migrate) => migrate(older), value) };
    },
  };
}
