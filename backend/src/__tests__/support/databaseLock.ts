import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { waitFor } from './testServer';

const BLOCKED_LOCKS_STATEMENT =
  'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';

/** Holds the lock that `statement` takes, in its own transaction, until `release`. */
export async function acquireDatabaseLock(databaseUrl, statement, values = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return {
    waitForBlockedQuery: () =>
      waitFor(async () =>
        expect((await client.query(BLOCKED_LOCKS_STATEMENT)).rowCount).toBeGreaterThan(0)
      ),
    release: () => client.query('rollback'),
  };
}
