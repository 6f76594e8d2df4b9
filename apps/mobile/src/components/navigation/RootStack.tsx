import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { MilestoneOverlay } from '@/components/milestones/MilestoneOverlay';
import { ToastOutlet } from '@/components/shell/ToastOutlet';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useTheme } from '@/theme';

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
          <Stack.Screen name="log" />
          <Stack.Screen name="sessions/[id]/index" />
          <Stack.Screen name="sessions/[id]/edit" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ToastOutlet />
      <MilestoneOverlay />
    </ThemeProvider>
  );
}
