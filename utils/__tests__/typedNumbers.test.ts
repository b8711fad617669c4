import { parseWholeNumber, withThousands } from '../typedNumbers';

test.each([
  [' 30 ', 30],
  ['+30', 30],
  ['+ 30', 30],
  ['-30', -30],
  ['−30', -30],
  ['-0', 0],
  ['007', 7],
  ['1,000', 1000],
  ['1.000', 1000],
  ['1 000', 1000],
  ['10\u202f000', 10000],
  ['３０', 30],
  ['٣٠', 30],
  ['۴۵', 45],
])('reads %j as %d', (text, value) => {
  expect(parseWholeNumber(text)).toBe(value);
});

test.each(['', ' ', '+', 'ten', '1.5', '1,5', '0.500', '1,00', '3 0', '1e3', '0x10', '--3'])(
  'does not guess at %j',
  (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  }
);

test('groups thousands', () => {
  expect([0, 999, 1000, 73413, -1000].map(withThousands)).toEqual([
    '0',
    '999',
    '1,000',
    '73,413',
    '-1,000',
  ]);
});
