import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Radius, Size, Space } from '@/constants/theme/Metrics';
import { ToastContext, type ToastMessage } from '@/context/ToastContext';
import { themedStyles } from '@/hooks/themedStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCalmMotion } from '@/hooks/useCalmMotion';

import { AppText } from './AppText';
import { Button } from './Button';
import { hasLargeText } from './largeText';
import { LIVE_REGION } from './speech';

/** Enough for the tab bar with a pinned footer above it. */
const CLEARANCE = 140;
const STAY_MS = 6000;
// Reaching Undo takes longer by swiping through a screen.
const SCREEN_READER_STAY_MS = 20_000;

export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [toast, setToast] = useState<(ToastMessage & { stay: number }) | null>(null);
  const [left] = useState(() => new Animated.Value(1));
  const bottom = useSafeAreaInsets().bottom + CLEARANCE;
  const calm = useCalmMotion();
  useAnnouncement(toast?.text);

  const show = useCallback(async (message: ToastMessage) => {
    // A browser cannot tell, and always answers yes.
    const listening = Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());
    setToast({ ...message, stay: listening ? SCREEN_READER_STAY_MS : STAY_MS });
  }, []);

  useEffect(() => {
    if (!toast) return;
    left.setValue(1);
    const drain = Animated.timing(left, {
      toValue: 0,
      duration: toast.stay,
      easing: Easing.linear,
      isInteraction: false,
      useNativeDriver: Platform.OS !== 'web',
    });
    if (!calm) drain.start();
    const timer = setTimeout(() => setToast(null), toast.stay);
    return () => {
      drain.stop();
      clearTimeout(timer);
    };
  }, [toast, left, calm]);

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" {...LIVE_REGION} style={[styles.dock, { bottom }]}>
        {toast && (
          <View testID="toast" style={[styles.toast, hasLargeText() && styles.stacked]}>
            <AppText variant="label" numberOfLines={4} style={styles.text}>
              {toast.text}
            </AppText>
            {toast.action && (
              <Button
                inline
                look="plain"
                label={toast.action.label}
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              />
            )}
            {!calm && <Animated.View style={[styles.bar, { transform: [{ scaleX: left }] }]} />}
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    position: 'absolute',
    left: Space.lg,
    right: Space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: Size.dialogWidth,
    minHeight: Size.input,
    paddingLeft: Space.lg,
    paddingRight: Space.xs,
    overflow: 'hidden',
    borderRadius: Radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.dark ? palette.inset : palette.card,
    boxShadow: palette.shadow,
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: Space.md },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    transformOrigin: 'left',
    backgroundColor: palette.tints.accent.solid,
  },
}));
