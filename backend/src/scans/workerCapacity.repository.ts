import type { Database } from '../database/schema';
import type { ScanSource } from './scan.tables';
import { getDatabaseTime } from './scanQueue.repository';

/** A worker counts as running for this long after each report. */
const REPORT_LIFETIME_MS = 8000;

/** Returns the number of workers that were running at some time in the last `periodMs`. */
export async function countWorkers(database: Database, periodMs = 0): Promise<number> {
  const { count } = await database
    .selectFrom('workerCapacities')
    .select(({ fn }) => fn.countAll().as('count'))
    // Every worker reports one row per source.
    .where('source', '=', 'photo')
    .where('expiresAt', '>', getDatabaseTime(-periodMs))
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function upsertWorkerCapacity(
  database: Database,
  capacity: { id: string; source: ScanSource; pagesPerSecond: number }
): Promise<void> {
  const row = { ...capacity, expiresAt: getDatabaseTime(REPORT_LIFETIME_MS) };
  await database
    .insertInto('workerCapacities')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

export async function deleteExpiredWorkerCapacities(database: Database): Promise<void> {
  await database
    .deleteFrom('workerCapacities')
    .where('expiresAt', '<', getDatabaseTime())
    .execute();
}
