import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * expo-router stores a browser's first history entry without route keys, so going back to it would
 * remount every screen. Any update of the navigation state stores the entry again, with its keys.
 */
export function useKeyedHistoryEntry(): void {
  useEffect(() => {
    // The router accepts actions only after its own effects have run.
    const timeout = Platform.OS === 'web' ? setTimeout(() => router.setParams({})) : undefined;
    return () => clearTimeout(timeout);
  }, []);
}
