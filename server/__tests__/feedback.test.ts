// These run the production entry as a process of its own, on a real PostgreSQL.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { startServer } from '@/dev/server/process';

import { createDatabase } from './database';

let database;
let server;

beforeEach(async () => {
  database = await createDatabase();
});

afterEach(async () => {
  await server?.stop('SIGKILL');
  await database?.drop();
});

async function start(variables = {}) {
  server = await startServer('server/index.ts', { DATABASE_URL: database.url, ...variables });
}

const message = (text = 'Daalụ') => ({ id: randomUUID(), text, createdAt: '2027-01-07T09:30:00Z' });

async function post(body, headers = {}) {
  const reply = await fetch(`${server.url}/feedback`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: reply.status, text: await reply.text() };
}

const statusOf = async (body, headers) => (await post(body, headers)).status;
const stored = () => database.query('SELECT * FROM feedback ORDER BY received_at');
const storedTexts = async () => (await stored()).map(({ text }) => text);

async function until(condition) {
  while (!(await condition())) await sleep(5);
}

test('stores a message once, as it was written, for the maintainer’s command to read', async () => {
  await start();
  const first = message("'); DROP TABLE feedback; --\n\u001b[2J\u009b Nkwọ");
  expect(await statusOf(first)).toBe(204);
  expect(await statusOf({ ...first, text: 'Again' })).toBe(204);
  expect((await fetch(`${server.url}/feedback`)).status).toBe(404);

  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'feedback'], {
    env: { ...process.env, DATABASE_URL: database.url },
  });
  expect(JSON.parse(stdout)).toMatchObject({ ...first, createdAt: '2027-01-07T09:30:00.000Z' });
  expect(stdout.trimEnd()).not.toMatch(/\p{Cc}/u);
});

test('takes 2,000 of the longest emoji, and text that PostgreSQL cannot hold as it is', async () => {
  await start();
  const emoji = '👩🏿‍❤️‍💋‍👨🏾'.repeat(2000);
  for (const text of [emoji, 'a\0b', 'a\ud83db']) expect(await statusOf(message(text))).toBe(204);
  expect(await storedTexts()).toEqual([emoji, 'a\ufffdb', 'a\ufffdb']);
});

test('refuses a bad message, naming the cause', async () => {
  await start();
  for (const [body, status, cause] of [
    [message(''), 400, 'text'],
    [message('a'.repeat(2001)), 400, 'text'],
    [{ ...message(), id: 7 }, 400, 'id'],
    [{ ...message(), createdAt: '0000-01-01T00:00:00Z' }, 400, 'createdAt'],
    ['null', 400, 'body'],
    ['{"id":', 400, 'JSON'],
    [message('a'.repeat(200_000)), 413, 'too large'],
  ]) {
    expect(await post(body)).toEqual({ status, text: expect.stringContaining(cause) });
  }
  expect(await statusOf(message('Sound'))).toBe(204);
  expect(await storedTexts()).toEqual(['Sound']);
});

test('limits each sender behind a proxy, and keeps no address', async () => {
  await start({ FEEDBACK_PER_MINUTE: '2' });
  const from = (address) => statusOf(message(), { 'x-forwarded-for': address });
  expect([await from('203.0.113.1'), await from('203.0.113.1')]).toEqual([204, 204]);
  // The proxy adds the true address after any that the sender claims.
  expect(await from('203.0.113.9, 203.0.113.1')).toBe(429);
  expect(await from('203.0.113.2')).toBe(204);
  const rows = JSON.stringify(await stored());

  database.become('down');
  expect(await from('203.0.113.2')).toBe(503);
  await server.stop();
  expect(server.output()).toContain('Feedback was not stored');
  expect(server.output()).not.toContain('Daalụ');
  expect(server.output() + rows).not.toContain('203.0.113');
});

test.each(['down', 'silent'])('starts with the database %s, and migrates later', async (state) => {
  database.become(state);
  await start();
  for (const path of ['/health', '/holidays?country=NG&year=2027']) {
    expect((await fetch(server.url + path)).status).toBe(200);
  }
  const waiting = message();
  expect(await statusOf(waiting)).toBe(503);
  database.become('up');
  expect(await statusOf(waiting)).toBe(204);
  expect(await storedTexts()).toEqual([waiting.text]);
});

test('finishes a request under way before it stops', async () => {
  await start();
  await post(message('First'));
  const has = (condition) => async () =>
    (
      await database.query(
        `SELECT FROM pg_locks WHERE relation = 'feedback'::regclass AND ${condition}`
      )
    ).length;
  const held = database.query('LOCK feedback; SELECT pg_sleep(2)');
  await until(has('granted'));
  const underWay = statusOf(message('Second'));
  await until(has('NOT granted'));

  expect(await Promise.all([server.stop(), underWay])).toEqual([0, 204]);
  await held;
  expect(await storedTexts()).toEqual(['First', 'Second']);
});

test('will not start without a database address', async () => {
  await expect(start({ DATABASE_URL: '' })).rejects.toThrow(/^Set DATABASE_URL.*$/);
});

test('stores 1,000 retried posts once each, through outages of database and server', async () => {
  const unlimited = { FEEDBACK_PER_MINUTE: '1000000' };
  await start(unlimited);
  const messages = Array.from({ length: 1000 }, (_, i) => message(`Message ${i}`));
  const queue = [...messages];
  const outcomes = [];
  const count = (status) => outcomes.filter((outcome) => outcome === status).length;
  // Holding some back makes sure that every outage finds messages under way.
  let released = 0;

  const senders = Array.from({ length: 20 }, async () => {
    for (let next; (next = queue.shift());) {
      const place = messages.length - queue.length;
      await until(() => place <= released);
      await until(async () => {
        const status = await statusOf(next).catch(() => 'unreachable');
        outcomes.push(status);
        return status === 204 || sleep(50, false);
      });
    }
  });
  async function loseDatabase() {
    const before = count(503);
    database.become('down');
    released += 20;
    await until(() => count(503) > before + 20);
    database.become('up');
  }
  const restart = (signal) => async () => {
    await server.stop(signal);
    released += 20;
    await start(unlimited);
  };
  for (const outage of [loseDatabase, restart('SIGKILL'), loseDatabase, restart('SIGTERM')]) {
    released += 200;
    await until(() => count(204) >= released - 150);
    await outage();
  }
  released = Infinity;
  await Promise.all(senders);

  expect(new Set(outcomes)).toEqual(new Set([204, 503, 'unreachable']));
  expect((await storedTexts()).sort()).toEqual(messages.map(({ text }) => text).sort());
});
