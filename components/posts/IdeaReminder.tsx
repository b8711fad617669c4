import { ConditionNotice } from '@/components/alarms/ScheduleNotices';
import { RowGroup } from '@/components/ui/Card';
import { TimeField } from '@/components/ui/MomentFields';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Owners } from '@/core/schedule/tracks';
import { useScheduler, useScheduleStatus } from '@/hooks/useSchedule';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

export function IdeaReminder() {
  const [isOn, setOn] = useSetting('postIdeasEnabled');
  const [time, setTime] = useSetting('postIdeasTime');
  const { askIfUnasked } = useScheduler();
  const hasNoSlot = useScheduleStatus(
    ({ standingOf }) => standingOf(Owners.postIdeas) === 'unscheduled'
  );
  return (
    <Section title={t('posts.ideas.reminder')}>
      <RowGroup>
        <SwitchRow
          icon="notifications-none"
          title={t('posts.ideas.reminderSwitch')}
          detail={t('posts.ideas.reminderDetail')}
          value={isOn}
          onChange={(on) => {
            setOn(on);
            if (on) void askIfUnasked();
          }}
        />
      </RowGroup>
      {isOn && <TimeField label={t('posts.ideas.reminderTime')} value={time} onChange={setTime} />}
      {isOn && <ConditionNotice condition="notifications" text={t('posts.ideas.denied')} />}
      {hasNoSlot && <Notice text={t('posts.ideas.unscheduled')} />}
    </Section>
  );
}
