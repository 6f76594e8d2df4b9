import type { HapticEffect } from '@upbow/shared/device';
import * as Haptics from 'expo-haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(effect: HapticEffect): void {
  // Rejects on hardware without a vibration motor.
  EFFECTS[effect]().catch(() => undefined);
}
