import type { AppUpdates } from '@upbow/shared/device';
import { Workbox } from 'workbox-window';

export const updates: AppUpdates = {
  subscribe(onReady) {
    // Only the production build has a service worker, and some private windows allow none.
    if (__DEV__ || !('serviceWorker' in navigator)) {
      return () => undefined;
    }
    const workbox = new Workbox('/sw.js');
    const announceUpdate = (): void =>
      onReady(() => {
        workbox.addEventListener('controlling', () => window.location.reload());
        workbox.messageSkipWaiting();
      });

    workbox.addEventListener('waiting', announceUpdate);
    // Fails offline, where the installed worker remains active.
    workbox.register().catch(() => undefined);
    return () => workbox.removeEventListener('waiting', announceUpdate);
  },
};
