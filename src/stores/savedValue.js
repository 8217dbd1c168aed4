import { parseJson } from '../utils/json';
import { createSerialQueue } from '../utils/serialQueue';

const VERSION = 1;

/**
 * Something of the user's, under one key. `salvage(stored)` returns `{value, whole}`, with defaults in place of
 * what it cannot read. `onChange(value, problem)` reports null, 'read', 'damaged' or 'newer'.
 *
 * Nothing is written over a value that has not been read, and one that is not whole is copied aside in the
 * same atomic write that replaces it.
 */
export function createSavedValue({ storage, key, salvage, newId, onChange }) {
  const enqueue = createSerialQueue();
  let value = salvage(undefined).value;
  let problem = 'read';
  let unreadableText = null;

  async function read() {
    const text = await storage.getItem(key);
    const stored = parseJson(text);
    const salvaged = salvage(stored?.version === VERSION ? stored : undefined);
    value = salvaged.value;
    unreadableText = salvaged.whole ? null : text;
    if (unreadableText === null) problem = null;
    else problem = stored?.version > VERSION ? 'newer' : 'damaged';
    onChange(value, problem);
  }

  return {
    load: () => enqueue(() => read().catch(() => onChange(value, problem))),

    /** Saves `change(value)`, unless that is the same value. Rejects, changing nothing, if storage fails. */
    update: change =>
      enqueue(async () => {
        if (problem === 'read') await read();
        const next = change(value);
        if (next === value) return;
        await storage.setMany({
          ...(unreadableText !== null && { [`set-aside/${key}/${newId()}`]: unreadableText }),
          [key]: JSON.stringify({ version: VERSION, ...next }),
        });
        unreadableText = null;
        value = next;
        onChange(value, problem);
      }),
  };
}
