import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES, type Session } from '@dishvane/core';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';

import { getUser, upsertUser } from '../account/account.repository';
import type { Database } from '../database/schema';
import { ApiError } from '../http/apiError';
import type { RouteContext } from '../http/routePlugin';
import { ensureProfile } from '../profile/profile.repository';
import {
  deleteCodesExpiredBefore,
  deleteSignInCode,
  listSignInCodes,
  recordCodeAttempt,
  upsertSignInCode,
} from './auth.repository';
import { createSession } from './session.service';

const MAX_CODE_ATTEMPT_COUNT = 5;
/** An expired code is kept this long, so that it is reported as expired rather than wrong. */
const EXPIRED_CODE_RETENTION_DAYS = 1;

type SignInContext = Pick<
  RouteContext,
  'database' | 'clock' | 'hashSecret' | 'mailer' | 'rateLimiter'
>;

interface SignInSource {
  email: string;
  /** The result of `getNetworkKey` for the request's IP address. */
  networkKey: string;
}

function hashCredentials(
  { hashSecret }: SignInContext,
  { email, networkKey }: SignInSource,
  code: string
) {
  return {
    emailHash: hashSecret(email),
    networkHash: hashSecret(`${email} from ${networkKey}`),
    codeHash: hashSecret(`${email} ${code}`),
  };
}

export async function sendSignInCode(context: SignInContext, source: SignInSource): Promise<void> {
  const { database, clock, mailer, rateLimiter } = context;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const hashes = hashCredentials(context, source, code);
  // In this order, a network that is past its own limit uses up no more of the shared one.
  await rateLimiter.consume('codeRequestsPerEmailAndNetwork', hashes.networkHash);
  await rateLimiter.consume('codeRequestsPerEmail', hashes.emailHash);

  await upsertSignInCode(database, {
    ...hashes,
    attemptCount: 0,
    foreignAttemptCount: 0,
    expiresAt: addMinutes(clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
  });
  try {
    await mailer.sendCode(source.email, code);
  } catch (error) {
    // Retries during a mail outage must not lock the diner out afterwards.
    await rateLimiter.refund('codeRequestsPerEmailAndNetwork', hashes.networkHash);
    await rateLimiter.refund('codeRequestsPerEmail', hashes.emailHash);
    throw error;
  }
}

/**
 * Compares `codeHash` with the code that the same network requested, then with the address's newest
 * code, since a phone can change networks. Attempts from other networks have their own counter, so
 * that they cannot invalidate a code for the network that requested it.
 *
 * @throws ApiError `code_invalid`, `code_expired` or `rate_limited`.
 */
async function checkSignInCode(
  { database, clock, rateLimiter }: SignInContext,
  { emailHash, networkHash, codeHash }: ReturnType<typeof hashCredentials>
): Promise<void> {
  const storedCodes = await listSignInCodes(database, emailHash);
  const ownCode = storedCodes.find((storedCode) => storedCode.networkHash === networkHash);
  let errorCode: 'code_invalid' | 'code_expired' | undefined;

  for (const storedCode of new Set([ownCode, storedCodes[0]])) {
    if (!storedCode) continue;
    const counterName = storedCode === ownCode ? 'attemptCount' : 'foreignAttemptCount';
    const isUsable =
      storedCode.expiresAt > clock.now() &&
      (await recordCodeAttempt(database, storedCode, counterName, MAX_CODE_ATTEMPT_COUNT));
    errorCode ??= isUsable ? 'code_invalid' : 'code_expired';
    if (!isUsable) continue;
    await rateLimiter.consume('codeChecksPerEmailAndNetwork', networkHash);
    await rateLimiter.consume('codeChecksPerEmail', emailHash);
    if (storedCode.codeHash === codeHash) return;
  }
  throw new ApiError(errorCode ?? 'code_invalid');
}

/** Exchanges `code` for a session, and creates the account if `source.email` is new. */
export async function verifySignInCode(
  context: SignInContext,
  source: SignInSource,
  code: string
): Promise<Session> {
  const { database, clock, rateLimiter } = context;
  const now = clock.now();
  const hashes = hashCredentials(context, source, code);
  await checkSignInCode(context, hashes);
  // Only wrong guesses count.
  await rateLimiter.refund('codeChecksPerEmailAndNetwork', hashes.networkHash);
  await rateLimiter.refund('codeChecksPerEmail', hashes.emailHash);

  return database.transaction().execute(async (transaction) => {
    const isFirstUse = await deleteSignInCode(transaction, hashes.emailHash, hashes.codeHash);
    if (!isFirstUse) throw new ApiError('code_invalid');
    const userId = await upsertUser(transaction, source.email, now);
    await ensureProfile(transaction, userId, now);
    return {
      token: await createSession({ ...context, database: transaction }, userId),
      user: await getUser(transaction, userId, now),
    };
  });
}

export function deleteExpiredCodes(database: Database, now: Date): Promise<void> {
  return deleteCodesExpiredBefore(database, subDays(now, EXPIRED_CODE_RETENTION_DAYS));
}
