import { Button } from '@/components/ui/Button';
import { yearOf } from '@/core/dates/civil';
import { withoutSpell, withSpell } from '@/core/days-off/ownDays';
import { useHolidays } from '@/hooks/useHolidays';
import { useStored } from '@/hooks/useStored';
import { ownDaysOffRecord } from '@/services/holidays/holidays.records';
import type { CivilDate } from '@/types/date.types';
import { t } from '@/utils/i18n';

/** Takes a home holiday out of the user's days off, or puts it back. Other days get no button. */
export function WorkButton({ date, holidayKey }: { date: CivilDate; holidayKey: string }) {
  const { mine } = useHolidays();
  const [, update] = useStored(ownDaysOffRecord);
  const holiday = mine
    .publicHolidays(yearOf(date))
    ?.find((other) => other.date === date && other.key === holidayKey);
  if (!holiday) return null;

  const { off } = mine.on(date);
  const spell = { from: date, to: date, off: false, name: holiday.name };
  return (
    <Button
      inline
      look="quiet"
      icon={off ? 'work-outline' : 'beach-access'}
      label={t(off ? 'holidays.own.work' : 'holidays.own.rest')}
      onPress={() => update((own) => (off ? withSpell : withoutSpell)(own, spell))}
    />
  );
}
