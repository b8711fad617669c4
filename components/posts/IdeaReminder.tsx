import { RowGroup } from '@/components/ui/Card';
import { TimeField } from '@/components/ui/MomentFields';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

export function IdeaReminder() {
  const [isOn, setOn] = useSetting('postIdeasEnabled');
  const [time, setTime] = useSetting('postIdeasTime');
  return (
    <Section title={t('posts.ideas.reminder')}>
      <RowGroup>
        <SwitchRow
          icon="notifications-none"
          title={t('posts.ideas.reminderSwitch')}
          detail={t('posts.ideas.reminderDetail')}
          value={isOn}
          onChange={setOn}
        />
      </RowGroup>
      {isOn && <TimeField label={t('posts.ideas.reminderTime')} value={time} onChange={setTime} />}
    </Section>
  );
}
