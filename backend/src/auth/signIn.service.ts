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

function hashCredentials({ hashSecret }: SignInContext, email: string, code: string) {
  return { emailHash: hashSecret(email), codeHash: hashSecret(`${email} ${code}`) };
}

export async function sendSignInCode(context: SignInContext, email: string): Promise<void> {
  const { database, clock, mailer, rateLimiter } = context;
  await rateLimiter.consume('codeRequestsPerEmail', email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertSignInCode(database, {
    ...hashCredentials(context, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
  });
  try {
    await mailer.sendCode(email, code);
  } catch (error) {
    // Retries during a mail outage must not lock the diner out afterwards.
    await rateLimiter.refund('codeRequestsPerEmail', email);
    throw error;
  }
}

/** Exchanges `code` for a session, and creates the account if `email` is new. */
export async function verifySignInCode(
  context: SignInContext,
  email: string,
  code: string
): Promise<Session> {
  const { database, clock, rateLimiter } = context;
  const now = clock.now();
  const { emailHash, codeHash } = hashCredentials(context, email, code);

  const storedCode = await recordCodeAttempt(database, emailHash);
  if (!storedCode) throw new ApiError('code_invalid');
  if (storedCode.expiresAt <= now || storedCode.attemptCount > MAX_CODE_ATTEMPT_COUNT) {
    throw new ApiError('code_expired');
  }
  await rateLimiter.consume('codeChecksPerEmail', email);

  return database.transaction().execute(async (transaction) => {
    const isCodeCorrect = await deleteSignInCode(transaction, emailHash, codeHash);
    if (!isCodeCorrect) throw new ApiError('code_invalid');
    const userId = await upsertUser(transaction, email, now);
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
