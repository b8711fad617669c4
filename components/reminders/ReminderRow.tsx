import { router } from 'expo-router';
import { memo } from 'react';

import { RingBadges } from '@/components/alarms/RingBadges';
import { MoonBadge } from '@/components/observances/MoonBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Links } from '@/constants/Links';
import { useServices } from '@/context/ServicesContext';
import { formatTime } from '@/core/dates/format';
import { ageOn } from '@/core/reminders/fires';
import type { DatedReminder } from '@/core/reminders/search';
import { ageInWords, noticesInWords } from '@/core/reminders/words';
import { followsObservance } from '@/core/repeats/series';
import { repeatInWords } from '@/core/repeats/words';
import { marketCycle } from '@/data/marketCycle';
import { catalogue } from '@/data/observances/catalogue';
import { useDateLine } from '@/hooks/useMarketLabel';
import { dotted, t } from '@/utils/i18n';

const TILES = {
  birthday: { icon: 'cake', tint: 'fun' },
  meeting: { icon: 'groups', tint: 'international' },
  observance: { icon: 'auto-awesome', tint: 'religious' },
  other: { icon: 'notifications', tint: 'awareness' },
} as const;

interface Props extends DatedReminder {
  /** Writes the date, for a list that has no heading to say it. */
  dated?: boolean;
  /** Says if it is snoozed, missed or at risk, which is of today and not of any `date`. */
  withStatus?: boolean;
  /** In place of opening the reminder's form. */
  onPress?(): void;
}

export const ReminderRow = memo(function ReminderRow({
  reminder,
  date,
  dated,
  withStatus,
  onPress,
}: Props) {
  const { startAt, repeat, observanceId } = reminder;
  const { device } = useServices();
  const dateLine = useDateLine();
  const age = ageInWords(ageOn(reminder, date));
  const notices = noticesInWords(reminder.notices);
  const followed = observanceId && followsObservance(reminder) ? catalogue.get(observanceId) : null;
  return (
    <ListRow
      testID="reminder"
      title={reminder.title}
      detail={dotted(
        formatTime(startAt.time, device.uses24Hours),
        repeat !== 'none' && repeatInWords(startAt.date, reminder, marketCycle)
      )}
      {...TILES[reminder.kind]}
      onPress={() => (onPress ? onPress() : router.navigate(Links.reminder(reminder.id)))}
    >
      {dated && <AppText variant="chip">{dateLine(date)}</AppText>}
      <Row wrap gap="xs">
        {!!age && <Badge label={age} tint="fun" />}
        {reminder.style === 'alarm' && <Badge icon="alarm" label={t('reminders.style.alarm')} />}
        {!!notices && <Badge icon="notifications" label={notices} />}
        {followed?.moonDependent && <MoonBadge />}
        {withStatus && <RingBadges kind="reminder" id={reminder.id} />}
      </Row>
    </ListRow>
  );
});
