import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new message. Live regions would do this on Android only. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
