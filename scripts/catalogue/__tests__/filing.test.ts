import { fixtureFiles } from '@/test-utils/catalogueFixture';

import { readContents } from '../contents';
import { filingFaults } from '../filing';

function faultsIn(file, cells) {
  const { 'data/catalogue/world/days.tsv': days, ...others } = fixtureFiles([
    { id: 'a', ...cells },
  ]);
  const { rows } = readContents({ ...others, [`data/catalogue/${file}.tsv`]: days });
  expect(rows).toHaveLength(1);
  return filingFaults(rows);
}

it.each([
  [{ countries: 'NG' }, 'countries/NG-states', 'world/shared', 'countries/NG'],
  [{ countries: 'NG GH' }, 'countries/GH', 'countries/KE', 'world/'],
  [{ countries: '* NG' }, 'world/fun', 'countries/NG', 'world/'],
  [
    { countries: 'IN', kind: 'religious', religion: 'sikh' },
    'traditions/sikh',
    'countries/IN',
    'traditions/sikh',
  ],
])('%j may stand in %s, and not in %s', (cells, right, wrong, advice) => {
  expect(faultsIn(right, cells)).toEqual([]);
  expect(faultsIn(wrong, cells)).toEqual([
    `data/catalogue/${wrong}.tsv:2: "a" belongs in data/catalogue/${advice}`,
  ]);
});
