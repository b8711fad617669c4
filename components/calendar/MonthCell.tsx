import { memo } from 'react';
import { Dimensions, View } from 'react-native';

import { Flag } from '@/components/countries/Flag';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Radius, Space } from '@/constants/theme/Metrics';
import { TextStyles } from '@/constants/theme/TextStyles';
import { dayOf } from '@/core/dates/civil';
import { themedStyles } from '@/hooks/themedStyles';
import type { DayGlance } from '@/hooks/useDayGlance';
import type { CivilDate } from '@/types/date.types';
import { spoken, t } from '@/utils/i18n';

import { KindDot } from './KindDot';

/** Seven cells must fit across, so their text grows only this far. The spoken label has it all. */
export const GRID_TEXT_SCALE = 1.3;

const LINE = TextStyles.button.lineHeight;
const ROOM = 6;
const RING = 2;

/** A marked number is as wide as it is tall. It is its own circle, which spares each cell a view. */
const circle = () => ({
  width: 2 * ROOM + LINE * Math.min(Dimensions.get('window').fontScale, GRID_TEXT_SCALE),
});

interface Props {
  day: DayGlance;
  selected: boolean;
  isToday: boolean;
  /** It belongs to the month before or after. */
  outside: boolean;
  onSelect(date: CivilDate): void;
}

export const MonthCell = memo(function MonthCell({
  day,
  selected,
  isToday,
  outside,
  onSelect,
}: Props) {
  const styles = useStyles();
  const [dayOff] = day.daysOff;
  const rings = day.reminders.length > 0;
  // Between a flag and a bell there is room for two dots.
  const kinds = (dayOff || day.isOwnDayOff) && rings ? day.kinds.slice(0, 2) : day.kinds;
  return (
    <Tappable
      testID={`cell-${day.date}`}
      aria-label={spoken(
        day.spokenLabel,
        isToday && t('calendar.today'),
        selected && t('calendar.selected')
      )}
      onPress={() => onSelect(day.date)}
      style={styles.cell}
    >
      <AppText
        variant={outside ? 'body' : 'button'}
        ink={selected ? 'onFill' : outside ? 'muted' : 'text'}
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
        style={[
          styles.number,
          (selected || isToday) && [selected ? styles.selected : styles.today, circle()],
        ]}
      >
        {dayOf(day.date)}
      </AppText>
      {day.market && (
        <AppText variant="tiny" ink="muted" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
          {day.market}
        </AppText>
      )}
      <View style={[styles.dots, outside && styles.faded]}>
        {dayOff && <Flag code={dayOff.countryCode} variant="tiny" allowFontScaling={false} />}
        {!dayOff && day.isOwnDayOff && <Icon name="weekend" size="xs" ink="accent" />}
        {kinds.map((kind, place) => (
          <KindDot key={place} kind={kind} />
        ))}
        {rings && <Icon name="notifications" size="xs" ink="text" />}
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  cell: { flex: 1, minWidth: 0, alignItems: 'center' },
  number: {
    lineHeight: LINE,
    paddingVertical: ROOM,
    borderRadius: Radius.full,
    textAlign: 'center',
  },
  today: {
    paddingVertical: ROOM - RING,
    borderWidth: RING,
    borderColor: palette.tints.accent.solid,
  },
  selected: { backgroundColor: palette.fill, boxShadow: palette.glow },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.xxs,
    height: TextStyles.tiny.lineHeight,
  },
  faded: { opacity: 0.45 },
}));
