import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type { Logger } from 'pino';

import { createQueueLogger } from '../../worker/queueLogger';
import { createDatabase, createPool, getConnectionOptions } from '../database';
import { migrations } from './index';

/** Applies the pending migrations. Processes that start together take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool({ ...getConnectionOptions(databaseUrl), statement_timeout: 0 }, logger);
  const lockClient = await pool.connect().catch((cause: unknown) => {
    throw new Error('Cannot connect to the database at DATABASE_URL.', { cause });
  });
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('dishvane_migrations'))");
    await runMigrations({ pgPool: pool, logger: createQueueLogger(logger) });
    const { error } = await new Migrator({
      db: createDatabase(pool).withoutPlugins(),
      provider: { getMigrations: () => Promise.resolve(migrations) },
    }).migrateToLatest();
    if (error) throw new Error('A database migration failed.', { cause: error });
  } finally {
    lockClient.release();
    await pool.end();
  }
}
