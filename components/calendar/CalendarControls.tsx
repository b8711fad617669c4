import { memo } from 'react';

import { RoundButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Segments } from '@/components/ui/Segments';
import { CALENDAR_VIEWS, type CalendarView } from '@/core/dates/views';
import { useStored } from '@/hooks/useStored';
import { calendarViewRecord } from '@/services/settings/settings.records';
import { t } from '@/utils/i18n';

export const ViewSwitch = memo(function ViewSwitch() {
  const [view, updateView] = useStored(calendarViewRecord);
  return (
    <Column grow>
      <Segments
        label={t('calendar.views.label')}
        options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
        value={view}
        onChange={(next) => updateView(() => next)}
      />
    </Column>
  );
});

interface ArrowsProps {
  view: CalendarView;
  atStart: boolean;
  atEnd: boolean;
  onStep(count: number): void;
}

export const StepArrows = memo(function StepArrows({ view, atStart, atEnd, onStep }: ArrowsProps) {
  return (
    <>
      <RoundButton
        icon="chevron-left"
        label={t(`calendar.previous.${view}`)}
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      <RoundButton
        icon="chevron-right"
        label={t(`calendar.next.${view}`)}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </>
  );
});
