import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { TimeField } from '@/components/ui/MomentFields';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Space } from '@/constants/theme/Metrics';
import { Owners } from '@/core/schedule/tracks';
import { useScheduler, useScheduleStatus } from '@/hooks/useSchedule';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

import { ConditionNotice } from './ScheduleNotices';

export function MorningNoteSettings() {
  const { askIfUnasked } = useScheduler();
  const [enabled, setEnabled] = useSetting('morningNoteEnabled');
  const [time, setTime] = useSetting('morningNoteTime');
  const standing = useScheduleStatus(({ standingOf }) => standingOf(Owners.morningNote));

  function toggle(on: boolean) {
    setEnabled(on);
    if (on) void askIfUnasked();
  }

  return (
    <Section title={t('alarms.morning.section')}>
      <RowGroup>
        <SwitchRow
          icon="wb-twilight"
          title={t('alarms.morning.title')}
          detail={t('alarms.morning.detail')}
          value={enabled}
          onChange={toggle}
        />
        {enabled && (
          <View style={styles.field}>
            <TimeField label={t('alarms.morning.time')} value={time} onChange={setTime} />
          </View>
        )}
        <ListRow
          icon="alarm-on"
          title={t('alarms.check.title')}
          detail={t('alarms.check.summary')}
          onPress={() => router.navigate('/alarm-check')}
        />
      </RowGroup>
      {enabled && <ConditionNotice condition="notifications" text={t('alarms.morning.denied')} />}
      {standing === 'unscheduled' && <Notice text={t('alarms.morning.unscheduled')} />}
    </Section>
  );
}

const styles = StyleSheet.create({ field: { padding: Space.md } });
