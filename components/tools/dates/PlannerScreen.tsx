import { useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { addMonths, clampToCovered } from '@/core/dates/civil';
import { useSetting } from '@/hooks/useSetting';
import { useToday } from '@/hooks/useToday';
import { MARKET_DAYS } from '@/types/date.types';
import { t } from '@/utils/i18n';

import { BirthDay } from './BirthDay';
import { DateFinder, type Search } from './DateFinder';

const VIEWS = ['find', 'birth'] as const;
const SATURDAY = 6;
const MONTHS_AHEAD = 6;

export function PlannerScreen() {
  const today = useToday();
  const [[home]] = useSetting('countries');
  const [view, setView] = useState<(typeof VIEWS)[number]>('find');
  const [born, setBorn] = useState(today);
  const [search, setSearch] = useState<Search>(() => ({
    from: today,
    to: clampToCovered(addMonths(today, MONTHS_AHEAD)),
    weekdays: [SATURDAY],
    marketDays: MARKET_DAYS,
    place: home!,
    avoidHolidays: false,
  }));
  return (
    <Screen
      ownScrolling
      title={t('tools.planner.title')}
      toolbar={
        <Segments
          label={t('tools.planner.title')}
          options={VIEWS.map((value) => ({ value, label: t(`tools.planner.views.${value}`) }))}
          value={view}
          onChange={(next) => setView(next)}
        />
      }
    >
      {view === 'find' ? (
        <DateFinder search={search} change={(part) => setSearch((old) => ({ ...old, ...part }))} />
      ) : (
        <BirthDay date={born} onChange={setBorn} />
      )}
    </Screen>
  );
}
