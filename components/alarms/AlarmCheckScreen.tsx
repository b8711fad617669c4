import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/context/ServicesContext';
import { Owners } from '@/core/schedule/tracks';
import { useScheduler, useScheduleStatus } from '@/hooks/useSchedule';
import { TEST_DELAY_SECONDS } from '@/services/schedule/scheduler';
import { t } from '@/utils/i18n';

import { MakerAdvice } from './MakerAdvice';
import { MissedList } from './MissedList';
import { ConditionList, Verdict } from './RingConditions';
import { FailureNotice } from './ScheduleNotices';

export function AlarmCheckScreen() {
  const { maker } = useServices().notifier;
  const { ringTest } = useScheduler();
  const permissions = useScheduleStatus((status) => status.permissions);
  const test = useScheduleStatus(({ standingOf }) => standingOf(Owners.test));

  return (
    <Screen
      title={t('alarms.check.title')}
      footer={
        <>
          {test && test !== 'unscheduled' && (
            <Notice
              tint="success"
              icon="alarm-on"
              text={t('alarms.check.testSet', { count: TEST_DELAY_SECONDS })}
            />
          )}
          <Button icon="alarm" label={t('alarms.check.ringTest')} onPress={ringTest} />
        </>
      }
    >
      <FailureNotice />
      {permissions && <Verdict permissions={permissions} />}
      <MissedList />
      {permissions && (
        <ConditionList
          permissions={permissions}
          footnote={t(maker === null ? 'alarms.check.iosLimit' : 'alarms.check.androidLimit')}
        />
      )}
      {maker !== null && <MakerAdvice maker={maker} />}
    </Screen>
  );
}
