import { getRemainingScanCount, type Account } from '@dishvane/core';

import type { Database, DatabaseTransaction } from '../database/schema';
import { lockUser } from './account.repository';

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
