import { subtractEntries, type EditContext, type EditOfKind } from '@dishvane/core';

import type { DatabaseTransaction } from '../database/schema';
import { updateProfile } from '../profile/profile.service';
import { insertExclusionAddition, listConcurrentExclusions } from './sync.repository';

/** Returns `baseList` without the entries that `givenList` removes but `protectedEntries` has. */
function cancelRemovals<Entry extends string>(
  baseList: Entry[] = [],
  givenList: Entry[] = [],
  protectedEntries: string[]
): Entry[] {
  return subtractEntries(baseList, subtractEntries(protectedEntries, givenList));
}

/**
 * Merges a profile edit so that the addition of an allergen or restriction wins over a concurrent
 * removal. A three-way merge alone loses it if an offline phone sets and unsets the same entry.
 */
export async function applyProfileEdit(
  transaction: DatabaseTransaction,
  edit: EditOfKind<'update_profile'>,
  { userId, editId }: EditContext,
  now: Date
): Promise<void> {
  const { changes } = edit;
  const concurrentEntries = await listConcurrentExclusions(transaction, userId, edit);
  const baseProfile = {
    ...edit.baseProfile,
    allergens: cancelRemovals(edit.baseProfile.allergens, changes.allergens, concurrentEntries),
    restrictions: cancelRemovals(
      edit.baseProfile.restrictions,
      changes.restrictions,
      concurrentEntries
    ),
  };
  const { updatedAt } = await updateProfile(transaction, userId, { ...changes, baseProfile }, now);

  const entries = [
    ...subtractEntries(changes.allergens ?? [], baseProfile.allergens),
    ...subtractEntries(changes.restrictions ?? [], baseProfile.restrictions),
  ];
  if (entries.length === 0) return;
  await insertExclusionAddition(transaction, {
    userId,
    profileUpdatedAt: new Date(updatedAt),
    editId,
    entries,
  });
}
