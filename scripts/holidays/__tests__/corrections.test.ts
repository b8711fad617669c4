import { spawnSync } from 'node:child_process';
import * as v from 'valibot';

import { fromDayNumber } from '@/core/dates/civil';
import { COUNTRY_NAMES } from '@/data/countries/names';

import { linesOf, readFiles, ROOT } from '../../catalogue/tables';
import { entrySchema } from '../entries';
import { readCountry } from '../files';
import { redundantCorrections } from '../import/redundant';
import { holidaysIn } from '../year';

const entry = (fields) => v.parse(entrySchema, { type: '', ...fields });
const christmas = { name: 'Christmas Day', rule: '12-25' };
const corrected = (...corrections) => ({
  country: 'GB',
  table: [entry(christmas), entry({ name: 'Boxing Day', rule: '12-26' })],
  corrections: corrections.map(entry),
});
const listed = (entries, year) =>
  holidaysIn(entries, year).map(({ day, traits }) =>
    [fromDayNumber(day), traits.name, ...traits.except].join(' ')
  );

test('a substitute passes over the weekend and other holidays', () => {
  expect(listed(corrected({ ...christmas, change: 'replace', makeup: 'sat sun' }), 2022)).toEqual([
    '2022-12-25 Christmas Day',
    '2022-12-26 Boxing Day',
    '2022-12-27 Christmas Day (observed)',
  ]);
});

test('a substitute can fall in the year before', () => {
  const entries = corrected({ name: 'New Year', rule: '01-01', makeup: 'sat-1' });
  expect(listed(entries, 2021)).toContain('2021-12-31 New Year (observed)');
});

test('a drop holds only in its years, and for a region it makes an exception', () => {
  const entries = corrected(
    { change: 'drop', name: 'Boxing Day', years: '2030-' },
    { change: 'drop', name: 'Christmas Day', years: '-1957', regions: 'SCT' }
  );
  expect(listed(entries, 1957)).toEqual(['1957-12-25 Christmas Day SCT', '1957-12-26 Boxing Day']);
  expect(listed(entries, 2030)).toEqual(['2030-12-25 Christmas Day']);
});

test('a correction that the table already has is reported', () => {
  const entries = corrected({ name: 'Jubilee', rule: '06-03', years: '2022' }, christmas);
  expect(redundantCorrections(entries)).toEqual(['GB.tsv, line 3: Christmas Day']);
});

test('every correction cites a known source', () => {
  const known = linesOf(readFiles(ROOT), 'sources', () => {}).map(({ key }) => key);
  const cited = Object.keys(COUNTRY_NAMES).flatMap((country) =>
    readCountry(country).corrections.map(({ source }) => source)
  );
  expect([...new Set(cited)].filter((key) => !known.includes(key))).toEqual([]);
});

test('what is served is up to date with the corrections and the catalogue', () => {
  const check = spawnSync('npm', ['run', '-s', 'holidays', '--', '--check'], { encoding: 'utf8' });
  expect(check).toMatchObject({ status: 0, stderr: '' });
});
