import { PREMIUM_PRODUCT_IDS } from '@dishvane/core';

import { createStoreBilling } from '../storeBilling';

const { monthly, yearly } = PREMIUM_PRODUCT_IDS;
const PURCHASE = { purchaseId: '2000000001', receipt: 'signed-transaction' };

function buildNativeModule(overrides) {
  return { getActivePurchases: async () => [], purchase: jest.fn(), ...overrides };
}

test('getPlans gives each price its period and lists the yearly plan first', async () => {
  const monthlyPrice = { id: monthly, price: 4.99, displayPrice: '4,99 €' };
  const yearlyPrice = { id: yearly, price: 39.99, displayPrice: '39,99 €' };
  const nativeModule = buildNativeModule({ getPrices: async () => [monthlyPrice, yearlyPrice] });
  expect(await createStoreBilling(nativeModule, 'ios').getPlans()).toEqual([
    { ...yearlyPrice, period: 'year' },
    { ...monthlyPrice, period: 'month' },
  ]);
});

test('purchase passes the user id and labels the receipt with the platform', async () => {
  const nativeModule = buildNativeModule({});
  nativeModule.purchase.mockResolvedValue({ status: 'purchased', ...PURCHASE });
  const result = await createStoreBilling(nativeModule, 'android').purchase(monthly, 'user-1');
  expect(nativeModule.purchase).toHaveBeenCalledWith(monthly, 'user-1');
  expect(result).toEqual({
    status: 'purchased',
    entitlement: { platform: 'android', ...PURCHASE },
  });
});

test('purchase returns an active subscription instead of buying a second one', async () => {
  const nativeModule = buildNativeModule({ getActivePurchases: async () => [PURCHASE] });
  const result = await createStoreBilling(nativeModule, 'android').purchase(yearly, 'user-1');
  expect(nativeModule.purchase).not.toHaveBeenCalled();
  expect(result).toMatchObject({ status: 'purchased', entitlement: PURCHASE });
});

test('restore synchronizes with the App Store before it reads the entitlement', async () => {
  const purchases = [];
  const nativeModule = buildNativeModule({
    getActivePurchases: async () => purchases,
    synchronizePurchases: async () => purchases.push(PURCHASE),
  });
  const billing = createStoreBilling(nativeModule, 'ios');
  expect(await billing.getEntitlement()).toBeNull();
  expect(await billing.restore()).toEqual({ platform: 'ios', ...PURCHASE });
});
