import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';

import { readSettings, requireDatabaseUrl } from '../settings';

async function query(connectionString, sql, values = []) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** A new database, reached through a loopback proxy so that a test can take it away. */
export async function createDatabase() {
  const adminUrl = requireDatabaseUrl(readSettings(process.env));
  const name = `emume_test_${randomUUID().replaceAll('-', '')}`;
  await query(adminUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`);

  const { host, port, user, password } = new Client({ connectionString: adminUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let state = 'up';
  const proxy = createServer((near) => {
    if (state === 'down') return near.destroy();
    sockets.add(near.on('error', () => near.destroy()));
    if (state === 'silent') return;
    const far = connect(target).on('error', () => near.destroy());
    near.on('close', () => far.destroy());
    near.pipe(far).pipe(near);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  const url = `postgres://${login}@127.0.0.1:${proxy.address().port}/${name}`;

  /** `up`, `down`, or `silent` for one that takes connections and never answers. */
  function become(next) {
    state = next;
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  return {
    url,
    become,
    query: (sql, values) => query(url, sql, values),
    async drop() {
      become('down');
      proxy.close();
      await query(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
