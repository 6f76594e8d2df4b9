import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useGoBack } from './useGoBack';

/**
 * While `isActive`, a reload needs a confirmation, and the browser's Back button acts as the app's
 * own. expo-router would handle it with a reset, which bypasses `usePreventRemove`.
 */
export function useBrowserExitGuard(isActive: boolean): void {
  const isFocused = useIsFocused();
  const goBack = useGoBack();

  const handleNavigate = useEffectEvent((event: NavigateEvent) => {
    if (
      isFocused &&
      event.userInitiated &&
      event.cancelable &&
      event.navigationType === 'traverse'
    ) {
      event.preventDefault();
      goBack();
    }
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener('navigate', (event) => handleNavigate(event), { signal });
    return () => controller.abort();
  }, [isActive]);
}
