import { expect, test } from './support/app';
import { asSupporter } from './support/supporter';

const KOLA = 'A kola nut, ₦1,000.00, One payment';

test('paying once unlocks the perk, which outlives a restart and ends with a refund', async ({
  app,
  page,
}) => {
  await app.open('/support');
  await expect(app.part('perk')).toContainText('Not active');
  await app.button(KOLA).dblclick();
  await expect(app.part('perk')).toContainText('Yours to keep.');
  await expect(app.part('tier-kola')).toContainText('Paid');

  await page.reload();
  await expect(app.part('perk')).toContainText('Yours to keep.');
  await app.expectAccessible();
  await page.evaluate(() => emume.store.refund());
  await expect(app.part('perk')).toContainText('Not active');
});

test('a subscription states its terms and cannot be doubled', async ({ app }) => {
  await app.open('/support');
  await expect(app.text(/renews automatically at the price shown/)).toBeVisible();
  await app.button('Friend, ₦500.00, Renews every month').click();
  await expect(app.part('perk')).toContainText('Yours while your subscription runs.');
  await expect(app.button(/^Patron/)).toBeDisabled();
});

test('refused and pending payments say so and give no perk until one clears', async ({
  app,
  page,
}) => {
  await app.open('/support', { standIns: { 'payment-sheet': 'refused' } });
  await app.button(KOLA).click();
  await expect(app.part('caution')).toContainText('did not take the payment');

  await page.evaluate(() => emume.store.setSheet('pending'));
  await app.button(KOLA).click();
  await expect(app.part('caution')).toContainText('Your payment is pending');
  await expect(app.part('tier-kola')).toContainText('Pending');
  await expect(app.part('perk')).toContainText('Not active');

  await page.evaluate(() => emume.store.grant());
  await expect(app.part('perk')).toContainText('Yours to keep.');
  await expect(app.part('caution')).toHaveCount(0);
});

test('an unreachable store leaves the perk alone, and can be tried again', async ({
  app,
  page,
}) => {
  await app.open('/support', {
    ...asSupporter,
    standIns: { ...asSupporter.standIns, store: 'unreachable' },
  });
  await expect(app.text('The store cannot be reached')).toBeVisible();
  await app.button(/^Restore purchases/).click();
  await expect(page.getByText(/^Nothing could be restored/)).toBeVisible();
  await expect(app.part('perk')).toContainText('Yours to keep.');

  await page.evaluate(() => emume.store.setStatus('open'));
  await app.button('Try again').click();
  await expect(app.part('tier-kola')).toContainText('Paid');
  await app.button(/^Restore purchases/).click();
  await expect(page.getByText('Your support is restored.')).toBeVisible();
});

test('a phone without a store is told so', async ({ app }) => {
  await app.open('/support', { standIns: { store: 'missing' } });
  await expect(app.text('Support is not available here')).toBeVisible();
  await expect(app.button(KOLA)).toHaveCount(0);
});
