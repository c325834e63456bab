import { randomBytes } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import type { Database } from '../database/schema';
import { ApiError } from '../http/apiError';
import type { RouteContext } from '../http/routePlugin';
import {
  deleteSession,
  deleteSessionsUnusedSince,
  findSession,
  insertSession,
  markSessionUsed,
} from './auth.repository';

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_TIMEOUT_DAYS = 180;
/** `lastUsedAt` is written at most this often, so that reads cause no writes. */
const LAST_USE_RESOLUTION_DAYS = 1;

export type SessionContext = Pick<RouteContext, 'database' | 'clock' | 'hashSecret'>;

/** Returns the token of the new session. Only its hash is stored. */
export async function createSession(
  { database, clock, hashSecret }: SessionContext,
  userId: string
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(database, { tokenHash: hashSecret(token), userId, lastUsedAt: clock.now() });
  return token;
}

/** Returns the id of the user whose session has `token`. */
export async function authenticateToken(
  { database, clock, hashSecret }: SessionContext,
  token: string
): Promise<string> {
  const now = clock.now();
  const session = await findSession(database, hashSecret(token));
  if (!session || session.lastUsedAt < subDays(now, SESSION_IDLE_TIMEOUT_DAYS)) {
    throw new ApiError('unauthorized');
  }
  if (session.lastUsedAt < subDays(now, LAST_USE_RESOLUTION_DAYS)) {
    await markSessionUsed(database, session.tokenHash, now);
  }
  return session.userId;
}

export function revokeToken(
  { database, hashSecret }: SessionContext,
  token: string
): Promise<void> {
  return deleteSession(database, hashSecret(token));
}

export function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  return deleteSessionsUnusedSince(database, subDays(now, SESSION_IDLE_TIMEOUT_DAYS));
}
