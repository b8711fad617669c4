import { join } from 'node:path';
import { Pool } from 'pg';

import { SECOND_MS } from '@/constants/Durations';

import type { FeedbackStore } from './store';

// Connecting and querying together stay inside the ten seconds that the app waits.
const PATIENCE_MS = 4 * SECOND_MS;

const ignore = () => {};

export function openPool(connectionString: string): Pool {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
  });
  // A lost connection fails the query that needs it. Unheard, it would also end the process.
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

async function migrate(pool: Pool): Promise<void> {
  const dbClient = await pool.connect();
  try {
    const { runner } = await import('node-pg-migrate');
    await runner({
      dbClient,
      dir: join(__dirname, '../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: ignore,
    });
  } finally {
    // Closing the connection also frees the lock of a migration that broke off.
    dbClient.release(true);
  }
}

/** If the database is away when it should be migrated, the next message tries again. */
export function openPostgresStore(connectionString: string): FeedbackStore {
  const pool = openPool(connectionString);
  let migration: Promise<void> | null = null;
  const migrated = () =>
    (migration ??= migrate(pool).catch((error: unknown) => {
      migration = null;
      throw error;
    }));

  return {
    prepare: migrated,
    async save({ id, text, createdAt }) {
      await migrated();
      await pool.query(
        'INSERT INTO feedback (id, text, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
        // PostgreSQL's text cannot hold NUL.
        [id, text.replaceAll('\0', '\uFFFD'), new Date(createdAt)]
      );
    },
    close: () => pool.end(),
  };
}
