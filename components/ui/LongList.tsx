import { FlashList, type FlashListProps } from '@shopify/flash-list';

import { useWhenIdle } from '@/hooks/useWhenIdle';

import { useContentPadding } from './Screen';

// Rows come and go under a header of controls, and following them would scroll the controls away.
const STAY_PUT = { disabled: true };
const DRAW_DISTANCE = 250;

/** A screen's content when it can be too long to draw whole. */
export function LongList<Item>({ drawDistance = DRAW_DISTANCE, ...props }: FlashListProps<Item>) {
  const padding = useContentPadding();
  // The list would draw its spare rows too before it showed any.
  const isSettled = useWhenIdle(true);
  return (
    <FlashList
      contentContainerStyle={padding}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      drawDistance={isSettled ? drawDistance : 0}
      {...props}
    />
  );
}
