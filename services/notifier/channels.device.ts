import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { ALARM_SOUND_FILE } from '@/constants/AlarmSound';
import type { Answer } from '@/core/schedule/schedule.types';
import { NOTICE_ACTIONS } from '@/modules/alarm';
import { t } from '@/utils/i18n';

/** Android fixes a channel's sound and importance when it is made, so a change needs a new id. */
export const Channels = { reminders: 'reminders-1', notes: 'notes-1', urgent: 'urgent-1' } as const;

export const ANSWERABLE = 'answerable';

export async function declareChannels(hasRinger: boolean) {
  // Elsewhere, a button that left a closed app closed would reach nobody.
  const ringerAnswers = hasRinger && Platform.OS === 'android';
  const button = (answer: Answer, buttonTitle: string) => ({
    identifier: ringerAnswers ? NOTICE_ACTIONS[answer] : answer,
    buttonTitle,
    options: { opensAppToForeground: !ringerAnswers },
  });
  await setNotificationCategoryAsync(ANSWERABLE, [
    button('snoozed', t('alarms.snooze')),
    button('dismissed', t('alarms.dismiss')),
  ]);
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(Channels.reminders, {
    name: t('alarms.channels.reminders'),
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await setNotificationChannelAsync(Channels.notes, {
    name: t('alarms.channels.notes'),
    importance: AndroidImportance.DEFAULT,
  });
  await setNotificationChannelAsync(Channels.urgent, {
    name: t('alarms.channels.urgent'),
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    sound: ALARM_SOUND_FILE,
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
  });
}
