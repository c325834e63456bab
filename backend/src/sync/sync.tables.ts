import type { CollectionName, Favorite, Feedback, MyOrder } from '@dishvane/core';
import type { JSONColumnType } from 'kysely';

export interface SyncTables {
  favorites: { userId: string; dishId: string; data: JSONColumnType<Favorite> };
  feedback: { userId: string; dishId: string; data: JSONColumnType<Feedback> };
  orders: { userId: string; id: string; data: JSONColumnType<MyOrder> };
  /** `editNumber` counts the edits of one account. */
  appliedEdits: { userId: string; id: string; editNumber: number };
  /** The allergens and restrictions that each profile edit added. Deleted with its applied edit. */
  exclusionAdditions: { userId: string; profileUpdatedAt: Date; editId: string; entries: string[] };
  /** The revision of each record's latest change, written by triggers. Deletions keep their row. */
  recordRevisions: {
    userId: string;
    collection: CollectionName;
    recordId: string;
    revision: number;
  };
}
