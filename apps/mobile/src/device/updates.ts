import type { AppUpdates } from '@upbow/shared/device';

/** The app stores deliver updates on iOS and Android. */
export const updates: AppUpdates = { subscribe: () => () => undefined };
