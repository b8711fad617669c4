import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { AlarmBanner } from '@/components/alarms/AlarmBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Links } from '@/constants/Links';
import { useServices } from '@/context/ServicesContext';
import { relativeDay } from '@/core/dates/format';
import { toWall } from '@/core/dates/zones';
import { nextOccurrence } from '@/core/reminders/fires';
import { byNextOccurrence, lastBegunFirst } from '@/core/reminders/listing';
import type { Reminder } from '@/core/reminders/reminder';
import { useNearDateLine } from '@/hooks/useNearDateLine';
import { useAlmanac } from '@/hooks/useReminders';
import { useSnoozes } from '@/hooks/useSchedule';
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
  const services = useServices();
  const [reminders] = useStored(remindersRecord);
  const now = useWallMinute();
  const almanac = useAlmanac();
  const snoozedUntil = useSnoozes();

  const listed = useMemo(
    () =>
      byNextOccurrence(reminders, now, almanac, (id) => {
        const until = snoozedUntil(id);
        return until === undefined ? undefined : toWall(until, services.clock.zone());
      }),
    [reminders, now, almanac, snoozedUntil, services]
  );

  const renderRow = useCallback(
    (reminder: Reminder) => {
      const next = nextOccurrence(reminder, now, almanac);
      return (
        <ReminderRow
          withStatus
          reminder={reminder}
          date={next ?? reminder.startAt.date}
          dated={!next}
        />
      );
    },
    [now, almanac]
  );

  return (
    <GroupedList
      {...listed}
      renderHeading={renderHeading}
      renderRow={renderRow}
      doneOrder={lastBegunFirst}
      remove={reminderBook(services).remove}
      top={
        <Column gap="sm">
          <AlarmBanner />
        </Column>
      }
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
