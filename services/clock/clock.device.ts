import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/constants/Durations';
import { fixedZone, isKnownZone } from '@/core/dates/zones';
import { createSignal } from '@/utils/cell';

import type { Clock } from './ports';

const WATCH_EVERY_MS = 10 * SECOND_MS;
const ZONE_FRESH_MS = SECOND_MS;
const JUMP_MS = 2 * SECOND_MS;

/** A name that Intl refuses would stop the app from opening, so the offset then stands in. */
function systemZone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone && isKnownZone(timeZone) ? timeZone : fixedZone(-new Date().getTimezoneOffset());
}

export function deviceClock(): Clock {
  const { emit, subscribe } = createSignal();
  let reading: { zone: string; at: number } | undefined;

  // Hermes's Date and Intl keep the zone that the process started in; the system has the true one.
  // A reading expires by itself because headless tasks get no resume.
  function zone() {
    if (!reading || Math.abs(Date.now() - reading.at) > ZONE_FRESH_MS) {
      reading = { zone: systemZone(), at: Date.now() };
    }
    return reading.zone;
  }

  // The gap between the wall clock and the monotonic one moves when the time is set.
  const observe = () => ({ zone: zone(), gap: Date.now() - performance.now() });
  let seen = observe();

  setInterval(() => {
    const before = seen;
    seen = observe();
    if (seen.zone !== before.zone || Math.abs(seen.gap - before.gap) > JUMP_MS) emit();
  }, WATCH_EVERY_MS);

  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    reading = undefined;
    seen = observe();
    emit();
  });

  return { now: () => Date.now(), zone, subscribe };
}
