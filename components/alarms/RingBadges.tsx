import { Badge } from '@/components/ui/Badge';
import { useServices } from '@/context/ServicesContext';
import { formatTime } from '@/core/dates/format';
import { toWall } from '@/core/dates/zones';
import { ownerOf } from '@/core/schedule/fireIds';
import { Owners } from '@/core/schedule/tracks';
import { useScheduleStatus } from '@/hooks/useSchedule';
import { t } from '@/utils/i18n';

/** A row's badges for whatever is unusual about its next ring, or its last. */
export function RingBadges({ kind, id }: { kind: 'reminder' | 'todo'; id: string }) {
  const { clock, device } = useServices();
  const owner = Owners[kind](id);
  const until = useScheduleStatus(({ snoozes }) => snoozes.get(owner));
  const missed = useScheduleStatus((status) =>
    status.missed.some((miss) => ownerOf(miss.id) === owner)
  );
  const standing = useScheduleStatus(({ standingOf }) => standingOf(owner));
  const inexact = useScheduleStatus(({ permissions }) => permissions?.exact === 'denied');
  const time = until && formatTime(toWall(until, clock.zone()).time, device.uses24Hours);

  return (
    <>
      {!!time && <Badge tint="accent" icon="snooze" label={t('alarms.badges.snoozed', { time })} />}
      {missed && <Badge tint="danger" icon="alarm-off" label={t('alarms.badges.missed')} />}
      {(standing === 'fallback' || standing === 'unscheduled') && (
        <Badge tint="warning" label={t(`alarms.badges.${standing}`)} />
      )}
      {inexact && standing && <Badge tint="warning" label={t('alarms.badges.late')} />}
    </>
  );
}
