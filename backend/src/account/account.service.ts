import { getRemainingScanCount, type Account } from '@dishvane/core';

import type { Database, DatabaseTransaction } from '../database/schema';
import { getProfile } from '../profile/profile.repository';
import { getUsage, getUser, lockUser } from './account.repository';

export async function getAccount(database: Database, userId: string, now: Date): Promise<Account> {
  return {
    user: await getUser(database, userId, now),
    profile: await getProfile(database, userId),
    usage: await getUsage(database, userId, now),
  };
}

export function hasReachedScanLimit({ user, usage }: Account, now: Date): boolean {
  return user.tier === 'free' && getRemainingScanCount(usage, now) === 0;
}

/** Runs `operation` in a transaction that holds the lock of the account. */
export function withUserLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: DatabaseTransaction) => Promise<Result>
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    return operation(transaction);
  });
}
