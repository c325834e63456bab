import { isPresent } from '../model/allergen';
import type { AnalyzedDish, Exclusion } from '../model/dish';
import type { ProfileFields, ResolvedProfile } from '../model/profile';
import { formatList } from '../text/sentences';
import { findExcludedFoodNames, isPlantBasedDiet } from './dietConflicts';
import { createAllergenMatch, matchTerm } from './termMatching';

const MAX_QUOTED_WORD_COUNT = 3;

/** Returns every allergy and restriction of `profile` that `dish` has or may have. */
export function findExclusions(dish: AnalyzedDish, profile: ResolvedProfile): Exclusion[] {
  const allergies = dish.analysis.allergens
    .filter(({ allergen }) => profile.allergens.includes(allergen))
    .map((finding) => ({
      allergen: finding.allergen,
      restriction: null,
      ...createAllergenMatch(finding),
    }));
  const restrictions = profile.restrictionTerms.flatMap((term) => {
    const match = matchTerm(dish, term);
    return match ? [{ allergen: null, restriction: term.text, ...match }] : [];
  });
  return [...allergies, ...restrictions];
}

export function listFoodNames(exclusions: Exclusion[]): string[] {
  return [...new Set(exclusions.map(({ foodName }) => foodName))];
}

/** Returns the foods that the diner excludes and that only some variants of `dish` have. */
export function findPossibleFoodNames(
  dish: AnalyzedDish,
  profile: ProfileFields,
  exclusions: Exclusion[]
): string[] {
  return [
    ...new Set([
      ...listFoodNames(exclusions.filter((exclusion) => !isPresent(exclusion))),
      ...findExcludedFoodNames(dish.analysis, profile.dietStyle).possible.slice(
        0,
        MAX_QUOTED_WORD_COUNT
      ),
    ]),
  ];
}

/** Returns the sentences that say why the diner has to ask the staff about `dish`. */
export function findUncertainties(
  { name, analysis }: AnalyzedDish,
  profile: ProfileFields,
  possibleFoodNames: string[]
): string[] {
  const sentences: string[] = [];
  if (!analysis.isRecognized) sentences.push("We couldn't tell what's in this dish.");
  if (possibleFoodNames.length > 0) {
    sentences.push(`May have ${formatList(possibleFoodNames, 'or')}.`);
  }
  const excludesFoods =
    profile.allergens.length + profile.restrictions.length > 0 ||
    isPlantBasedDiet(profile.dietStyle);
  if (!excludesFoods || !analysis.isRecognized) return sentences;

  if (analysis.unknownWords.includes(name)) {
    sentences.push("The menu doesn't say all that's in it.");
  } else if (analysis.unknownWords.length > 0) {
    const words = analysis.unknownWords.slice(0, MAX_QUOTED_WORD_COUNT).map((word) => `“${word}”`);
    sentences.push(`We didn't understand ${formatList(words, 'or')}.`);
  }
  if (analysis.hasUnreadText) sentences.push('Part of its text was too hard to read.');
  return sentences;
}
