import { createSerialQueue } from '../../utils/serialQueue';
import { encode } from './format';

/** Changes the cache's storage one step at a time. Each write is atomic. */
export function createWriter(storage, onWritten) {
  const enqueue = createSerialQueue();
  /** The newest value of each key that storage lacks, and which of those keys have failed to save. */
  const unsaved = new Map();
  const failed = new Set();

  async function save(keys) {
    const batch = keys.filter(key => unsaved.has(key)).map(key => [key, unsaved.get(key)]);
    try {
      if (batch.length > 0)
        await storage.setMany(Object.fromEntries(batch.map(([key, value]) => [key, encode(value)])));
    } catch {
      for (const [key] of batch) failed.add(key);
      return false;
    }
    for (const key of keys) failed.delete(key);
    for (const [key, value] of batch) if (unsaved.get(key) === value) unsaved.delete(key);
    return true;
  }

  return {
    /** Only once a write works are earlier failures tried again, one by one, so a full disk costs little. */
    write(entries) {
      if (entries.length === 0) return;
      for (const [key, value] of entries) unsaved.set(key, value);
      enqueue(async () => {
        let worked = await save(entries.map(([key]) => key));
        for (const key of [...failed]) worked &&= await save([key]);
        onWritten(worked);
      });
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
