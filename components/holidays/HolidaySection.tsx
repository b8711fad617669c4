import { Fragment, type ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { ListedHoliday } from '@/core/days-off/daysOff.types';
import { byFeast, type Feast } from '@/core/days-off/feasts';
import { t } from '@/utils/i18n';

interface Props {
  /** Of one date. */
  holidays: readonly ListedHoliday[];
  renderRow(feast: Feast): ReactNode;
}

export function HolidaySection({ holidays, renderRow }: Props) {
  if (holidays.length === 0) return null;
  return (
    <Section title={t('holidays.section')} testID="day-holidays">
      <RowGroup>
        {byFeast(holidays).map((feast) => (
          <Fragment key={feast[0].key}>{renderRow(feast)}</Fragment>
        ))}
      </RowGroup>
    </Section>
  );
}
