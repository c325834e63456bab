import type { StorePlatform } from '@dishvane/core';

interface EntitlementPeriod {
  /** The end of the entitlement; for a refund, the time of the refund. */
  expiresAt: Date;
  /** When the store signed or returned this state. */
  reportedAt: Date;
}

/** One paid period of a subscription, as the store vouches for it. */
export interface StoreTransaction extends EntitlementPeriod {
  /** Identifies the subscription across renewals. */
  purchaseId: string;
  transactionId: string;
  productId: string;
  /** The id of the user that the app passed to the store at the time of the purchase. */
  accountId?: string;
  /** Extends the entitlement while the store retries a failed renewal. Absent if not reported. */
  gracePeriod?: EntitlementPeriod;
  /** The purchase that this one replaces after a change of plan. */
  replacedPurchaseId?: string;
  /** Present while the store waits for the confirmation that the entitlement was granted. */
  acknowledge?: () => Promise<void>;
}

/** Both methods reject with the `ApiError` `receipt_invalid` or `billing_unavailable`. */
export interface ReceiptVerifier {
  verifyReceipt(receipt: string, now: Date): Promise<StoreTransaction>;
  /** Returns the transaction that a store's notification reports, or null if it needs no action. */
  verifyNotification?(
    body: unknown,
    now: Date,
    isKnownPurchase: (purchaseId: string) => Promise<boolean>
  ): Promise<StoreTransaction | null>;
}

/** A platform whose store is not configured has no verifier. */
export type ReceiptVerifiers = Partial<Record<StorePlatform, ReceiptVerifier>>;
