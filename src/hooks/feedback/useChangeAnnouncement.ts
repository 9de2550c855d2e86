import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `text` after each change, but not on mount. This
 * replaces `aria-live`, which iOS ignores, as does a `Text` on Android.
 */
export function useChangeAnnouncement(text: string): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) {
      previousText.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
