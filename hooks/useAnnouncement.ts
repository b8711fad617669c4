import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks new text on iOS, which has no live regions. */
export function useAnnouncement(text: string | null | undefined) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
