import { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

import { useCalmMotion } from '@/hooks/useCalmMotion';

/** A stack whose screens draw their own headers, and fade in for those who want less motion. */
export function PlainStack(props: ComponentProps<typeof Stack>) {
  const animation = useCalmMotion() ? 'fade' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }} {...props} />;
}
