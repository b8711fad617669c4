import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Space } from '@/constants/theme/Metrics';
import { stopwatchDigits } from '@/core/clocks/digits';
import { elapsed, lapsOf, MAX_LAPS, type Lap, type Stopwatch } from '@/core/clocks/stopwatch';
import { useStopwatch } from '@/hooks/useStopwatch';
import { useTicks } from '@/hooks/useTicks';
import { t } from '@/utils/i18n';

import { CardList } from '../CardList';
import { ControlPair } from './ControlPair';
import { Digits, variantFor } from './Digits';

// Easy on a slow phone, and not a round number, so that the last digit takes every value.
const TICK_MS = 70;

export function StopwatchView() {
  const { watch, run, pause, lap, reset } = useStopwatch();
  const laps = useMemo(() => lapsOf(watch.laps), [watch.laps]);
  const running = watch.since !== null;
  const paused = !running && (watch.countedMs > 0 || laps.length > 0);
  const full = laps.length >= MAX_LAPS;
  return (
    <CardList
      items={laps}
      keyOf={({ number }) => String(number)}
      row={(item) => <LapRow {...item} />}
    >
      <Reading watch={watch} />
      <ControlPair
        second={
          paused
            ? { label: t('tools.stopwatch.reset'), onPress: reset }
            : { label: t('tools.stopwatch.lap'), onPress: lap, disabled: !running || full }
        }
        main={
          running
            ? { icon: 'pause', label: t('tools.clock.pause'), onPress: pause }
            : {
                icon: 'play-arrow',
                label: t(`tools.clock.${paused ? 'resume' : 'start'}`),
                onPress: run,
              }
        }
      />
      {full && <Notice text={t('tools.stopwatch.full', { max: MAX_LAPS })} />}
    </CardList>
  );
}

function Reading({ watch }: { watch: Stopwatch }) {
  const digits = stopwatchDigits(elapsed(watch, useTicks(TICK_MS, watch.since)));
  const whole = digits.slice(0, digits.indexOf('.'));
  return (
    <View testID="dial" style={styles.reading}>
      <Digits role="timer" center variant={variantFor(whole)}>
        {whole}
        <Digits variant="title" ink="accent">
          {digits.slice(whole.length)}
        </Digits>
      </Digits>
    </View>
  );
}

function LapRow({ number, lengthMs, totalMs, mark }: Lap) {
  return (
    <ListRow
      testID="lap"
      title={t('tools.stopwatch.lapNumber', { number })}
      detail={t('tools.stopwatch.total', { time: stopwatchDigits(totalMs) })}
      mark={
        <Column gap="xxs" style={styles.end}>
          <Digits variant="heading">{stopwatchDigits(lengthMs)}</Digits>
          {mark && (
            <Row>
              <Badge
                label={t(`tools.stopwatch.${mark}`)}
                tint={mark === 'fastest' ? 'success' : 'danger'}
              />
            </Row>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  reading: { paddingVertical: Space.xxl },
  end: { alignItems: 'flex-end' },
});
