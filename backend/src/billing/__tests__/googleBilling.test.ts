import { randomUUID } from 'node:crypto';

import { PREMIUM_PRODUCT_IDS } from '@dishvane/core';
import { OAuth2Client } from 'google-auth-library';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { ApiClient } from '../../../../dev/server/apiClient';
import { createErrorResponse, getTier, useTestServer } from '../../__tests__/support/testServer';
import { createGoogleVerifier } from '../googleVerifier';
import { ACCESS_TOKEN, PACKAGE_NAME, startPlayApiServer } from './playApiServer';

const playApi = await startPlayApiServer();
const android = createGoogleVerifier({
  apiUrl: playApi.url,
  authClient: new OAuth2Client({ credentials: { access_token: ACCESS_TOKEN } }),
  packageName: PACKAGE_NAME,
  acceptsTestPurchases: false,
});
const server = useTestServer(() => ({ receiptVerifiers: { android } }));
let client;

function buildLineItems(expiryTime, productId = PREMIUM_PRODUCT_IDS.monthly) {
  return { lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled: true } }] };
}

/** Returns the purchase token. */
function addSubscription(overrides = {}) {
  const token = `token.${randomUUID()}`;
  playApi.subscriptions.set(token, {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: client.user.id },
    ...buildLineItems('2030-04-10T12:00:00.123456789Z'),
    ...overrides,
  });
  return token;
}

function postReceipt(receipt, sender = client) {
  return sender.request('POST', '/billing/verify', { platform: 'android', receipt });
}

function postNotification(notification) {
  const data = btoa(JSON.stringify({ version: '1.0', packageName: PACKAGE_NAME, ...notification }));
  const body = { message: { data, messageId: '1' } };
  return new ApiClient(server.url).request('POST', '/billing/notifications/android', body);
}

beforeEach(async () => {
  client = await server.signIn();
  Object.assign(playApi, { requestMethods: [], failureStatusByMethod: {} });
});
afterAll(() => playApi.close());

describe('a Google Play purchase token', () => {
  it('grants premium and is acknowledged once', async () => {
    const token = addSubscription();
    const expectedUser = { tier: 'premium', premiumUntil: '2030-04-10T12:00:00.123Z' };
    expect((await postReceipt(token)).body).toMatchObject(expectedUser);
    expect((await postReceipt(token)).body).toMatchObject(expectedUser);
    expect(playApi.requestMethods).toEqual(['GET', 'POST', 'GET']);
  });

  it.each([
    ['CANCELED', 'premium'],
    ['IN_GRACE_PERIOD', 'premium'],
    ['PENDING', 'free'],
    ['ON_HOLD', 'free'],
    ['PAUSED', 'free'],
    ['EXPIRED', 'free'],
  ])('in the state %s gives the tier %s', async (state, expectedTier) => {
    await postReceipt(addSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` }));
    expect(await getTier(client)).toBe(expectedTier);
  });

  it.each([
    ['unknown', () => 'unknown-token', 'receipt_invalid'],
    ['malformed', () => `${addSubscription()}?`, 'receipt_invalid'],
    ['a test purchase', () => addSubscription({ testPurchase: {} }), 'receipt_invalid'],
    [
      'for another product',
      () => addSubscription(buildLineItems('2031-01-01T00:00:00Z', 'coins')),
      'receipt_invalid',
    ],
    ['expired', () => addSubscription(buildLineItems('2030-01-01T00:00:00Z')), 'receipt_expired'],
  ])('is refused and not acknowledged when it is %s', async (_title, createToken, expectedCode) => {
    expect(await postReceipt(createToken())).toMatchObject(createErrorResponse(400, expectedCode));
    expect(await getTier(client)).toBe('free');
    expect(playApi.requestMethods).not.toContain('POST');
  });

  it('is refused for another account', async () => {
    const response = await postReceipt(addSubscription(), await server.signIn());
    expect(response).toMatchObject(createErrorResponse(400, 'receipt_in_use'));
  });

  it.each([401, 403, 429, 500])(
    'gets 503 and stays out of the log when Google answers %i',
    async (status) => {
      playApi.failureStatusByMethod = { GET: status };
      const token = addSubscription();
      expect(await postReceipt(token)).toMatchObject(
        createErrorResponse(503, 'billing_unavailable')
      );
      expect(await getTier(client)).toBe('free');
      expect(server.logLines.join('')).not.toContain(token);
    }
  );

  it('is acknowledged on the retry after a failed acknowledgement', async () => {
    const token = addSubscription();
    playApi.failureStatusByMethod = { POST: 503 };
    expect((await postReceipt(token)).status).toBe(503);
    playApi.failureStatusByMethod = {};
    expect((await postReceipt(token)).status).toBe(200);
    expect(playApi.subscriptions.get(token).acknowledgementState).toMatch(/_ACKNOWLEDGED$/);
  });

  it('ends the purchase that it replaces', async () => {
    const yearlyToken = addSubscription(buildLineItems('2031-03-10T12:00:00Z'));
    await postReceipt(yearlyToken);
    const { body } = await postReceipt(addSubscription({ linkedPurchaseToken: yearlyToken }));
    expect(body.premiumUntil).toMatch(/^2030-04-10/);
  });
});

describe('a Google Play notification', () => {
  it('extends premium on renewal and ends it on refund', async () => {
    const purchaseToken = addSubscription();
    const subscription = playApi.subscriptions.get(purchaseToken);
    await postReceipt(purchaseToken);

    server.setTime('2030-04-11');
    Object.assign(subscription, buildLineItems('2030-05-10T12:00:00Z'));
    await postNotification({ subscriptionNotification: { notificationType: 2, purchaseToken } });
    expect(await getTier(client)).toBe('premium');

    subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await postNotification({ voidedPurchaseNotification: { productType: 1, purchaseToken } });
    expect(await getTier(client)).toBe('free');
  });

  it.each([
    { testNotification: { version: '1.0' } },
    { subscriptionNotification: { notificationType: 4, purchaseToken: 'unclaimed' } },
  ])('causes no lookup for %j', async (notification) => {
    expect((await postNotification(notification)).status).toBe(204);
    expect(playApi.requestMethods).toEqual([]);
  });
});
