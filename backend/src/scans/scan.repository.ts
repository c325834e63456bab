import type { Dish, Scan } from '@dishvane/core';
import type { InsertObject, Updateable } from 'kysely';

import type { Database, Tables } from '../database/schema';
import { getDishesJson } from './dish.repository';

const SCAN_COLUMNS = [
  'id',
  'userId',
  'source',
  'url',
  'imageCount',
  'restaurantName',
  'language',
  'createdAt',
  'status',
  'stage',
  'errorCode',
  'errorMessage',
  'notices',
  'hardToReadPages',
  'scoredProfile',
] as const;

/** Returns the scans among `scanIds` that belong to `userId`, unordered and with `dishes` empty. */
export async function findScansWithoutDishes(
  database: Database,
  userId: string,
  scanIds: string[]
): Promise<Scan[]> {
  const rows = await database
    .selectFrom('scans')
    .select(SCAN_COLUMNS)
    .where('userId', '=', userId)
    .where('id', 'in', scanIds)
    .execute();
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    countsTowardLimit: row.status === 'done',
    dishes: [],
  }));
}

/** Returns the scans among `scanIds` that belong to `userId`, in no particular order. */
export async function findScans(
  database: Database,
  userId: string,
  scanIds: string[]
): Promise<Scan[]> {
  const scans = await findScansWithoutDishes(database, userId, scanIds);
  for (const scan of scans.filter(({ status }) => status === 'done')) {
    scan.dishes = JSON.parse(await getDishesJson(database, scan.id)) as Dish[];
  }
  return scans;
}

/** Returns the id and status of the scan of `userId` that has the given id or idempotency key. */
export function findScanState(
  database: Database,
  userId: string,
  filter: { id: string } | { idempotencyKey: string }
) {
  return database
    .selectFrom('scans')
    .select(['id', 'status'])
    .where((builder) => builder.and({ userId, ...filter }))
    .executeTakeFirst();
}

export async function insertScan(
  database: Database,
  values: Omit<InsertObject<Tables, 'scans'>, 'imageCount'>,
  images: Buffer[] = []
): Promise<string> {
  const { id: scanId } = await database
    .insertInto('scans')
    .values({ ...values, imageCount: images.length })
    .returning('id')
    .executeTakeFirstOrThrow();
  // One statement per image: pg keeps a write buffer as large as its largest statement.
  for (const [pageIndex, content] of images.entries()) {
    await database.insertInto('scanImages').values({ scanId, pageIndex, content }).execute();
  }
  return scanId;
}

export async function findScanImages(database: Database, scanId: string): Promise<Buffer[]> {
  const rows = await database
    .selectFrom('scanImages')
    .select('content')
    .where('scanId', '=', scanId)
    .orderBy('pageIndex')
    .execute();
  return rows.map(({ content }) => content);
}

/**
 * Gives an analyzing scan its final status and deletes its images, in one statement.
 * Returns false if the scan had already finished or was deleted.
 */
export async function finishScan(
  database: Database,
  scanId: string,
  outcome: Updateable<Tables['scans']> & { status: 'done' | 'failed' | 'cancelled' }
): Promise<boolean> {
  const finishedRows = await database
    .with('finishedScan', (builder) =>
      builder
        .updateTable('scans')
        .set({ ...outcome, stage: null })
        .where('id', '=', scanId)
        .where('status', '=', 'analyzing')
        .returning('id')
    )
    .with('deletedImages', (builder) =>
      builder
        .deleteFrom('scanImages')
        .where('scanId', 'in', (query) => query.selectFrom('finishedScan').select('id'))
    )
    .selectFrom('finishedScan')
    .select('id')
    .execute();
  return finishedRows.length > 0;
}

/** Returns false if `userId` has no such scan. An empty `restaurantName` is stored as null. */
export async function renameScan(
  database: Database,
  userId: string,
  scanId: string,
  restaurantName: string | null
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('scans')
    .set({ restaurantName: restaurantName || null })
    .where('id', '=', scanId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Returns false if `userId` has no such scan. */
export async function deleteScan(
  database: Database,
  userId: string,
  scanId: string
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('scans')
    .where('id', '=', scanId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteUnsuccessfulScansBefore(
  database: Database,
  cutoff: Date
): Promise<void> {
  await database
    .deleteFrom('scans')
    .where('status', 'in', ['failed', 'cancelled'])
    .where('createdAt', '<', cutoff)
    .execute();
}
