import { PREMIUM_PRODUCT_IDS } from '@dishvane/core';

import type { Billing, Entitlement, Plan } from '@/services/billing/billing';
import type { DataDependencies } from '@/services/dependencies';

/** Holds a `FakeBillingBehavior`. Any other value, or none, means `succeed`. */
export const BEHAVIOR_KEY = 'fakeBilling.behavior';
/** The purchase that the store account owns. A simulated reinstall keeps only this key. */
export const STORE_PURCHASE_KEY = 'fakeBilling.storePurchase';
/** The purchase that this installation knows of. */
const DEVICE_PURCHASE_KEY = 'fakeBilling.devicePurchase';

export type FakeBillingBehavior = 'succeed' | 'cancel' | 'pending' | 'fail' | 'slow';

const DELAY_MS = 300;
/** Longer than the Paywall's timeout. */
const SLOW_DELAY_MS = 45_000;
const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAYS = { month: 30, year: 365 };

const PLANS: Plan[] = [
  { id: PREMIUM_PRODUCT_IDS.yearly, period: 'year', price: 39.99, displayPrice: '$39.99' },
  { id: PREMIUM_PRODUCT_IDS.monthly, period: 'month', price: 4.99, displayPrice: '$4.99' },
];

/** As JSON, this is the receipt that only the dev server accepts. */
interface FakePurchase {
  purchaseId: string;
  productId: string;
  expiresAt: string;
}

export function createFakeBilling({
  keyValueStorage,
  generateId,
  clock,
}: Pick<DataDependencies, 'keyValueStorage' | 'generateId' | 'clock'>): Billing {
  async function readValue(key: string): Promise<string | null> {
    const [entry] = await keyValueStorage.multiGet([key]);
    return entry?.[1] ?? null;
  }

  /** Waits or fails as the stored behavior says, then returns that behavior. */
  async function simulateStoreRequest(): Promise<string | null> {
    const behavior = await readValue(BEHAVIOR_KEY);
    const delayMs = behavior === 'slow' ? SLOW_DELAY_MS : DELAY_MS;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (behavior === 'fail') throw new Error(`${BEHAVIOR_KEY} is "fail".`);
    return behavior;
  }

  async function readEntitlement(key: string): Promise<Entitlement | null> {
    const receipt = await readValue(key);
    if (receipt === null) return null;
    // Only saveEntitlement writes the purchase keys.
    const { purchaseId, expiresAt } = JSON.parse(receipt) as FakePurchase;
    return new Date(expiresAt) > clock.now() ? { platform: 'ios', purchaseId, receipt } : null;
  }

  function saveEntitlement({ receipt }: Entitlement): Promise<void> {
    return keyValueStorage.multiSet([
      [STORE_PURCHASE_KEY, receipt],
      [DEVICE_PURCHASE_KEY, receipt],
    ]);
  }

  function createEntitlement(planId: string): Entitlement {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Error(`Unknown planId "${planId}".`);
    const purchase: FakePurchase = {
      purchaseId: generateId(),
      productId: planId,
      expiresAt: new Date(clock.now().getTime() + PERIOD_DAYS[plan.period] * DAY_MS).toISOString(),
    };
    return { platform: 'ios', purchaseId: purchase.purchaseId, receipt: JSON.stringify(purchase) };
  }

  return {
    storeName: 'test store',
    subscriptionsUrl: null,

    async getPlans() {
      await simulateStoreRequest();
      return PLANS;
    },

    async purchase(planId) {
      const behavior = await simulateStoreRequest();
      if (behavior === 'cancel') return { status: 'cancelled' };
      if (behavior === 'pending') return { status: 'pending' };
      const entitlement = createEntitlement(planId);
      await saveEntitlement(entitlement);
      return { status: 'purchased', entitlement };
    },

    async restore() {
      await simulateStoreRequest();
      const entitlement = await readEntitlement(STORE_PURCHASE_KEY);
      if (entitlement) await saveEntitlement(entitlement);
      return entitlement;
    },

    getEntitlement: () => readEntitlement(DEVICE_PURCHASE_KEY),
    finishPurchase: () => Promise.resolve(),
    subscribe: () => undefined,
  };
}
