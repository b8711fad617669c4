import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type PointProp } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Size, Space } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';
import { useBottomClearance } from '@/hooks/useBottomClearance';

import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { StorageNotices } from './StorageNotices';

/** The page: safe areas, a width that suits tablets, and a top that does not scroll. */
export function Page({ top, children }: { top: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.column}>
        <View style={styles.top}>
          {top}
          <StorageNotices />
        </View>
        {children}
      </View>
    </View>
  );
}

/** The padding of scrolling content, for a screen that brings its own list. */
export function useContentPadding() {
  return {
    paddingHorizontal: Space.lg,
    paddingTop: Space.xs,
    paddingBottom: useBottomClearance() + Space.xl,
  };
}

const RevealContext = createContext<((view: View) => void) | null>(null);

/** The function that scrolls the surrounding `Sections` to one of its views. */
export const useReveal = () => use(RevealContext);

// Room for what stands above, such as the date, so that a view near the top causes no scroll.
const REVEAL_HEADROOM = 180;

/** Scrolling content, with a section's gap between its children. */
export function Sections({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [offset, setOffset] = useState<PointProp>();
  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_, top) => {
      const place = { x: 0, y: Math.max(0, top - REVEAL_HEADROOM) };
      // Android runs `scrollTo` before it mounts new rows, and would stop at the end of the old ones.
      if (Platform.OS === 'android') setOffset(place);
      else scroller.current?.scrollTo({ ...place, animated: false });
    });
  }, []);
  return (
    <ScrollView
      ref={scroller}
      contentOffset={offset}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    >
      <View ref={content} collapsable={false} style={[useContentPadding(), { gap: Space.xl }]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

export function PinnedFooter({ children }: { children: ReactNode }) {
  return (
    <View style={[useStyles().footer, { paddingBottom: useBottomClearance() + Space.md }]}>
      {children}
    </View>
  );
}

export interface ScreenProps extends HeaderProps {
  /** Stays under the header: a view switch or a search field. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** For a screen whose child is its own list. */
  ownScrolling?: boolean;
  children: ReactNode;
}

export function Screen({ toolbar, footer, ownScrolling, children, ...header }: ScreenProps) {
  return (
    <Page
      top={
        <>
          <ScreenHeader {...header} />
          {toolbar}
        </>
      }
    >
      {ownScrolling ? children : <Sections>{children}</Sections>}
      {footer && <PinnedFooter>{footer}</PinnedFooter>}
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: Size.contentWidth },
  top: { gap: Space.md, paddingHorizontal: Space.lg, paddingVertical: Space.md },
  footer: {
    gap: Space.sm,
    paddingHorizontal: Space.lg,
    paddingTop: Space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.hairline,
    backgroundColor: palette.page,
  },
}));
