import { createURL } from 'expo-linking';
import * as v from 'valibot';

import { fixedZone, hourOf, instantInUtc, minuteOf } from '@/core/dates/zones';
import { FIRE_EVENTS, type PhoneReport, type PlannedFire } from '@/core/schedule/schedule.types';
import { deliveredId, standingIn, type Standing } from '@/core/schedule/standing';
import type { NativeRinger, RingerAlarm } from '@/modules/alarm';
import type { Clock } from '@/services/clock/ports';
import { lazy } from '@/utils/memoize';

import { GRANTS, RING_CONDITIONS } from './ports';

const alarmSchema = v.object({ id: v.string(), at: v.number(), digest: v.string() });

const reportSchema = v.object({
  waiting: v.array(alarmSchema),
  ringing: v.array(alarmSchema),
  events: v.array(
    v.object({
      key: v.string(),
      kind: v.picklist(FIRE_EVENTS),
      id: v.string(),
      at: v.number(),
      until: v.optional(v.number()),
      /** iOS only: how far the phone's clock was ahead of UTC. */
      minutesAhead: v.optional(v.number(), 0),
    })
  ),
});

const conditionsSchema = v.record(v.picklist(RING_CONDITIONS), v.picklist(GRANTS));

const missedUrl = lazy(() => createURL('/alarm-check'));

const weeklyOf = ({ weekday, time }: Standing) => ({
  weekdays: weekday === null ? [0, 1, 2, 3, 4, 5, 6] : [weekday],
  hour: hourOf(time),
  minute: minuteOf(time),
});

export function putInRinger(ringer: NativeRinger, { id, at, title, details }: PlannedFire) {
  const { body, digest, snoozeMin } = details;
  const wall = details.wall && instantInUtc(details.wall);
  const standing = standingIn(id);
  const alarm: RingerAlarm = {
    id,
    digest,
    title,
    body,
    at,
    wall,
    snoozeMin,
    missedUrl: missedUrl(),
    ...(standing && { weekly: weeklyOf(standing) }),
  };
  return ringer.put(JSON.stringify(alarm));
}

const read = async (ringer: NativeRinger) =>
  v.parse(reportSchema, JSON.parse(await ringer.report()));

/** The module knows a standing alarm by one id, and the app each of its rings by their own. */
const ringId = (id: string, clock: Clock) => deliveredId(id, clock.now(), clock.zone());

export async function ringerReport(ringer: NativeRinger, clock: Clock): Promise<PhoneReport> {
  const { waiting, ringing, events } = await read(ringer);
  return {
    events: events.map(({ minutesAhead, ...event }) => ({
      ...event,
      id: deliveredId(event.id, event.at, fixedZone(minutesAhead)),
    })),
    pending: waiting.map((alarm) => ({ ...alarm, lane: 'ringer' })),
    ringing: ringing.map(({ id }) => ({ id: ringId(id, clock), sounding: true })),
  };
}

/** The module's id for a ring that its report lists. */
export async function idInRinger(ringer: NativeRinger, id: string, clock: Clock) {
  const { ringing } = await read(ringer);
  return ringing.find((alarm) => ringId(alarm.id, clock) === id)?.id ?? id;
}

export const ringerConditions = async (ringer: NativeRinger) =>
  v.parse(conditionsSchema, await ringer.conditions());
