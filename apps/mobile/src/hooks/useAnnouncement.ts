import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks `message` once it has been unchanged for `delayMs`. VoiceOver and TalkBack do not announce
 * the alert role.
 */
export function useAnnouncement(message: string | undefined, delayMs = 0): void {
  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timeout = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), delayMs);
    return () => clearTimeout(timeout);
  }, [message, delayMs]);
}
