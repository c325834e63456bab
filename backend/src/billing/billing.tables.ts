import type { StorePlatform } from '@dishvane/core';

export interface PurchaseKey {
  platform: StorePlatform;
  purchaseId: string;
}

export interface BillingTables {
  /** The one account that owns each subscription. */
  purchases: PurchaseKey & { userId: string };
  /** Not tied to an account, so that a refund is remembered after the account's deletion. */
  storeTransactions: PurchaseKey & { transactionId: string; expiresAt: Date; reportedAt: Date };
}
