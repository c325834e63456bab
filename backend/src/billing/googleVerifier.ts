import { min } from 'date-fns/min';
import { gaxios, JWT, type AuthClient } from 'google-auth-library';
import { z } from 'zod';

import { ApiError } from '../http/apiError';
import type { ReceiptVerifier, StoreTransaction } from './receiptVerifier';

export const PLAY_API_URL = 'https://androidpublisher.googleapis.com';
const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 8000;
/** A malformed token, one of another app, and one that expired too long ago to be queried. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** CANCELED means that renewal is off; the paid period continues until `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** The token becomes one segment of a URL path. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,999}$/;

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.coerce.date().default(new Date(0)),
});

/** The fields of SubscriptionPurchaseV2 that decide the entitlement. */
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema).min(1),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.uuid().toLowerCase() })
    .optional()
    .catch(undefined),
});

const pushBodySchema = z.object({ message: z.object({ data: z.string() }) });
const purchaseEventSchema = z.object({ purchaseToken: z.string().regex(PURCHASE_TOKEN_PATTERN) });
const notificationSchema = z.object({
  subscriptionNotification: purchaseEventSchema.optional(),
  voidedPurchaseNotification: purchaseEventSchema.optional(),
});

interface GoogleVerifierOptions {
  apiUrl: string;
  authClient: AuthClient;
  packageName: string;
  acceptsTestPurchases: boolean;
}

export function createServiceAccountClient(keyFileText: string): AuthClient {
  const key = serviceAccountSchema.parse(JSON.parse(keyFileText));
  return new JWT({ email: key.client_email, key: key.private_key, scopes: PLAY_API_SCOPE });
}

/** Keeps only the status or code of a request's error, whose message can have the purchase token. */
function throwUnavailableError(error: unknown): never {
  const cause =
    error instanceof gaxios.GaxiosError
      ? new Error(`The Play Developer API request failed with ${error.status ?? error.code}.`)
      : error;
  throw new ApiError('billing_unavailable', { cause });
}

function readNotifiedToken(body: unknown): string | undefined {
  try {
    const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
    const notification = notificationSchema.parse(JSON.parse(json));
    return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)
      ?.purchaseToken;
  } catch {
    throw new ApiError('receipt_invalid');
  }
}

/** Verifies purchase tokens through the Google Play Developer API. */
export function createGoogleVerifier(options: GoogleVerifierOptions): ReceiptVerifier {
  const { apiUrl, authClient, packageName, acceptsTestPurchases } = options;
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  async function fetchSubscription(token: string) {
    const url = `${purchasesUrl}/subscriptionsv2/tokens/${token}`;
    try {
      const { data } = await authClient.request<unknown>({ url, timeout: REQUEST_TIMEOUT_MS });
      return subscriptionSchema.parse(data);
    } catch (error) {
      // The OAuth endpoint answers 400 to a revoked service account key, hence the URL comparison.
      const isUnknownToken =
        error instanceof gaxios.GaxiosError &&
        String(error.config.url) === url &&
        UNKNOWN_TOKEN_STATUSES.includes(error.status ?? 0);
      if (isUnknownToken) throw new ApiError('receipt_invalid');
      return throwUnavailableError(error);
    }
  }

  async function acknowledgeSubscription(productId: string, token: string): Promise<void> {
    const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${token}:acknowledge`;
    await authClient
      .request({ url, method: 'POST', data: {}, timeout: REQUEST_TIMEOUT_MS })
      .catch(throwUnavailableError);
  }

  async function verifyReceipt(token: string, now: Date): Promise<StoreTransaction> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) throw new ApiError('receipt_invalid');
    const subscription = await fetchSubscription(token);
    if (subscription.testPurchase && !acceptsTestPurchases) throw new ApiError('receipt_invalid');

    // After a deferred change of plan, the purchase lists both plans.
    const { productId, expiryTime } = subscription.lineItems.reduce((latestItem, item) =>
      item.expiryTime > latestItem.expiryTime ? item : latestItem
    );
    const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
    const isUnacknowledged = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      purchaseId: token,
      transactionId: token,
      productId,
      accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      expiresAt: isEntitled ? expiryTime : min([expiryTime, now]),
      reportedAt: now,
      replacedPurchaseId: subscription.linkedPurchaseToken,
      acknowledge: isUnacknowledged ? () => acknowledgeSubscription(productId, token) : undefined,
    };
  }

  return {
    verifyReceipt,
    // A notification is unsigned, so it only prompts a lookup of a purchase that an account owns.
    async verifyNotification(body, now, isKnownPurchase) {
      const token = readNotifiedToken(body);
      return token && (await isKnownPurchase(token)) ? verifyReceipt(token, now) : null;
    },
  };
}
