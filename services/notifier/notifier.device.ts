import { Platform } from 'react-native';

import { ANDROID_CAPACITY, IOS_CAPACITY, withoutRinger } from '@/core/schedule/limits';
import { findRinger } from '@/modules/alarm';
import type { BaseServices } from '@/services/base.types';
import { createSignal } from '@/utils/cell';

import { notificationLane } from './notifications.device';
import type { Grant, Notifier, NotifierServices, RingPermissions } from './ports';
import { idInRinger, putInRinger, ringerConditions, ringerReport } from './ringer.device';
import { deviceSpeaker } from './speaker.device';

const NONE_AVAILABLE = {
  fullScreen: 'unavailable',
  exact: 'unavailable',
  volume: 'unavailable',
  battery: 'unavailable',
  hibernation: 'unavailable',
} as const;

/** Joins expo-notifications and the alarm module. */
function deviceNotifier({ clock, device }: BaseServices): Notifier {
  const { emit, subscribe } = createSignal();
  const ringer = findRinger();
  const notifications = notificationLane(clock, !!ringer, emit);
  const capacity = Platform.OS === 'android' ? ANDROID_CAPACITY : IOS_CAPACITY;
  let exact: Grant | undefined;

  ringer?.addListener('onChange', emit);

  async function permissionState(): Promise<RingPermissions> {
    const permissions = {
      ...NONE_AVAILABLE,
      ...(ringer && (await ringerConditions(ringer))),
      notifications: await notifications.grant(),
    };
    // What was scheduled without the exact-alarm permission stays inexact until it is set again.
    if (exact && exact !== permissions.exact) notifications.distrust();
    exact = permissions.exact;
    return permissions;
  }

  return {
    capacity: ringer ? capacity : withoutRinger(capacity),
    maker: Platform.OS === 'android' ? Platform.constants.Manufacturer.toLowerCase() : null,
    subscribe,
    permissionState,
    clearShown: notifications.clearShown,

    async schedule(id, at, style, title, details) {
      const fire = { id, at, style, title, details };
      await (ringer && details.lane === 'ringer'
        ? putInRinger(ringer, fire)
        : notifications.put(fire));
    },

    async cancel(id) {
      await Promise.all([ringer?.remove(id), notifications.remove(id)]);
    },

    async request(condition) {
      const mayPrompt = (await permissionState())[condition] === 'unasked';
      if (condition === 'notifications') {
        return mayPrompt ? notifications.prompt() : device.openSettings();
      }
      const isRingers = ringer && (mayPrompt || Platform.OS === 'android');
      return isRingers ? ringer.request(condition) : device.openSettings();
    },

    async report() {
      const pending = await notifications.pending();
      const alarms = ringer && (await ringerReport(ringer, clock));
      return {
        pending: pending.concat(alarms?.pending ?? []),
        ringing: alarms?.ringing ?? [],
        events: [...(alarms?.events ?? []), ...notifications.events()],
      };
    },

    async acknowledge(keys) {
      await Promise.all([ringer?.acknowledge(keys), notifications.acknowledge(keys)]);
    },

    answer: async (id, answer) =>
      ringer?.answer(await idInRinger(ringer, id, clock), answer === 'snoozed'),
    keepWatch: async (instants) => ringer?.keepWatch?.(instants),
  };
}

export const deviceNotifierServices = (base: BaseServices): NotifierServices => ({
  notifier: deviceNotifier(base),
  speaker: deviceSpeaker,
});
