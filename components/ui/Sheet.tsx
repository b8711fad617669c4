import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Radius, Size, Space } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';
import { t } from '@/utils/i18n';

import { AppText } from './AppText';
import { RoundButton } from './Button';
import { Overlay, type OverlayProps } from './Dialog';
import { PINNED_TEXT_SCALE } from './largeText';
import { Column, Row } from './Layout';

interface Props extends Omit<OverlayProps, 'onShow'> {
  /** Stays under the title, where the keyboard cannot cover it. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** For a sheet whose child is one of the library's own lists. */
  ownScrolling?: boolean;
}

const HEIGHTS = ['82%'];

/** A bottom sheet. Mount it to open it. */
export function Sheet({ title, onClose, toolbar, footer, ownScrolling, children }: Props) {
  const styles = useStyles();
  // The library makes room for the keyboard only for its own text input.
  const keyboard = useKeyboardState(({ height }) => height);
  const bottom = Math.max(useSafeAreaInsets().bottom, keyboard);
  const slide = useBottomSheetTimingConfigs({ duration: 220 });
  return (
    <Overlay title={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <BottomSheet
          snapPoints={HEIGHTS}
          enableDynamicSizing={false}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          animationConfigs={slide}
          onClose={onClose}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <View style={[styles.body, { paddingBottom: bottom }]} onAccessibilityEscape={onClose}>
            <Column style={styles.edge}>
              <View style={styles.handle} />
              <Row>
                <AppText
                  variant="heading"
                  role="heading"
                  maxFontSizeMultiplier={PINNED_TEXT_SCALE}
                  style={styles.body}
                >
                  {title}
                </AppText>
                <RoundButton icon="close" label={t('common.close')} onPress={() => onClose()} />
              </Row>
              {toolbar}
            </Column>
            {ownScrolling ? (
              children
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <Column gap="xl" style={styles.edge}>
                  {children}
                </Column>
              </BottomSheetScrollView>
            )}
            {footer && <Column style={styles.edge}>{footer}</Column>}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  root: {
    flex: 1,
    width: '100%',
    maxWidth: Size.contentWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    backgroundColor: palette.card,
  },
  body: { flex: 1 },
  edge: { paddingHorizontal: Space.lg, paddingVertical: Space.row },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: Radius.full,
    backgroundColor: palette.inputOutline,
  },
}));
