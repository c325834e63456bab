import {
  createFavorite,
  createFeedback,
  createOrder,
  mergeProfile,
  profileFieldsSchema,
  updateSoftDislikes,
  type EditOfKind,
  type Feedback,
  type QueuedEdit,
} from '@dishvane/core';

import { mergeRecords, type AccountData } from './accountData';

function updateRecord<Value>(
  records: Record<string, Value>,
  key: string,
  changes: Partial<Value>
): Record<string, Value> {
  const record = records[key];
  return record ? { ...records, [key]: { ...record, ...changes } } : records;
}

function applyProfileEdit(data: AccountData, edit: EditOfKind<'update_profile'>): AccountData {
  const profile = mergeProfile(data.profile, edit.changes, edit.baseProfile);
  // A merged list can exceed its maximum length, in which case the server rejects the edit.
  if (!profileFieldsSchema.safeParse(profile).success) return data;
  const completesOnboarding = !data.user.isOnboarded && edit.changes.allergens !== undefined;
  return {
    ...data,
    profile,
    user: completesOnboarding ? { ...data.user, isOnboarded: true } : data.user,
  };
}

function applyRename(data: AccountData, edit: EditOfKind<'rename_scan'>): AccountData {
  const restaurantName = edit.restaurantName || null;
  const renamedFavorites = Object.values(data.favorites)
    .filter(({ dish }) => dish.scanId === edit.scanId)
    .map((favorite) => [favorite.dishId, { ...favorite, restaurantName }] as const);
  return {
    ...data,
    scans: updateRecord(data.scans, edit.scanId, { restaurantName }),
    favorites: mergeRecords(data.favorites, Object.fromEntries(renamedFavorites)),
  };
}

function applyVote(data: AccountData, dishId: string, nextVote?: Feedback): AccountData {
  const { [dishId]: previousVote, ...otherFeedback } = data.feedback;
  const otherVotes = Object.values(otherFeedback);
  const dislikes = updateSoftDislikes(data.profile.dislikes, {
    previousVote,
    nextVote,
    otherVotes,
  });
  return {
    ...data,
    profile: { ...data.profile, dislikes },
    feedback: mergeRecords(data.feedback, { [dishId]: nextVote ?? null }),
  };
}

/** Predicts `data` after the server applies the edit. Applying an edit twice equals once. */
export function applyEdit(data: AccountData, { id, createdAt, edit }: QueuedEdit): AccountData {
  const context = { userId: data.user.id, editId: id, createdAt };
  const { scans, favorites, orders } = data;
  switch (edit.kind) {
    case 'update_profile':
      return applyProfileEdit(data, edit);
    case 'rename_scan':
      return applyRename(data, edit);
    case 'rescore_scan':
      return {
        ...data,
        scans: updateRecord(scans, edit.scanId, { pendingProfile: edit.scoredProfile }),
      };
    case 'delete_scan':
      return { ...data, scans: mergeRecords(scans, { [edit.scanId]: null }) };
    case 'add_favorite':
      return { ...data, favorites: { [edit.dishId]: createFavorite(edit, context), ...favorites } };
    case 'remove_favorite':
      return { ...data, favorites: mergeRecords(favorites, { [edit.dishId]: null }) };
    case 'add_order':
      return { ...data, orders: { [edit.orderId]: createOrder(edit, context), ...orders } };
    case 'update_order':
      return { ...data, orders: updateRecord(orders, edit.orderId, edit.changes) };
    case 'remove_order':
      return { ...data, orders: mergeRecords(orders, { [edit.orderId]: null }) };
    case 'set_feedback':
      return applyVote(data, edit.dishId, createFeedback(edit, context));
    case 'clear_feedback':
      return applyVote(data, edit.dishId);
  }
}
