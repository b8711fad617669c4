import { gunzipSync } from 'node:zlib';

import { startServer } from '@/dev/server/process';

import { app, get, listOf } from './api';

test('answers a list of records, whatever the case of the country', async () => {
  expect(await listOf('ng', 2025)).toContainEqual({
    countryCode: 'NG',
    date: '2025-10-01',
    name: 'Independence Day',
    type: 'public',
    region: null,
    key: 'ng-independence-day',
  });
});

test.each([
  ['country=ZZ&year=2025', 'country'],
  ['country=__proto__&year=2025', 'country'],
  ['country=NG&country=GB&year=2025', 'country'],
  ['year=2025', 'country'],
  ['country=NG&year=1899', 'year'],
  ['country=NG&year=2101', 'year'],
  ['country=NG&year=2025.5', 'year'],
  ['country=NG', 'year'],
])('refuses %s and names the %s', async (query, cause) => {
  const reply = await app.inject(`/holidays?${query}`);
  expect(reply.statusCode).toBe(400);
  expect(reply.json().message).toMatch(new RegExp(`^${cause}: `));
});

test('revalidates by ETag, with the coverage still given', async () => {
  const { headers } = await get('GB', 2027);
  expect(headers['cache-control']).toBe('public, max-age=0, s-maxage=3600');
  const known = { 'if-none-match': `"other", ${headers.etag}` };
  expect(await get('GB', 2027, known)).toMatchObject({
    statusCode: 304,
    body: '',
    headers: { etag: headers.etag, 'holiday-coverage': 'complete' },
  });
  expect((await get('GB', 2028, known)).statusCode).toBe(200);
  expect((await get('IE', 2027, known)).statusCode).toBe(200);
});

test('compresses only for a client that accepts gzip', async () => {
  const plain = await get('US', 2027, { 'accept-encoding': 'gzip;q=0, br' });
  const packed = await get('US', 2027, { 'accept-encoding': 'br, gzip' });
  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(packed.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  expect(gunzipSync(packed.rawPayload).toString()).toBe(plain.body);
  expect(plain.json()[0].name).toBe('New Year’s Day');
});

test.each([
  ['NG', 1978, 'none'],
  ['NG', 1979, 'complete'],
  ['CN', 2040, 'partial'],
])('the coverage of %s in %i is %s', async (country, year, coverage) => {
  const reply = await get(country, year);
  expect(reply.headers['holiday-coverage']).toBe(coverage);
  expect(reply.json().length === 0).toBe(coverage === 'none');
});

test('has no rate limit, since a whole carrier can share one address', async () => {
  const replies = await Promise.all(Array.from({ length: 300 }, () => get('NG', 2027)));
  expect(new Set(replies.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
});

test('the dev entry lets only pages on localhost read the reply and its coverage', async () => {
  const server = await startServer('dev/server/index.ts', { DATABASE_URL: '' });
  const from = (origin) =>
    fetch(`${server.url}/holidays?country=GB&year=2027`, { headers: { origin } });
  try {
    const local = await from('http://localhost:8081');
    expect(local.headers.get('access-control-allow-origin')).toBe('http://localhost:8081');
    expect(local.headers.get('access-control-expose-headers')).toContain('holiday-coverage');
    expect(await local.json()).toEqual(await listOf('GB', 2027));
    const foreign = await from('https://localhost.example');
    expect(foreign.headers.get('access-control-allow-origin')).toBeNull();
  } finally {
    await server.stop();
  }
});
