import { getPeriodStart, getTier, type Account, type User } from '@dishvane/core';

import type { Database, DatabaseTransaction } from '../database/schema';
import { ApiError } from '../http/apiError';

/** The account was deleted after the request was authenticated. */
function createDeletedAccountError(): ApiError {
  return new ApiError('unauthorized');
}

/** Reads the whole account in one query, which most requests need. */
export async function getAccount(database: Database, userId: string, now: Date): Promise<Account> {
  const periodStart = getPeriodStart(now);
  const { fields, updatedAt, scansUsed, ...user } = await database
    .selectFrom('users')
    .innerJoin('profiles', 'profiles.userId', 'id')
    .leftJoin('usageCounters', (join) =>
      join.onRef('usageCounters.userId', '=', 'id').on('periodStart', '=', periodStart)
    )
    .select(['id', 'email', 'createdAt', 'premiumUntil', 'isOnboarded'])
    .select(['fields', 'updatedAt', 'scansUsed'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedAccountError);
  return {
    user: {
      ...user,
      createdAt: user.createdAt.toISOString(),
      premiumUntil: user.premiumUntil?.toISOString() ?? null,
      tier: getTier(user.premiumUntil, now),
    },
    profile: { ...fields, userId, updatedAt: updatedAt.toISOString() },
    usage: { periodStart, scansUsed: scansUsed ?? 0 },
  };
}

export async function getUser(database: Database, userId: string, now: Date): Promise<User> {
  return (await getAccount(database, userId, now)).user;
}

export async function hasUser(database: Database, userId: string): Promise<boolean> {
  const rows = await database.selectFrom('users').select('id').where('id', '=', userId).execute();
  return rows.length > 0;
}

/** Serializes the transactions of one account. To avoid deadlocks, take it before other row locks. */
export async function lockUser(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createDeletedAccountError);
}

/** Returns the id of the user with `email`, who is created if new. */
export async function upsertUser(database: Database, email: string, now: Date): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function markUserOnboarded(database: Database, userId: string): Promise<void> {
  await database.updateTable('users').set({ isOnboarded: true }).where('id', '=', userId).execute();
}

/** Every table with account data references `users` with ON DELETE CASCADE. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

export async function incrementUsage(database: Database, userId: string, now: Date): Promise<void> {
  await database
    .insertInto('usageCounters')
    .values({ userId, periodStart: getPeriodStart(now), scansUsed: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'periodStart'])
        .doUpdateSet((builder) => ({ scansUsed: builder('usageCounters.scansUsed', '+', 1) }))
    )
    .execute();
}
