import { useState, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { Space } from '@/constants/theme/Metrics';
import { useBottomClearance } from '@/hooks/useBottomClearance';

import { PinnedFooter, Screen, useContentPadding, type ScreenProps } from './Screen';

interface Props extends Omit<ScreenProps, 'ownScrolling'> {
  /** For scrolling to the first problem after a refused save. */
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen whose focused field and footer stay above the keyboard. */
export function FormScreen({ footer, scrollRef, children, ...screen }: Props) {
  const [footerHeight, setFooterHeight] = useState(0);
  const clearance = useBottomClearance();
  return (
    <Screen {...screen} ownScrolling>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + Space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useContentPadding(), { gap: Space.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: clearance }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <PinnedFooter>{footer}</PinnedFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
