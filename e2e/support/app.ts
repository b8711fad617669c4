import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { DEFAULT_SETTINGS, settingsRecord } from '@/services/settings/settings.records';

export { expect };

export const following = (...codes) => codes.map((code) => ({ code, region: null }));

/** keyboard.spec.ts and drawnAhead.spec.ts show that no key reaches these. */
const COVERED = '[aria-hidden=true]:has(main)';

function driver(page) {
  const main = page.getByRole('main');
  const inFront = (found) => found.filter({ visible: true });
  return {
    /**
     * Opens the app as a Nigerian user who is past first run, on 2027-01-07 at 09:00 in Lagos.
     * `settings: null` is a fresh install. `records` are [kind, value] pairs, and `standIns` is
     * what the stand-ins remember, by key.
     */
    async open(
      path = '/',
      { now = '2027-01-07T08:00Z', settings = {}, records = [], standIns = {} } = {}
    ) {
      const all = settings
        ? [
            [settingsRecord, { ...DEFAULT_SETTINGS, countries: following('NG'), ...settings }],
            ...records,
          ]
        : records;
      const stored = all.flatMap(([kind, value]) => kind.encode(value, []));
      await page.addInitScript(
        (seed) => {
          if (localStorage.getItem('stand-in/clock')) return;
          const clock = { offset: Date.parse(seed.now) - Date.now(), zone: null };
          for (const [key, value] of Object.entries({ clock, ...seed.standIns }))
            localStorage.setItem(`stand-in/${key}`, JSON.stringify(value));
          for (const [key, text] of seed.stored) localStorage.setItem(`emume/${key}`, text);
        },
        { now, stored, standIns }
      );
      await page.goto(path);
      await expect(page.getByRole('main').last()).toBeVisible();
    },

    button: (name) => page.getByRole('button', { name, exact: typeof name === 'string' }),
    /** Other screens and months stay mounted out of sight, so these pass over them. */
    text: (text) => inFront(main.getByText(text, { exact: typeof text === 'string' })),
    part: (testId) => inFront(main.getByTestId(testId)),
    tab: (name) => page.getByRole('tab', { name, exact: true }).click(),

    async expectAccessible(message) {
      // The app has no frames, so axe needs no second page to join their results in.
      const { violations } = await new AxeBuilder({ page })
        .exclude(COVERED)
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical'
      );
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`),
          message
        )
        .toEqual([]);
    },
  };
}

/** Any console error or uncaught exception fails the test. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      // The browser's own line for a request that a test made fail.
      const isFailedRequest = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isFailedRequest) errors.push(message.text());
    });
    await page.addInitScript({ path: 'test-utils/hermesIntl.js' });
    await provide(driver(page));
    expect(errors).toEqual([]);
  },
});
