import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { SightContext } from '@/context/SightContext';

/** Speaks new text on iOS, which has no live regions. */
export function useAnnouncement(text: string | null | undefined) {
  const isInSight = use(SightContext);
  useEffect(() => {
    if (text && Platform.OS === 'ios' && isInSight())
      AccessibilityInfo.announceForAccessibility(text);
  }, [text, isInSight]);
}
