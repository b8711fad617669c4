import { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

import { withSight } from '@/components/ui/Sight';
import { usePalette } from '@/context/PaletteContext';
import { useCalmMotion } from '@/hooks/useCalmMotion';

/** A stack whose screens draw their own headers, and fade in for those who want less motion. */
export function PlainStack(props: ComponentProps<typeof Stack>) {
  const animation = useCalmMotion() ? 'fade' : 'default';
  // As a phone does, a browser then keeps the screens beneath laid out, where they were scrolled to.
  const overLast = {
    presentation: 'transparentModal',
    contentStyle: { backgroundColor: usePalette().page },
  } as const;
  return (
    <Stack
      screenLayout={withSight}
      screenOptions={{ headerShown: false, animation, ...(Platform.OS === 'web' && overLast) }}
      {...props}
    />
  );
}
