import type { PurchaseReceipt } from '@dishvane/core';

export interface Plan {
  /** The store's product id. */
  id: string;
  period: 'month' | 'year';
  /** In the store account's currency. */
  price: number;
  /** `price` as the store formats it. */
  displayPrice: string;
}

/** A store's proof of an active subscription. It grants nothing until the server verifies it. */
export interface Entitlement extends PurchaseReceipt {
  /** Identifies the subscription across its renewals. */
  purchaseId: string;
}

type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'pending' };

/** An app store's billing. Its asynchronous methods reject when the store fails. */
export interface Billing {
  /** As it reads in "your App Store account". */
  storeName: string;
  /** The store's page for changing or cancelling a subscription, if it has one. */
  subscriptionsUrl: string | null;
  getPlans: () => Promise<Plan[]>;
  /** The store records `userId` in the receipt, which ties the purchase to the account. */
  purchase: (planId: string, userId: string) => Promise<PurchaseResult>;
  /** Queries the store account, which can prompt for its password. */
  restore: () => Promise<Entitlement | null>;
  /** Returns what the device already knows, without a prompt. */
  getEntitlement: () => Promise<Entitlement | null>;
  /** Tells the store that the server has granted `entitlement`. */
  finishPurchase: (entitlement: Entitlement) => Promise<void>;
  /** Calls `listener`, for the life of the app, whenever the entitlement may have changed. */
  subscribe: (listener: () => void) => void;
}
