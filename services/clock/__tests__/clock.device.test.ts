import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { toWall } from '@/core/dates/zones';

import { deviceClock } from '../clock.device';
import { todayOn } from '../today';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

let clock, changed, resume;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T13:00Z') });
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => (resume = () => listener('active')));
  getCalendars.mockReturnValue([{ timeZone: 'UTC' }]);
  clock = deviceClock();
  clock.subscribe((changed = jest.fn()));
});

afterEach(() => jest.useRealTimers());

test('the zone is read again on resume', () => {
  expect(todayOn(clock)).toBe('2027-01-07');
  getCalendars.mockReturnValue([{ timeZone: 'Pacific/Auckland' }]);
  resume();
  expect(todayOn(clock)).toBe('2027-01-08');
  expect(changed).toHaveBeenCalledTimes(1);
});

test.each([
  ['Etc/Unknown', -345, '18:45'],
  [null, 210, '09:30'],
])('the zone %s gives way to the offset', (timeZone, minutesBehind, time) => {
  getCalendars.mockReturnValue([{ timeZone }]);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(minutesBehind);
  resume();
  expect(toWall(clock.now(), clock.zone()).time).toBe(time);
});

test('a change of clock or zone is noticed while the app stays open', () => {
  jest.advanceTimersByTime(60_000);
  expect(changed).not.toHaveBeenCalled();
  jest.setSystemTime(Date.parse('2027-01-09T13:00Z'));
  jest.advanceTimersByTime(10_000);
  getCalendars.mockReturnValue([{ timeZone: 'Africa/Lagos' }]);
  jest.advanceTimersByTime(10_000);
  expect(changed).toHaveBeenCalledTimes(2);
});
