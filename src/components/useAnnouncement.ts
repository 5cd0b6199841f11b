import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader read each new `text`. iOS has no live regions, and `Text` ignores `aria-live`. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
