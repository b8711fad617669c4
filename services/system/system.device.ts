import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales, Weekday as LocaleWeekday } from 'expo-localization';

import type { Weekday } from '@/types/date.types';

import type { Device } from './ports';

export function thisDevice(): Device {
  const { firstWeekday, uses24hourClock } = getCalendars()[0];
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    region: getLocales()[0].regionCode,
    firstWeekday: ((firstWeekday ?? LocaleWeekday.MONDAY) - LocaleWeekday.SUNDAY) as Weekday,
    uses24Hours: uses24hourClock ?? true,
    openSettings,
    openUrl: async (url) => void (await openURL(url)),
  };
}
