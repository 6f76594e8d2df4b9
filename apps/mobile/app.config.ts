import type { ConfigContext, ExpoConfig } from 'expo/config';

import de from './src/locales/de.json';
import en from './src/locales/en.json';
import es from './src/locales/es.json';
import fr from './src/locales/fr.json';
import ja from './src/locales/ja.json';

function getPermissionPrompts(messages: Pick<typeof en, 'microphone'>): Record<string, string> {
  return { NSMicrophoneUsageDescription: messages.microphone.permissionPrompt };
}

/** Adds to app.json what comes from the environment and the locale files. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...getPermissionPrompts(en) } },
    extra: { ...config.extra, syncUrl: process.env.EXPO_PUBLIC_SYNC_URL },
    locales: Object.fromEntries(
      Object.entries({ en, fr, es, de, ja }).map(([language, messages]) => [
        language,
        { ios: getPermissionPrompts(messages) },
      ]),
    ),
  };
}
