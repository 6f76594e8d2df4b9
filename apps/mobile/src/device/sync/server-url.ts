import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function getDefaultServerUrl(): string | null {
  const syncUrl = Constants.expoConfig?.extra?.syncUrl as string | undefined;
  // Set by `npm run dev`, which runs the server on the same computer as the bundler.
  const syncPort = process.env.EXPO_PUBLIC_SYNC_PORT;
  const isWeb = Platform.OS === 'web';
  if (syncUrl) {
    return syncUrl;
  }
  if (syncPort) {
    const bundlerUrl = isWeb ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
    return `http://${new URL(bundlerUrl).hostname}:${syncPort}`;
  }
  return isWeb ? window.location.origin : null;
}
