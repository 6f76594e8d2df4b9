import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useIsSoundPlaying } from '@/components/sound/SoundPill';
import { useIsTimerRunning } from '@/hooks/useActiveTimer';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { useRuntime, useStores } from '@/providers';
import { FONT_ASSETS } from '@/theme';

import { MessageScreen } from './MessageScreen';

const BLOCKED_STATES = {
  'held-elsewhere': { key: 'otherTab', icon: 'tabs', actionKey: 'startup.otherTab.action' },
  'insecure-origin': { key: 'insecure', icon: 'lock', actionKey: null },
  'newer-format': { key: 'newerFormat', icon: 'update', actionKey: null },
  unavailable: { key: 'unavailable', icon: 'warning', actionKey: 'actions.retry' },
} as const;

export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const status = useStore(useStores().startup, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);
  const isSoundPlaying = useIsSoundPlaying();
  useKeepScreenAwake((useIsTimerRunning() || isSoundPlaying) && status === 'ready');

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (status === 'ready') {
    return children;
  }
  const { key, icon, actionKey } = BLOCKED_STATES[status];
  const restartApp = (): void => void runtime.start({ stealLock: true });
  return (
    <MessageScreen
      icon={icon}
      title={t(`startup.${key}.title`)}
      message={t(`startup.${key}.message`)}
      action={actionKey ? { label: t(actionKey), onPress: restartApp } : undefined}
    />
  );
}
