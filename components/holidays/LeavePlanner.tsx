import { useMemo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { longestBreak, planLeave } from '@/core/days-off/leave';
import { bookableIn } from '@/core/days-off/years';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/utils/i18n';

import { BreakList } from './BreakList';
import type { PeriodProps } from './holidays.types';
import { LeaveDaysField } from './LeaveDaysField';

interface Props extends PeriodProps {
  leaveDays: number;
  onChange(leaveDays: number): void;
}

export function LeavePlanner({ calendar, year, today, leaveDays, onChange }: Props) {
  const { plan, longest } = useMemo(() => {
    const range = bookableIn(year, today);
    return {
      plan: planLeave(calendar, range, leaveDays),
      longest: longestBreak(calendar, range, leaveDays),
    };
  }, [calendar, year, today, leaveDays]);
  const total = t('holidays.leave.total', {
    count: plan.reduce((sum, { leave }) => sum + leave.length, 0),
    length: plan.reduce((sum, { length }) => sum + length, 0),
  });
  useAnnouncement(plan.length > 0 ? total : null);

  if (!longest) {
    return (
      <EmptyState
        icon="event-busy"
        title={t('holidays.leave.none')}
        body={t('holidays.leave.noneBody')}
      />
    );
  }
  return (
    <>
      <LeaveDaysField value={leaveDays} onChange={onChange} />
      {plan.length > 0 && (
        <Section
          testID="leave-plan"
          title={t('holidays.leave.plan')}
          footnote={t('holidays.leave.planNote')}
        >
          <AppText variant="heading" aria-live="polite">
            {total}
          </AppText>
          <BreakList breaks={plan} />
        </Section>
      )}
      <Section testID="longest-break" title={t('holidays.leave.longest')}>
        <BreakList breaks={[longest]} />
      </Section>
    </>
  );
}
