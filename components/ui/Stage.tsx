import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { Space } from '@/constants/theme/Metrics';

import { Sight } from './Sight';

/** Content that stays mounted while it is not shown, so that showing it renders nothing. */
export function Stage({ shown, children }: { shown: boolean; children: ReactNode }) {
  return (
    <View collapsable={false} aria-hidden={!shown} style={[styles.stage, !shown && styles.unseen]}>
      <Sight isShown={() => shown}>{children}</Sight>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: Space.lg },
  // Android keeps the views under `display: none`. A browser would throw its boxes away.
  unseen: Platform.select<ViewStyle>({
    web: { contentVisibility: 'hidden' } as ViewStyle,
    default: { display: 'none' },
  }),
});
