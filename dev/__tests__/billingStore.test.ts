import { randomUUID } from 'node:crypto';

import { PREMIUM_PRODUCT_IDS } from '@dishvane/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { createBillingStore } from '@/store/billingStore';

import { createFakeAnalyzer } from '../analyzer.fake';
import { createFakeBilling } from '../billing.fake';
import { queryDatabase } from '../server/databases';
import { startDevServer, type DevServer } from '../server/devServer';
import { startPhone, type SimulatedPhone } from './sync/simulatedPhone';

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer({ analyzer: createFakeAnalyzer({ delayMs: 0 }) });
});
afterAll(() => server.close());

async function startPhoneWithBilling() {
  const diner = await server.signIn();
  const phone = await startPhone(diner);
  const rows = new Map();
  const billing = {
    ...createFakeBilling({
      keyValueStorage: {
        multiGet: async (keys) => keys.map((key) => [key, rows.get(key)]),
        multiSet: async (entries) => entries.forEach(([key, value]) => rows.set(key, value)),
      },
      generateId: randomUUID,
      clock: { now: () => new Date() },
    }),
    subscribe: vi.fn(),
    finishPurchase: vi.fn(async () => undefined),
  };
  const store = createBillingStore(billing, phone.stores);
  const purchaseOutsideApp = () => billing.purchase(PREMIUM_PRODUCT_IDS.monthly, diner.user.id);
  return { phone, billing, store, purchaseOutsideApp };
}

function expectPremium(phone: SimulatedPhone) {
  return expect.poll(() => phone.account.tier).toBe('premium');
}

test('a purchase that the store approves later is verified and finished', async () => {
  const { phone, billing, purchaseOutsideApp } = await startPhoneWithBilling();
  const { entitlement } = await purchaseOutsideApp();
  const [storeListener] = billing.subscribe.mock.lastCall;
  storeListener();
  await expectPremium(phone);
  expect(billing.finishPurchase).toHaveBeenCalledWith(entitlement);
});

test('an unverified purchase is verified when the connection returns', async () => {
  const { phone, purchaseOutsideApp } = await startPhoneWithBilling();
  phone.setOnline(false);
  await purchaseOutsideApp();
  phone.setOnline(true);
  await expectPremium(phone);
});

test('an unchanged receipt is verified again when premium lapses', async () => {
  const { phone, billing, store } = await startPhoneWithBilling();
  await store.getState().purchasePlan(PREMIUM_PRODUCT_IDS.monthly);
  billing.finishPurchase.mockClear();
  await queryDatabase(server.databaseUrl, 'update users set premium_until = null');
  await phone.synchronize();
  await expectPremium(phone);
  expect(billing.finishPurchase).toHaveBeenCalled();
});

test('a purchase that the server refuses stays unfinished', async () => {
  const { phone, billing, store, purchaseOutsideApp } = await startPhoneWithBilling();
  const { entitlement } = await purchaseOutsideApp();
  await (await server.signIn()).request('POST', '/billing/verify', entitlement);

  await store.getState().restorePurchases();
  expect(store.getState().status).toBe('rejected');
  expect(phone.account.tier).toBe('free');
  expect(billing.finishPurchase).not.toHaveBeenCalled();
});
