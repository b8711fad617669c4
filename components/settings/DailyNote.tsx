import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConditionNotice } from '@/components/alarms/ScheduleNotices';
import { RowGroup } from '@/components/ui/Card';
import { TimeField } from '@/components/ui/MomentFields';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Space } from '@/constants/theme/Metrics';
import { Owners } from '@/core/schedule/tracks';
import { useScheduler, useScheduleStatus } from '@/hooks/useSchedule';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

const NOTES = {
  morningNote: { icon: 'wb-twilight', words: 'alarms.morning' },
  postIdeas: { icon: 'notifications-none', words: 'posts.morning' },
} as const;

interface Props {
  note: keyof typeof NOTES;
  /** More rows for the same card. */
  children?: ReactNode;
}

/** The switch and time of a notification that comes every day. */
export function DailyNote({ note, children }: Props) {
  const { icon, words } = NOTES[note];
  const { askIfUnasked } = useScheduler();
  const [enabled, setEnabled] = useSetting(`${note}Enabled`);
  const [time, setTime] = useSetting(`${note}Time`);
  const standing = useScheduleStatus(({ standingOf }) => standingOf(Owners[note]));

  function toggle(on: boolean) {
    setEnabled(on);
    if (on) void askIfUnasked();
  }

  return (
    <Section title={t(`${words}.section`)}>
      <RowGroup>
        <SwitchRow
          icon={icon}
          title={t(`${words}.title`)}
          detail={t(`${words}.detail`)}
          value={enabled}
          onChange={toggle}
        />
        {enabled && (
          <View style={styles.field}>
            <TimeField label={t(`${words}.time`)} value={time} onChange={setTime} />
          </View>
        )}
        {children}
      </RowGroup>
      {enabled && <ConditionNotice condition="notifications" text={t(`${words}.denied`)} />}
      {standing === 'unscheduled' && <Notice text={t(`${words}.unscheduled`)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ field: { padding: Space.md } });
