import {
  PREMIUM_PRODUCT_IDS,
  type PurchaseReceipt,
  type StorePlatform,
  type User,
} from '@dishvane/core';
import { subDays } from 'date-fns/subDays';

import { getUser, hasUser, lockUser } from '../account/account.repository';
import type { Database, DatabaseTransaction } from '../database/schema';
import { ApiError } from '../http/apiError';
import type { RouteContext } from '../http/routePlugin';
import {
  deleteTransactionsExpiredBefore,
  findPurchaseOwnerId,
  getLatestExpiry,
  insertPurchase,
  lockPurchase,
  updatePremiumUntil,
  upsertStoreTransaction,
} from './billing.repository';
import type { BillingTables } from './billing.tables';
import type { StoreTransaction } from './receiptVerifier';

/** Longer than the yearly plan, so a refund is remembered for as long as its receipt is valid. */
const TRANSACTION_RETENTION_DAYS = 400;

type BillingContext = Pick<RouteContext, 'database' | 'clock' | 'receiptVerifiers'>;

function isPremiumProduct({ productId }: StoreTransaction): boolean {
  return Object.values<string>(PREMIUM_PRODUCT_IDS).includes(productId);
}

/** Stores `row` and updates the tier of the purchase's owner, if it has one. */
function recordExpiry(database: Database, row: BillingTables['storeTransactions']): Promise<void> {
  const key = { platform: row.platform, purchaseId: row.purchaseId };
  return database.transaction().execute(async (transaction) => {
    await lockPurchase(transaction, key);
    await upsertStoreTransaction(transaction, row);
    const ownerId = await findPurchaseOwnerId(transaction, key);
    if (ownerId) await updatePremiumUntil(transaction, ownerId);
  });
}

/** A grace period has its own row, so that a later receipt, which never reports it, cannot end it. */
function getGracePeriodId(transactionId: string): string {
  return `${transactionId}:grace`;
}

async function recordStoreTransaction(
  database: Database,
  platform: StorePlatform,
  { purchaseId, transactionId, expiresAt, reportedAt, gracePeriod }: StoreTransaction
): Promise<void> {
  const key = { platform, purchaseId };
  await recordExpiry(database, { ...key, transactionId, expiresAt, reportedAt });
  if (!gracePeriod) return;
  await recordExpiry(database, {
    ...key,
    transactionId: getGracePeriodId(transactionId),
    ...gracePeriod,
  });
}

/** Makes `userId` the owner of a recorded purchase, unless another account owns or bought it. */
async function claimPurchase(
  transaction: DatabaseTransaction,
  purchase: BillingTables['purchases'],
  buyerId: string | undefined
): Promise<void> {
  const { userId, ...key } = purchase;
  await lockPurchase(transaction, key);
  await lockUser(transaction, userId);
  const ownerId = await findPurchaseOwnerId(transaction, key);
  if (ownerId === userId) return;

  // The subscription of a deleted account can be restored to a new one.
  const hasOtherBuyer = buyerId && buyerId !== userId && (await hasUser(transaction, buyerId));
  if (ownerId || hasOtherBuyer) throw new ApiError('receipt_in_use');
  await insertPurchase(transaction, purchase);
  await updatePremiumUntil(transaction, userId);
}

/** Grants premium for an active subscription. Posting the same receipt again changes nothing. */
export async function verifyPurchase(
  { database, clock, receiptVerifiers }: BillingContext,
  userId: string,
  { platform, receipt }: PurchaseReceipt
): Promise<User> {
  const now = clock.now();
  const storeTransaction = await receiptVerifiers[platform]?.verifyReceipt(receipt, now);
  if (!storeTransaction) throw new ApiError('billing_unavailable');
  if (!isPremiumProduct(storeTransaction)) throw new ApiError('receipt_invalid');
  const { purchaseId, transactionId, accountId, replacedPurchaseId } = storeTransaction;

  await recordStoreTransaction(database, platform, storeTransaction);
  const transactionIds = [transactionId, getGracePeriodId(transactionId)];
  const expiresAt = await getLatestExpiry(database, { platform, purchaseId }, transactionIds);
  if (expiresAt <= now) throw new ApiError('receipt_expired');

  const purchase = { platform, purchaseId, userId };
  await database
    .transaction()
    .execute((transaction) => claimPurchase(transaction, purchase, accountId));
  if (replacedPurchaseId) {
    const replacedIds = { purchaseId: replacedPurchaseId, transactionId: replacedPurchaseId };
    await recordExpiry(database, { platform, ...replacedIds, expiresAt: now, reportedAt: now });
  }
  await storeTransaction.acknowledge?.();
  return getUser(database, userId, now);
}

/** Applies a renewal, expiry or refund that the store reports. */
export async function applyStoreNotification(
  { database, clock, receiptVerifiers }: BillingContext,
  platform: StorePlatform,
  body: unknown
): Promise<void> {
  const now = clock.now();
  const verifier = receiptVerifiers[platform];
  if (!verifier?.verifyNotification) throw new ApiError('billing_unavailable');

  const storeTransaction = await verifier.verifyNotification(body, now, async (purchaseId) =>
    Boolean(await findPurchaseOwnerId(database, { platform, purchaseId }))
  );
  if (storeTransaction && isPremiumProduct(storeTransaction)) {
    await recordStoreTransaction(database, platform, storeTransaction);
  }
}

export function deleteObsoleteTransactions(database: Database, now: Date): Promise<void> {
  return deleteTransactionsExpiredBefore(database, subDays(now, TRANSACTION_RETENTION_DAYS));
}
