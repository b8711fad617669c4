import type { Weekday } from '@/types/date.types';

export interface Device {
  appVersion: string;
  /** The ISO code of the country that the device is set to. */
  region: string | null;
  firstWeekday: Weekday;
  uses24Hours: boolean;
  openSettings(): Promise<void>;
  /** Rejects when no app can open the address. */
  openUrl(url: string): Promise<void>;
}
