import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PREMIUM_PRODUCT_IDS } from '@dishvane/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { ApiClient } from '../../../../dev/server/apiClient';
import {
  createErrorResponse,
  DAY_MS,
  getTier,
  PHOTO,
  repeatInParallel,
  START_TIME,
  useTestServer,
} from '../../__tests__/support/testServer';
import { loadReceiptVerifiers } from '../loadReceiptVerifiers';
import { createAppleSigner } from './appleSigner';

const APP = { bundleId: 'com.dishvane.app', appAppleId: 123, environment: 'Production' };

const signer = await createAppleSigner();
const server = useTestServer(async () => ({ receiptVerifiers: await loadVerifiers() }));
let client;
let purchaseId;

async function loadVerifiers(settings = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dishvane-'));
  const certificatePath = path.join(directory, 'root.cer');
  await writeFile(certificatePath, signer.rootCertificate);
  return loadReceiptVerifiers({
    APP_ID: APP.bundleId,
    APPLE_APP_ID: APP.appAppleId,
    APPLE_ROOT_CERTIFICATE_FILE: certificatePath,
    APPLE_CHECK_REVOCATION: false,
    ...settings,
  }).finally(() => rm(directory, { recursive: true }));
}

function getTimeAfterDays(dayCount) {
  return START_TIME.getTime() + dayCount * DAY_MS;
}

function signTransaction(overrides = {}, { sign } = signer) {
  return sign({
    bundleId: APP.bundleId,
    environment: APP.environment,
    type: 'Auto-Renewable Subscription',
    originalTransactionId: purchaseId,
    transactionId: '1',
    productId: PREMIUM_PRODUCT_IDS.monthly,
    appAccountToken: client.user.id.toUpperCase(),
    signedDate: getTimeAfterDays(0),
    expiresDate: getTimeAfterDays(30),
    ...overrides,
  });
}

async function signAlteredTransaction() {
  const [header, , signature] = (await signTransaction()).split('.');
  const [, payload] = (await signTransaction({ expiresDate: getTimeAfterDays(900) })).split('.');
  return [header, payload, signature].join('.');
}

async function postReceipt(receipt, sender = client) {
  return sender.request('POST', '/billing/verify', { platform: 'ios', receipt: await receipt });
}

async function postNotification(
  notificationType,
  transaction,
  { sign = signer.sign, signedRenewalInfo } = {}
) {
  const data = { ...APP, signedTransactionInfo: await transaction, signedRenewalInfo };
  const signedPayload = await sign({ notificationType, signedDate: getTimeAfterDays(0), data });
  return new ApiClient(server.url).request('POST', '/billing/notifications/ios', { signedPayload });
}

function postRefund(dayCount) {
  server.setTime(getTimeAfterDays(dayCount));
  const refund = {
    revocationDate: getTimeAfterDays(dayCount),
    signedDate: getTimeAfterDays(dayCount),
  };
  return postNotification('REFUND', signTransaction(refund));
}

function signRenewal() {
  return signTransaction({ transactionId: '2', expiresDate: getTimeAfterDays(60) });
}

beforeEach(async () => {
  client = await server.signIn();
  purchaseId = randomUUID();
});

