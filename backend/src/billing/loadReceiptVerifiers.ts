import { readFile } from 'node:fs/promises';

import type { Config } from '../config';
import type { ReceiptVerifier, ReceiptVerifiers } from './receiptVerifier';

async function loadAppleVerifier(config: Config): Promise<ReceiptVerifier | undefined> {
  if (!config.APPLE_ROOT_CERTIFICATE_FILE || !config.APPLE_APP_ID) return undefined;
  const { createAppleVerifier } = await import('./appleVerifier');
  return createAppleVerifier({
    rootCertificate: await readFile(config.APPLE_ROOT_CERTIFICATE_FILE),
    bundleId: config.APP_ID,
    appAppleId: config.APPLE_APP_ID,
    checksRevocation: config.APPLE_CHECK_REVOCATION,
    acceptsTestPurchases: config.ACCEPT_TEST_PURCHASES,
  });
}

async function loadGoogleVerifier(config: Config): Promise<ReceiptVerifier | undefined> {
  if (!config.GOOGLE_SERVICE_ACCOUNT_FILE) return undefined;
  const { createGoogleVerifier, createServiceAccountClient, PLAY_API_URL } =
    await import('./googleVerifier');
  const keyFileText = await readFile(config.GOOGLE_SERVICE_ACCOUNT_FILE, 'utf8');
  return createGoogleVerifier({
    apiUrl: PLAY_API_URL,
    authClient: createServiceAccountClient(keyFileText),
    packageName: config.APP_ID,
    acceptsTestPurchases: config.ACCEPT_TEST_PURCHASES,
  });
}

/** Returns a verifier for each configured store. An unconfigured store's library is not loaded. */
export async function loadReceiptVerifiers(config: Config): Promise<ReceiptVerifiers> {
  return {
    ios: await loadAppleVerifier(config).catch((cause: unknown) => {
      throw new Error('APPLE_ROOT_CERTIFICATE_FILE is not a readable certificate.', { cause });
    }),
    // The cause is omitted, because a JSON syntax error quotes the key file.
    android: await loadGoogleVerifier(config).catch(() => {
      throw new Error('GOOGLE_SERVICE_ACCOUNT_FILE is not a readable service account key.');
    }),
  };
}
