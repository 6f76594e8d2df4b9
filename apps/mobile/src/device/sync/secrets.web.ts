import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SecretStore } from '@upbow/shared/device';

/** Browsers have no secure store. The content security policy keeps other scripts away from this. */
const storage = createAsyncStorage('upbow-secrets');

export const secrets: SecretStore = {
  readSecret: () => storage.getItem('sync'),
  writeSecret: (value) => storage.setItem('sync', value),
};