describe('an App Store transaction', () => {
  it('grants premium until its expiry, however often it is posted', async () => {
    const receipt = await signTransaction();
    for (const { body } of await repeatInParallel(3, () => postReceipt(receipt))) {
      expect(body).toMatchObject({ tier: 'premium', premiumUntil: '2030-04-09T12:00:00.000Z' });
    }
  });

  it.each([
    ['a development receipt', () => JSON.stringify({ purchaseId }), 'receipt_invalid'],
    ['an altered payload', signAlteredTransaction, 'receipt_invalid'],
    ['another root', async () => signTransaction({}, await createAppleSigner()), 'receipt_invalid'],
    ['another app', () => signTransaction({ bundleId: 'com.example.other' }), 'receipt_invalid'],
    ['another product', () => signTransaction({ productId: 'coins' }), 'receipt_invalid'],
    ['the sandbox', () => signTransaction({ environment: 'Sandbox' }), 'receipt_invalid'],
    ['no expiry', () => signTransaction({ expiresDate: undefined }), 'receipt_invalid'],
    [
      'a past expiry',
      () => signTransaction({ expiresDate: getTimeAfterDays(0) }),
      'receipt_expired',
    ],
    [
      'a revocation',
      () => signTransaction({ revocationDate: getTimeAfterDays(0) }),
      'receipt_expired',
    ],
  ])('is refused with %s', async (_title, createReceipt, expectedCode) => {
    expect(await postReceipt(createReceipt())).toMatchObject(
      createErrorResponse(400, expectedCode)
    );
    expect(await getTier(client)).toBe('free');
  });

  it('is accepted from the sandbox, but never from Xcode, with ACCEPT_TEST_PURCHASES', async () => {
    const { ios } = await loadVerifiers({ ACCEPT_TEST_PURCHASES: true });
    const verify = async (environment) => ios.verifyReceipt(await signTransaction({ environment }));
    await expect(verify('Sandbox')).resolves.toMatchObject({ purchaseId });
    await expect(verify('Xcode')).rejects.toMatchObject({ code: 'receipt_invalid' });
  });

  it('is refused for another account, even before the buyer posts it', async () => {
    expect(await postReceipt(signTransaction(), await server.signIn())).toMatchObject(
      createErrorResponse(400, 'receipt_in_use')
    );
    expect((await postReceipt(signTransaction())).status).toBe(200);
  });

  it('goes to one account when it names no buyer', async () => {
    const receipt = await signTransaction({ appAccountToken: undefined });
    const clients = await repeatInParallel(3, () => server.signIn());
    await Promise.all(clients.map((sender) => postReceipt(receipt, sender)));
    expect((await Promise.all(clients.map(getTier))).sort()).toEqual(['free', 'free', 'premium']);
  });

  it('can be restored after its account is deleted', async () => {
    await postReceipt(signTransaction());
    await client.request('DELETE', '/me');
    expect((await postReceipt(signTransaction(), await server.signIn())).body.tier).toBe('premium');
  });

  it('returns the account to free at its expiry, with all its data', async () => {
    await postReceipt(signTransaction());
    await client.request('PATCH', '/profile', { strictness: 'flexible' });
    const scan = await client.runScan([PHOTO]);
    server.setTime(getTimeAfterDays(30));
    expect((await client.request('GET', '/me')).body).toMatchObject({
      user: { tier: 'free' },
      profile: { strictness: 'flexible' },
    });
    expect(await client.waitForScan(scan.id)).toEqual(scan);
  });
});

describe('an App Store notification', () => {
  beforeEach(() => postReceipt(signTransaction()));

  it('extends premium on renewal, which an older receipt or its refund does not undo', async () => {
    expect((await postNotification('DID_RENEW', signRenewal())).status).toBe(204);
    await postReceipt(signTransaction());
    await postRefund(45);
    expect(await getTier(client)).toBe('premium');
  });

  it('ends premium on refund, and the earlier receipt restores it to no account', async () => {
    await postRefund(1);
    expect((await postReceipt(signTransaction())).body.code).toBe('receipt_expired');
    expect(await getTier(client)).toBe('free');
    await client.request('DELETE', '/me');
    expect((await postReceipt(signTransaction(), await server.signIn())).status).toBe(400);
  });

  it('is refused with a foreign signature', async () => {
    const response = await postNotification('DID_RENEW', signRenewal(), await createAppleSigner());
    expect(response.status).toBe(400);
    server.setTime(getTimeAfterDays(45));
    expect(await getTier(client)).toBe('free');
  });

  it('is acknowledged when it has no transaction', async () => {
    expect((await postNotification('TEST', undefined)).status).toBe(204);
  });
});

describe('a billing grace period', () => {
  async function postGracePeriod(overrides = {}, { sign } = signer) {
    const signedDate = getTimeAfterDays(30);
    const signedRenewalInfo = await sign({
      environment: APP.environment,
      originalTransactionId: purchaseId,
      isInBillingRetryPeriod: true,
      gracePeriodExpiresDate: getTimeAfterDays(46),
      signedDate,
      ...overrides,
    });
    return postNotification('DID_FAIL_TO_RENEW', signTransaction({ signedDate }), {
      signedRenewalInfo,
    });
  }

  beforeEach(async () => {
    await postReceipt(signTransaction());
    server.setTime(getTimeAfterDays(31));
  });

  it('keeps premium until its end, even after the app posts the expired transaction', async () => {
    await postGracePeriod();
    const { body } = await postReceipt(signTransaction({ signedDate: getTimeAfterDays(31) }));
    expect(body).toMatchObject({ tier: 'premium', premiumUntil: '2030-04-25T12:00:00.000Z' });
    server.setTime(getTimeAfterDays(46));
    expect(await getTier(client)).toBe('free');
  });

  it('ends with a refund, even if its notification is delivered again', async () => {
    await postGracePeriod();
    await postRefund(32);
    await postGracePeriod();
    expect(await getTier(client)).toBe('free');
  });

  it('does not follow from a billing retry alone', async () => {
    expect((await postGracePeriod({ gracePeriodExpiresDate: undefined })).status).toBe(204);
    expect(await getTier(client)).toBe('free');
  });

  it('is refused with a foreign signature on the renewal information', async () => {
    expect((await postGracePeriod({}, await createAppleSigner())).status).toBe(400);
    expect(await getTier(client)).toBe('free');
  });
});
