import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@upbow/shared/device';

export function createStorage(name: string): KeyValueStorage {
  // Asks the browser not to evict the data. Firefox prompts, so this waits for a first click.
  if (window.isSecureContext) {
    window.addEventListener('click', () => void navigator.storage.persist(), {
      once: true,
      capture: true,
    });
  }
  return createAsyncStorage(name);
}
