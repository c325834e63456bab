import type { Food } from '../knowledge/foods';
import type { Role } from '../knowledge/schema';
import { hasConnector, type Phrase } from '../parsing/phrases';
import { isHeadInitial, type Word } from '../parsing/words';
import { listSectionSidePhrases } from './sectionPhrases';

/** One printed occurrence of a food. */
export interface Mention {
  food: Food;
  word: Word;
  phrase: Phrase;
  /** The food's own role, unless a word such as "sauce" beside it changes that. */
  role: Role | undefined;
  /** True in the part of the name before its first "with", "in" or "on". */
  isInTitle: boolean;
  /** True for a side that the heading gives to every item: "Steaks with fries". */
  isSectionSide: boolean;
}

/** A shorter word that merely resembles a food makes that food only possible. */
const MIN_GUESSED_WORD_LENGTH = 5;

export function isWeakMatch({ word }: Mention): boolean {
  return word.isApproximate && word.key.length < MIN_GUESSED_WORD_LENGTH;
}

/** Returns whether the description names the food only as a side: "served with tostadas". */
export function isAccompaniment({ phrase }: Mention): boolean {
  return phrase.field === 'description' && hasConnector(phrase, 'with');
}

/** Returns whether a claim or a plant beside the food may make it a substitute. */
export function isQualified({ phrase, word }: Mention): boolean {
  return phrase.exclusions.length > 0 || word.isSubstitute === true;
}

/**
 * Returns whether `mention` says what kind of dish `head` is, as in "lentil and spinach curry" or
 * "Burrito: beans", rather than what is served with it, as in "rice, beans and goulash".
 */
export function isAttributeOf({ phrase, isInTitle }: Mention, head: Mention): boolean {
  if (phrase === head.phrase) return true;
  if (!isInTitle || !head.isInTitle) return isInTitle;
  const isAfterHead = phrase.start > head.phrase.start;
  if (isAfterHead && /^\s*[-–—:(（]/.test(phrase.fieldText.slice(head.phrase.end))) return true;
  const hasOwnAttribute =
    head.phrase.words.filter(({ food }) => food).length > 1 ||
    (head.word.text.includes(' ') && !isAfterHead);
  return hasOwnAttribute && isAfterHead === isHeadInitial(phrase.language);
}

function getRole(food: Food, phrase: Phrase, wordIndex: number): Role | undefined {
  const neighbours = isHeadInitial(phrase.language)
    ? phrase.words.slice(Math.max(0, wordIndex - 3), wordIndex).reverse()
    : phrase.words.slice(wordIndex + 1, wordIndex + 2);
  const role = neighbours.find((word) => !word.operator)?.modifier?.role ?? food.role;
  // The heading "Pizza flavours" lists pizzas.
  return phrase.field === 'section' && role === 'seasoning' ? food.role : role;
}

/** Returns the foods of `phrases` that are or may be in the dish. */
export function listMentions(phrases: readonly Phrase[]): Mention[] {
  let isInTitle = true;
  let isDeclaration = false;
  const sidePhrases = listSectionSidePhrases(phrases);
  return phrases.flatMap((phrase) => {
    isInTitle &&= phrase.field === 'name' && !hasConnector(phrase, 'with', 'in', 'on', 'plus');
    // "Contains: milk, fish" names allergens, not portions, so they count as seasonings.
    isDeclaration =
      (hasConnector(phrase, 'contains') || (isDeclaration && !hasConnector(phrase, 'sentence'))) &&
      phrase.words.every(({ food, allergenWord }) => !food || allergenWord);
    if (phrase.status === 'negated' || phrase.status === 'offered') return [];
    return phrase.words.flatMap((word, wordIndex) => {
      const { food } = word;
      return food
        ? {
            food,
            word,
            phrase,
            role: isDeclaration ? 'seasoning' : getRole(food, phrase, wordIndex),
            isInTitle,
            isSectionSide: sidePhrases.includes(phrase),
          }
        : [];
    });
  });
}
