import { getFood, hasRole, isKindOf, isRecipe, type Food } from '../knowledge/foods';
import type { Role } from '../knowledge/schema';
import { hasConnector, type Phrase } from '../parsing/phrases';
import { isHeadInitial, type Word } from '../parsing/words';

/** One printed occurrence of a food. */
export interface Mention {
  food: Food;
  word: Word;
  phrase: Phrase;
  /** The food's own role, unless a word such as "sauce" beside it changes that. */
  role: Role | undefined;
  /** True in the part of the name before its first "with", "in" or "on". */
  isInTitle: boolean;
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
  if (!isInTitle || head.phrase.field !== 'name') return isInTitle;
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
  return neighbours.find((word) => !word.operator)?.modifier?.role ?? food.role;
}

/** Returns the foods of `phrases` that are or may be in the dish. */
export function listMentions(phrases: readonly Phrase[]): Mention[] {
  let isInTitle = true;
  let isDeclaration = false;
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
          }
        : [];
    });
  });
}

function isBreadWord({ food }: Word): boolean {
  const parts = food && isRecipe(food) ? [...food.typical.keys()].map(getFood) : [];
  return [food, ...parts].some((part) => part && hasRole(part, 'bread'));
}

/** Returns one dish of a list whose legible dishes are all served in bread: "Panini / Wraps". */
function findCommonBreadPhrase(listedPhrases: readonly Phrase[]): Phrase | undefined {
  const legiblePhrases = listedPhrases.filter(({ words }) =>
    words.some(
      ({ senses, isApproximate }) =>
        senses.length > 0 && !isApproximate && senses[0]?.value.id !== 'roll'
    )
  );
  if (!legiblePhrases.every(({ words }) => words.some(isBreadWord))) return undefined;
  // A burger would add its beef, and a pizza its cheese.
  const isPlain = ({ words }: Phrase) =>
    !words.some(({ food }) => food && isKindOf(food, 'burger', 'hot_dog', 'pizza'));
  return legiblePhrases.find(isPlain) ?? legiblePhrases[0];
}

/**
 * Returns the phrases of the heading that apply to every item under it. Of a nested heading
 * ("Lunch - Tacos") each level counts; a level that lists several things states only the bread
 * that they share.
 */
export function selectSectionPhrases(phrases: readonly Phrase[]): Phrase[] {
  const sectionPhrases = phrases.filter((phrase) => phrase.field === 'section');
  const continuesList = (phraseIndex: number) => {
    const [previous, phrase] = [sectionPhrases[phraseIndex - 1], sectionPhrases[phraseIndex]];
    if (!previous || !phrase) return false;
    const separator = phrase.fieldText.slice(previous.end, phrase.start);
    return hasConnector(phrase, 'and', 'or', 'slash', 'plus') || /[,、，・·•|]/.test(separator);
  };
  const listedPhrases = sectionPhrases.filter(
    (_, phraseIndex) => continuesList(phraseIndex) || continuesList(phraseIndex + 1)
  );
  const breadPhrase = findCommonBreadPhrase(listedPhrases);
  return sectionPhrases.flatMap((phrase) => {
    if (phrase === breadPhrase)
      return { ...phrase, exclusions: [], words: phrase.words.filter(isBreadWord) };
    return phrase.status === 'stated' && !listedPhrases.includes(phrase) ? phrase : [];
  });
}
