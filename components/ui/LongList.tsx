import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused, useNavigation, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useContentPadding } from './Screen';

// Rows come and go under a header of controls, and following them would scroll the controls away.
const STAY_PUT = { disabled: true };

// In a browser a covered screen has no size, so every row would measure as empty and be drawn.
// A tab behind another keeps its size. A phone need not ask, and so redraws no list on a change of tab.
function useHasSizeInBrowser() {
  const isFocused = useIsFocused();
  const isTab = useNavigation().getState()?.type === 'tab';
  return (useSegments()[0] === '(tabs)' && isTab) || isFocused;
}
const useHasSize = Platform.OS === 'web' ? useHasSizeInBrowser : () => true;

const WhileSized = ({ children }: { children: ReactNode }) => (useHasSize() ? children : null);

/** A screen's content when it can be too long to draw whole. */
export function LongList<Item>(props: FlashListProps<Item>) {
  const padding = useContentPadding();
  return (
    <WhileSized>
      <FlashList
        contentContainerStyle={padding}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </WhileSized>
  );
}
