import { formatInteger } from '@dishvane/core';

import type { DatabaseTransaction } from '../database/schema';
import { ApiError } from '../http/apiError';
import { countRecords } from './sync.repository';

/** Every scan and every start of the app reads all of these records, so their number is bounded. */
const RECORD_LIMITS = {
  favorites: { maxCount: 1000, label: 'favorites' },
  orders: { maxCount: 1000, label: 'orders' },
  feedback: { maxCount: 10_000, label: 'ratings' },
};

/** Call it after an insert: it throws, and so rolls back, if `table` is past its limit. */
export async function enforceRecordLimit(
  transaction: DatabaseTransaction,
  userId: string,
  table: keyof typeof RECORD_LIMITS
): Promise<void> {
  const { maxCount, label } = RECORD_LIMITS[table];
  if ((await countRecords(transaction, userId, table)) <= maxCount) return;
  throw new ApiError('invalid_request', {
    message: `You can keep up to ${formatInteger(maxCount)} ${label}. Remove one first.`,
  });
}
