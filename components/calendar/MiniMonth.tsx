import { memo, useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { Space } from '@/constants/theme/Metrics';
import { dayOf, monthOf } from '@/core/dates/civil';
import { formatDate, weekdayName } from '@/core/dates/format';
import { weekdaysFrom, weeksOfMonth } from '@/core/dates/ranges';
import type { Heat } from '@/core/days-off/heat';
import { themedStyles } from '@/hooks/themedStyles';
import type { CivilDate, Weekday } from '@/types/date.types';

import { useHeatStyles } from './HeatLegend';

const ROW_HEIGHT = 22;

interface Props {
  first: CivilDate;
  weekStart: Weekday;
  /** Null unless the date is in this month, so that the other months need not render. */
  selected: CivilDate | null;
  today: CivilDate | null;
  /** The whole year's. */
  heat: ReadonlyMap<CivilDate, Heat>;
  spokenLabel: string;
  onSelect(date: CivilDate): void;
}

/**
 * One month of the Year view. It is seven columns of text and one control that works out which
 * date was touched: 365 separate controls take most of a second to draw on a cheap phone.
 */
export const MiniMonth = memo(function MiniMonth({
  first,
  weekStart,
  selected,
  today,
  heat,
  spokenLabel,
  onSelect,
}: Props) {
  const styles = useStyles();
  const heatStyles = useHeatStyles();
  const width = useRef(0);
  const touched = useRef<CivilDate | null>(null);
  const weeks = weeksOfMonth(first, weekStart).map((week) =>
    week.map((date) => (monthOf(date) === monthOf(first) ? date : null))
  );
  const slots = weeks.flat();

  function noteTouch({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    touched.current =
      weeks[Math.floor(locationY / ROW_HEIGHT) - 1]?.[
        Math.floor((7 * locationX) / width.current)
      ] ?? null;
  }

  // A keyboard or screen reader presses without a touch, and gets the first of the month.
  function choose() {
    onSelect(touched.current ?? first);
    touched.current = null;
  }

  function placeOf(date: CivilDate) {
    const slot = slots.indexOf(date);
    return {
      left: `${((slot % 7) * 100) / 7}%`,
      top: (Math.floor(slot / 7) + 1) * ROW_HEIGHT,
    } as const;
  }

  return (
    <View style={styles.month}>
      <AppText aria-hidden variant="row" ink={today ? 'accent' : 'text'} style={styles.name}>
        {formatDate(first, 'monthShort')}
      </AppText>
      <Tappable
        testID={`mini-${first}`}
        aria-label={spokenLabel}
        onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
        onPressIn={noteTouch}
        onPress={choose}
      >
        <View aria-hidden style={styles.grid}>
          {slots.map((date) => {
            const level = date && heat.get(date);
            return (
              level && (
                <View
                  key={date}
                  testID={`heat-${date}`}
                  style={[styles.mark, styles.heat, heatStyles[level], placeOf(date)]}
                />
              )
            );
          })}
          {today && <View style={[styles.mark, styles.today, placeOf(today)]} />}
          {selected && selected !== today && (
            <View style={[styles.mark, styles.selected, placeOf(selected)]} />
          )}
          {weekdaysFrom(weekStart).map((weekday, column) => (
            <AppText
              key={weekday}
              variant="tiny"
              center
              allowFontScaling={false}
              style={styles.column}
            >
              {[
                weekdayName(weekday, 'weekdayInitial'),
                ...weeks.map(({ [column]: date }) => (date ? dayOf(date) : '')),
              ].join('\n')}
            </AppText>
          ))}
        </View>
      </Tappable>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  month: { width: '47%' },
  name: { paddingLeft: Space.xs },
  grid: { flexDirection: 'row', pointerEvents: 'none' },
  column: { flex: 1, lineHeight: ROW_HEIGHT, includeFontPadding: false },
  mark: {
    position: 'absolute',
    width: `${100 / 7}%`,
    height: ROW_HEIGHT,
    borderRadius: ROW_HEIGHT / 3,
  },
  heat: { borderWidth: 1, borderColor: palette.page },
  today: { borderWidth: 2, borderColor: palette.tints.accent.text },
  selected: { borderWidth: 2, borderColor: palette.text },
}));
