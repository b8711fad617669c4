import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether the user has asked the system for less motion. */
export function useCalmMotion(): boolean {
  const [calm, setCalm] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced && setCalm(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setCalm);
    return () => subscription.remove();
  }, []);
  return calm;
}
