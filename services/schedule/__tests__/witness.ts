import { deliveredId } from '@/core/schedule/standing';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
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

/**
 * Watches a phone from outside: what its user is owed, and what they got. It excuses only a fire
 * that the system repeats, at a wall time that a traveller skips or lives through twice.
 */
export function createWitness(phone) {
  const owed = new Map();
  const got = new Map();
  const flownOver = new Set();
  const tally = { onTime: 0, shifted: 0, reported: 0, forewarned: 0 };
  const faults = [];
  let [wall, zone] = [wallOf(phone.clock), phone.clock.zone()];
  let [journeys, journeysKnown] = [0, 0];
  let warnedAt = null;

  const wallAt = (instant) => wallOf({ now: () => instant, zone: () => zone });
  const stemOf = (reminder) => `reminder/${reminder.id}@${reminder.timingEditedAt}@`;

  function receive({ id, title, shownAt, from }, reminders) {
    const [shownWall, due, first] = [wallAt(shownAt), id.split('@').pop(), got.get(id)];
    const isRepeat = !!from;
    // Where a clock change skips the time, it comes within the hour.
    const keptTime = shownWall === due || (wallAt(shownAt - HOUR_MS) < due && due < shownWall);
    const isRelived = (isRepeat || first?.isRepeat) && keptTime && journeys > first?.journeysKnown;
    const isLive = reminders.some((one) => id.startsWith(stemOf(one)));
    if (title === REFILL) warnedAt ??= shownWall;
    else if (first && !isRelived) faults.push(`doubled: ${id}`);
    if (isRepeat && !keptTime) faults.push(`came at ${shownWall}: ${id}`);
    if (id.startsWith('reminder/') && !isLive) faults.push(`stale: ${id}`);
    got.set(id, { shownWall, isRepeat, journeysKnown });
  }

  return {
    tally,
    faults,
    owe: (id) => owed.set(id, {}),

    /** Call after each move of the clock. `reminders` carry the wall time at which they were saved. */
    look(reminders) {
      const hasFlown = zone !== phone.clock.zone();
      if (hasFlown) [zone, journeys] = [phone.clock.zone(), journeys + 1];
      const state = phone.notifier.phone.get();
      for (const fire of state.shown) receive(fire, reminders);
      if (state.shown.length > 0) phone.notifier.phone.set({ ...state, shown: [] });

      const [from, to] = [wall, (wall = wallOf(phone.clock))];
      for (let date = plusDays(from, 0); date <= to; date = plusDays(date, 1)) {
        for (const reminder of reminders) {
          const [stem, due] = [stemOf(reminder), `${date}T${reminder.startAt.time}`];
          const isDue = [0, ...reminder.notices].some((days) =>
            fallsOn(reminder, plusDays(date, days))
          );
          if (!isDue || due <= from || due <= reminder.savedAt || due > to) continue;
          owed.set(stem + due, { due });
          if (hasFlown && state.held.some(({ id }) => id.startsWith(`${stem}every `))) {
            flownOver.add(stem + due);
          }
        }
      }
    },

    /** Call once the app has run: every fire owed must by then be accounted for. */
    audit() {
      const reported = phone.status().missed.filter(({ cause }) => cause === 'undelivered');
      const isComing = (id) =>
        phone.held().some((fire) => deliveredId(fire.id, fire.at, zone) === id);
      for (const [id, { due }] of owed) {
        if (got.has(id)) tally[!due || got.get(id).shownWall === due ? 'onTime' : 'shifted']++;
        else if (reported.some((miss) => miss.id === id)) tally.reported++;
        else if (warnedAt && warnedAt < due) tally.forewarned++;
        else if (!isComing(id) && !flownOver.has(id)) faults.push(`lost: ${id}`);
      }
      owed.clear();
      [warnedAt, journeysKnown] = [null, journeys];
    },
  };
}
