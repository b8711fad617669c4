import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';

import { useContentPadding } from './Screen';

// Rows come and go under a header of controls, and following them would scroll the controls away.
const STAY_PUT = { disabled: true };

/** A screen's content when it can be too long to draw whole. */
export function LongList<Item>(props: FlashListProps<Item>) {
  const padding = useContentPadding();
  // In a browser a covered screen has no size, so every row would measure as empty and be drawn.
  if (!useIsFocused() && Platform.OS === 'web') return null;
  return (
    <FlashList
      contentContainerStyle={padding}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
