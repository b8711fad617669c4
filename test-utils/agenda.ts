import { REMINDER_DEFAULTS } from '@/core/reminders/reminder';
import { almanacFor } from '@/data/almanac';

export const momentOf = (text) => {
  const [date, time = null] = text.split(' ');
  return { date, time };
};

/** `start` is a wall moment, such as "2027-03-03 09:00". The id is the title unless given. */
export const aReminder = (title, start, fields = {}) => ({
  ...REMINDER_DEFAULTS,
  id: title,
  title,
  startAt: momentOf(start),
  timingEditedAt: 0,
  ...fields,
});

export const aList = (name, order = 0) => ({ id: name, name, order });

/** `due` is a date, a date and time, or null. It is on the list "Home" unless told. */
export const aTodo = (title, due, fields = {}) => ({
  id: title,
  listId: 'Home',
  title,
  dueAt: due && momentOf(due),
  repeat: 'none',
  done: false,
  completedAt: null,
  createdAt: 0,
  timingEditedAt: 0,
  ...fields,
});

export const almanac = almanacFor({ home: 'NG', sightings: {} });
