import { router } from 'expo-router';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { formatTime } from '@/core/dates/format';
import { useDateLine } from '@/hooks/useMarketLabel';
import { useScheduler, useScheduleStatus } from '@/hooks/useSchedule';
import { dotted, t } from '@/utils/i18n';

export function MissedList() {
  const { uses24Hours } = useServices().device;
  const { clearMissed } = useScheduler();
  const missed = useScheduleStatus((status) => status.missed);
  const dateLine = useDateLine();
  if (missed.length === 0) return null;

  return (
    <Section title={t('alarms.missed.title')}>
      {missed.some(({ cause }) => cause === 'undelivered') && (
        <Notice text={t('alarms.missed.why')} />
      )}
      <RowGroup>
        {missed.map(({ id, title, when, cause, link }) => (
          <ListRow
            key={id}
            icon="alarm-off"
            tint="danger"
            title={title}
            detail={dotted(dateLine(when.date, 'short'), formatTime(when.time, uses24Hours))}
            onPress={() => router.navigate(link)}
          >
            <Badge label={t(`alarms.missed.${cause}`)} />
          </ListRow>
        ))}
      </RowGroup>
      <Button inline look="quiet" label={t('alarms.missed.clear')} onPress={clearMissed} />
    </Section>
  );
}
