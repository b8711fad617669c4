import { Flag } from '@/components/countries/Flag';
import { HolidayBadges } from '@/components/holidays/HolidayBadges';
import { AppText } from '@/components/ui/AppText';
import { hasLargeText } from '@/components/ui/largeText';
import { Column, Row } from '@/components/ui/Layout';
import { useHolidays } from '@/hooks/useHolidays';
import type { CivilDate } from '@/types/date.types';
import { spoken, t } from '@/utils/i18n';

/** What sets a date apart at home: its public holiday, or a change to whether it is worked. */
export function HomeHoliday({ date }: { date: CivilDate }) {
  const book = useHolidays();
  const home = book.countries[0]?.code;
  const { reason, names } = book.mine.on(date);
  if (!home || reason === 'weekday' || reason === 'weekend') return null;

  const holidays = book
    .on(date)
    .filter(({ countryCode, dayOff }) => dayOff && countryCode === home);
  const title = spoken(...new Set([...holidays.map(({ name }) => name), ...names]));
  return (
    <Column gap="xs" accessible testID="home-holiday">
      <Row gap="row">
        {!hasLargeText() && <Flag code={home} variant="title" />}
        <Column grow gap="xxs">
          {!!title && <AppText variant="button">{title}</AppText>}
          <AppText variant="chip" ink="accent">
            {t(`holidays.reasons.${reason}`)}
          </AppText>
        </Column>
      </Row>
      <HolidayBadges holidays={holidays} />
    </Column>
  );
}
