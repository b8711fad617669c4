import { expect, test } from '../support/app';

const MINUTE_MS = 60_000;

// A browser has no silent switch. docs/phone-checklist.md has that part of the check.
test('check 7: an alarm two minutes ahead shows and sounds, and again after Snooze 5', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    globalThis.played = [];
    HTMLMediaElement.prototype.play = function () {
      played.push(this);
      return play.call(this);
    };
  });
  const sounds = () =>
    page.evaluate(
      () => played.filter((audio) => !audio.paused && audio.currentTime > 0 && audio.loop).length
    );
  const wait = (ms) => page.evaluate((by) => emume.clock.advance(by), ms);
  const screen = page.getByTestId('alarm-screen');

  await app.open('/reminder/new');
  await page.getByLabel('Title', { exact: true }).fill('Take the pot off');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-07');
  await page.getByLabel('Time', { exact: true }).fill('09:02');
  await page.getByRole('radio', { name: 'Alarm' }).click();
  await app.button('Save').click();
  await expect(app.button('Save')).toBeHidden();
  await expect(screen).toBeHidden();

  await page.evaluate(() => emume.clock.set('2027-01-07T08:01:59Z'));
  await expect(screen).toContainText('Take the pot off');
  await expect(screen).toContainText('09:02');
  await expect.poll(sounds).toBe(1);

  await app.button('Snooze 5 min').click();
  await expect.poll(sounds).toBe(0);
  await app.tab('Reminders');
  await expect(app.text('Snoozed until 09:07')).toBeVisible();
  await wait(4 * MINUTE_MS);
  await expect(screen).toBeHidden();

  await wait(MINUTE_MS);
  await expect(screen).toContainText('09:07');
  await expect.poll(sounds).toBe(1);
  await app.button('Dismiss').click();
  await expect(screen).toBeHidden();
  await expect.poll(sounds).toBe(0);
});
