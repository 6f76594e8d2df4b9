import type { AppLifecycle } from '@upbow/shared/device';
import { AppState } from 'react-native';

export const lifecycle: AppLifecycle = {
  // iOS reports "inactive" under a permission prompt, while the app is still visible.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
