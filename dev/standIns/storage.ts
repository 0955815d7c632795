import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { KeyValueStorage } from '../../src/services/storage';

declare global {
  interface Window {
    /** Set by a browser test before the page loads, to start from a stored state. */
    initialStorageRows?: Record<string, string>;
  }
}

export const useStorageSwitches = create(() => ({ refusesWrites: false }));

const database = createAsyncStorage('trunkline');
const initialWrite = database.setMany(window.initialStorageRows ?? {});

function assertWritable() {
  if (useStorageSwitches.getState().refusesWrites) throw new Error('refusesWrites is true.');
}

/** AsyncStorage's own web build (IndexedDB), with a switch that simulates a full disk. */
export const devStorage: KeyValueStorage = {
  getAllKeys: () => initialWrite.then(() => database.getAllKeys()),
  getMany: keys => database.getMany(keys),
  async setMany(entries) {
    assertWritable();
    await database.setMany(entries);
  },
  async removeMany(keys) {
    assertWritable();
    await database.removeMany(keys);
  },
};
