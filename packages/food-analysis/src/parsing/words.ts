import type { LanguageCode } from '@dishvane/core';

import { removeDuplicates } from '../collections';
import { getFood, type Food } from '../knowledge/foods';
import {
  operatorIdSchema,
  type AllergenWordRecord,
  type ClaimRecord,
  type ModifierRecord,
  type OperatorId,
} from '../lexicon/schema';
import { ALLERGEN_WORDS, CLAIMS, getMenuTermIndex, MODIFIERS, type Term } from '../lexicon/terms';
import type { LanguageVotes } from '../matching/languageVotes';
import { matchTerms, type Match } from '../matching/matchTerms';
import { createKey } from '../matching/tokenize';
import { memoizeByKey } from '../memoize';

/** A match with the record of its first sense. At most one of the first four records is set. */
export interface Word extends Match<Term> {
  operator: OperatorId | undefined;
  claim: ClaimRecord | undefined;
  modifier: ModifierRecord | undefined;
  food: Food | undefined;
  /** Every food that the word can name, whatever its first sense is. */
  foods: Food[];
  allergenWord: AllergenWordRecord | undefined;
  /** Set where a plant beside the word makes it a substitute, as in "soy chorizo". */
  isSubstitute?: boolean;
  /** Set where a substitute may be the animal food after all, as in "zucchini bacon". */
  mayBeLiteral?: boolean;
}

export interface WordList {
  text: string;
  language: LanguageCode;
  words: Word[];
}

export const MAX_FIELD_LENGTH = 2000;
const ALLERGEN_WORDS_BY_FOOD_ID = new Map(
  [...ALLERGEN_WORDS.values()].flatMap((record) =>
    (record.foodIds ?? []).map((foodId) => [foodId, record] as const)
  )
);
/** In these languages the first noun of a phrase is its head: "sopa de pollo" is a soup. */
const HEAD_INITIAL_LANGUAGES: LanguageCode[] = ['es', 'fr', 'it', 'pt', 'vi', 'th', 'el'];

export function isHeadInitial(language: LanguageCode): boolean {
  return HEAD_INITIAL_LANGUAGES.includes(language);
}

/** Returns the claim inside the printed name of a free-from food, such as "vegan chicken". */
function findEmbeddedClaim(foodId: string, key: string): ClaimRecord | undefined {
  if (foodId.startsWith('gluten_free_')) return CLAIMS.get('gluten_free');
  if (!/^veg(?:an|gie|etarian)_|_substitute$/.test(foodId)) return undefined;
  return [CLAIMS.get('vegan'), CLAIMS.get('vegetarian')].find((claim) =>
    Object.values(claim?.names ?? {}).some((names) =>
      names.some((name) => !/^[a-z]{1,3}$/.test(name) && key.includes(createKey(name)))
    )
  );
}

/** A group such as `nut` carries no allergens itself; printed on a menu, it means a mixture. */
export const getPrintedFood = memoizeByKey((id: string) => getFood(`mixed_${id}`) ?? getFood(id));

function createWord(match: Match<Term>): Word {
  // A guess must not remove an allergen: "Megan" is not "vegan".
  const firstTerm = match.senses[0]?.value;
  if (
    match.isApproximate &&
    (firstTerm?.kind === 'claim' || (firstTerm?.kind === 'operator' && firstTerm.id !== 'with'))
  )
    match.senses = [];
  const terms = match.senses.map((sense) => sense.value);
  const listIds = (kind: Term['kind']) =>
    terms.filter((term) => term.kind === kind).map((term) => term.id);
  const { kind, id = '' } = terms[0] ?? {};
  const foodIds = removeDuplicates(listIds('food'));
  const foods = foodIds.map(getPrintedFood).filter((food) => food !== undefined);
  return Object.assign(match, {
    operator:
      kind === 'operator' ? operatorIdSchema.options.find((option) => option === id) : undefined,
    claim: kind === 'claim' ? CLAIMS.get(id) : findEmbeddedClaim(id, match.key),
    modifier: kind === 'modifier' || kind === 'heading' ? MODIFIERS.get(id) : undefined,
    food: kind === 'food' ? foods[0] : undefined,
    foods,
    allergenWord:
      ALLERGEN_WORDS.get(listIds('allergen')[0] ?? '') ??
      ALLERGEN_WORDS_BY_FOOD_ID.get(foodIds[0] ?? ''),
  });
}

/** Reads the first `MAX_FIELD_LENGTH` characters of `fullText`. */
export function readWords(fullText: string, priorVotes?: LanguageVotes): WordList {
  const text = fullText.slice(0, MAX_FIELD_LENGTH);
  const { language, matches } = matchTerms(getMenuTermIndex(), text, priorVotes);
  return { text, language, words: matches.map(createWord) };
}

export function assignFood(word: Word | undefined, food: Food | undefined): void {
  if (!word || !food) return;
  word.food = food;
  word.modifier = undefined;
}

/** Returns whether the first sense of any of `words` is one of `termIds`. */
export function hasTerm(words: readonly Word[], ...termIds: string[]): boolean {
  return words.some(({ senses }) => termIds.includes(senses[0]?.value.id ?? ''));
}

/** Returns whether `word` is a Japanese or Korean particle of topic, subject or object. */
export function isCaseParticle({ kind, text }: Word): boolean {
  return kind === 'character' && /^[はをが은는이가을를]$/.test(text.normalize());
}

/** Returns whether `word` has no meaning and is long enough to be the name of a food. */
export function isUnknownWord(word: Word): boolean {
  if (word.senses.length > 0 || word.food) return false;
  if (word.kind === 'character') return !/^[\u3041-\u3096ー]$/.test(word.text);
  return (
    word.kind === 'word' &&
    (word.key.length > 2 || (word.key.length === 2 && /[^ -~]/.test(word.text)))
  );
}
