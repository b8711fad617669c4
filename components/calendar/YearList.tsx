import { useState } from 'react';

import { DateBlock } from '@/components/day/DateBlock';
import { FeastRow } from '@/components/holidays/FeastRow';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { civil, monthOf, yearOf } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { byFeast } from '@/core/days-off/feasts';
import { useHolidays } from '@/hooks/useHolidays';
import type { CivilDate } from '@/types/date.types';
import { t } from '@/utils/i18n';
import { groupBy, toggled } from '@/utils/lists';

/** With more rows than this, only the selected date's month starts open. */
const ROWS_SHOWN = 40;

/** What the heat grid shows, in words. */
export function YearList({ date }: { date: CivilDate }) {
  const [flipped, setFlipped] = useState<number[]>([]);
  const year = yearOf(date);
  const feasts = byFeast(
    useHolidays()
      .followedIn(year)
      .filter(({ dayOff }) => dayOff)
  );
  if (feasts.length === 0) {
    return (
      <AppText variant="note" ink="muted">
        {t('calendar.heat.nothing')}
      </AppText>
    );
  }

  return [...groupBy(feasts, ([holiday]) => monthOf(holiday.date))].map(([month, inMonth]) => {
    const startsOpen = feasts.length <= ROWS_SHOWN || month === monthOf(date);
    const open = startsOpen !== flipped.includes(month);
    const count = new Set(inMonth.map(([holiday]) => holiday.date)).size;
    return (
      <RowGroup key={month}>
        <ListRow
          title={formatDate(civil(year, month, 1), 'month')}
          detail={t('calendar.heat.count', { count })}
          aria-expanded={open}
          mark={<Icon name={open ? 'expand-less' : 'expand-more'} />}
          onPress={() => setFlipped(toggled(flipped, month))}
        />
        {open &&
          inMonth.map((feast, i) => (
            <FeastRow key={i} feast={feast} leading={<DateBlock date={feast[0].date} />} />
          ))}
      </RowGroup>
    );
  });
}
