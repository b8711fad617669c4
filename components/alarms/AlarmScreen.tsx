import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Size, Space } from '@/constants/theme/Metrics';
import { usePalette } from '@/context/PaletteContext';
import { useServices } from '@/context/ServicesContext';
import { formatTime } from '@/core/dates/format';
import { themedStyles } from '@/hooks/themedStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDateLine } from '@/hooks/useMarketLabel';
import { useScheduler } from '@/hooks/useSchedule';
import type { Ring } from '@/services/schedule/status';
import { spoken, t } from '@/utils/i18n';

import { RingingBell } from './RingingBell';

/** A tap meant for the screen beneath, or for the alarm before, must not answer this one. */
const DEAF_MS = 600;
/** On a shorter screen the bell would push the time and title out of sight. */
const HEIGHT_FOR_BELL = 500;

export function AlarmScreen({ ring, queued }: { ring: Ring; queued: number }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { answer } = useScheduler();
  const dateLine = useDateLine();
  const [deaf, setDeaf] = useState(true);
  const time = formatTime(ring.when.time, useServices().device.uses24Hours);

  useAnnouncement(spoken(t('alarms.alarm'), ring.title, time));
  useEffect(() => {
    Keyboard.dismiss();
    const timer = setTimeout(() => setDeaf(false), DEAF_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View testID="alarm-screen" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <LinearGradient colors={usePalette().hero} style={StyleSheet.absoluteFill} />
      <ScrollView tabIndex={0} style={styles.unframed} contentContainerStyle={styles.content}>
        {height / fontScale >= HEIGHT_FOR_BELL && <RingingBell />}
        <Column gap="xs">
          <AppText variant="digits" center>
            {time}
          </AppText>
          <AppText ink="muted" center>
            {dateLine(ring.when.date, 'weekdayDayMonth')}
          </AppText>
        </Column>
        <AppText variant="title" role="heading" center>
          {ring.title}
        </AppText>
      </ScrollView>
      <Column gap="md" style={[styles.answers, deaf && styles.deaf]}>
        {queued > 0 && (
          <AppText variant="meta" ink="muted" center>
            {t('alarms.queued', { count: queued })}
          </AppText>
        )}
        {ring.snoozeMin > 0 && (
          <Button
            look="quiet"
            icon="snooze"
            label={t('alarms.snoozeFor', { count: ring.snoozeMin })}
            onPress={() => answer(ring, 'snoozed')}
            style={styles.answer}
          />
        )}
        <Button
          icon="alarm-off"
          label={t('alarms.dismiss')}
          onPress={() => answer(ring, 'dismissed')}
          style={styles.answer}
        />
      </Column>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, justifyContent: 'center', gap: Space.xl, padding: Space.xl },
  answers: { alignSelf: 'center', width: '100%', maxWidth: Size.dialogWidth, padding: Space.xl },
  answer: { minHeight: Size.input + Space.sm },
  // A browser focuses the first thing in a modal, and would draw a frame round it.
  unframed: { outlineStyle: 'solid', outlineWidth: 0 },
  deaf: { pointerEvents: 'none' },
}));
