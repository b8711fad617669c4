import { Platform, StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { DateField, TimeField } from '@/components/ui/MomentFields';
import { TextField } from '@/components/ui/TextField';
import { withDate } from '@/core/reminders/draft';
import { nextOccurrence } from '@/core/reminders/fires';
import { followsObservance } from '@/core/repeats/series';
import { useDateLine } from '@/hooks/useMarketLabel';
import type { ReminderFormState } from '@/hooks/useReminderForm';
import { useAlmanac } from '@/hooks/useReminders';
import { t } from '@/utils/i18n';

export function WhenFields({ draft, setDraft, reminder, now, problems }: ReminderFormState) {
  const dateLine = useDateLine();
  const almanac = useAlmanac();
  const { date, time } = draft.startAt;
  // The observance sets the date, so a date field would only mislead.
  const follows = followsObservance(draft);
  const next = follows ? nextOccurrence(reminder, now, almanac) : null;

  return (
    <Column gap="md">
      <FieldError text={problems.timing} />
      <Row wrap gap="md" style={styles.pair}>
        {!follows && (
          <View style={styles.date}>
            <DateField
              label={t('reminders.form.date')}
              value={date}
              onChange={(picked) => setDraft(withDate(draft, picked, now))}
            />
          </View>
        )}
        <View style={styles.time}>
          <TimeField
            label={t('reminders.form.time')}
            value={time}
            hint={next && t('reminders.link.followed', { date: dateLine(next) })}
            onChange={(picked) =>
              setDraft({ ...draft, startAt: { date, time: picked }, timeChosen: true })
            }
          />
        </View>
      </Row>
      {draft.kind === 'birthday' && (
        <TextField
          label={t('reminders.form.birthYear')}
          hint={t('reminders.form.birthYearHint')}
          error={problems.birthYear}
          inputMode="numeric"
          value={draft.birthYear}
          onChange={(birthYear: string) => setDraft({ ...draft, birthYear })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  // iOS opens its pickers in place, and they need the whole width.
  date: { flexGrow: 3, flexBasis: Platform.OS === 'ios' ? '100%' : 180 },
  time: { flexGrow: 2, flexBasis: 140 },
});
