import type { Database } from '../database/schema';
import type { AuthTables } from './auth.tables';

type SignInCodeRow = AuthTables['signInCodes'];
type SessionRow = AuthTables['sessions'];

/** An address has one code per network: a new one replaces the last from that network. */
export async function upsertSignInCode(database: Database, row: SignInCodeRow): Promise<void> {
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.columns(['emailHash', 'networkHash']).doUpdateSet(row))
    .execute();
}

/** Returns the codes of an address, newest first. */
export function listSignInCodes(database: Database, emailHash: string): Promise<SignInCodeRow[]> {
  return database
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .orderBy('expiresAt', 'desc')
    .execute();
}

/**
 * Increments `counterName` unless it has reached `maxCount`, in one statement so that parallel
 * guesses all count. Returns whether it did.
 */
export async function recordCodeAttempt(
  database: Database,
  { emailHash, networkHash, codeHash }: SignInCodeRow,
  counterName: 'attemptCount' | 'foreignAttemptCount',
  maxCount: number
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('signInCodes')
    .set(counterName, (builder) => builder(counterName, '+', 1))
    .where((builder) => builder.and({ emailHash, networkHash, codeHash }))
    .where(counterName, '<', maxCount)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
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
