import { readdirSync, readFileSync, statSync } from 'node:fs';

import { guide } from '@/constants/locales/en/guide';

import { GUIDE_PAGES, pagesMatching } from '../pages';

const NAMES = Object.keys(guide.pages);
const picturesOf = (name) => [`${name}-dark.webp`, `${name}-light.webp`];
const found = (query) => pagesMatching(query).map(({ name }) => name);

test('the contents list every page once', () => {
  expect(GUIDE_PAGES.map(({ name }) => name).sort()).toEqual([...NAMES].sort());
});

test.each(NAMES)('%s has a light picture, a dark one and alt text', (name) => {
  const [dark, light] = picturesOf(name).map((file) => readFileSync(`assets/guide/${file}`));
  for (const bytes of [dark, light]) expect(bytes.toString('latin1', 8, 12)).toBe('WEBP');
  expect(dark.equals(light)).toBe(false);
  expect(guide.pages[name].alt).toMatch(/^(\S+ ){6,}\S+\.$/);
});

test('no picture is left over, and together they are under 800 kB', () => {
  const files = readdirSync('assets/guide').sort();
  expect(files).toEqual(NAMES.flatMap(picturesOf).sort());
  const bytes = files.reduce((sum, file) => sum + statSync(`assets/guide/${file}`).size, 0);
  expect(bytes).toBeLessThan(800_000);
});

test.each([
  ['NKWO', 'market-days'],
  ['alarm not ringing', 'alarms'],
  ['tecno', 'alarms'],
  ['sallah', 'moon'],
  ['new phone', 'backup'],
  ['todo', 'todos'],
  ['whatsapp', 'posts'],
  [' remind', 'reminders'],
])('a search for "%s" leads with %s', (query, name) => {
  expect(found(query)[0]).toBe(name);
});

test('a search needs every word', () => {
  expect(found('tecno wedding')).toEqual([]);
});
