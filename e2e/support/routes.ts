import { readdirSync } from 'node:fs';

import { expect } from './app';
import { busyUser } from './busyUser';
import { postAt } from './posts';

async function search(page) {
  await page.getByRole('searchbox').fill('independence');
  await expect(page.getByTestId('found-in-view')).toBeVisible();
}

async function ring(page) {
  await page.evaluate(() => globalThis.emume.clock.set('2027-09-30T15:30Z'));
  await expect(page.getByRole('dialog')).toBeVisible();
}

/**
 * What a route needs beyond its file's name: a `path` if it takes parameters, the `user` who sees
 * it, and `presses`: by view, the buttons or functions that lead to its further states.
 */
const ENTRIES = {
  '/+not-found': { path: '/nowhere' },
  '/alarm': { presses: { '': [ring] } },
  '/calendar': {
    presses: { Month: [/Jump to a date/, 'Interests', 'Next month'], Year: ['List', search] },
  },
  '/clock': {
    presses: { Timer: ['Start'], 'World clock': ['Add a city', /^Johannesburg/, 'Reorder'] },
  },
  '/countries': { presses: { '': [/^Follow/, 'Change order'] } },
  '/day/[date]': { path: '/day/2027-10-01?focus=ng-independence-day' },
  '/guide/[page]': { path: '/guide/today' },
  '/index': { path: '/' },
  '/post': { path: postAt('ng-independence-day', '2027-10-01') },
  '/reminder/[id]': { path: '/reminder/meeting', presses: { '': [/^Repeat/, /^Advance notice/] } },
  '/reminders': { presses: { 'To-dos': [/^Skip/] } },
  '/todo/[id]': { path: '/todo/flour' },
  '/todo/lists': { presses: { '': [/^Delete Harvest/] } },
  '/welcome': { user: { settings: null }, presses: { '': ['Continue', 'Continue', 'Continue'] } },
};

const DEAD_ENDS = ['/+not-found', '/alarm'];

/** Every route, named as its file in app/ is. */
export const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/(_layout|\+native-intent)\.tsx$/.test(file))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\(.+?\)\/|(\/index)?\.tsx$/g, '')}`)
  .sort();

/** Waits until nothing is loading and the page holds still. */
async function settle(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(async () => {
    for (let before; before !== document.body.innerHTML;) {
      before = document.body.innerHTML;
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    }
  });
}

/** Opens a route, and calls `check` with the name of each of its views, sheets and dialogs. */
export async function tour({ app, page }, route, check) {
  const { path = route, user = busyUser, presses = {} } = ENTRIES[route] ?? {};
  expect(path, 'A route with parameters needs a path in ENTRIES').not.toContain('[');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open(path, user);
  await settle(page);
  await expect(app.button('Go to Today')).toHaveCount(DEAD_ENDS.includes(route) ? 1 : 0);

  const tabs = page.getByRole('main').getByRole('tab');
  const views = await tabs.allTextContents();
  for (const [i, view] of views.length > 0 ? views.entries() : [[0, '']]) {
    if (view) await tabs.nth(i).click();
    await settle(page);
    await check(`${route} ${view}`);
    for (const press of presses[view] ?? []) {
      await (typeof press === 'function' ? press(page) : app.button(press).click());
      await settle(page);
      await check(`${route} ${view} ${press.name ?? press}`);
      await page.keyboard.press('Escape');
    }
  }
}
