import type { Settings } from '@upbow/shared/records';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { createFormatters, createTranslator, type Formatters, resolveLanguage } from '@/i18n';
import { createTheme, ThemeContext } from '@/theme';

import { useDevice, useStores } from './AppProvider';

const FormattersContext = createContext<Formatters | null>(null);

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { repository, settingsPreview } = useStores();
  const storedValue = useStore(repository.state, (data) => data.settings[name]);
  return useStore(settingsPreview, (preview) => preview[name]) ?? storedValue;
}

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters requires an AppearanceProvider ancestor');
  }
  return formatters;
}

/** Turns the theme, accent and language settings into a theme, a translator and formatters. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const deviceLocale = useMemo(() => device.getLocale(), [device]);
  const language = resolveLanguage(useSetting('language'), deviceLocale);
  const accent = useSetting('accent');
  const themePreference = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themePreference === 'system' ? systemScheme : themePreference;

  const theme = useMemo(() => createTheme(scheme, accent, language), [scheme, accent, language]);
  const translator = useMemo(() => createTranslator(language), [language]);
  const formatters = useMemo(
    () => createFormatters(language, deviceLocale, translator.t),
    [language, deviceLocale, translator],
  );

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={translator}>
        <FormattersContext value={formatters}>{children}</FormattersContext>
      </I18nextProvider>
    </ThemeContext>
  );
}
