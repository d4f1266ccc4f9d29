import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` on a phone whenever it changes. A browser needs `aria-live` on the text instead. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
