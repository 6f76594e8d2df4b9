import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { MilestoneOverlay } from '@/components/milestones/MilestoneOverlay';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useTheme } from '@/theme';

import { useKeyedHistoryEntry } from './useKeyedHistoryEntry';

const SCREEN_ROUTES = [
  '(tabs)',
  'timer',
  'log',
  'sessions/[id]/index',
  'sessions/[id]/edit',
  'pieces/index',
  'pieces/[id]/index',
  'areas/index',
  'reminders/index',
  'sync',
  'journal',
  'report',
  'backup',
  'import',
  'about',
];

const SHEET_ROUTES = [
  'tuner',
  'metronome',
  'drone',
  'pieces/[id]/edit',
  'areas/[id]',
  'reminders/[id]',
  'reference-pitch',
  'add-device',
];

/** The sheet animates itself, over the screen that opened it. */
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack(): ReactNode {
  const isOnboarded = usePracticeData((data) => data.isOnboarded);
  const { colours, scheme } = useTheme();
  useKeyedHistoryEntry();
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
          {SCREEN_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {SHEET_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Screen name="join" />
        <Stack.Screen name="sync-server" options={SHEET_OPTIONS} />
      </Stack>
      <MilestoneOverlay />
    </ThemeProvider>
  );
}
