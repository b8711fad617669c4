import type { Device } from '@/services/system/ports';
import { thisDevice } from '@/services/system/system.device';
import type { Weekday } from '@/types/date.types';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** Fills in what expo-localization and expo-linking give only on a phone. */
export function browserDevice(): Device {
  const device = thisDevice();
  const week = (new Intl.Locale(navigator.language) as LocaleWithWeek).getWeekInfo?.();
  return {
    ...device,
    firstWeekday: week ? ((week.firstDay % 7) as Weekday) : device.firstWeekday,
    openSettings: async () => alert('On a phone, this opens the system settings for Emume.'),
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  };
}
