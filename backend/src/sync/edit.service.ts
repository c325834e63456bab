import {
  createFavorite,
  createFeedback,
  createOrder,
  type Edit,
  type EditContext,
  type QueuedEdit,
} from '@dishvane/core';

import { withUserLock } from '../account/account.service';
import type { DatabaseTransaction } from '../database/schema';
import { deleteFavorite, insertFavorite } from '../favorites/favorite.repository';
import { changeVote } from '../feedback/feedback.service';
import type { RouteContext } from '../http/routePlugin';
import { deleteOrder, saveOrder } from '../orders/order.repository';
import { updateOrder } from '../orders/order.service';
import { deleteScan } from '../scans/scan.repository';
import { applyProfileEdit } from './profileEdit.service';
import { enforceRecordLimit } from './recordLimit';
import { renameRestaurant, rescoreScan } from './scanEdit.service';
import { insertAppliedEdit, pruneSyncHistory } from './syncHistory.repository';

const EDITS_PER_PRUNING = 100;

export type EditDependencies = Pick<RouteContext, 'database' | 'clock'>;

/** Removing a record that is already absent succeeds, so two phones can delete the same one. */
async function applyEdit(
  transaction: DatabaseTransaction,
  edit: Edit,
  context: EditContext,
  now: Date
): Promise<void> {
  const { userId } = context;
  switch (edit.kind) {
    case 'update_profile':
      return applyProfileEdit(transaction, edit, context, now);
    case 'rename_scan':
      return renameRestaurant(transaction, userId, edit);
    case 'rescore_scan':
      return rescoreScan(transaction, userId, edit, now);
    case 'delete_scan':
      await deleteScan(transaction, userId, edit.scanId);
      return;
    case 'add_favorite':
      await insertFavorite(transaction, createFavorite(edit, context));
      return enforceRecordLimit(transaction, userId, 'favorites');
    case 'remove_favorite':
      return deleteFavorite(transaction, userId, edit.dishId);
    case 'add_order':
      await saveOrder(transaction, createOrder(edit, context));
      return enforceRecordLimit(transaction, userId, 'orders');
    case 'update_order':
      return updateOrder(transaction, userId, edit);
    case 'remove_order':
      return deleteOrder(transaction, userId, edit.orderId);
    case 'set_feedback':
      await changeVote(
        transaction,
        { userId, dishId: edit.dishId, nextVote: createFeedback(edit, context) },
        now
      );
      return enforceRecordLimit(transaction, userId, 'feedback');
    case 'clear_feedback':
      return changeVote(transaction, { userId, dishId: edit.dishId }, now);
  }
}

/** Applies an edit unless one with the same `id` was applied before. */
export function commitEdit(
  { database, clock }: EditDependencies,
  userId: string,
  { id, createdAt, edit }: QueuedEdit
): Promise<void> {
  return withUserLock(database, userId, async (transaction) => {
    const editNumber = await insertAppliedEdit(transaction, userId, id);
    if (editNumber === undefined) return;
    await applyEdit(transaction, edit, { userId, editId: id, createdAt }, clock.now());
    if (editNumber % EDITS_PER_PRUNING === 0)
      await pruneSyncHistory(transaction, userId, editNumber);
  });
}
