import { FlashList, type FlashListProps } from '@shopify/flash-list';

import { useContentPadding } from './Screen';

// Rows come and go under a header of controls, and following them would scroll the controls away.
const STAY_PUT = { disabled: true };

/** A screen's content when it can be too long to draw whole. */
export function LongList<Item>(props: FlashListProps<Item>) {
  const padding = useContentPadding();
  return (
    <FlashList
      contentContainerStyle={padding}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
