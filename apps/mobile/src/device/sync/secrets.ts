import type { SecretStore } from '@upbow/shared/device';
import * as SecureStore from 'expo-secure-store';

const KEY = 'upbow.sync';

/** Keeps the secret out of backups, where it would give two devices one identity. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  readSecret: () => SecureStore.getItemAsync(KEY, OPTIONS),
  writeSecret: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
};
