import { scanSchema, selectTopPicks, type ProfileFields, type Scan } from '@dishvane/core';
import { z } from 'zod';

import { createSearchText } from './searchText';

/** Increment this when `selectTopPicks` changes, so that stored best picks are selected again. */
const TOP_PICK_RULES_VERSION = 2;

/** What lists and search need of a scan. Start-up loads these instead of the scans. */
export const scanEntrySchema = scanSchema
  .pick({ id: true, source: true, restaurantName: true, language: true, createdAt: true })
  .extend({
    dishCount: z.int(),
    /** The printed and English names of all dishes, folded. */
    dishSearchText: z.string(),
    /** `dishName` is valid only while `scoringKey` equals the current `getScoringKey`. */
    bestPick: z.object({ dishName: z.string().nullable(), scoringKey: z.string() }),
  });

export interface ScanEntry extends z.infer<typeof scanEntrySchema> {
  /** The `scoredProfile` of a rescore that the server has not confirmed. */
  pendingProfile?: ProfileFields;
}

/** Identifies the inputs, other than the stored scan, that the displayed scores depend on. */
export function getScoringKey(profile: ProfileFields, pendingProfile?: ProfileFields): string {
  const { allergens, restrictions } = profile;
  return JSON.stringify([TOP_PICK_RULES_VERSION, allergens, restrictions, pendingProfile]);
}

export function getBestPickName(scan: Scan): string | null {
  const [dish] = selectTopPicks(scan.dishes);
  return dish ? (dish.translatedName ?? dish.name) : null;
}

export function createScanEntry(scan: Scan): ScanEntry {
  const { id, source, restaurantName, language, createdAt, dishes } = scan;
  const dishNames = dishes.flatMap((dish) => [dish.name, dish.alternateName, dish.translatedName]);
  return {
    id,
    source,
    restaurantName,
    language,
    createdAt,
    dishCount: dishes.length,
    dishSearchText: createSearchText(dishNames.join(' ')),
    bestPick: { dishName: getBestPickName(scan), scoringKey: getScoringKey(scan.scoredProfile) },
  };
}
