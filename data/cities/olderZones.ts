import { isKnownZone } from '@/core/dates/zones';
import { memoize } from '@/utils/memoize';

const OLDER_ZONES: Readonly<Record<string, string>> = {
  // Renamed zones, by the names that Unicode CLDR keeps for them.
  'Africa/Asmara': 'Africa/Asmera',
  'America/Argentina/Buenos_Aires': 'America/Buenos_Aires',
  'America/Argentina/Catamarca': 'America/Catamarca',
  'America/Argentina/Cordoba': 'America/Cordoba',
  'America/Argentina/Jujuy': 'America/Jujuy',
  'America/Argentina/Mendoza': 'America/Mendoza',
  'America/Atikokan': 'America/Coral_Harbour',
  'America/Indiana/Indianapolis': 'America/Indianapolis',
  'America/Kentucky/Louisville': 'America/Louisville',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Chuuk': 'Pacific/Truk',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'Pacific/Pohnpei': 'Pacific/Ponape',
  // Zones newer than Android 7, by an older one that keeps the same time today.
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Montevideo',
  'America/Punta_Arenas': 'America/Montevideo',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Europe/Saratov': 'Europe/Samara',
};

/** The name by which this phone knows a zone, or null if it has none. */
export const zoneOnPhone = memoize(
  (zone: string) => [zone, OLDER_ZONES[zone] ?? zone].find(isKnownZone) ?? null,
  64
);
