import {
  isSameProfile,
  rescoreDish,
  rescoreDishes,
  withCurrentExclusions,
  type DishSnapshot,
  type LikedDish,
  type ProfileFields,
  type Scan,
} from '@dishvane/core';
import { resolveProfile } from '@dishvane/food-analysis/profile';

import type { ScanEntry } from './scanEntry';

/** The latest rescored version of each stored scan, which Results and Dish detail share. */
const rescoredScans = new WeakMap<Scan, Scan>();

function rescoreScan(scan: Scan, scoredProfile: ProfileFields, likedDishes: LikedDish[]): Scan {
  if (isSameProfile(scan.scoredProfile, scoredProfile)) return scan;
  const cachedScan = rescoredScans.get(scan);
  if (cachedScan && isSameProfile(cachedScan.scoredProfile, scoredProfile)) return cachedScan;

  const dishes = rescoreDishes(scan.dishes, resolveProfile(scoredProfile), likedDishes);
  const rescoredScan = { ...scan, scoredProfile, dishes };
  rescoredScans.set(scan, rescoredScan);
  return rescoredScan;
}

/** Returns `storedScan` with the pending edits of `entry` and the exclusions of `profile`. */
export function getCurrentScan(
  storedScan: Scan,
  entry: ScanEntry,
  profile: ProfileFields,
  likedDishes: LikedDish[]
): Scan {
  const scoredProfile = withCurrentExclusions(
    entry.pendingProfile ?? storedScan.scoredProfile,
    profile
  );
  return {
    ...rescoreScan(storedScan, scoredProfile, likedDishes),
    restaurantName: entry.restaurantName,
  };
}

/** Returns `snapshot` with the allergies and restrictions of `profile` applied. */
export function getCurrentSnapshot(snapshot: DishSnapshot, profile: ProfileFields): DishSnapshot {
  const scoredProfile = withCurrentExclusions(snapshot.scoredProfile, profile);
  if (isSameProfile(snapshot.scoredProfile, scoredProfile)) return snapshot;
  return {
    ...snapshot,
    scoredProfile,
    dish: rescoreDish(snapshot.dish, resolveProfile(scoredProfile)),
  };
}
