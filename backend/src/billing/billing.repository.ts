import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../database/schema';
import type { BillingTables, PurchaseKey } from './billing.tables';

/** Serializes the receipts and notifications of one purchase, which may have no row yet. */
export async function lockPurchase(
  transaction: DatabaseTransaction,
  { platform, purchaseId }: PurchaseKey
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${platform}), hashtext(${purchaseId}))`.execute(
    transaction
  );
}

export async function findPurchaseOwnerId(
  database: Database,
  key: PurchaseKey
): Promise<string | undefined> {
  const row = await database
    .selectFrom('purchases')
    .select('userId')
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return row?.userId;
}

export async function insertPurchase(
  database: Database,
  row: BillingTables['purchases']
): Promise<void> {
  await database.insertInto('purchases').values(row).execute();
}

/** Keeps the latest report, so that replaying an older receipt cannot undo a refund. */
export async function upsertStoreTransaction(
  database: Database,
  row: BillingTables['storeTransactions']
): Promise<void> {
  await database
    .insertInto('storeTransactions')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['platform', 'purchaseId', 'transactionId'])
        .doUpdateSet(row)
        .where('storeTransactions.reportedAt', '<=', row.reportedAt)
    )
    .execute();
}

/** Returns the latest stored end among `transactionIds`, of which at least one must be stored. */
export async function getLatestExpiry(
  database: Database,
  key: PurchaseKey,
  transactionIds: string[]
): Promise<Date> {
  const { expiresAt } = await database
    .selectFrom('storeTransactions')
    .select('expiresAt')
    .where((builder) => builder.and(key))
    .where('transactionId', 'in', transactionIds)
    .orderBy('expiresAt', 'desc')
    .executeTakeFirstOrThrow();
  return expiresAt;
}

/** Sets `premiumUntil` to the latest end among the transactions of the user's purchases. */
export async function updatePremiumUntil(
  transaction: DatabaseTransaction,
  userId: string
): Promise<void> {
  // A separate statement, so that the update sees all that was committed while it waited.
  await sql`select from users where id = ${userId} for no key update`.execute(transaction);
  await sql`
    update users set premium_until = (
      select max(expires_at)
      from purchases join store_transactions using (platform, purchase_id)
      where user_id = users.id
    )
    where id = ${userId}
  `.execute(transaction);
}

export async function deleteTransactionsExpiredBefore(
  database: Database,
  cutoff: Date
): Promise<void> {
  await database.deleteFrom('storeTransactions').where('expiresAt', '<', cutoff).execute();
}
