import { useState } from 'react';

import { TaskProblem } from '@/components/backup/TaskProblem';
import { reachOf } from '@/components/holidays/describe';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { YearStepper } from '@/components/ui/YearStepper';
import { useServices } from '@/context/ServicesContext';
import { holidayEvents, marketDayEvents, reminderEvents } from '@/core/calendar-files/exports';
import type { CalendarEvent } from '@/core/calendar-files/writeIcs';
import { yearOf } from '@/core/dates/civil';
import { countryName } from '@/data/countries/names';
import { useAlmanac } from '@/hooks/useReminders';
import { useSetting } from '@/hooks/useSetting';
import { useStored } from '@/hooks/useStored';
import { useTask, type Task } from '@/hooks/useTask';
import { useToday } from '@/hooks/useToday';
import { shareCalendar } from '@/services/files/calendars';
import { watchHolidays } from '@/services/holidays/book';
import { holidayLoader } from '@/services/holidays/loader';
import { remindersRecord } from '@/services/reminders/reminders.records';
import { t } from '@/utils/i18n';
import { Refusal } from '@/utils/refusal';

interface RowProps extends Pick<ListRowProps, 'icon' | 'title' | 'detail' | 'disabled'> {
  task: Task;
  /** Of the calendar and its file, where that is not the title. */
  name?: string;
  events(): CalendarEvent[] | Promise<CalendarEvent[]>;
}

function ExportRow({ task, title, name = title, events, disabled, ...row }: RowProps) {
  const services = useServices();
  const share = async () => shareCalendar(services, { name, events: await events() });
  return (
    <ListRow
      {...row}
      title={title}
      mark={<Icon name="ios-share" />}
      disabled={disabled || task.busy}
      onPress={() => task.run('calendarFiles.sendOut.failed', share)}
    />
  );
}

export function ReminderExport() {
  const [reminders] = useStored(remindersRecord);
  const today = useToday();
  const almanac = useAlmanac();
  const task = useTask();

  function events() {
    const all = reminderEvents(reminders, today, almanac);
    if (all.length === 0) throw new Refusal(t('calendarFiles.sendOut.nothingToCome'));
    return all;
  }

  return (
    <Section title={t('calendarFiles.sendOut.heading')}>
      <RowGroup>
        <ExportRow
          task={task}
          icon="notifications"
          title={t('calendarFiles.sendOut.reminders')}
          detail={t('calendarFiles.sendOut.reminderCount', { count: reminders.length })}
          name={t('calendarFiles.sendOut.remindersName')}
          disabled={reminders.length === 0}
          events={events}
        />
      </RowGroup>
      <TaskProblem task={task} />
    </Section>
  );
}

export function YearExports() {
  const services = useServices();
  const [countries] = useSetting('countries');
  const [showMarketDays] = useSetting('showMarketDays');
  const [year, setYear] = useState(yearOf(useToday()));
  const almanac = useAlmanac();
  const task = useTask();

  async function holidaysOf(country: string) {
    await holidayLoader(services).ensure(country, year);
    const book = watchHolidays(services.vault).get();
    if (!book.year(country, year)) throw new Refusal(t('calendarFiles.sendOut.offline'));
    const events = holidayEvents(book.listed(country, year), reachOf);
    if (events.length === 0) throw new Refusal(t('calendarFiles.sendOut.noHolidays'));
    return events;
  }

  return (
    <Section
      title={t('calendarFiles.sendOut.forYear')}
      footnote={t('calendarFiles.sendOut.footnote')}
    >
      <YearStepper year={year} onChange={setYear} />
      <TaskProblem task={task} />
      <RowGroup>
        {showMarketDays && (
          <ExportRow
            task={task}
            icon="storefront"
            title={t('calendarFiles.sendOut.marketDays', { year })}
            events={() => marketDayEvents(year, almanac)}
          />
        )}
        {countries.map(({ code }) => (
          <ExportRow
            key={code}
            task={task}
            icon="flag"
            title={t('calendarFiles.sendOut.holidays', { country: countryName(code), year })}
            events={() => holidaysOf(code)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
