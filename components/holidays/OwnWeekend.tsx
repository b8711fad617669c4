import { useState } from 'react';

import { weekdayOptions } from '@/components/day/dayOptions';
import { Button } from '@/components/ui/Button';
import { ToggleChips } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { OWN_LIMITS } from '@/core/days-off/ownDays';
import { useHolidays } from '@/hooks/useHolidays';
import { useWeekStart } from '@/hooks/useSetting';
import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { ownDaysOffRecord } from '@/services/holidays/holidays.records';
import type { Weekday } from '@/types/date.types';
import { t } from '@/utils/i18n';
import { toggled } from '@/utils/lists';

export function OwnWeekend() {
  const [own, update] = useStored(ownDaysOffRecord);
  const [refused, setRefused] = useState(false);
  const days = useHolidays().mine.weekendOn(useToday());

  function choose(weekend: Weekday[] | null) {
    const tooLong = !!weekend && weekend.length > OWN_LIMITS.weekendDays;
    setRefused(tooLong);
    if (!tooLong) void update((all) => ({ ...all, weekend }));
  }

  return (
    <Section title={t('holidays.own.weekend')}>
      <ToggleChips
        label={t('holidays.own.weekend')}
        options={weekdayOptions(useWeekStart())}
        values={days}
        onToggle={(day) => choose(toggled(days, day))}
      />
      <FieldError text={refused ? t('holidays.own.wholeWeek') : null} />
      {own.weekend && (
        <Button
          inline
          look="outline"
          label={t('holidays.own.countryWeekend')}
          onPress={() => choose(null)}
        />
      )}
    </Section>
  );
}
