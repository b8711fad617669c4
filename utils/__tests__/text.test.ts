import { characterCount } from '../characters';
import { t } from '../i18n';
import { matcherFor } from '../searchText';

test.each([
  ['nkwo', 'Nkwọ meeting'],
  ['  MOTHERS  d', 'Mother’s Day'],
  ["cote d'iv", 'Côte d’Ivoire'],
  ['bissau', 'Guinea-Bissau'],
  ['tromso', 'Tromsø'],
])('%j finds %j', (query, text) => expect(matcherFor(query)(text)).toBe(true));

test('a query matches the start of words, not their middle', () => {
  expect(matcherFor('eke')('Weekend')).toBe(false);
});

test('counts characters as a person does', () => {
  expect(characterCount('🇳🇬👨‍👩‍👧o\u0323\u0300')).toBe(3);
});

test('text that looks like a placeholder stays text', () => {
  expect(t('dates.range', { from: '%{to} $& {{x}}', to: 'end' })).toBe('%{to} $& {{x}} – end');
});

test('a count picks the plural form', () => {
  expect([0, 1, 2].map((count) => t('dates.ahead', { count }))).toEqual([
    'Today',
    'Tomorrow',
    'In 2 days',
  ]);
});

test('a value of nought is shown, and a missing value leaves its placeholder', () => {
  expect(t('dates.range', { from: 0 })).toBe('0 – %{to}');
});
