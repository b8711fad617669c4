import { RowGroup } from '@/components/ui/Card';
import { DateField } from '@/components/ui/MomentFields';
import { Sections } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { addDays, isCovered } from '@/core/dates/civil';
import { formatDate, relativeDay } from '@/core/dates/format';
import { marketCycle, marketDayName } from '@/data/marketCycle';
import { useToday } from '@/hooks/useToday';
import { MARKET_DAYS, type CivilDate } from '@/types/date.types';
import { dotted, t } from '@/utils/i18n';

import { DateAnswer } from './Answer';
import { DateRow } from './DateRow';

export function BirthDay({ date, onChange }: { date: CivilDate; onChange(date: CivilDate): void }) {
  const today = useToday();
  const day = marketDayName(date);
  const wait = marketCycle.daysUntil(today, marketCycle.on(date));
  const coming = [0, 1, 2].map((weeks) => addDays(today, wait + weeks * MARKET_DAYS.length));
  return (
    <Sections>
      <DateAnswer date={date} caption={t('tools.planner.bornOn', { day })} />
      <DateField label={t('tools.planner.birthDate')} value={date} onChange={onChange} />
      <Section title={t('tools.planner.coming', { day })}>
        <RowGroup>
          {coming.filter(isCovered).map((next) => (
            <DateRow
              key={next}
              date={next}
              title={formatDate(next, 'full')}
              detail={dotted(day, relativeDay(next, today))}
            />
          ))}
        </RowGroup>
      </Section>
    </Sections>
  );
}
