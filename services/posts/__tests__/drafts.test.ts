import { holidaySubject } from '@/core/post-ideas/subjects';
import { catalogue } from '@/data/observances/catalogue';
import { watchHolidays } from '@/services/holidays/book';
import { createPhone } from '@/test-utils/phone';

import { setBrandPicture } from '../brandPictures';
import { deleteDraft, editDraft } from '../drafts';
import { subjectAt } from '../occasions';
import { postDraftsRecord } from '../posts.records';

const SUGGESTED = {
  title: 'Census Day',
  body: '',
  template: 'almanac',
  size: 'square',
  theme: 'indigo',
};
const census = holidaySubject(
  { countryCode: 'NG', key: 'ng-holiday-census-day', name: 'Census Day', date: '2027-05-03' },
  catalogue
);
const draftsOf = ({ vault }) => vault.open(postDraftsRecord).get();

test('a holiday’s draft opens after a restart, though its year is no longer cached', async () => {
  const phone = createPhone();
  const first = await phone.launch();
  await editDraft(first, census, SUGGESTED, { body: 'Be counted' });
  await editDraft(first, census, SUGGESTED, { size: 'story' });

  const second = await phone.launch();
  expect(draftsOf(second)).toMatchObject([
    { title: 'Census Day', body: 'Be counted', size: 'story' },
  ]);
  const book = watchHolidays(second.vault).get();
  expect(subjectAt(census.source, book)).toBeNull();
  expect(subjectAt(draftsOf(second)[0], book)).toEqual(census);
});

test('undoing a deletion never replaces what was written since', async () => {
  const services = await createPhone().launch();
  await editDraft(services, census, SUGGESTED, { body: 'Old' });
  const undo = deleteDraft(services.vault, draftsOf(services)[0]);
  await editDraft(services, census, SUGGESTED, { body: 'New' });
  undo();
  expect(draftsOf(services)).toMatchObject([{ body: 'New' }]);
});

test('an old logo is erased only once the kit that replaces it is stored', async () => {
  const phone = createPhone();
  const services = await phone.launch();
  async function setLogo(name) {
    await services.pictures.writeBase64(name, 'AAAA');
    await setBrandPicture(services, 'logo', { name, width: 1, height: 1 });
  }
  await setLogo('first.png');
  const full = jest.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
  await setLogo('second.png');
  expect(await services.pictures.readBase64('first.png')).toBe('AAAA');

  full.mockRestore();
  await setLogo('third.png');
  expect(['first.png', 'second.png', 'third.png'].filter(services.pictures.uriOf)).toEqual([
    'third.png',
  ]);
});
