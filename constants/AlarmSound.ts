/** Its name in assets/sounds/, in the iOS bundle and among Android's raw resources. */
export const ALARM_SOUND_FILE = 'emume_alarm.wav';
