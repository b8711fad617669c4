import { observanceSubject } from '@/core/post-ideas/subjects';
import { catalogue } from '@/data/observances/catalogue';
import { occasionOf } from '@/services/posts/occasions';
import { EMPTY_BRAND_KIT } from '@/services/posts/posts.records';
import { viewerIn } from '@/test-utils/catalogueFixture';
import { RELIGIONS } from '@/types/observance.types';
import { AUDIENCES } from '@/types/post.types';

import { motifOf } from '../art/motifs';
import { overlongField } from '../limits';
import { countryOf } from '../occasion';
import { suggestPost } from '../suggest';

const nigerian = viewerIn('NG');
const occasion = (observance, viewer = nigerian) =>
  occasionOf(observanceSubject({ observance, date: '2027-10-01' }), viewer);
const postFor = (id, audience = null, kit = {}) =>
  suggestPost(occasion(catalogue.get(id)), audience, { ...EMPTY_BRAND_KIT, ...kit });

test.each([
  ['christmas-day', 'Merry Christmas'],
  ['eid-al-fitr', 'Eid Mubarak'],
  ['good-friday', 'Good Friday'],
  ['yom-kippur', 'Yom Kippur'],
  ['world-aids-day', 'World AIDS Day'],
  ['ng-independence-day', 'Nigeria at 67'],
  ['gh-independence-day', 'Ghana at 70'],
  ['orthodox-easter', 'Happy Orthodox Easter'],
  ['world-childrens-day', 'Happy World Children’s Day'],
  ['pl-independence-day', 'Happy Independence Day'],
])('in 2027 the title for %s is “%s”', (id, title) => {
  expect(postFor(id).title).toBe(title);
});

test('a day that is not festive does not start with bunting', () => {
  expect(postFor('ng-childrens-day').template).toBe('bunting');
  expect(postFor('world-refugee-day').template).toBe('uli');
});

test('a fun day is national only in its own country', () => {
  const day = catalogue.all().find(({ name }) => name === 'National Popcorn Day');
  const titleIn = (home) => suggestPost(occasion(day, viewerIn(home)), null, EMPTY_BRAND_KIT).title;
  expect([titleIn('US'), titleIn('NG')]).toEqual([
    'Happy National Popcorn Day',
    'Happy Popcorn Day',
  ]);
});

test('a week is not called a day, and a post does not recite its date rule', () => {
  expect(postFor('world-breastfeeding-week').body).toMatch(/^This week promotes/);
  expect(postFor('world-kidney-day').body).not.toContain('Thursday');
});

test('a church preaches at Easter, and only greets at Eid', () => {
  expect(postFor('easter-sunday', 'church').body).toContain('Christ is risen');
  expect(postFor('easter-sunday', 'business').body).not.toContain('Christ');
  expect(postFor('eid-al-fitr', 'church')).toEqual(postFor('eid-al-fitr'));
});

test('a brand’s colours lead, except on a solemn day, and its photo waits to be chosen', () => {
  const kit = { mainColour: '#FF00FF', photo: { name: 'cakes.jpeg', width: 4, height: 3 } };
  expect(postFor('christmas-day', null, kit)).toMatchObject({ template: 'arch', theme: 'brand' });
  expect(postFor('holocaust-remembrance-day', null, kit)).toMatchObject({
    template: 'vigil',
    theme: 'slate',
  });
});

test.each([
  ['us-independence-day', 'NG', 'United States'],
  ['australia-day', 'NG', 'Australia'],
  ['us-independence-day', 'PR', undefined],
])('%s, seen from %s, belongs to %s', (id, home, name) => {
  expect(occasion(catalogue.get(id), viewerIn(home)).nation?.name).toBe(name);
});

describe('over the whole catalogue', () => {
  const audiences = [null, ...AUDIENCES];
  const posts = catalogue.all().map((day, i) => ({
    day,
    ...suggestPost(occasion(day), audiences[i % audiences.length], EMPTY_BRAND_KIT),
  }));
  const idsWhere = (isWrong) => posts.filter(isWrong).map(({ day }) => day.id);

  test('every post can be shared as it is', () => {
    expect(
      idsWhere(
        (post) => overlongField(post) || !post.title || /%\{|\[missing/.test(post.title + post.body)
      )
    ).toEqual([]);
  });

  test('a day is given only to a country that keeps it', () => {
    const isMisplaced = (day, code = countryOf(day, nigerian)) =>
      code && !day.countries.includes(code);
    expect(idsWhere(({ day }) => isMisplaced(day))).toEqual([]);
  });

  test('only festive days are called happy', () => {
    const cheer = /\b(happy|merry|rejoice|celebrating|here’s to)\b/i;
    const isCheered = ({ day, title, body }) =>
      cheer.test(`${title} ${body}`) && !cheer.test(`${day.name} ${catalogue.notes(day.id).about}`);
    expect(idsWhere((post) => post.day.tone !== 'festive' && isCheered(post))).toEqual([]);
  });

  test('solemn and contested days get quiet templates', () => {
    const isGrave = ({ tone }) => tone === 'solemn' || tone === 'contested';
    expect(
      idsWhere(({ day, template }) => isGrave(day) && !['vigil', 'almanac'].includes(template))
    ).toEqual([]);
  });

  test('no feast bears another faith’s symbol', () => {
    const faithOf = (motif) =>
      ({ fir: 'christian', hanukkiah: 'jewish' })[motif] ??
      RELIGIONS.find((faith) => faith === motif);
    const isBorrowed = (day, faith = faithOf(motifOf(day))) =>
      // The drum also stands for West African culture at large.
      faith && faith !== (day.religion ?? 'african-traditional');
    expect(idsWhere(({ day }) => isBorrowed(day))).toEqual([]);
  });
});
