import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

/** Figures of equal width, so that a ticking time does not shake. */
export function Digits(props: Omit<ComponentProps<typeof AppText>, 'style'>) {
  return <AppText variant="digits" numberOfLines={1} style={styles.even} {...props} />;
}

/** From ten hours on, the largest figures would not fit a dial or a narrow phone. */
export const variantFor = (digits: string) =>
  digits.length > '9:59:59'.length ? 'display' : 'digits';

const styles = StyleSheet.create({ even: { fontVariant: ['tabular-nums'] } });
