import { createPhone } from '@/test-utils/phone';

import { postIdeaNote } from '../ideas';
import { audienceRecord } from '../posts.records';

test.each([
  ['2027-10-01', 'Independence Day', 'ng-independence-day'],
  ['2027-03-08', "International Women's Day", 'international-womens-day'],
])('in Nigeria the note of %s names %s', async (date, name, sourceId) => {
  const { vault } = await createPhone().launch();
  expect(postIdeaNote(vault, date)).toMatchObject({
    title: `Post idea: ${name}`,
    source: { sourceType: 'observance', sourceId, date },
  });
});

test('on a day with nothing for the page, it names the best of the week ahead', async () => {
  const { vault } = await createPhone().launch();
  await vault.open(audienceRecord).update(() => 'school');
  expect(postIdeaNote(vault, '2027-01-12')).toMatchObject({
    title: 'Post idea: Armed Forces Remembrance Day',
    body: expect.stringContaining('15 Jan'),
  });
});
