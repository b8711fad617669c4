import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWatched } from '@/hooks/useStored';
import { createCell } from '@/utils/cell';

const DOUBLE_TAP_MS = 300;

const raised = createCell(false);

/** For a button that closes its screen, so that a second tap cannot land on the one beneath. */
export const ignoreSecondTap = () => raised.set(true);

/** Stands over every screen, and takes their taps for a moment after `ignoreSecondTap`. */
export function TapShield() {
  const up = useWatched(raised);
  useEffect(() => {
    if (!up) return;
    const timer = setTimeout(() => raised.set(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [up]);
  return up ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
