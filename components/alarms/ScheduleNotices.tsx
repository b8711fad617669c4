import { Notice } from '@/components/ui/Notice';
import { useScheduler, useScheduleStatus } from '@/hooks/useSchedule';
import type { RingCondition } from '@/services/notifier/ports';
import { t } from '@/utils/i18n';

/** Shows while a permission is missing, with the way to grant it. */
export function ConditionNotice({ condition, text }: { condition: RingCondition; text: string }) {
  const { request } = useScheduler();
  const grant = useScheduleStatus(({ permissions }) => permissions?.[condition]);
  if (grant !== 'denied' && grant !== 'unasked') return null;
  const label = t(grant === 'unasked' ? 'alarms.banner.allow' : 'common.openSettings');
  return (
    <Notice
      icon="notifications-off"
      text={text}
      action={{ label, onPress: () => request(condition) }}
    />
  );
}

export function FailureNotice() {
  const { reconcile } = useScheduler();
  const failed = useScheduleStatus((status) => status.failed);
  if (!failed) return null;
  return (
    <Notice
      tint="danger"
      icon="error-outline"
      text={t('alarms.banner.failed')}
      action={{ label: t('common.retry'), onPress: reconcile }}
    />
  );
}
