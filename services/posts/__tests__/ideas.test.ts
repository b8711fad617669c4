import { createPhone } from '@/test-utils/phone';

import { postIdeaNote } from '../ideas';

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
