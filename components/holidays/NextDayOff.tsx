import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Space } from '@/constants/theme/Metrics';
import { addDays } from '@/core/dates/civil';
import { relativeDay } from '@/core/dates/format';
import type { KeptHoliday, WorkCalendar } from '@/core/days-off/daysOff.types';
import { nextDayOff, nextPublicHoliday } from '@/core/days-off/upcoming';
import { useHolidays } from '@/hooks/useHolidays';
import { useDateLine } from '@/hooks/useMarketLabel';
import type { CivilDate } from '@/types/date.types';
import { dotted, spoken, t } from '@/utils/i18n';

import { reachOf } from './describe';

const marked = (name: string, estimated = false) =>
  estimated ? t('holidays.next.estimate', { name }) : name;

/** The next day off, with the next public holiday beneath it. */
export function NextDayOff({ calendar, today }: { calendar: WorkCalendar; today: CivilDate }) {
  const dateLine = useDateLine();
  const book = useHolidays();
  const dayOff = nextDayOff(calendar, today);
  // On a holiday the first line names it, so the second looks further.
  const from = calendar.on(today).reason === 'holiday' ? addDays(today, 1) : today;
  const { holiday, missingYear } = nextPublicHoliday(calendar, from);
  const noHoliday = missingYear
    ? t('holidays.next.notLoaded', { year: missingYear })
    : t('holidays.next.none');

  /** Someone who has chosen no region is told where the day is not kept. */
  function describe({ countryCode, date, key, name, estimated }: KeptHoliday) {
    const hasRegion = book.countries.some(({ code, region }) => code === countryCode && region);
    const listed = book.on(date).find((day) => day.countryCode === countryCode && day.key === key);
    return dotted(
      dateLine(date, 'short'),
      marked(name, estimated),
      !hasRegion && listed && reachOf(listed)
    );
  }

  return (
    <Card testID="next-day-off" style={styles.card}>
      {dayOff && (
        <Line
          icon="weekend"
          label={dotted(t('holidays.next.dayOff'), relativeDay(dayOff.date, today))}
          text={dotted(
            dateLine(dayOff.date, 'short'),
            marked(spoken(...dayOff.names), dayOff.estimated) ||
              t(`holidays.reasons.${dayOff.reason}`)
          )}
        />
      )}
      <Line
        icon="flag"
        label={dotted(t('holidays.next.holiday'), holiday && relativeDay(holiday.date, today))}
        text={holiday ? describe(holiday) : noHoliday}
      />
    </Card>
  );
}

function Line({ icon, label, text }: { icon: IconName; label: string; text: string }) {
  return (
    <Row gap="md">
      <Icon name={icon} ink="accent" />
      <Column grow style={styles.texts}>
        <AppText variant="meta" ink="muted">
          {label}
        </AppText>
        <AppText variant="chip">{text}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: Space.md, gap: Space.sm },
  texts: { gap: 0 },
});
