import { randomUUID } from 'node:crypto';

import {
  createDishes,
  getEffectiveProfile,
  removeControlCharacters,
  SCAN_TIMEOUT_MS,
  ScanError,
  type Account,
  type AnalyzedMenu,
} from '@dishvane/core';
import { resolveProfile } from '@dishvane/food-analysis/profile';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import { getAccount, incrementUsage, lockUser } from '../account/account.repository';
import { hasReachedScanLimit } from '../account/account.service';
import { serializeJsonb } from '../database/jsonb';
import type { Database, DatabaseTransaction } from '../database/schema';
import { listLikedDishes } from '../feedback/feedback.service';
import { LIMIT_MESSAGE } from '../http/apiError';
import { insertDishes } from './dish.repository';
import { finishScan } from './scan.repository';
import type { ScanRow } from './scan.tables';
import { enqueueScan, findStalledScans } from './scanQueue.repository';

function createTimeoutError(): ScanError {
  return new ScanError('timeout', 'Reading this menu took too long. Try again.');
}

/** A scan that was created at or before the returned time has timed out. */
function getTimeoutCutoff(now: Date): Date {
  return subMilliseconds(now, SCAN_TIMEOUT_MS);
}

/** @throws ScanError `limit_reached`. */
export async function getAccountWithinLimit(
  database: Database,
  userId: string,
  now: Date
): Promise<Account> {
  const account = await getAccount(database, userId, now);
  if (hasReachedScanLimit(account, now)) throw new ScanError('limit_reached', LIMIT_MESSAGE);
  return account;
}

/**
 * Scores `menu` with the current profile, marks `scan` done and counts it. The account's lock keeps
 * parallel scans within the free limit. Does nothing if `scan` has already finished.
 *
 * @throws ScanError `timeout` or `limit_reached`.
 */
export async function completeScan(
  transaction: DatabaseTransaction,
  scan: ScanRow,
  menu: AnalyzedMenu,
  now: Date
): Promise<void> {
  if (scan.createdAt <= getTimeoutCutoff(now)) throw createTimeoutError();
  await lockUser(transaction, scan.userId);
  const account = await getAccountWithinLimit(transaction, scan.userId, now);

  const profile = getEffectiveProfile(account.profile, account.user.tier);
  const isFinished = await finishScan(transaction, scan.id, {
    status: 'done',
    restaurantName: menu.restaurantName && removeControlCharacters(menu.restaurantName),
    language: menu.language,
    notices: serializeJsonb(menu.notices),
    hardToReadPages: serializeJsonb(menu.hardToReadPages),
    scoredProfile: serializeJsonb(profile),
  });
  if (!isFinished) return;

  const dishes = createDishes(menu.dishes, resolveProfile(profile), {
    scanId: scan.id,
    createId: () => randomUUID(),
    likedDishes: await listLikedDishes(transaction, scan.userId),
  });
  await insertDishes(transaction, dishes);
  await incrementUsage(transaction, scan.userId, now);
}

export async function failScan(
  database: Database,
  scanId: string,
  error: ScanError
): Promise<void> {
  await finishScan(database, scanId, {
    status: 'failed',
    errorCode: error.code,
    errorMessage: removeControlCharacters(error.message),
  });
}

/** Fails the scans that have timed out, and enqueues again those whose worker has died. */
export async function recoverStalledScans(database: Database, now: Date): Promise<void> {
  const timeoutCutoff = getTimeoutCutoff(now);
  for (const { id, createdAt } of await findStalledScans(database, timeoutCutoff)) {
    if (createdAt <= timeoutCutoff) await failScan(database, id, createTimeoutError());
    else await enqueueScan(database, id);
  }
}
