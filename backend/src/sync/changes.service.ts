import type { ChangesPage, CollectionName } from '@dishvane/core';

import { getAccount } from '../account/account.repository';
import type { Database } from '../database/schema';
import { listFavorites } from '../favorites/favorite.repository';
import { listFeedback } from '../feedback/feedback.repository';
import { listOrders } from '../orders/order.repository';
import { findScans } from '../scans/scan.repository';
import { listRevisionsAfter, type RecordRevision } from './sync.repository';

const MAX_RECORDS_PER_PAGE = 100;
/** A scan is up to several hundred kB of JSON, which the phone parses on its JavaScript thread. */
const MAX_SCANS_PER_PAGE = 4;

function takePage(revisions: RecordRevision[]): RecordRevision[] {
  const scanIndexes = revisions.flatMap(({ collection }, index) =>
    collection === 'scans' ? [index] : []
  );
  return revisions.slice(0, scanIndexes[MAX_SCANS_PER_PAGE] ?? MAX_RECORDS_PER_PAGE);
}

async function readPage(
  database: Database,
  userId: string,
  cursor: number,
  now: Date
): Promise<ChangesPage> {
  const revisions = await listRevisionsAfter(database, userId, cursor, MAX_RECORDS_PER_PAGE + 1);
  const pageRevisions = takePage(revisions);

  /** Maps each changed id of `collection` to its record, or to null if the record is deleted. */
  async function readCollection<Key extends string, Value extends Record<Key, string>>(
    collection: CollectionName,
    keyName: Key,
    listRecords: (database: Database, userId: string, ids: string[]) => Promise<Value[]>
  ): Promise<Record<string, Value | null>> {
    const ids = pageRevisions
      .filter((revision) => revision.collection === collection)
      .map(({ recordId }) => recordId);
    const records = ids.length > 0 ? await listRecords(database, userId, ids) : [];
    return Object.fromEntries(
      ids.map((id) => [id, records.find((record) => record[keyName] === id) ?? null])
    );
  }

  return {
    account: await getAccount(database, userId, now),
    scans: await readCollection('scans', 'id', findScans),
    favorites: await readCollection('favorites', 'dishId', listFavorites),
    orders: await readCollection('orders', 'id', listOrders),
    feedback: await readCollection('feedback', 'dishId', listFeedback),
    cursor: pageRevisions.at(-1)?.revision ?? cursor,
    hasMore: pageRevisions.length < revisions.length,
  };
}

/** Returns the oldest changes after `cursor`, all read from one snapshot of the database. */
export function getChangesPage(
  database: Database,
  userId: string,
  cursor: number,
  now: Date
): Promise<ChangesPage> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((transaction) => readPage(transaction, userId, cursor, now));
}
