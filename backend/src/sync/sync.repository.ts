import type { EditOfKind, Scan } from '@dishvane/core';

import { serializeJsonb } from '../database/jsonb';
import type { Database, DatabaseTransaction } from '../database/schema';
import { deleteDishes, insertDishes } from '../scans/dish.repository';
import type { SyncTables } from './sync.tables';

export type RecordRevision = Omit<SyncTables['recordRevisions'], 'userId'>;

export function listRevisionsAfter(
  database: Database,
  userId: string,
  cursor: number,
  maxCount: number
): Promise<RecordRevision[]> {
  return database
    .selectFrom('recordRevisions')
    .select(['collection', 'recordId', 'revision'])
    .where('userId', '=', userId)
    .where('revision', '>', cursor)
    .orderBy('revision')
    .limit(maxCount)
    .execute();
}

export async function insertExclusionAddition(
  database: Database,
  addition: SyncTables['exclusionAdditions']
): Promise<void> {
  await database.insertInto('exclusionAdditions').values(addition).execute();
}

/** Returns the allergens and restrictions that were added by edits which `edit` did not observe. */
export async function listConcurrentExclusions(
  database: Database,
  userId: string,
  edit: EditOfKind<'update_profile'>
): Promise<string[]> {
  const rows = await database
    .selectFrom('exclusionAdditions')
    .select(['editId', 'entries'])
    .where('userId', '=', userId)
    .where('profileUpdatedAt', '>', new Date(edit.observedUpdatedAt))
    .execute();
  const observedEditIds = new Set(edit.observedEditIds);
  return rows.flatMap(({ editId, entries }) => (observedEditIds.has(editId) ? [] : entries));
}

export async function countRecords(
  database: Database,
  userId: string,
  table: 'favorites' | 'orders' | 'feedback'
): Promise<number> {
  const { count } = await database
    .selectFrom(table)
    .select((builder) => builder.fn.countAll().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function replaceScores(transaction: DatabaseTransaction, scan: Scan): Promise<void> {
  await transaction
    .updateTable('scans')
    .set({ scoredProfile: serializeJsonb(scan.scoredProfile) })
    .where('id', '=', scan.id)
    .execute();
  await deleteDishes(transaction, scan.id);
  await insertDishes(transaction, scan.dishes);
}
