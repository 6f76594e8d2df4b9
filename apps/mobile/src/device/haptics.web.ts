import type { HapticEffect } from '@upbow/shared/device';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** The Vibration API is too coarse for presses, and logs an error before the first user gesture. */
export function playHaptic(effect: HapticEffect): void {
  if (effect === 'success' && navigator.userActivation.hasBeenActive) {
    void notificationAsync(NotificationFeedbackType.Success);
  }
}
