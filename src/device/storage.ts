import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/storage';

// The package's default export is the legacy store; this one has an atomic setMany.
export const phoneStorage: KeyValueStorage = createAsyncStorage('trunkline');
