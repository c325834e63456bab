import { getEffectiveProfile, rescoreDishes, type EditOfKind } from '@dishvane/core';
import { resolveProfile } from '@dishvane/food-analysis/profile';

import { getUser } from '../account/account.repository';
import type { DatabaseTransaction } from '../database/schema';
import { renameFavoritesOfScan } from '../favorites/favorite.repository';
import { listLikedDishes } from '../feedback/feedback.service';
import { ApiError } from '../http/apiError';
import { findScans, renameScan } from '../scans/scan.repository';
import { replaceScores } from './sync.repository';

/** Renames the restaurant of a scan and of the favorites that were saved from it. */
export async function renameRestaurant(
  transaction: DatabaseTransaction,
  userId: string,
  { scanId, restaurantName }: Omit<EditOfKind<'rename_scan'>, 'kind'>
): Promise<void> {
  if (!(await renameScan(transaction, userId, scanId, restaurantName)))
    throw new ApiError('not_found');
  await renameFavoritesOfScan(transaction, userId, scanId, restaurantName || null);
}

/** The premium options of `edit.scoredProfile` apply only if the account is premium at `now`. */
export async function rescoreScan(
  transaction: DatabaseTransaction,
  userId: string,
  edit: EditOfKind<'rescore_scan'>,
  now: Date
): Promise<void> {
  const [scan] = await findScans(transaction, userId, [edit.scanId]);
  if (scan?.status !== 'done') throw new ApiError('not_found');
  const { tier } = await getUser(transaction, userId, now);
  const scoredProfile = getEffectiveProfile(edit.scoredProfile, tier);
  const likedDishes = await listLikedDishes(transaction, userId);
  const dishes = rescoreDishes(scan.dishes, resolveProfile(scoredProfile), likedDishes);
  await replaceScores(transaction, { ...scan, scoredProfile, dishes });
}
