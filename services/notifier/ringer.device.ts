import { createURL } from 'expo-linking';
import * as v from 'valibot';

import { instantInUtc } from '@/core/dates/zones';
import { FIRE_EVENTS, type PhoneReport, type PlannedFire } from '@/core/schedule/schedule.types';
import type { NativeRinger, RingerAlarm } from '@/modules/alarm';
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
    })
  ),
});

const conditionsSchema = v.record(v.picklist(RING_CONDITIONS), v.picklist(GRANTS));

const missedUrl = lazy(() => createURL('/alarm-check'));

export function putInRinger(ringer: NativeRinger, { id, at, title, details }: PlannedFire) {
  const { body, digest, snoozeMin } = details;
  const wall = details.wall && instantInUtc(details.wall);
  const alarm: RingerAlarm = {
    id,
    digest,
    title,
    body,
    at,
    wall,
    snoozeMin,
    missedUrl: missedUrl(),
  };
  return ringer.put(JSON.stringify(alarm));
}

export async function ringerReport(ringer: NativeRinger): Promise<PhoneReport> {
  const { waiting, ringing, events } = v.parse(reportSchema, JSON.parse(await ringer.report()));
  return {
    events,
    pending: waiting.map((alarm) => ({ ...alarm, lane: 'ringer' })),
    ringing: ringing.map(({ id }) => ({ id, sounding: true })),
  };
}

export const ringerConditions = async (ringer: NativeRinger) =>
  v.parse(conditionsSchema, await ringer.conditions());
