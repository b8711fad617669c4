import { toDayNumber } from '@/core/dates/civil';

import { collectCountry } from '../import/collect';
import { readName } from '../import/names';
import { tabulate } from '../import/tabulate';

/** Stands in for the package. `listed` gives `date name` lines for a subdivision. */
function tableFrom(country, lastYear, listed) {
  const source = {
    describe: () => ({ categories: ['public', 'school'], lastYear }),
    list: ({ subdivision }) =>
      listed(subdivision).map((line) => ({ day: toDayNumber(line), name: line.slice(11) })),
    workingDays: () => [],
  };
  return tabulate(country, collectCountry(source, country), lastYear).split('\n').slice(1, -1);
}

test.each([
  ['Labor Day', 'Labour Day', []],
  ['Eid al-Fitr (estimated)', 'Eid al-Fitr', ['estimated']],
  ['Eid al-Fitr (observed, estimated)', 'Eid al-Fitr (observed)', ['estimated', 'substitute']],
  ["Alternative holiday for Children's Day", 'Children’s Day (observed)', ['substitute']],
])('reads %s', (label, name, flags) => {
  expect(readName('KR', label, false)).toEqual({ name, flags });
});

test('finds the rule behind dates, and the regions that add or drop a day', () => {
  const mondays = ['2021-04-05', '2022-04-18', '2023-04-10', '2024-04-01'];
  const listed = (subdivision) =>
    subdivision === 'SCT' ? ['2026-06-15 World Cup'] : mondays.map((date) => `${date} Monday`);
  expect(tableFrom('GB', 2100, listed)).toEqual([
    'Monday\teaster+1\t2021-2024\tpublic\t-SCT',
    'World Cup\tdates:2026-06-15\t2026\tpublic\tSCT',
  ]);
});

test('carries a feast on as estimates from where the package ends', () => {
  const dates = ['2021-05-13', '2022-05-02', '2023-04-21', '2024-04-10', '2025-03-30'];
  expect(tableFrom('SA', 2025, () => dates.map((date) => `${date} Eid`))).toEqual([
    `Eid\tdates:${dates}\t2021-2025\tpublic\t\tmoonDependent`,
    'Eid\thijri:10-1\t2026-\tpublic\t\tmoonDependent estimated',
  ]);
});
