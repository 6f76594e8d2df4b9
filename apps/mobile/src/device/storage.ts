import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@upbow/shared/device';

/** A named store has no size cap, unlike AsyncStorage's default export. */
export function createStorage(name: string): KeyValueStorage {
  return createAsyncStorage(name);
}
