import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

/** Figures of equal width, so that a ticking time does not shake. */
export function Digits(props: Omit<ComponentProps<typeof AppText>, 'style'>) {
  return <AppText variant="digits" numberOfLines={1} style={styles.even} {...props} />;
}

const styles = StyleSheet.create({ even: { fontVariant: ['tabular-nums'] } });
