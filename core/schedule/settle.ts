import { DAY_MS, SECOND_MS } from '@/constants/Durations';
import type { Instant } from '@/types/date.types';

import { dueAt, ownerOf, siblingId, type TrackFinder } from './fireIds';
import type { Ledger, Miss } from './ledger';
import { DELIVERY_MS, RING_MS } from './limits';
import type { FireEvent, Lane, PhoneReport } from './schedule.types';
import { nextStandingFire, standingFires, standingIn } from './standing';

/** Longer than any journey west, together with any correction of the clock. */
const SPENT_KEPT_MS = 3 * DAY_MS;
/** A clock set back further than this was plainly wrong, and what it set off must ring again. */
const CLOCK_CORRECTION_MS = DAY_MS;
/** iOS drops a trigger's milliseconds. */
const EARLY_MS = SECOND_MS;
const MISSES_KEPT = 100;
const EVENTS_KEPT = 50;

interface Context {
  now: Instant;
  zone: string;
  trackOf: TrackFinder;
  notificationsAllowed: boolean;
}

/** The notifications that the system has let go of because their time came. */
function released({ sent, untaken }: Ledger, { pending }: PhoneReport, now: Instant) {
  const held = new Set(pending.map(({ id }) => id));
  // One that is gone early went off before the clock was set back, unless the system lost them all.
  const wentEarly = (id: string, at: Instant) =>
    !untaken.includes(id) &&
    at <= now + CLOCK_CORRECTION_MS &&
    pending.some((later) => later.at > at && later.id in sent);
  return Object.entries(sent).filter(
    ([id, at]) => !held.has(id) && !standingIn(id) && (at <= now + EARLY_MS || wentEarly(id, at))
  );
}

/**
 * Brings the ledger up to date with what has happened on the phone, and gives the events that were
 * new. Where it cannot tell whether a fire went off, the fire rings again.
 */
export function settle(ledger: Ledger, report: PhoneReport, context: Context) {
  const { now, zone, trackOf, notificationsAllowed } = context;
  const sent = { ...ledger.sent };
  const spent = new Map(Object.entries(ledger.spent));
  const ringing = new Map(Object.entries(ledger.ringing));
  const snoozes = new Set(ledger.snoozes);
  const missed = new Map(ledger.missed.map((entry) => [entry.id, entry]));
  const handled = new Set(ledger.handled);
  const events = report.events.filter(({ key }) => !handled.has(key) && handled.add(key));
  const { lastZone = zone } = ledger;
  let { missedNoticeAt } = ledger;

  function spend(id: string) {
    spent.set(id, now);
    snoozes.delete(id);
  }

  function miss(id: string, cause: Miss['cause']): boolean {
    const track = trackOf(id);
    const matters = !!track && (track.kind === 'personal' || track.alarm);
    if (matters) missed.set(id, { id, cause, at: dueAt(id, zone) });
    snoozes.delete(id);
    return matters;
  }

  // The ringer tells the user of its own misses. Of these, nobody has.
  function missUntold(id: string) {
    if (!missed.has(id) && miss(id, 'undelivered')) missedNoticeAt = now;
  }

  function answer(id: string) {
    spend(id);
    ringing.delete(id);
    missed.delete(id);
    for (const other of missed.values()) {
      const isOwn = other.cause === 'unanswered' && ownerOf(other.id) === ownerOf(id);
      if (isOwn && dueAt(other.id, zone) <= dueAt(id, zone)) missed.delete(other.id);
    }
  }

  const effects: Record<FireEvent['kind'], (event: Pick<FireEvent, 'id' | 'until'>) => void> = {
    dismissed: ({ id }) => answer(id),
    opened: ({ id }) => ringing.has(id) || answer(id),
    snoozed({ id, until }) {
      answer(id);
      if (!until) return;
      const again = siblingId(id, until);
      snoozes.add(again);
      // Android snoozes a notification without the app, so it may have come and gone since.
      const isGone = until <= now && !report.pending.some((fire) => fire.id === again);
      if (isGone && !trackOf(id)?.alarm) arrive(again, until);
    },
    unanswered({ id }) {
      spend(id);
      miss(id, 'unanswered');
    },
    skipped: ({ id }) => miss(id, 'undelivered'),
    off() {},
  };

  const wasOff = (at: Instant) =>
    events.some((event) => event.kind === 'off' && event.at < at && at <= (event.until ?? 0));

  function arrive(id: string, at: Instant, wasHeld = !ledger.untaken.includes(id)) {
    const isAlarm = !!trackOf(id)?.alarm;
    const delivered = notificationsAllowed && wasHeld;
    // The app's own alarm screen needs no permission.
    const canShow = delivered || (isAlarm && now - at < RING_MS);
    if (!canShow || wasOff(at)) return missUntold(id);
    spend(id);
    missed.delete(id);
    if (isAlarm) ringing.set(id, Math.min(at, now));
  }

  function comeRound(id: string, at: Instant, lane?: Lane) {
    // A journey east may have skipped it, and then one back must still bring it.
    const isSure = dueAt(id, lastZone) <= now || report.ringing.some((ring) => ring.id === id);
    // AlarmKit keeps no trace of a repeat's ring, so it is missed until its answer is read.
    if (lane === 'ringer') effects[isSure ? 'unanswered' : 'skipped']({ id });
    else if (isSure) arrive(id, at, !!lane);
  }

  for (const [id, at] of released(ledger, report, now)) {
    delete sent[id];
    arrive(id, at);
  }

  for (const [id, at] of Object.entries(sent)) {
    const next = nextStandingFire(id, now, zone);
    if (!next) continue;
    sent[id] = next.at;
    const lane = report.pending.find((fire) => fire.id === id)?.lane;
    for (const fire of standingFires(id, at, lastZone, context)) {
      if (!spent.has(fire.id)) comeRound(fire.id, fire.at, lane);
    }
  }

  for (const [id, since] of ringing) {
    if (Math.abs(now - since) < RING_MS && trackOf(id)) continue;
    ringing.delete(id);
    miss(id, 'unanswered');
  }

  for (const event of events) effects[event.kind](event);
  for (const { id } of report.ringing) if (!spent.has(id)) spend(id);
  for (const { id, at } of report.pending) {
    if (at >= now + SPENT_KEPT_MS || standingIn(id)) continue;
    if (now - dueAt(id, zone) >= DELIVERY_MS && !spent.has(id)) missUntold(id);
  }
  for (const id of snoozes) {
    if (!trackOf(id)) snoozes.delete(id);
    else if (dueAt(id, zone) <= now - DELIVERY_MS) missUntold(id);
  }

  const isRecent = (at: Instant) => at > now - SPENT_KEPT_MS && at <= now + CLOCK_CORRECTION_MS;
  const settled: Ledger = {
    ...ledger,
    sent,
    lastZone: ledger.lastZone && zone,
    missedNoticeAt: missedNoticeAt !== null && isRecent(missedNoticeAt) ? missedNoticeAt : null,
    spent: Object.fromEntries([...spent].filter(([, noticedAt]) => isRecent(noticedAt))),
    ringing: Object.fromEntries(ringing),
    snoozes: [...snoozes],
    missed: [...missed.values()]
      .filter(({ id }) => trackOf(id))
      .sort((a, b) => a.at - b.at)
      .filter(({ at }) => at <= now + CLOCK_CORRECTION_MS)
      .slice(-MISSES_KEPT),
    handled: [...handled].slice(-Math.max(EVENTS_KEPT, report.events.length)),
  };
  return { ledger: settled, events };
}
