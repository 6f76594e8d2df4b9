import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { MilestoneOverlay } from '@/components/milestones/MilestoneOverlay';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useTheme } from '@/theme';

/** The sheet animates itself, over the screen that opened it. */
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack(): ReactNode {
  const isOnboarded = usePracticeData((data) => data.isOnboarded);
  const { colours, scheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colours.page, card: colours.card },
    }),
    [colours, scheme],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="timer" />
          <Stack.Screen name="tuner" options={SHEET_OPTIONS} />
          <Stack.Screen name="log" />
          <Stack.Screen name="sessions/[id]/index" />
          <Stack.Screen name="sessions/[id]/edit" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <MilestoneOverlay />
    </ThemeProvider>
  );
}
