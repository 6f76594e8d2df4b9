import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance } from 'react-native';

import { useSetting } from '@/providers';
import { useTheme } from '@/theme';

/** Applies the theme to what the system draws: status bar, window background and native dialogs. */
export function SystemChrome(): ReactNode {
  const { colours, scheme } = useTheme();
  const themePreference = useSetting('theme');

  useEffect(() => {
    Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [themePreference]);

  useEffect(() => {
    void setBackgroundColorAsync(colours.page);
  }, [colours.page]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
