import { expect, test } from './support/app';

/** What Chromium adds to any page's request. The app itself may add nothing. */
const BROWSERS_OWN =
  /^(accept(-encoding|-language)?|connection|host|origin|referer|user-agent|sec-.*)$/;

test('only a country and a year leave the app, and feedback only when it is sent', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) => {
    if (/^http/.test(request.url()) && !request.url().startsWith(`${baseURL}/`))
      requests.push(request);
  });
  const server = `http://localhost:${Number(new URL(baseURL).port) + 1}`;
  await context.addCookies([{ name: 'visitor', value: '1', url: server }]);
  const countries = [
    { code: 'NG', region: null },
    { code: 'GB', region: 'GB-SCT' },
  ];

  await app.open('/today', { settings: { countries } });
  await app.tab('Calendar');
  await page.getByRole('searchbox').fill('something private');
  await app.tab('Holidays');
  await app.tab('Long weekends');
  // Years that are only stepped past must not be fetched. The steps are taken inside the page,
  // where a busy machine cannot stretch the gaps between them.
  await app.button('Next year').evaluate(async (button) => {
    for (let year = 2028; year <= 2032; year++) {
      button.click();
      while (!document.body.innerText.includes(`Nigeria · ${year}`))
        await new Promise((done) => setTimeout(done));
    }
  });
  await expect(app.part('breaks-all')).toBeVisible();
  await page.goto('/feedback');
  await page.getByRole('textbox').fill('Nkwọ is spelt well');

  expect(new Set(requests.map((request) => `${request.method()} ${request.url()}`))).toEqual(
    new Set(
      ['NG&year=2027', 'GB&year=2027', 'NG&year=2032'].map(
        (query) => `GET ${server}/holidays?country=${query}`
      )
    )
  );
  const headers = Object.keys(await requests[0].allHeaders());
  expect(headers.filter((name) => !BROWSERS_OWN.test(name))).toEqual([]);

  await app.button('Send').dblclick();
  await expect(app.part('sent')).toContainText('Nkwọ is spelt well');
  const posts = requests.filter((request) => request.method() === 'POST');
  expect(posts.map((post) => [post.url(), post.postDataJSON()])).toEqual([
    [
      `${server}/feedback`,
      {
        id: expect.any(String),
        text: 'Nkwọ is spelt well',
        createdAt: expect.stringMatching(/Z$/),
      },
    ],
  ]);
});

test('feedback survives a restart and a captive portal, and goes on reconnection', async ({
  app,
  page,
  context,
}) => {
  await app.open('/feedback');
  await expect(app.text(/^Emume \d+\.\d+\.\d+$/)).toBeVisible();
  await page.getByRole('textbox').fill('A day is missing');
  await page.reload();
  await expect(page.getByRole('textbox')).toHaveValue('A day is missing');

  const headers = { 'access-control-allow-origin': '*' };
  await page.route('**/feedback', (route) => route.fulfill({ headers, body: '<h1>Sign in</h1>' }));
  await app.button('Send').click();
  await expect(page.getByTestId('toast')).toContainText('Emume will send it when it can');
  await expect(app.part('queued')).toContainText('A day is missing');
  await app.expectAccessible();

  await context.setOffline(true);
  await page.unroute('**/feedback');
  await context.setOffline(false);
  await expect(app.part('sent')).toContainText('A day is missing');
});
