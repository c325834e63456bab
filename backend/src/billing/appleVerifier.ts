import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import { ApiError } from '../http/apiError';
import type { ReceiptVerifier, StoreTransaction } from './receiptVerifier';

const MISMATCH_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  // A sandbox notification has no `appAppleId`.
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

/** The fields of JWSTransactionDecodedPayload that a subscription needs. Times are epoch ms. */
const transactionSchema = z.object({
  originalTransactionId: z.string(),
  transactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.uuid().toLowerCase().optional().catch(undefined),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  signedDate: z.number(),
});

/** The fields of JWSRenewalInfoDecodedPayload that describe a billing grace period. */
const renewalInfoSchema = z.object({
  gracePeriodExpiresDate: z.number().optional(),
  signedDate: z.number(),
});

const notificationBodySchema = z.object({ signedPayload: z.string() });

interface AppleVerifierOptions {
  rootCertificate: Buffer;
  bundleId: string;
  appAppleId: number;
  /** Asks Apple's OCSP responder whether the signing certificates are revoked. */
  checksRevocation: boolean;
  acceptsTestPurchases: boolean;
}

function throwApiError(error: unknown): never {
  const isRetryable =
    error instanceof VerificationException &&
    error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  throw new ApiError(isRetryable ? 'billing_unavailable' : 'receipt_invalid', { cause: error });
}

async function decodeTransaction(
  verifier: SignedDataVerifier,
  signedTransaction: string
): Promise<StoreTransaction> {
  const payload = transactionSchema.parse(
    await verifier.verifyAndDecodeTransaction(signedTransaction)
  );
  const period = {
    expiresAt: new Date(Math.min(payload.expiresDate, payload.revocationDate ?? Infinity)),
    reportedAt: new Date(payload.signedDate),
  };
  return {
    purchaseId: payload.originalTransactionId,
    transactionId: payload.transactionId,
    productId: payload.productId,
    accountId: payload.appAccountToken,
    ...period,
    // A refund also ends the grace period that followed the transaction.
    gracePeriod: payload.revocationDate === undefined ? undefined : period,
  };
}

/** Only a notification's renewal information reports a billing grace period. */
async function decodeNotification(
  verifier: SignedDataVerifier,
  body: unknown
): Promise<StoreTransaction | null> {
  const { signedPayload } = notificationBodySchema.parse(body);
  const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) return null;
  const transaction = await decodeTransaction(verifier, data.signedTransactionInfo);
  if (!data.signedRenewalInfo || transaction.gracePeriod) return transaction;

  const { gracePeriodExpiresDate, signedDate } = renewalInfoSchema.parse(
    await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)
  );
  if (!gracePeriodExpiresDate) return transaction;
  const gracePeriod = {
    expiresAt: new Date(gracePeriodExpiresDate),
    reportedAt: new Date(signedDate),
  };
  return { ...transaction, gracePeriod };
}

/** Verifies StoreKit 2 transactions and App Store Server Notifications V2. */
export function createAppleVerifier(options: AppleVerifierOptions): ReceiptVerifier {
  const { rootCertificate, checksRevocation, bundleId, appAppleId } = options;
  const createVerifier = (environment: Environment) =>
    new SignedDataVerifier([rootCertificate], checksRevocation, environment, bundleId, appAppleId);
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  function decodeInAcceptedEnvironment<Result>(
    decode: (verifier: SignedDataVerifier) => Promise<Result>
  ): Promise<Result> {
    return decode(productionVerifier)
      .catch((error: unknown) => {
        const mayBeSandbox =
          error instanceof VerificationException && MISMATCH_STATUSES.includes(error.status);
        if (mayBeSandbox && options.acceptsTestPurchases) return decode(sandboxVerifier);
        throw error;
      })
      .catch(throwApiError);
  }

  return {
    verifyReceipt: (receipt) =>
      decodeInAcceptedEnvironment((verifier) => decodeTransaction(verifier, receipt)),
    verifyNotification: (body) =>
      decodeInAcceptedEnvironment((verifier) => decodeNotification(verifier, body)),
  };
}
