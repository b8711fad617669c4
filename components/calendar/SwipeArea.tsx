import { useMemo, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TURN_AT = 50;
const SLOP = 16;
const SETTLE = { duration: 250 };

/** Content that follows a sideways drag, and turns a page when let go far enough. */
export function SwipeArea({
  onSwipe,
  children,
}: {
  onSwipe(pages: number): void;
  children: ReactNode;
}) {
  const shift = useSharedValue(0);
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onUpdate(({ translationX }) => shift.set(translationX / 2))
        .onEnd(({ translationX }, completed) => {
          const pages =
            completed && Math.abs(translationX) >= TURN_AT ? -Math.sign(translationX) : 0;
          if (pages === 0) return shift.set(withTiming(0, SETTLE));
          scheduleOnRN(onSwipe, pages);
          shift.set(
            withSequence(withTiming(pages * TURN_AT, { duration: 0 }), withTiming(0, SETTLE))
          );
        }),
    [onSwipe, shift]
  );
  const moving = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(0.7, Math.abs(shift.get()) / (2 * TURN_AT)),
    transform: [{ translateX: shift.get() }],
  }));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View testID="calendar-page" style={moving}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
