import type { ProfileFields } from '../model/profile';
import { foldText } from '../text/foldText';
import { isSoftDislike } from './softDislikes';

/** Returns the distinct `entries` that are not in `excludedEntries`, ignoring case and accents. */
export function subtractEntries<Entry extends string>(
  entries: readonly Entry[],
  excludedEntries: readonly string[]
): Entry[] {
  const seenKeys = new Set(excludedEntries.map(foldText));
  return entries.filter((entry) => {
    const key = foldText(entry);
    if (seenKeys.has(key)) return false;
    seenKeys.add(key);
    return true;
  });
}

function mergeList<Entry extends string>(
  storedList: Entry[],
  givenList: Entry[] | undefined,
  baseList: Entry[] | undefined
): Entry[] {
  if (!givenList) return storedList;
  if (!baseList) return subtractEntries(givenList, []);
  const addedEntries = subtractEntries(givenList, baseList);
  const removedEntries = subtractEntries(baseList, givenList);
  return subtractEntries([...storedList, ...addedEntries], removedEntries);
}

/**
 * Applies `changes` to `storedProfile`. For a list that `baseProfile` has, only the additions and
 * removals relative to it apply, so concurrent changes survive. Any other given list replaces the
 * stored one, except that soft dislikes are kept.
 */
export function mergeProfile<Stored extends ProfileFields>(
  storedProfile: Stored,
  changes: Partial<ProfileFields>,
  baseProfile: Partial<ProfileFields> = {}
): Stored {
  const givenDislikes =
    changes.dislikes && !baseProfile.dislikes
      ? [...changes.dislikes, ...storedProfile.dislikes.filter(isSoftDislike)]
      : changes.dislikes;
  return {
    ...storedProfile,
    ...changes,
    allergens: mergeList(storedProfile.allergens, changes.allergens, baseProfile.allergens),
    restrictions: mergeList(
      storedProfile.restrictions,
      changes.restrictions,
      baseProfile.restrictions
    ),
    likes: mergeList(storedProfile.likes, changes.likes, baseProfile.likes),
    dislikes: mergeList(storedProfile.dislikes, givenDislikes, baseProfile.dislikes),
    cuisineDislikes: mergeList(
      storedProfile.cuisineDislikes,
      changes.cuisineDislikes,
      baseProfile.cuisineDislikes
    ),
  };
}
