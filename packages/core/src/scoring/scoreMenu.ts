import type { AnalyzedDish, Dish } from '../model/dish';
import { profileFieldsSchema, type ProfileFields, type ResolvedProfile } from '../model/profile';
import { rankDishes, type LikedDish } from './rankDishes';
import { scoreDish } from './scoreDish';

type IdentifiedDish = AnalyzedDish & Pick<Dish, 'id' | 'scanId'>;

/** Returns `dish` with new scores and its old `rank`. */
export function rescoreDish(dish: Dish, profile: ResolvedProfile): Dish {
  return { ...dish, ...scoreDish(dish, profile) };
}

/** Returns `dishes` in the same order, scored and ranked for `profile`. */
export function rescoreDishes(
  dishes: readonly IdentifiedDish[],
  profile: ResolvedProfile,
  likedDishes?: readonly LikedDish[]
): Dish[] {
  // V8 builds an object that starts with a literal key three times as fast as one with a spread.
  const scoredDishes = dishes.map((dish) => ({ rank: 0, ...dish, ...scoreDish(dish, profile) }));
  rankDishes(scoredDishes, profile, likedDishes).forEach((dish, index) => {
    dish.rank = index + 1;
  });
  return scoredDishes;
}

/** Turns the analyzed dishes of a new scan into scored dishes with ids, in menu order. */
export function createDishes(
  dishes: readonly AnalyzedDish[],
  profile: ResolvedProfile,
  options: { scanId: string; createId: () => string; likedDishes?: readonly LikedDish[] }
): Dish[] {
  const { scanId, createId, likedDishes } = options;
  const identifiedDishes = dishes.map((dish) => ({ id: createId(), scanId, ...dish }));
  return rescoreDishes(identifiedDishes, profile, likedDishes);
}

/** Returns the profile that a stored scan is shown with: its own, with today's exclusions. */
export function withCurrentExclusions(
  scoredProfile: ProfileFields,
  { allergens, restrictions }: ProfileFields
): ProfileFields {
  return { ...scoredProfile, allergens, restrictions };
}

/** Parsing fixes the order of the keys and drops `userId` and `updatedAt`. */
function serializeProfile(profile: ProfileFields): string {
  return JSON.stringify(profileFieldsSchema.parse(profile), (_key, value: unknown) =>
    Array.isArray(value) ? [...new Set<unknown>(value)].sort() : value
  );
}

/** Compares the editable fields; the order of list entries does not matter. */
export function isSameProfile(left: ProfileFields, right: ProfileFields): boolean {
  return serializeProfile(left) === serializeProfile(right);
}
