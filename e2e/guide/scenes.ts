import { GUIDE_PICTURE } from '@/constants/GuidePicture';
import { withReminders, withTodos } from '@/e2e/support/agenda';
import { expect, following } from '@/e2e/support/app';
import { postAt } from '@/e2e/support/posts';
import { aReminder, aTodo } from '@/test-utils/agenda';

const NOW = '2027-09-21T08:00Z';
// Made just now, so that none has been missed.
const fresh = (fields) => ({ timingEditedAt: Date.parse(NOW), ...fields });

/**
 * The state that each page of the guide shows. `shows` is text to wait for, `act` works the screen,
 * `from` finds where the picture starts if not at the top, and the rest is for `app.open`.
 */
export const SCENES = {
  today: { path: '/today', shows: /Fri 1 Oct/, from: ({ app }) => app.part('date-hero') },
  calendar: { path: '/calendar', now: '2027-10-05T08:00Z', shows: '🇳🇬' },
  'market-days': {
    path: '/market-planner',
    shows: /^\d+ dates$/,
    from: ({ app }) => app.text('Days of the week'),
  },
  moon: {
    path: '/day/2027-03-09?focus=eid-al-fitr',
    now: '2027-03-01T08:00Z',
    shows: 'Match local date',
    from: ({ app }) => app.part('entry-eid-al-fitr'),
  },
  holidays: {
    path: '/holidays',
    settings: { countries: following('NG', 'GH', 'KE') },
    shows: /Fri 1 Oct/,
  },
  leave: { path: '/holidays?view=leave', now: '2027-01-07T08:00Z', shows: /days of leave give/ },
  reminders: {
    path: '/reminders',
    ...withReminders(
      aReminder('Choir practice', '2027-09-21 17:00', fresh({ repeat: 'weekly', kind: 'meeting' })),
      aReminder(
        'Go to market',
        '2027-09-23 07:00',
        fresh({ repeat: 'marketDay', marketDay: 'nkwo', style: 'alarm' })
      ),
      aReminder(
        'Mum’s birthday',
        '2027-09-26 08:00',
        fresh({ repeat: 'yearly', kind: 'birthday' })
      ),
      aReminder('Pay the rent', '2027-09-30 09:00', fresh({ repeat: 'monthly' })),
      aReminder('Staff meeting', '2027-10-04 10:00', fresh({ kind: 'meeting' }))
    ),
    shows: 'Choir practice',
  },
  alarms: {
    path: '/alarm-check',
    standIns: { notifier: { permissions: { exact: 'denied' } } },
    shows: '1 thing could stop a ring',
  },
  todos: {
    path: '/reminders?view=todos',
    ...withTodos(
      [aTodo('Pay school fees', '2027-09-21'), aTodo('Buy rice', null, { listId: 'Market' })],
      ['Home', 'Market']
    ),
    shows: 'Buy rice',
  },
  'post-ideas': {
    path: '/post-ideas',
    act: ({ app }) => app.part('idea').nth(2).locator('svg').first().waitFor(),
    shows: /Day of Peace/,
  },
  posts: { path: postAt('ng-independence-day', '2027-10-01'), shows: 'Made with Emume' },
  'brand-kit': { path: '/brand-kit', shows: 'Made with Emume' },
  clock: { path: '/clock?view=timer', shows: 'Minutes' },
  calculator: {
    path: '/calculator',
    act: async ({ page }) => {
      await page.getByLabel('How many').fill('30');
      await page.getByLabel('How many').blur();
    },
    shows: /21 October/,
  },
  widgets: {
    path: '/dev/widgets',
    act: ({ page }, theme) =>
      page.addStyleTag({
        content: `
          section { height: ${GUIDE_PICTURE.height / 2 + 2}px; margin-top: -1px }
          section { padding: 0 !important; place-content: center }
          section > :not([data-testid$="usual-${theme}"]),
          section:not(:has([data-testid$="${theme}"])) { display: none !important }`,
      }),
    shows: /Fri 1 Oct/,
  },
  print: { path: '/print', shows: 'Share PDF' },
  backup: { path: '/backup', shows: 'Save a backup' },
  'calendar-files': { path: '/calendar-files', shows: 'Your reminders' },
  privacy: { path: '/privacy', shows: /No account/ },
  support: {
    path: '/support',
    // The stand-in store's prices are not the real ones.
    act: ({ app }) =>
      app.text('Pay once').evaluate((heading) => (heading.parentElement.style.opacity = 0)),
    shows: 'Supporter perk',
  },
};

/** Brings the app to a scene, and waits until it is drawn. */
export async function stage({ app, page }, { path, shows, act, settings, ...options }, theme) {
  await app.open(path, { now: NOW, ...options, settings: { ...settings, theme } });
  await act?.({ app, page }, theme);
  await expect(app.text(shows).filter({ visible: true }).first()).toBeVisible();
  await page.waitForLoadState('networkidle');
}
