import { DateField } from '@/components/ui/MomentFields';
import type { DateRange } from '@/types/date.types';
import { t } from '@/utils/i18n';

/** Two dates, in whichever order the user gives them. */
export function RangeFields({
  from,
  to,
  onChange,
}: DateRange & { onChange(part: Partial<DateRange>): void }) {
  return (
    <>
      <DateField
        label={t('tools.dates.from')}
        value={from}
        onChange={(date) => onChange({ from: date })}
      />
      <DateField
        label={t('tools.dates.to')}
        value={to}
        onChange={(date) => onChange({ to: date })}
      />
    </>
  );
}
