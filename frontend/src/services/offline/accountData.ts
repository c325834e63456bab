import type { Account, Favorite, Feedback, MyOrder } from '@dishvane/core';
import isDeepEqual from 'fast-deep-equal';

import type { ScanEntry } from './scanEntry';

/** Favorites and feedback are keyed by dish id, scans and orders by their own id. */
export interface Collections {
  scans: Record<string, ScanEntry>;
  favorites: Record<string, Favorite>;
  orders: Record<string, MyOrder>;
  feedback: Record<string, Feedback>;
}

export const EMPTY_COLLECTIONS: Collections = {
  scans: {},
  favorites: {},
  orders: {},
  feedback: {},
};

/** Everything of an account that is held in memory. */
export type AccountData = Account & Collections;

/** New values by key; null removes the record. */
export type RecordChanges<Value> = Record<string, Value | null>;

export type AccountChanges = { account: Account } & {
  [Name in keyof Collections]: RecordChanges<Collections[Name][string]>;
};

/** Returns `records` itself if `changes` is empty, so that selectors see no change. */
export function mergeRecords<Value>(
  records: Record<string, Value>,
  changes: RecordChanges<Value>
): Record<string, Value> {
  const entries = Object.entries(changes);
  if (entries.length === 0) return records;
  const mergedRecords = { ...records };
  for (const [key, value] of entries) {
    if (value === null) delete mergedRecords[key];
    else mergedRecords[key] = value;
  }
  return mergedRecords;
}

/** Returns `previous` if `next` is deeply equal, so that selectors see no change. */
export function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isDeepEqual(previous, next) ? previous : next;
}

export function applyChanges(data: AccountData, changes: AccountChanges): AccountData {
  return {
    user: reuseIfEqual(data.user, changes.account.user),
    profile: reuseIfEqual(data.profile, changes.account.profile),
    usage: changes.account.usage,
    scans: mergeRecords(data.scans, changes.scans),
    favorites: mergeRecords(data.favorites, changes.favorites),
    orders: mergeRecords(data.orders, changes.orders),
    feedback: mergeRecords(data.feedback, changes.feedback),
  };
}
