import { router } from 'expo-router';

import { Notice } from '@/components/ui/Notice';
import { useScheduleStatus } from '@/hooks/useSchedule';
import { useStored } from '@/hooks/useStored';
import { ledgerRecord } from '@/services/schedule/schedule.records';
import { t } from '@/utils/i18n';

import { ConditionNotice, FailureNotice } from './ScheduleNotices';

const openCheck = () => router.navigate('/alarm-check');

/** What stands between the user and their reminders. It draws nothing when all is well. */
export function AlarmBanner() {
  const { permissions, missed, reachesFar } = useScheduleStatus((status) => status);
  const [{ hibernationOffered }, updateLedger] = useStored(ledgerRecord);

  function reviewHibernation() {
    void updateLedger((ledger) => ({ ...ledger, hibernationOffered: true }));
    openCheck();
  }

  return (
    <>
      <ConditionNotice condition="notifications" text={t('alarms.banner.denied')} />
      {permissions?.notifications === 'granted' && (
        <ConditionNotice condition="exact" text={t('alarms.banner.exact')} />
      )}
      <FailureNotice />
      {missed.length > 0 && (
        <Notice
          icon="alarm-off"
          text={t('alarms.missed.count', { count: missed.length })}
          action={{ label: t('alarms.banner.review'), onPress: openCheck }}
        />
      )}
      {reachesFar && !hibernationOffered && permissions?.hibernation === 'denied' && (
        <Notice
          tint="neutral"
          text={t('alarms.banner.hibernation')}
          action={{ label: t('alarms.banner.review'), onPress: reviewHibernation }}
        />
      )}
    </>
  );
}
