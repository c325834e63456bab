import type { ScanStage } from '@dishvane/core';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/schema';
import type { ScanRow, ScanSource } from './scan.tables';

/** graphile-worker keeps a killed worker's job locked for 4 hours, so scans carry their own lease. */
const LEASE_DURATION_MS = 8000;

export const ANALYSIS_TASK_PREFIX = 'analyze_';

/** Leases and the queue order use the database's clock, which all processes share. */
export function getDatabaseTime(offsetMs = 0): RawBuilder<Date> {
  return sql<Date>`now() + ${offsetMs} * interval '1 millisecond'`;
}

/**
 * Adds the job of a new scan, or of one whose lease has expired. The job key makes this idempotent
 * for a job that is still waiting, and replaces a job that a dead worker has locked.
 */
export async function enqueueScan(database: Database, scanId: string): Promise<void> {
  await sql`
    with scan as (
      update scans
      set stage = 'queued', lease_expires_at = ${getDatabaseTime(LEASE_DURATION_MS)}
      where id = ${scanId} and status = 'analyzing' and lease_expires_at <= now()
      returning id, source, queued_at
    )
    select graphile_worker.add_job(
      ${ANALYSIS_TASK_PREFIX}::text || source,
      json_build_object('scanId', id),
      run_at := queued_at,
      max_attempts := 1,
      job_key := id::text
    )
    from scan
  `.execute(database);
}

/** Starts an attempt. Returns undefined if the scan has finished or another worker has it. */
export function claimScan(database: Database, scanId: string): Promise<ScanRow | undefined> {
  return database
    .updateTable('scans')
    .set((builder) => ({
      stage: 'reading',
      attemptCount: builder('attemptCount', '+', 1),
      leaseExpiresAt: getDatabaseTime(LEASE_DURATION_MS),
    }))
    .where('id', '=', scanId)
    .where('stage', '=', 'queued')
    .returningAll()
    .executeTakeFirst();
}

/** Returns false if the scan has finished, was deleted or was claimed again since `claimedScan`. */
export async function renewScanLease(
  database: Database,
  claimedScan: ScanRow,
  stage: ScanStage
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('scans')
    .set({ stage, leaseExpiresAt: getDatabaseTime(LEASE_DURATION_MS) })
    .where('id', '=', claimedScan.id)
    .where('status', '=', 'analyzing')
    .where('attemptCount', '=', claimedScan.attemptCount)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Returns the analyzing scans that were created by `createdBy` or whose lease has expired. */
export function findStalledScans(database: Database, createdBy: Date) {
  return database
    .selectFrom('scans')
    .select(['id', 'createdAt'])
    .where('status', '=', 'analyzing')
    .where((builder) =>
      builder('createdAt', '<=', createdBy).or('leaseExpiresAt', '<=', getDatabaseTime())
    )
    .execute();
}

export async function countPendingScans(database: Database, userId: string): Promise<number> {
  const { count } = await database
    .selectFrom('scans')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('status', '=', 'analyzing')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Returns the pages that wait ahead of `queuedAt`, and the speed of the live workers. */
export async function getQueueLoad(
  database: Database,
  source: ScanSource,
  queuedAt: RawBuilder<Date>
): Promise<{ pageCount: number; pagesPerSecond: number | null }> {
  return database
    .selectNoFrom((builder) => [
      builder
        .selectFrom('scans')
        .select(sql<number>`coalesce(sum(greatest(image_count, 1)), 0)::integer`.as('total'))
        .where('status', '=', 'analyzing')
        .where('stage', '=', 'queued')
        .where('source', '=', source)
        .where('queuedAt', '<=', queuedAt)
        .$asScalar()
        .$notNull()
        .as('pageCount'),
      builder
        .selectFrom('workerCapacities')
        .select(({ fn }) => fn.sum<number>('pagesPerSecond').as('total'))
        .where('source', '=', source)
        .where('expiresAt', '>', getDatabaseTime())
        .as('pagesPerSecond'),
    ])
    .executeTakeFirstOrThrow();
}
