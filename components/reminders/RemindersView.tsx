import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Links } from '@/constants/Links';
import { useServices } from '@/context/ServicesContext';
import { relativeDay } from '@/core/dates/format';
import { nextOccurrence } from '@/core/reminders/fires';
import { byNextOccurrence } from '@/core/reminders/listing';
import type { Reminder } from '@/core/reminders/reminder';
import { useNearDateLine } from '@/hooks/useNearDateLine';
import { useAlmanac } from '@/hooks/useReminders';
import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { useWallMinute } from '@/hooks/useWallMinute';
import { reminderBook } from '@/services/reminders/reminderBook';
import { remindersRecord } from '@/services/reminders/reminders.records';
import type { CivilDate } from '@/types/date.types';
import { t } from '@/utils/i18n';

import { GroupedList, GroupHeading } from './GroupedList';
import { ReminderRow } from './ReminderRow';

function DayHeading({ date }: { date: CivilDate }) {
  return <GroupHeading title={useNearDateLine()(date)} aside={relativeDay(date, useToday())} />;
}

const renderHeading = (date: CivilDate) => <DayHeading date={date} />;

export function RemindersView() {
  const [reminders] = useStored(remindersRecord);
  const now = useWallMinute();
  const almanac = useAlmanac();
  const listed = useMemo(
    () => byNextOccurrence(reminders, now, almanac),
    [reminders, now, almanac]
  );

  const renderRow = useCallback(
    (reminder: Reminder) => {
      const next = nextOccurrence(reminder, now, almanac);
      return <ReminderRow reminder={reminder} date={next ?? reminder.startAt.date} dated={!next} />;
    },
    [now, almanac]
  );

  return (
    <GroupedList
      {...listed}
      renderHeading={renderHeading}
      renderRow={renderRow}
      remove={reminderBook(useServices()).remove}
      empty={
        <EmptyState
          icon="notifications-none"
          title={t('reminders.empty.title')}
          body={t('reminders.empty.body')}
          action={{
            label: t('reminders.empty.action'),
            onPress: () => router.navigate(Links.newReminder()),
          }}
        />
      }
    />
  );
}
