const MAX_VALUE_BYTES = 2_000_000;

/**
 * AsyncStorage in memory, with a log of `reads` and `writes`. Like Android's, it refuses values over 2 MB.
 * Set `failReads` or `failWrites` to break it; `onChange` runs after each atomic change.
 */
export function createMemoryStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  const storage = {
    values,
    reads: [],
    writes: [],
    failReads: false,
    failWrites: false,
    onChange: () => {},
    contents: () => Object.fromEntries(values),

    async getMany(keys) {
      if (storage.failReads) throw new Error('Disk I/O error');
      storage.reads.push(...keys);
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    getItem: async key => (await storage.getMany([key]))[key],
    getAllKeys: async () => [...values.keys()],

    async setMany(batch) {
      if (storage.failWrites) throw new Error('Disk full');
      if (Object.values(batch).some(value => Buffer.byteLength(value) > MAX_VALUE_BYTES))
        throw new Error('Row too big');
      for (const [key, value] of Object.entries(batch)) values.set(key, value);
      storage.writes.push(...Object.keys(batch));
      storage.onChange();
    },
    async removeMany(keys) {
      if (storage.failWrites) throw new Error('Disk full');
      for (const key of keys) values.delete(key);
      storage.onChange();
    },
  };
  return storage;
}
