import { aHoliday, calendarWith } from '@/test-utils/holidays';

import { spellProblem, spellsOf, withSpell } from '../ownDays';
import { packYear, unpackYear } from '../packing';
import { listFor, mergeRegions } from '../regions';
import { isNextYearDue, nextDayOff, nextPublicHoliday } from '../upcoming';
import { NO_OWN_DAYS } from '../workCalendar';

describe('whether a date is off', () => {
  test('Friday stopped being the weekend in the UAE in 2022', () => {
    const uae = calendarWith([], { country: 'AE' });
    expect(uae.on('2021-12-17')).toMatchObject({ off: true, reason: 'weekend' });
    expect(uae.on('2022-01-07')).toMatchObject({ off: false, reason: 'weekday' });
  });

  test('a declared working Sunday is work, and a bank closure is not a day off', () => {
    const calendar = calendarWith([
      aHoliday('2026-01-04', { type: 'observance', workingDay: true }),
      aHoliday('2026-01-05', { type: 'bank' }),
    ]);
    expect(calendar.on('2026-01-04')).toMatchObject({ off: false, reason: 'declaredWorkingDay' });
    expect(calendar.on('2026-01-05').off).toBe(false);
  });

  test.each([
    ['GB-SCT', true],
    ['GB-ENG', false],
    [null, false],
  ])('a Scottish holiday in region %s is off: %s', (region, off) => {
    const calendar = calendarWith([aHoliday('2026-06-15', { region: 'GB-SCT' })], { region });
    expect(calendar.on('2026-06-15').off).toBe(off);
  });

  test('the user’s weekend and days overrule the country’s', () => {
    const days = [
      { date: '2027-01-01', off: false, name: '' },
      { date: '2027-01-05', off: true, name: 'Closure' },
    ];
    const mine = calendarWith(['2027-01-01'], { own: { weekend: [1], days } });
    expect(['01', '02', '04', '05'].map((day) => mine.on(`2027-01-${day}`).reason)).toEqual([
      'ownWorkingDay',
      'weekday',
      'weekend',
      'ownDayOff',
    ]);
  });
});

describe('what comes next', () => {
  const calendar = calendarWith(['2025-10-01', '2025-11-12'], { loaded: [2025] });

  test('today counts, and so does a weekend', () => {
    expect(nextDayOff(calendar, '2025-10-01')).toMatchObject({
      date: '2025-10-01',
      reason: 'holiday',
    });
    expect(nextDayOff(calendar, '2025-10-02')).toMatchObject({
      date: '2025-10-04',
      missingYear: null,
    });
    expect(nextPublicHoliday(calendar, '2025-10-02').holiday.date).toBe('2025-11-12');
  });

  test('an answer that lacks a year says so', () => {
    expect(nextDayOff(calendar, '2025-12-30')).toMatchObject({
      date: '2026-01-03',
      missingYear: 2026,
    });
    expect(nextPublicHoliday(calendar, '2025-11-13')).toEqual({ holiday: null, missingYear: 2026 });
  });

  test('someone with no weekend and no holidays has no next day off', () => {
    expect(nextDayOff(calendarWith([], { own: { weekend: [] } }), '2027-01-07')).toBeNull();
  });

  test('next year is due once the holidays are over', () => {
    expect(isNextYearDue(calendar, '2025-11-12')).toBe(false);
    expect(isNextYearDue(calendar, '2025-11-13')).toBe(true);
  });
});

describe('regions', () => {
  const holidays = mergeRegions([
    aHoliday('2027-08-30', { region: 'GB-ENG' }),
    aHoliday('2027-08-30', { region: 'GB-WLS' }),
    aHoliday('2027-08-30', { region: 'GB-NIR', name: 'Its other name', estimated: true }),
    aHoliday('2027-03-29', { exceptRegions: ['GB-SCT'], moonDependent: true, substitute: true }),
    aHoliday('2027-03-29', { region: 'GB-SCT', type: 'bank', name: 'Nkwọ, "quoted"' }),
  ]);

  test('a holiday of many regions is one row, and without a region not a day off', () => {
    expect(listFor(holidays, null)).toMatchObject([
      { date: '2027-03-29', dayOff: true },
      { date: '2027-08-30', dayOff: false, regions: ['GB-ENG', 'GB-WLS', 'GB-NIR'] },
    ]);
  });

  test('a region that has the date off under another name is not called an exception', () => {
    const february = mergeRegions([
      aHoliday('2027-02-15', { exceptRegions: ['US-CA', 'US-FL'] }),
      aHoliday('2027-02-15', { region: 'US-CA', name: 'Presidents’ Day' }),
    ]);
    expect(listFor(february, null)).toMatchObject([{ dayOff: true, exceptRegions: ['US-FL'] }]);
  });

  test('a region sees only its own days', () => {
    expect(listFor(holidays, 'GB-SCT')).toMatchObject([{ type: 'bank', dayOff: false }]);
  });

  test('a year survives being packed', () => {
    const year = { coverage: 'partial', holidays };
    expect(unpackYear('GB', 2027, packYear(year))).toEqual(year);
  });
});

describe('the user’s own days', () => {
  const halfTerm = { from: '2027-02-15', to: '2027-02-19', off: true, name: 'Half term' };

  test('a later change splits the spell that it falls in', () => {
    const duty = { from: '2027-02-17', to: '2027-02-17', off: false, name: '' };
    expect(spellsOf(withSpell(withSpell(NO_OWN_DAYS, halfTerm), duty).days)).toEqual([
      { ...halfTerm, to: '2027-02-16' },
      duty,
      { ...halfTerm, from: '2027-02-18' },
    ]);
  });

  test.each([
    [{}, null],
    [{ to: '2027-02-14' }, 'order'],
    [{ to: '2100-01-01' }, 'spellDays'],
    [{ name: 'x'.repeat(61) }, 'nameLength'],
  ])('%j has the problem %s', (change, problem) => {
    expect(spellProblem(NO_OWN_DAYS, { ...halfTerm, ...change })).toBe(problem);
  });
});
