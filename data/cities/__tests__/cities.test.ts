import { COUNTRY_NAMES } from '@/data/countries/names';

import { zoneOnPhone } from '../olderZones';
import { findCities, suggestCities } from '../search';

const ALL = findCities('', Infinity);

test.each([
  ['Abuja', 'Abuja', 'Africa/Lagos'],
  ['enugu', 'Enugu', 'Africa/Lagos'],
  [' ONITSHA ', 'Onitsha', 'Africa/Lagos'],
  ['port harc', 'Port Harcourt', 'Africa/Lagos'],
  ['Mumbai', 'Mumbai', 'Asia/Kolkata'],
  ['Houston', 'Houston', 'America/Chicago'],
  ['sao paulo', 'São Paulo', 'America/Sao_Paulo'],
  ['Vaduz', 'Vaduz', 'Europe/Vaduz'],
  ['London', 'London', 'Europe/London'],
  ['London, Canada', 'London', 'America/Toronto'],
  ['India', 'Mumbai', 'Asia/Kolkata'],
  ['uk', 'London', 'Europe/London'],
  ['usa pacific', 'Los Angeles', 'America/Los_Angeles'],
])('%j finds %s first', (query, name, zone) => {
  expect(findCities(query)[0]).toMatchObject({ name, zone });
});

test('suggestions start with one city for each time of the given countries', () => {
  const zones = suggestCities(['GB', 'US']).map(({ zone }) => zone);
  expect(zones.slice(0, 4)).toEqual([
    'Europe/London',
    'America/New_York',
    'America/Los_Angeles',
    'America/Chicago',
  ]);
});

test('what is no place finds nothing', () => {
  expect(findCities('zzzz')).toEqual([]);
});

test('only uninhabited territories have no city', () => {
  const covered = new Set(ALL.map(({ country }) => country));
  expect(Object.keys(COUNTRY_NAMES).filter((code) => !covered.has(code))).toEqual(['BV', 'HM']);
});

describe('on a phone that knows only older names', () => {
  const RealFormat = Intl.DateTimeFormat;
  // Added to the tz database from release 2016g on, after Android 7 shipped.
  const SPLIT_OFF = /Ciudad_Juarez|Coyhaique|Punta_Arenas|Atyrau|Famagusta|Qostanay|Saratov/;
  const RENAMED = /Kyiv|Kolkata|Nuuk|Yangon|Kanton/;
  const isOld = (timeZone) =>
    !SPLIT_OFF.test(timeZone) &&
    !RENAMED.test(timeZone) &&
    new RealFormat('en', { timeZone }).resolvedOptions().timeZone === timeZone;
  const timesIn = (timeZone) =>
    ['2027-01-15', '2027-03-20', '2027-07-15'].map((day) =>
      new Date(day).toLocaleString('en', { timeZone })
    );

  beforeAll(() => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (!isOld(options.timeZone)) throw new RangeError('Invalid time zone');
      return new RealFormat(locale, options);
    });
  });
  afterAll(() => jest.restoreAllMocks());

  test('every city still has its time', () => {
    expect(zoneOnPhone('Europe/Kyiv')).toBe('Europe/Kiev');
    for (const zone of new Set(ALL.map((city) => city.zone))) {
      const known = zoneOnPhone(zone);
      if (known !== zone) expect([zone, known && timesIn(known)]).toEqual([zone, timesIn(zone)]);
    }
  });

  test('a zone with no older name is null', () => {
    expect(zoneOnPhone('Mars/Olympus')).toBeNull();
  });
});
