import { createSerialQueue } from '../../utils/serialQueue';
import { encode } from './format';

/**
 * Changes the cache's storage one step at a time. Values that fail to save go out with the next write, in the
 * same atomic batch, so that a stored status never runs ahead of its chunks.
 */
export function createWriter(storage, onWritten) {
  const enqueue = createSerialQueue();
  const unsaved = new Map();

  async function flush() {
    const batch = [...unsaved];
    if (batch.length === 0) return;
    try {
      await storage.setMany(Object.fromEntries(batch.map(([key, value]) => [key, encode(value)])));
    } catch {
      onWritten(false);
      return;
    }
    for (const [key, value] of batch) if (unsaved.get(key) === value) unsaved.delete(key);
    onWritten(true);
  }

  return {
    write(entries) {
      for (const [key, value] of entries) unsaved.set(key, value);
      enqueue(flush);
    },
    remove(isDoomed) {
      for (const key of [...unsaved.keys()]) if (isDoomed(key)) unsaved.delete(key);
      return enqueue(async () => {
        const keys = (await storage.getAllKeys()).filter(isDoomed);
        if (keys.length > 0) await storage.removeMany(keys);
      });
    },
  };
}
