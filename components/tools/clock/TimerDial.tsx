import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SECOND_MS } from '@/constants/Durations';
import { usePalette } from '@/context/PaletteContext';
import { countdownDigits } from '@/core/clocks/digits';
import { timeLeft, type Timer } from '@/core/clocks/timer';
import { useTicks } from '@/hooks/useTicks';

import { Digits, variantFor } from './Digits';

const SIZE = 272;
const STROKE = 10;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const ROUND = 2 * Math.PI * RING.r;

/** What is left, as digits in a draining ring. Nothing outside it is drawn again on a tick. */
export function TimerDial({ timer }: { timer: Timer }) {
  const { inset, tints } = usePalette();
  const running = timer.state === 'running';
  const left = timeLeft(timer, useTicks(SECOND_MS, running ? timer.endsAt : null));
  const digits = countdownDigits(left);
  return (
    <View testID="dial" style={styles.dial}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={inset} />
          {left > 0 && (
            <Circle
              {...RING}
              stroke={tints[running ? 'accent' : 'neutral'].solid}
              strokeLinecap="round"
              strokeDasharray={[(ROUND * left) / timer.lengthMs, ROUND]}
            />
          )}
        </Svg>
      </View>
      <Digits role="timer" variant={variantFor(digits)}>
        {digits}
      </Digits>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
