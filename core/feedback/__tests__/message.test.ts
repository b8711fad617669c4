import * as v from 'valibot';

import { feedbackMessageSchema } from '../message';

const message = {
  id: '3b241101-e2bb-4255-8caf-4136c566a962',
  text: 'Daalụ',
  createdAt: '2027-01-07T09:30:00.000Z',
};
const accepts = (change) => v.safeParse(feedbackMessageSchema, { ...message, ...change }).success;

test.each(['a', 'ọ̀', '🇳🇬', '👩🏿‍❤️‍💋‍👨🏾'])('takes 2,000 of %s and no more', (character) => {
  expect(accepts({ text: character.repeat(2000) })).toBe(true);
  expect(accepts({ text: character.repeat(2001) })).toBe(false);
});

test.each([
  ['blank text', { text: ' \n' }],
  ['one letter under endless accents', { text: `a${'\u0301'.repeat(40_000)}` }],
  ['an id that is no UUID', { id: '12' }],
  ['a time without a zone', { createdAt: '2027-01-07T09:30:00' }],
  ['30 February', { createdAt: '2027-02-30T09:30:00Z' }],
])('refuses %s', (_, change) => {
  expect(accepts(change)).toBe(false);
});
