import {
  accountSchema,
  COLLECTION_NAMES,
  favoriteSchema,
  feedbackSchema,
  myOrderSchema,
  queuedEditSchema,
  type Account,
  type CollectionName,
} from '@dishvane/core';
import { z } from 'zod';

import type { AccountStorage, Row } from '../storage/accountStorage';
import { parseStoredJson } from '../storage/parseStoredJson';
import type { AccountChanges, Collections } from './accountData';
import { scanEntrySchema } from './scanEntry';

/** A row's key is `<table>/<id>`. `scans` holds the entries and `scanBodies` the whole scans. */
type Table = CollectionName | 'scanBodies' | 'edits' | 'account' | 'checkpoint';

/** The id of the only row of the `account` and `checkpoint` tables. */
const SINGLETON_ID = 'current';

const storedEditSchema = queuedEditSchema.extend({ sequence: z.int() });
export type StoredEdit = z.infer<typeof storedEditSchema>;

const checkpointSchema = z.object({ cursor: z.int(), hasCompletedSync: z.boolean() });
export type Checkpoint = z.infer<typeof checkpointSchema>;

const INITIAL_CHECKPOINT: Checkpoint = { cursor: 0, hasCompletedSync: false };

export interface StoredReplica {
  account: Account | undefined;
  collections: Collections;
  /** In queue order. */
  edits: StoredEdit[];
  checkpoint: Checkpoint;
  corruptTables: Set<Table>;
}

export function getRowKey(table: Table, id: string): string {
  return `${table}/${id}`;
}

export function createRow(table: Table, id: string, value: object | null): Row {
  return [getRowKey(table, id), value && JSON.stringify(value)];
}

export function createCheckpointRow(checkpoint: Checkpoint | null): Row {
  return createRow('checkpoint', SINGLETON_ID, checkpoint);
}

export function createAccountRow(account: Account): Row {
  return createRow('account', SINGLETON_ID, account);
}

export function createChangeRows(changes: AccountChanges): Row[] {
  const recordRows = COLLECTION_NAMES.flatMap((name) =>
    Object.entries<object | null>(changes[name]).map(([id, value]) => createRow(name, id, value))
  );
  return [createAccountRow(changes.account), ...recordRows];
}

export function eraseReplicaRows(
  storage: AccountStorage,
  { keepsQueue }: { keepsQueue: boolean }
): Promise<void> {
  // The checkpoint goes first, so that an interrupted removal leads to a full download.
  storage.writeRows([createCheckpointRow(null)]);
  return storage.close((key) => keepsQueue && key.startsWith(getRowKey('edits', '')));
}

/**
 * Reads every row except the scan bodies. Corrupt rows are removed, together with the checkpoint,
 * so that the next sync downloads their records again.
 */
export async function loadReplicaRows(storage: AccountStorage): Promise<StoredReplica> {
  const keys = await storage.listKeys();
  const rows = await storage.readRows(
    keys.filter((key) => !key.startsWith(getRowKey('scanBodies', '')))
  );
  const corruptTables = new Set<Table>();
  const removedRows: Row[] = [];

  function parseTable<Value>(table: Table, schema: z.ZodType<Value>): Record<string, Value> {
    const keyPrefix = getRowKey(table, '');
    const records: Record<string, Value> = {};
    for (const [key, text] of rows) {
      if (!key.startsWith(keyPrefix)) continue;
      const value = parseStoredJson(text ?? '', schema);
      if (value === undefined) {
        corruptTables.add(table);
        removedRows.push([key, null]);
      } else {
        records[key.slice(keyPrefix.length)] = value;
      }
    }
    return records;
  }

  const replica: StoredReplica = {
    account: parseTable('account', accountSchema)[SINGLETON_ID],
    collections: {
      scans: parseTable('scans', scanEntrySchema),
      favorites: parseTable('favorites', favoriteSchema),
      orders: parseTable('orders', myOrderSchema),
      feedback: parseTable('feedback', feedbackSchema),
    },
    edits: Object.values(parseTable('edits', storedEditSchema)).sort(
      (left, right) => left.sequence - right.sequence
    ),
    checkpoint: parseTable('checkpoint', checkpointSchema)[SINGLETON_ID] ?? INITIAL_CHECKPOINT,
    corruptTables,
  };
  if (corruptTables.size === 0) return replica;
  storage.writeRows([createCheckpointRow(null), ...removedRows]);
  return { ...replica, checkpoint: INITIAL_CHECKPOINT };
}
