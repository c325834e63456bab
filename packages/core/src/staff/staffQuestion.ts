import type { AllergenId } from '../model/allergen';
import type { LanguageCode } from '../model/language';
import type { DietStyle, ResolvedProfile } from '../model/profile';
import staffPhrases from './staffPhrases.json' with { type: 'json' };

/** Model-written. Every sentence avoids the speaker's grammatical gender. */
interface StaffPhrases extends Record<Exclude<DietStyle, 'balanced'>, string> {
  separator: string;
  lastSeparator: string;
  /** `{foods}` takes the entries of `allergens`, which are inflected for this sentence. */
  allergy: string;
  allergens: Record<AllergenId, string>;
  allergyQuestion: string;
  /** `{foods}` takes uninflected names. */
  restriction: string;
  suitabilityQuestion: string;
  ingredientQuestion: string;
}

type FoodNameLookup = (foodId: string, language: LanguageCode) => string;

const STAFF_PHRASES: Record<LanguageCode, StaffPhrases> = staffPhrases;

function fillTemplate(template: string, foods: string[], phrases: StaffPhrases): string {
  const uniqueFoods = [...new Set(foods)];
  const list = [uniqueFoods.slice(0, -1).join(phrases.separator), uniqueFoods.at(-1)]
    .filter(Boolean)
    .join(phrases.lastSeparator);
  // A replacer function keeps "$&" in the diner's text literal.
  return template.replace('{foods}', () => list);
}

/** Returns the paragraphs that state the diner's allergies, restrictions and diet in `language`. */
export function buildStaffQuestion(
  profile: ResolvedProfile,
  language: LanguageCode,
  getFoodName: FoodNameLookup
): string[] {
  const phrases = STAFF_PHRASES[language];
  // A restriction that resolves to an allergen alone has no food name to list.
  const allergenNames = [
    ...profile.allergens,
    ...profile.restrictionTerms.flatMap(({ foodIds, allergens }) =>
      foodIds.length > 0 ? [] : allergens
    ),
  ].map((allergen) => phrases.allergens[allergen]);
  const restrictedNames = profile.restrictionTerms.flatMap((term) => [
    ...term.foodIds.map((foodId) => getFoodName(foodId, language)),
    ...term.literals,
    ...(term.methods.length > 0 ? [term.text] : []),
  ]);
  const dietSentences = [
    ...(restrictedNames.length > 0
      ? [fillTemplate(phrases.restriction, restrictedNames, phrases)]
      : []),
    ...(profile.dietStyle === 'balanced' ? [] : [phrases[profile.dietStyle]]),
  ];

  const paragraphs: string[] = [];
  if (allergenNames.length > 0) {
    paragraphs.push(
      `${fillTemplate(phrases.allergy, allergenNames, phrases)} ${phrases.allergyQuestion}`
    );
  }
  if (dietSentences.length > 0) {
    paragraphs.push([...dietSentences, phrases.suitabilityQuestion].join(' '));
  }
  return paragraphs.length > 0 ? paragraphs : [phrases.ingredientQuestion];
}
