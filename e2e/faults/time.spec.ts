import { expect, test } from '../support/app';
import { busyUser } from '../support/busyUser';
import { ROUTES, tour } from '../support/routes';

/** The user is in Lagos, an hour ahead of UTC. */
const CHANGES = [
  ['set', '2027-09-30T23:00Z'],
  ['set', '2027-12-31T23:00Z'],
  ['setZone', 'Pacific/Pago_Pago'],
  ['set', '1970-01-01T00:00Z'],
  ['set', '2100-12-31T12:00Z'],
  // Where it is 2101 already.
  ['setZone', 'Pacific/Kiritimati'],
  ['set', '2101-06-01T12:00Z'],
  ['set', busyUser.now],
  ['setZone', 'Africa/Lagos'],
];

for (const route of ROUTES) {
  test(`${route} lives through every change of clock and zone`, async ({ app, page }) => {
    await tour({ app, page }, route, async (state) => {
      const crashedAt = await page.evaluate(async (changes) => {
        for (const [change, to] of changes) {
          globalThis.emume.clock[change](to);
          for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
          if (/Something went wrong|NaN|undefined|\[missing/.test(document.body.innerText))
            return to;
        }
      }, CHANGES);
      expect(crashedAt, state).toBeUndefined();
      const dismiss = page.getByTestId('alarm-screen').getByRole('button', { name: 'Dismiss' });
      if (await dismiss.isVisible()) await dismiss.click();
    });
  });
}

test('Today turns at New Year and with the zone, and an open form keeps its text', async ({
  app,
  page,
}) => {
  await app.open('/today', { now: '2027-12-31T20:00Z' });
  await expect(app.part('date-hero')).toContainText('31 December 2027');
  await app.tab('Holidays');
  await app.button('My days off').click();
  await app.button('Add or remove a day').click();
  await page.getByLabel('Name (optional)').fill('Hogmanay');
  await page.evaluate(() => globalThis.emume.clock.set('2027-12-31T23:00Z'));
  await app.button('Save').click();
  await expect(app.part('own-day')).toContainText(/Hogmanay.*31 Dec 2027/);

  await app.button('Back').click();
  await app.tab('Today');
  await expect(app.part('date-hero')).toContainText(/1 January 2028.*New Year’s Day/);
  await page.evaluate(() => globalThis.emume.clock.setZone('Europe/London'));
  await expect(app.part('date-hero')).toContainText('31 December 2027');
});
