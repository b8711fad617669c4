import { useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { formatDate, formatTime } from '@/core/dates/format';
import {
  changesTiming,
  draftOf,
  newDraft,
  reminderOf,
  withObservance,
} from '@/core/reminders/draft';
import { nextFires } from '@/core/reminders/fires';
import { problemsOf, type Problems } from '@/core/reminders/problems';
import { MAX_REMINDERS, type Reminder } from '@/core/reminders/reminder';
import { catalogue } from '@/data/observances/catalogue';
import { reminderBook } from '@/services/reminders/reminderBook';
import { newId } from '@/services/storage/ids';
import type { CivilDate, WallMoment } from '@/types/date.types';
import type { Vantage } from '@/types/observance.types';
import { t } from '@/utils/i18n';
import { withThousands } from '@/utils/typedNumbers';

import { useAlmanac } from './useReminders';
import { useScheduler } from './useSchedule';
import { useViewer } from './useSetting';
import { useWallMinute } from './useWallMinute';

const PREVIEWED = 5;

/** What a link can fill in of a new reminder. */
export interface Prefill {
  date?: CivilDate;
  title?: string;
  observanceId?: string;
}

/** An observance whose date has passed is taken at its next. */
function prefilled({ date, title, observanceId }: Prefill, now: WallMoment, vantage: Vantage) {
  const draft = newDraft(newId(), now, date, title);
  const from = date && date > now.date ? date : now.date;
  const occurrence = observanceId ? catalogue.next(observanceId, from, vantage) : null;
  return occurrence ? withObservance(draft, occurrence, now) : draft;
}

export type ReminderFormState = ReturnType<typeof useReminderForm>;

export function useReminderForm(saved: Reminder | undefined, prefill: Prefill) {
  const services = useServices();
  const book = reminderBook(services);
  const scheduler = useScheduler();
  const toast = useToast();
  const almanac = useAlmanac();
  const viewer = useViewer();
  const now = useWallMinute();
  const [opened] = useState(() => (saved ? draftOf(saved) : prefilled(prefill, now, viewer)));
  const [draft, setDraft] = useState(opened);
  const [refused, setRefused] = useState(false);
  const [noRoom] = useState(() =>
    !saved && book.isFull()
      ? t('reminders.errors.full', { max: withThousands(MAX_REMINDERS) })
      : null
  );

  const reminder = useMemo(() => reminderOf(draft, almanac), [draft, almanac]);
  const fires = nextFires(reminder, now, almanac, PREVIEWED);
  const check = () =>
    problemsOf(draft, saved, almanac, services.clock.now(), services.clock.zone());

  /** Gives what stopped the save, or null once it is saved. */
  function save(): Problems | null {
    const problems = check();
    if (Object.values(problems).some(Boolean)) {
      setRefused(true);
      return problems;
    }
    if (!book.save(reminder, { retimed: changesTiming(draft, saved, almanac) })) return problems;
    void scheduler.askIfUnasked();
    if (fires[0]) {
      const date = formatDate(fires[0].at.date, 'medium');
      const time = formatTime(fires[0].at.time, services.device.uses24Hours);
      toast({ text: t('reminders.saved', { date, time }) });
    }
    return null;
  }

  // Nothing is marked wrong before the first try at saving; after it, marks follow each edit.
  const problems: Problems = refused ? check() : {};
  const edited = JSON.stringify(draft) !== JSON.stringify(opened);
  return { draft, setDraft, reminder, fires, now, problems, noRoom, edited, save };
}
