import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import type { Closeable } from '@dishvane/backend';
import pg from 'pg';

const SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECTION_TIMEOUT_MS = 10_000;
/** SQLSTATE invalid_catalog_name. */
const MISSING_DATABASE_CODE = '3D000';

/**
 * Returns DATABASE_URL, or else the database "dishvane" on the local server. Linux packages of
 * PostgreSQL need a password over TCP but not over their socket, so the socket is preferred.
 */
export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost/dishvane`;
  return existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? `${url}?host=${SOCKET_DIRECTORY}` : url;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Runs one statement on its own connection and returns the rows. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[]
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(new pg.Client(databaseUrl).database ?? '');
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'select 1').catch((error: unknown) => {
      if (!(error instanceof pg.DatabaseError) || error.code !== MISSING_DATABASE_CODE) throw error;
      return queryDatabase(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `create database ${getQuotedDatabaseName(databaseUrl)} encoding 'UTF8' template template0`
      );
    });
  } catch (cause) {
    const message =
      'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/dishvane with a user who may create databases.';
    throw new Error(message, { cause });
  }
}

/** Creates an empty database on the development server; `close` drops it. */
export async function createTemporaryDatabase(): Promise<Closeable & { url: string }> {
  const name = `dishvane_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await ensureDatabase(url);
  return {
    url,
    async close() {
      await queryDatabase(
        replaceDatabaseName(url, 'postgres'),
        `drop database ${name} with (force)`
      );
    },
  };
}
