import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Database } from './schema';

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 15_000;
/** Releases the row locks of a process that lost its connection during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown), and a closed database. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|55000)/;
const SOCKET_SYSCALLS: unknown[] = ['connect', 'getaddrinfo', 'read', 'write'];
/** pg gives these errors no code. */
const UNAVAILABLE_MESSAGE_PATTERN = /^Connection terminated|trying to connect|is not queryable/;

export function getConnectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    application_name: 'dishvane',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}

export function createPool(options: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool(options);
  // An 'error' event without a listener ends the process. The pool repeats its idle clients' events.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (err) => logger.warn({ err }, 'database connection lost'));
  });
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  // A host name with several addresses fails with one error for each.
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailableError);
  if (!(error instanceof Error)) return false;
  return (
    ('syscall' in error && SOCKET_SYSCALLS.includes(error.syscall)) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}
