import type { Database } from '../database/schema';
import type { AuthTables } from './auth.tables';

type SignInCodeRow = AuthTables['signInCodes'];
type SessionRow = AuthTables['sessions'];

/** An address has one code at a time: a new one replaces the last. */
export async function upsertSignInCode(database: Database, row: SignInCodeRow): Promise<void> {
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
}

/** Increments `attemptCount` in the statement that reads it, so parallel guesses all count. */
export function recordCodeAttempt(
  database: Database,
  emailHash: string
): Promise<SignInCodeRow | undefined> {
  return database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .returningAll()
    .executeTakeFirst();
}

/** Returns false if no such code is stored. */
export async function deleteSignInCode(
  database: Database,
  emailHash: string,
  codeHash: string
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteCodesExpiredBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<', cutoff).execute();
}

export async function insertSession(database: Database, row: SessionRow): Promise<void> {
  await database.insertInto('sessions').values(row).execute();
}

export function findSession(
  database: Database,
  tokenHash: string
): Promise<SessionRow | undefined> {
  return database
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function markSessionUsed(
  database: Database,
  tokenHash: string,
  now: Date
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSessionsUnusedSince(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<', cutoff).execute();
}
