import { getRemainingScanCount, type Account } from '@dishvane/core';

import type { Database, DatabaseTransaction } from '../database/schema';
import { lockUser } from './account.repository';

/** Per user id, the settlement of the last transaction that this process has queued. */
const queueTails = new Map<string, Promise<unknown>>();

/** `pendingScanCount` scans are assumed to be counted in addition to `usage`. */
export function hasReachedScanLimit(
  { user, usage }: Account,
  now: Date,
  pendingScanCount = 0
): boolean {
  return user.tier === 'free' && getRemainingScanCount(usage, now) <= pendingScanCount;
}

/**
 * Runs `operation` in a transaction that holds the lock of the account. Calls for one `userId`
 * queue in memory: waiting in PostgreSQL, they would occupy every connection of the pool.
 */
export function withUserLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: DatabaseTransaction) => Promise<Result>
): Promise<Result> {
  const result = Promise.resolve(queueTails.get(userId)).then(() =>
    database.transaction().execute(async (transaction) => {
      await lockUser(transaction, userId);
      return operation(transaction);
    })
  );
  const queueTail = Promise.allSettled([result]).then(() => {
    if (queueTails.get(userId) === queueTail) queueTails.delete(userId);
  });
  queueTails.set(userId, queueTail);
  return result;
}
