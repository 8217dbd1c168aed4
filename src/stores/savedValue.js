import { createSerialQueue } from '../utils/serialQueue';
import { createStoredFormat } from '../utils/storedFormat';

/**
 * Something of the user's, under one key. `salvage(stored)` returns `{value, intact}`, with defaults in place of
 * what it cannot read; `migrations` are as in utils/storedFormat.js.
 * `onChange(value, problem)` reports null, 'read', 'damaged' or 'newer'.
 *
 * Nothing is written over a value that has not been read, and one that is not intact is copied aside in the
 * same atomic write that replaces it.
 */
export function createSavedValue({ storage, key, migrations, salvage, newId, onChange }) {
  const format = createStoredFormat(migrations);
  const enqueue = createSerialQueue();
  let value = salvage({}).value;
  let problem = 'read';
  let unreadableText = null;

  async function read() {
    const text = await storage.getItem(key);
    const stored = text === null ? { value: {} } : format.decode(text);
    const salvaged = salvage(stored.value ?? {});
    value = salvaged.value;
    problem = stored.problem ?? (salvaged.intact ? null : 'damaged');
    unreadableText = problem && text;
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
          [key]: format.encode(next),
        });
        unreadableText = null;
        value = next;
        onChange(value, problem);
      }),
  };
}
