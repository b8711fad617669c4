import { parseDateTime, toZoned } from '@internationalized/date';
import fc from 'fast-check';

import { addDays } from '../civil';
import { isKnownZone, startOfDay, toInstant, toWall, wallTime } from '../zones';

const iso = (instant) => new Date(instant).toISOString();

test('a skipped 01:30 becomes 02:30', () => {
  const instant = toInstant({ date: '2027-03-28', time: '01:30' }, 'Europe/London');
  expect(toWall(instant, 'Europe/London')).toEqual({ date: '2027-03-28', time: '02:30' });
});

test('a doubled 01:30 is the first', () => {
  expect(iso(toInstant({ date: '2027-10-31', time: '01:30' }, 'Europe/London'))).toBe(
    '2027-10-31T00:30:00.000Z'
  );
});

test('one instant is three dates around the world', () => {
  const instant = Date.parse('2027-01-07T10:30Z');
  expect(
    ['Pacific/Pago_Pago', 'Asia/Kolkata', 'Pacific/Kiritimati'].map((zone) => toWall(instant, zone))
  ).toEqual([
    { date: '2027-01-06', time: '23:30' },
    { date: '2027-01-07', time: '16:00' },
    { date: '2027-01-08', time: '00:30' },
  ]);
});

test('a day without a midnight starts at 01:00', () => {
  expect(toWall(startOfDay('2018-11-04', 'America/Sao_Paulo'), 'America/Sao_Paulo')).toEqual({
    date: '2018-11-04',
    time: '01:00',
  });
});

test('agrees with @internationalized/date', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'America/New_York',
    'Australia/Lord_Howe',
    'Africa/Casablanca',
    'Asia/Kathmandu',
    'UTC'
  );
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(23), fc.nat(59), zones, (days, hour, minute, zone) => {
      const [date, time] = [addDays('2025-01-01', days), wallTime(hour, minute)];
      const expected = toZoned(parseDateTime(`${date}T${time}`), zone).toAbsoluteString();
      expect(iso(toInstant({ date, time }, zone))).toBe(expected);
    }),
    { numRuns: 2000 }
  );
});

test.each([
  ['GMT+01:00', '2027-01-08', '00:30'],
  ['GMT+0100', '2027-01-08', '00:30'],
  ['GMT+1', '2027-01-08', '00:30'],
  ['GMT-03:30', '2027-01-07', '20:00'],
  ['GMT', '2027-01-07', '23:30'],
  ['Etc/GMT+1', '2027-01-07', '22:30'],
  ['Asia/Calcutta', '2027-01-08', '05:00'],
])('reads %s, as a phone may name its zone', (zone, date, time) => {
  const instant = Date.parse('2027-01-07T23:30Z');
  expect(toWall(instant, zone)).toEqual({ date, time });
  expect(toInstant({ date, time }, zone)).toBe(instant);
});

test('tells an unknown zone', () => {
  expect(['Africa/Lagos', 'Africa/Abuja'].map(isKnownZone)).toEqual([true, false]);
});
