import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { ALARM_SOUND_FILE } from '@/constants/AlarmSound';
import { MINUTE_MS, SECOND_MS } from '@/constants/Durations';
import { hourOf, minuteOf, toWall } from '@/core/dates/zones';
import { isFireId } from '@/core/schedule/fireIds';
import type { FireEvent, PendingFire, PlannedFire } from '@/core/schedule/schedule.types';
import { deliveredId, standingIn, type Standing } from '@/core/schedule/standing';
import type { Clock } from '@/services/clock/ports';

import { ANSWERABLE, Channels, declareChannels } from './channels.device';
import type { Grant } from './ports';

/** Android drops a trigger that is past by the time it arrives, and iOS throws. */
const LEAD_MS = 3 * SECOND_MS;

const dataSchema = v.fallback(
  v.object({ at: v.number(), digest: v.string(), snoozeMin: v.number() }),
  { at: 0, digest: '', snoozeMin: 0 }
);

function contentOf({
  at,
  style,
  title,
  details,
}: PlannedFire): Notifications.NotificationContentInput {
  const { body, digest, snoozeMin, isNote } = details;
  const { DEFAULT, HIGH, MAX } = Notifications.AndroidNotificationPriority;
  const urgent = style !== 'notification';
  return {
    title,
    body,
    data: { at, digest, snoozeMin },
    sound: urgent ? ALARM_SOUND_FILE : true,
    priority: urgent ? MAX : isNote ? DEFAULT : HIGH,
    interruptionLevel: urgent ? 'timeSensitive' : 'active',
    ...(snoozeMin > 0 && { categoryIdentifier: ANSWERABLE }),
  };
}

/** Each makes a repeating calendar trigger with no zone. iOS counts weekdays from Sunday as 1. */
function repeatOf({ weekday, time }: Standing): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const at = { hour: hourOf(time), minute: minuteOf(time) };
  return weekday === null ? { type: DAILY, ...at } : { type: WEEKLY, weekday: weekday + 1, ...at };
}

function triggerOf(
  { id, at, style, details }: PlannedFire,
  clock: Clock
): Notifications.NotificationTriggerInput {
  const standing = standingIn(id);
  if (standing) return repeatOf(standing);
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  const soonest = clock.now() + LEAD_MS;
  if (Platform.OS === 'ios' && details.wall && at > soonest) {
    // With no zone it follows the traveller. It is read from the instant because a time that a
    // clock change skips would never match.
    const { date, time } = toWall(at, clock.zone());
    const [year, month, day, hour, minute] = `${date}-${time}`.split(/[-:]/).map(Number);
    return { type: CALENDAR, year, month, day, hour, minute, second: 0, repeats: false };
  }
  const ordinary = details.isNote ? Channels.notes : Channels.reminders;
  const channelId = style === 'notification' ? ordinary : Channels.urgent;
  // Android's request travels by broadcast, which just after boot can outlast any lead.
  if (Platform.OS === 'android' && at <= clock.now()) return { channelId };
  return { type: DATE, date: Math.max(at, soonest), channelId };
}

/** The `Notifier`'s lane of ordinary notifications, on expo-notifications. */
export function notificationLane(clock: Clock, hasRinger: boolean, onChange: () => void) {
  const events = new Map<string, FireEvent>();
  const armed = new Set<string>();
  let declared = false;

  async function declareOnce() {
    if (!declared) await declareChannels(hasRinger);
    declared = true;
  }

  function receive({ actionIdentifier: action, notification }: Notifications.NotificationResponse) {
    const { identifier, content } = notification.request;
    if (!isFireId(identifier)) return;
    const kind = action === 'snoozed' || action === 'dismissed' ? action : 'opened';
    // Not by the fire's id: travel can change that, or give two deliveries the same one.
    const key = `${kind} ${identifier} ${notification.date}`;
    if (events.has(key)) return;
    // Only iOS has standing fires, and it dates a delivery in seconds.
    const id = deliveredId(identifier, notification.date * SECOND_MS, clock.zone());
    const at = clock.now();
    const until = at + v.parse(dataSchema, content.data).snoozeMin * MINUTE_MS;
    events.set(key, { key, kind, id, at, until });
  }

  // Without a handler, iOS never shows a notification that arrives while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  Notifications.addNotificationReceivedListener(onChange);
  Notifications.addNotificationResponseReceivedListener((response) => {
    receive(response);
    onChange();
  });

  return {
    async put(fire: PlannedFire) {
      await declareOnce();
      await Notifications.scheduleNotificationAsync({
        identifier: fire.id,
        content: contentOf(fire),
        trigger: triggerOf(fire, clock),
      });
      armed.add(fire.id);
    },

    async remove(id: string) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
      armed.delete(id);
    },

    clearShown: () => Notifications.dismissAllNotificationsAsync(),

    /** Makes Android's requests look changed, so that each is scheduled afresh. */
    distrust: () => armed.clear(),

    async pending(): Promise<PendingFire[]> {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap(({ identifier: id, content }) => {
        if (!isFireId(id)) return [];
        const { at, digest } = v.parse(dataSchema, content.data);
        // A force stop cancels Android's alarms but leaves them listed, so only those that this
        // process set are trusted.
        const trusted = Platform.OS !== 'android' || armed.has(id);
        return { id, at, lane: 'notifications', digest: trusted ? digest : '' };
      });
    },

    events(): FireEvent[] {
      // The response that started the app came before there was a listener.
      const first = Notifications.getLastNotificationResponse();
      if (first) receive(first);
      return [...events.values()];
    },

    async acknowledge(keys: string[]) {
      for (const key of keys) {
        const event = events.get(key);
        if (!event) continue;
        events.delete(key);
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification up after one of its buttons is pressed.
        await Notifications.dismissNotificationAsync(event.id);
      }
    },

    async grant(): Promise<Grant> {
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      // Before its first prompt Android says "denied", so only `canAskAgain` tells the two apart.
      if (status !== 'granted') return canAskAgain && !granted ? 'unasked' : 'denied';
      if (Platform.OS !== 'android') return 'granted';
      const channel = await Notifications.getNotificationChannelAsync(Channels.reminders);
      return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
    },

    async prompt() {
      // Android 13 shows no prompt until a channel exists.
      await declareOnce();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
  };
}
