import { MINUTE_MS, SECOND_MS } from '@/constants/Durations';
import { ANDROID_CAPACITY, IOS_CAPACITY } from '@/core/schedule/limits';
import type { Answer, Lane, PlannedFire } from '@/core/schedule/schedule.types';
import { deliveredId, nextStandingFire } from '@/core/schedule/standing';
import type { Notifier } from '@/services/notifier/ports';
import { createSignal } from '@/utils/cell';

import { showBanners } from './notifierBanners';
import {
  IDLE_PHONE,
  permissionsOf,
  runUntil,
  withAnswer,
  withEvent,
  withoutRing,
  type PhoneFire,
  type PhoneSetup,
  type PhoneState,
} from './notifierPhone';
import { watchedSpeaker } from './notifierSpeaker';
import type { Rig } from './rig.types';

const DEFAULT_SETUP: PhoneSetup = {
  platform: 'android',
  maker: 'tecno',
  permissions: {},
  reply: 'granted',
  frozen: false,
};

/** Where each system throws. AlarmKit's cap is unpublished, so this one is lower than we plan for. */
const CAPS: Record<PhoneSetup['platform'], Record<Lane, number>> = {
  android: { notifications: 500, ringer: Infinity },
  ios: { notifications: 64, ringer: 45 },
  oldIos: { notifications: 64, ringer: 0 },
};

/** Matches a fire itself, or those that a standing one has made. */
const madeBy = (heldId: string) => (fire: PhoneFire) => fire.id === heldId || fire.from === heldId;

/** A `Notifier` that records its calls, keeps the platforms' caps, and fires by the dev clock. */
function recordingNotifier({ clock, device, remember, inBrowser }: Rig) {
  const choices = remember<Partial<PhoneSetup>>('notifier', {});
  const phone = remember('notifier-state', IDLE_PHONE);
  const { emit, subscribe } = createSignal();
  const calls: { method: 'schedule' | 'cancel' | 'request'; id: string }[] = [];
  let refuses: (fire: PlannedFire) => boolean = () => false;

  const setup = () => ({ ...DEFAULT_SETUP, ...choices.get() });
  const setUp = (part: Partial<PhoneSetup>) => choices.set({ ...choices.get(), ...part });
  const upToNow = (sleep: boolean) =>
    runUntil(phone.get(), setup(), { now: clock.now(), zone: clock.zone(), sleep });

  function happen(next: PhoneState) {
    if (next === phone.get()) return;
    phone.set(next);
    emit();
  }

  function tick() {
    if (!setup().frozen) happen(upToNow(false));
  }

  /** Answers a fire in the system's own alarm screen or notification. */
  function press(heldId: string, kind: Answer | 'opened') {
    const [state, at] = [phone.get(), clock.now()];
    const fire = state.shown.findLast(madeBy(heldId));
    if (kind !== 'opened' && (fire?.details.lane === 'ringer' || setup().platform === 'android')) {
      return happen(withAnswer(state, fire?.id ?? heldId, kind, at));
    }
    const id = deliveredId(heldId, fire?.shownAt ?? at, clock.zone());
    const until = at + (fire?.details.snoozeMin ?? 0) * MINUTE_MS;
    happen(withEvent(state, { kind, id, at, until }));
  }

  clock.subscribe(tick);
  if (inBrowser) {
    setInterval(tick, SECOND_MS / 2);
    showBanners(phone, clock, (id) => press(id, 'opened'));
  }

  const notifier: Notifier = {
    get capacity() {
      return setup().platform === 'android' ? ANDROID_CAPACITY : IOS_CAPACITY;
    },
    get maker() {
      return setup().platform === 'android' ? setup().maker : null;
    },
    subscribe,

    async schedule(id, at, style, title, details) {
      calls.push({ method: 'schedule', id });
      // A repeat has no start: it comes when the clock next matches it.
      const next = nextStandingFire(id, clock.now(), clock.zone());
      const fire = { id, at: next?.at ?? at, style, title, details };
      const inLane = (other: PlannedFire) => other.details.lane === details.lane;
      const others = phone.get().held.filter((other) => other.id !== id || !inLane(other));
      const isFull = others.filter(inLane).length >= CAPS[setup().platform][details.lane];
      if (isFull || refuses(fire)) throw new Error(`The system refused ${id}`);
      phone.set({ ...phone.get(), held: [...others, fire] });
    },

    async cancel(id) {
      calls.push({ method: 'cancel', id });
      const held = phone.get().held.filter((fire) => fire.id !== id);
      const ring = phone.get().ringing.find(madeBy(id));
      phone.set(withoutRing({ ...phone.get(), held }, ring?.id ?? id, clock.now()));
    },

    clearShown: async () => phone.set({ ...phone.get(), shown: [] }),

    permissionState: async () => permissionsOf(setup()),

    async request(condition) {
      calls.push({ method: 'request', id: condition });
      const { permissions, reply } = setup();
      if (permissions[condition] !== 'unasked') return device.openSettings();
      setUp({ permissions: { ...permissions, [condition]: reply } });
    },

    async report() {
      // A phone answers in a later task, so the tap that caused a replan is painted first.
      if (inBrowser) await new Promise((resolve) => setTimeout(resolve));
      phone.set(upToNow(setup().frozen));
      const { held, ringing, events } = phone.get();
      return {
        events,
        pending: held.map(({ id, at, details: { lane, digest } }) => ({ id, at, lane, digest })),
        // It has no speaker, so the app's own alarm screen plays the sound.
        ringing: ringing.map(({ id }) => ({ id, sounding: false })),
      };
    },

    async acknowledge(keys) {
      const events = phone.get().events.filter(({ key }) => !keys.includes(key));
      phone.set({ ...phone.get(), events });
    },

    // `whileOff` knows exactly when this phone was off.
    keepWatch: async () => {},

    answer: async (id, kind) => happen(withAnswer(phone.get(), id, kind, clock.now())),
  };

  return Object.assign(notifier, {
    calls,
    /** What is held, ringing and lately shown. */
    phone,
    press,
    /** The app notices when it next comes to the foreground: `clock.resume()`. */
    setUp,
    /** Makes `schedule` throw for the fires that match. */
    refuse: (matches: typeof refuses) => void (refuses = matches),

    /** An Android phone that is off while `wait` moves the clock. Starting drops what fell due. */
    whileOff(wait: () => void) {
      const at = clock.now();
      setUp({ frozen: true });
      wait();
      const [state, until] = [upToNow(true), clock.now()];
      const held = state.held.filter((fire) => fire.details.lane === 'ringer' || fire.at > until);
      setUp({ frozen: false });
      happen(withEvent({ ...state, held }, { kind: 'off', id: '', at, until }));
    },
  });
}

export const notifierStandIns = (rig: Rig) => ({
  notifier: recordingNotifier(rig),
  speaker: watchedSpeaker(rig.inBrowser),
});
