import { DEFAULT_PROFILE, getEffectiveProfile } from '@dishvane/core';
import { subDays } from 'date-fns/subDays';

import type { AnalysisInput } from '../analysis/analyzer';
import { serializeJsonb } from '../database/jsonb';
import type { Database, DatabaseTransaction } from '../database/schema';
import { ApiError } from '../http/apiError';
import {
  deleteUnsuccessfulScansBefore,
  findScanState,
  finishScan,
  insertScan,
} from './scan.repository';
import { admitScan, type AdmissionRequest } from './scanAdmission';
import { enqueueScan } from './scanQueue.repository';

const UNSUCCESSFUL_SCAN_RETENTION_DAYS = 7;

interface ScanRequest extends AdmissionRequest {
  idempotencyKey?: string;
}

async function findRepeatedScanId(
  database: Database,
  { userId, idempotencyKey }: Pick<ScanRequest, 'userId' | 'idempotencyKey'>
): Promise<string | undefined> {
  if (!idempotencyKey) return undefined;
  return (await findScanState(database, userId, { idempotencyKey }))?.id;
}

/** Throws what `createScan` would throw now, so that a refused upload need not be read. */
export async function precheckScan(database: Database, request: ScanRequest): Promise<void> {
  await admitScan(database, request).catch(async (error: unknown) => {
    if (!(await findRepeatedScanId(database, request))) throw error;
  });
}

/**
 * Stores and enqueues a scan, and returns its id. A known `idempotencyKey` returns the first id.
 * Call it within `withUserLock`.
 */
export async function createScan(
  transaction: DatabaseTransaction,
  request: ScanRequest,
  input: AnalysisInput
): Promise<string> {
  const { userId, idempotencyKey, now } = request;
  const repeatedScanId = await findRepeatedScanId(transaction, request);
  if (repeatedScanId) return repeatedScanId;

  const { account, queuedAt } = await admitScan(transaction, request);
  const values = {
    userId,
    idempotencyKey,
    source: input.source,
    url: input.source === 'link' ? input.url : null,
    scoredProfile: serializeJsonb(getEffectiveProfile(account.profile, account.user.tier)),
    createdAt: now,
    queuedAt,
  };
  const images = input.source === 'photo' ? input.images : [];
  const scanId = await insertScan(transaction, values, images);
  await enqueueScan(transaction, scanId);
  return scanId;
}

/** Idempotent. Returns false for a scan that is done, which has been counted and stays done. */
export async function cancelScan(database: Database, userId: string, id: string): Promise<boolean> {
  if (!(await findScanState(database, userId, { id }))) throw new ApiError('not_found');
  if (await finishScan(database, id, { status: 'cancelled' })) return true;
  return (await findScanState(database, userId, { id }))?.status !== 'done';
}

/**
 * Returns the id of the scan with `idempotencyKey`. If its upload has not ended yet, stores a
 * cancelled scan under the key, so that the upload starts no analysis. Call it within
 * `withUserLock`.
 */
export async function reserveIdempotencyKey(
  transaction: DatabaseTransaction,
  userId: string,
  idempotencyKey: string,
  now: Date
): Promise<string> {
  const repeatedScanId = await findRepeatedScanId(transaction, { userId, idempotencyKey });
  if (repeatedScanId) return repeatedScanId;
  return insertScan(transaction, {
    userId,
    idempotencyKey,
    source: 'photo',
    status: 'cancelled',
    stage: null,
    scoredProfile: serializeJsonb(DEFAULT_PROFILE),
    createdAt: now,
  });
}

export function deleteOldUnsuccessfulScans(database: Database, now: Date): Promise<void> {
  return deleteUnsuccessfulScansBefore(database, subDays(now, UNSUCCESSFUL_SCAN_RETENTION_DAYS));
}
