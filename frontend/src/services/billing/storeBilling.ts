import { PREMIUM_PRODUCT_IDS, type StorePlatform } from '@dishvane/core';

import type { NativePurchase, StoreBillingModule } from '../../../modules/store-billing';
import type { Billing, Entitlement } from './billing';

const STORES = {
  ios: { storeName: 'App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' },
  android: {
    storeName: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

/** In display order. */
const PRODUCTS = [
  { id: PREMIUM_PRODUCT_IDS.yearly, period: 'year' },
  { id: PREMIUM_PRODUCT_IDS.monthly, period: 'month' },
] as const;

/** Adapts the native module over StoreKit 2 and Google Play Billing to `Billing`. */
export function createStoreBilling(
  nativeModule: StoreBillingModule,
  platform: StorePlatform
): Billing {
  function createEntitlement({ purchaseId, receipt }: NativePurchase): Entitlement {
    return { platform, purchaseId, receipt };
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    const [purchase] = await nativeModule.getActivePurchases();
    return purchase ? createEntitlement(purchase) : null;
  }

  return {
    ...STORES[platform],
    getEntitlement,

    async getPlans() {
      const prices = await nativeModule.getPrices(PRODUCTS.map(({ id }) => id));
      return PRODUCTS.flatMap((product) =>
        prices.filter(({ id }) => id === product.id).map((price) => ({ ...price, ...product }))
      );
    },

    async purchase(planId, userId) {
      // Google Play would sell the other plan as a second, parallel subscription.
      const entitlement = await getEntitlement();
      if (entitlement) return { status: 'purchased', entitlement };
      const result = await nativeModule.purchase(planId, userId);
      return result.status === 'purchased'
        ? { status: 'purchased', entitlement: createEntitlement(result) }
        : result;
    },

    async restore() {
      await nativeModule.synchronizePurchases?.();
      return getEntitlement();
    },

    async finishPurchase({ purchaseId }) {
      await nativeModule.finishPurchase?.(purchaseId);
    },

    subscribe(listener) {
      nativeModule.addListener('onPurchasesChange', listener);
    },
  };
}
