import { deliveredId } from '@/core/schedule/standing';

const DAY_MS = 86_400_000;
const REFILL = 'Open Emume to keep reminders coming';

const formats = new Map();

/** The wall clock as "2027-01-07T08:00", straight from Intl. */
export function wallOf({ now, zone }) {
  const options = { timeZone: zone(), dateStyle: 'short', timeStyle: 'short' };
  if (!formats.has(zone())) formats.set(zone(), new Intl.DateTimeFormat('sv-SE', options));
  return formats.get(zone()).format(now()).replace(' ', 'T');
}

export const plusDays = (date, days) =>
  new Date(Date.parse(date.slice(0, 10)) + days * DAY_MS).toISOString().slice(0, 10);

/** The repeat rules, written out again without the app's engine. */
function fallsOn({ startAt: { date: start }, repeat }, date) {
  const days = (Date.parse(date) - Date.parse(start)) / DAY_MS;
  const [day, startDay] = [date.slice(8), start.slice(8)];
  const monthly = day === startDay || (day < startDay && plusDays(date, 1).endsWith('-01'));
  const yearly = monthly && date.slice(5, 7) === start.slice(5, 7);
  const every = { daily: 1, marketDay: 4, weekly: 7, eightDays: 8 }[repeat];
  const nthMarketDay = days % 4 === 0 && day <= '04';
  return (
    days >= 0 &&
    (every ? days % every === 0 : { none: days === 0, monthly, yearly, nthMarketDay }[repeat])
  );
}

/** Watches a phone from outside: what its user is owed, and what they got. */
export function createWitness(phone) {
  const owed = new Map();
  const got = new Map();
  const tally = { onTime: 0, shifted: 0, reported: 0, forewarned: 0 };
  const faults = [];
  let wall = wallOf(phone.clock);
  let warnedAt = null;

  return {
    tally,
    faults,
    owe: (id) => owed.set(id, {}),

    /** Call after each move of the clock. `reminders` carry the wall time at which they were saved. */
    look(reminders) {
      const state = phone.notifier.phone.get();
      const zone = phone.clock.zone;
      for (const { id, title, shownAt } of state.shown) {
        const shownWall = wallOf({ now: () => shownAt, zone });
        const isLive = reminders.some((one) =>
          id.startsWith(`reminder/${one.id}@${one.timingEditedAt}@`)
        );
        if (title === REFILL) warnedAt ??= shownWall;
        else if (got.has(id)) faults.push(`doubled: ${id}`);
        if (id.startsWith('reminder/') && !isLive) faults.push(`stale: ${id}`);
        got.set(id, shownWall);
      }
      if (state.shown.length > 0) phone.notifier.phone.set({ ...state, shown: [] });

      const [from, to] = [wall, (wall = wallOf(phone.clock))];
      for (let date = plusDays(from, 0); date <= to; date = plusDays(date, 1)) {
        for (const reminder of reminders) {
          const due = `${date}T${reminder.startAt.time}`;
          const isDue = [0, ...reminder.notices].some((days) =>
            fallsOn(reminder, plusDays(date, days))
          );
          if (isDue && due > from && due > reminder.savedAt && due <= to) {
            owed.set(`reminder/${reminder.id}@${reminder.timingEditedAt}@${due}`, { due });
          }
        }
      }
    },

    /** Call once the app has run: every fire owed must by then be accounted for. */
    audit() {
      const reported = phone.status().missed.filter(({ cause }) => cause === 'undelivered');
      const isComing = (id) => phone.held().some((fire) => deliveredId(fire.id, fire.at) === id);
      for (const [id, { due }] of owed) {
        if (got.has(id)) tally[!due || got.get(id) === due ? 'onTime' : 'shifted']++;
        else if (reported.some((miss) => miss.id === id)) tally.reported++;
        else if (warnedAt && warnedAt < due) tally.forewarned++;
        else if (!isComing(id)) faults.push(`lost: ${id}`);
      }
      owed.clear();
      warnedAt = null;
    },
  };
}
