import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { catalogue } from '@/data/observances/catalogue';
import { fixtureCatalogue } from '@/test-utils/catalogueFixture';

import { dayLines, readRequest } from '../dayLines';
import { ROOT } from '../tables';

const parsed = (output) =>
  output
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
const printed = (from, args) => parsed([...dayLines(from, readRequest(args.split(' ')))].join(''));

describe('the lines', () => {
  const fixture = fixtureCatalogue(
    [
      { id: 'eid', name: 'Eid al-Fitr', rule: 'hijri:10-1', countries: '* NG PK' },
      {
        id: 'week',
        name: 'Nurses’ Week',
        rule: '12-29|for:7',
        countries: 'GH KE',
        about: 'Seven days.',
      },
      { id: 'abai', rule: '10-01', saint: true },
    ],
    { announced: ['eid PK 2025-03-31', 'eid IN 2025-03-31'] }
  );
  const brief = (args) => printed(fixture, args).map((line) => `${line.date} ${line.countryCode}`);

  it('give a worldwide day once, and once for each country at its own date', () => {
    expect(brief('2025-01-01 2026-12-31 --match ^EID')).toEqual([
      '2025-03-30 null',
      '2025-03-30 NG',
      '2025-03-31 PK',
      '2025-03-31 IN',
      '2026-03-20 null',
      '2026-03-20 NG',
      '2026-03-20 PK',
    ]);
    expect(brief('2025-03-31 2025-03-31')).toEqual(['2025-03-31 PK', '2025-03-31 IN']);
  });

  it('give a span at its first day only', () => {
    expect(brief("2026-12-29 2027-01-10 --match nurses'")).toEqual([
      '2026-12-29 GH',
      '2026-12-29 KE',
    ]);
    expect(brief('2026-12-30 2027-01-10')).toEqual([]);
  });

  it('carry the fields', () => {
    const [saint, week] = printed(fixture, '2026-10-01 2026-12-31');
    expect(saint).toMatchObject({
      id: 'abai',
      kind: 'religious',
      religion: 'christian',
      saint: true,
    });
    expect(week).toMatchObject({
      name: 'Nurses’ Week',
      endDate: '2027-01-04',
      religion: null,
      saint: false,
      priority: 2,
      moonDependent: false,
      tone: 'neutral',
      topics: ['culture'],
      firstYear: null,
      lastYear: null,
      about: 'Seven days.',
    });
  });

  it.each([
    ['chinese-new-year', 2027, ['2027-02-06']],
    ['seollal', 2027, ['2027-02-07']],
    ['easter-sunday', 2028, ['2028-04-16']],
    ['eid-al-fitr', 2033, [expect.stringMatching('^2033-01'), expect.stringMatching('^2033-12')]],
    ['ng-independence-day', 1959, []],
    ['ng-independence-day', 2027, ['2027-10-01']],
  ])('of the real catalogue have %s in %i', (id, year, dates) => {
    const lines = printed(catalogue, `${year}-01-01 ${year}-12-31`).filter(
      (line) => line.id === id
    );
    expect([...new Set(lines.map(({ date }) => date))]).toEqual(dates);
  });
});

it.each([
  ['2027-01-01', 'two dates'],
  ['2027-02-30 2027-03-01', '"2027-02-30" is not a real date'],
  ['1850-01-01 2027-03-01', '1850-01-01 is outside'],
  ['2027-03-02 2027-03-01', 'is after'],
  ['2027-03-01 2027-03-01 --match (', 'Invalid regular expression'],
  ['2027-03-01 2027-03-01 --match', 'argument missing'],
  ['2027-03-01 2027-03-01 --name x', 'Unknown option'],
])('"%s" is refused', (args, message) => {
  expect(() => readRequest(args.split(' '))).toThrow(message);
});

describe('the command', () => {
  const command = (args) => ['--import', 'tsx', 'scripts/catalogue/days.ts', ...args.split(' ')];
  const run = (args, TZ = 'UTC') =>
    spawnSync(process.execPath, command(args), {
      cwd: ROOT,
      encoding: 'utf8',
      env: { ...process.env, TZ },
      maxBuffer: Infinity,
    });

  it('prints the same in every zone, even for the day that Kiritimati skipped', () => {
    const [first, ...others] = [
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
      'Asia/Kolkata',
      'Europe/London',
    ].map((zone) => run('1994-12-24 1995-04-16', zone).stdout);
    expect(parsed(first).map(({ date }) => date)).toContain('1994-12-31');
    expect(first).toContain('{"date":"1995-01-01","id":"new-years-day"');
    expect(first).toContain('{"date":"1995-04-16","id":"easter-sunday"');
    expect(others.map((output) => output === first)).toEqual([true, true, true]);
  });

  it('fails with the usage on bad arguments', () => {
    const { status, stdout, stderr } = run('today tomorrow');
    expect([status, stdout]).toEqual([2, '']);
    expect(stderr).toMatch(/^"today" is not a real date.*\nUsage: /);
  });

  it('stops quietly when its reader does', async () => {
    const child = spawn(process.execPath, command('1900-01-01 2100-12-31'), { cwd: ROOT });
    child.stdout.once('data', () => child.stdout.destroy());
    const [stderr, [status]] = await Promise.all([text(child.stderr), once(child, 'close')]);
    expect([status, stderr]).toEqual([0, '']);
  });
});
