import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/providers';

/** A tap that launches the app needs no handling, because the app starts on Today. */
export function useOpenTodayOnReminder(): void {
  const { reminderScheduler } = useDevice();
  useEffect(
    () =>
      reminderScheduler.subscribeToOpen(() => {
        if (router.canDismiss()) {
          router.dismissTo('/');
        } else {
          router.navigate('/');
        }
      }),
    [reminderScheduler],
  );
}
