/** A KeyValueStorage whose rows and faults a test controls. */
export function createMemoryStorage(initialRows = {}) {
  const storage = {
    rows: new Map(Object.entries(initialRows)),
    refusesReads: false,
    refusesWrites: false,
    async getAllKeys() {
      return [...storage.rows.keys()];
    },
    async getMany(keys) {
      if (storage.refusesReads) throw new Error('refusesReads is true.');
      return Object.fromEntries(keys.map(key => [key, storage.rows.get(key) ?? null]));
    },
    async setMany(entries) {
      if (storage.refusesWrites) throw new Error('refusesWrites is true.');
      for (const [key, value] of Object.entries(entries)) storage.rows.set(key, value);
    },
    async removeMany(keys) {
      if (storage.refusesWrites) throw new Error('refusesWrites is true.');
      for (const key of keys) storage.rows.delete(key);
    },
  };
  return storage;
}
