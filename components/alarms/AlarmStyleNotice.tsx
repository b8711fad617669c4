import { Notice } from '@/components/ui/Notice';
import { useScheduleStatus } from '@/hooks/useSchedule';
import { t } from '@/utils/i18n';

import { ConditionNotice } from './ScheduleNotices';

/** For a form in which an alarm is chosen: says so if this phone will not ring it as one. */
export function AlarmStyleNotice() {
  const grant = useScheduleStatus(({ permissions }) => permissions?.fullScreen);
  if (grant === 'unavailable') return <Notice text={t('alarms.banner.noFullScreen')} />;
  return <ConditionNotice condition="fullScreen" text={t('alarms.banner.fullScreen')} />;
}
