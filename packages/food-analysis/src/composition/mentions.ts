import type { Food } from '../knowledge/foods';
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

function getRole(food: Food, phrase: Phrase, wordIndex: number): Role | undefined {
  const neighbours = isHeadInitial(phrase.language)
    ? phrase.words.slice(Math.max(0, wordIndex - 3), wordIndex).reverse()
    : phrase.words.slice(wordIndex + 1, wordIndex + 2);
  return neighbours.find((word) => !word.operator)?.modifier?.role ?? food.role;
}

/** Returns the foods of `phrases` that are or may be in the dish. */
export function listMentions(phrases: readonly Phrase[]): Mention[] {
  let isInTitle = true;
  return phrases.flatMap((phrase) => {
    isInTitle &&= phrase.field === 'name' && !hasConnector(phrase, 'with', 'in', 'on', 'plus');
    if (phrase.status === 'negated' || phrase.status === 'offered') return [];
    return phrase.words.flatMap((word, wordIndex) => {
      const { food } = word;
      return food ? { food, word, phrase, role: getRole(food, phrase, wordIndex), isInTitle } : [];
    });
  });
}

/**
 * Returns the phrases of the heading that apply to every item under it. Of a nested heading
 * ("Lunch - Tacos") each level counts; a level that lists several things states nothing.
 */
export function selectSectionPhrases(phrases: readonly Phrase[]): Phrase[] {
  const sectionPhrases = phrases.filter((phrase) => phrase.field === 'section');
  const continuesList = (phraseIndex: number) => {
    const [previous, phrase] = [sectionPhrases[phraseIndex - 1], sectionPhrases[phraseIndex]];
    if (!previous || !phrase) return false;
    const separator = phrase.fieldText.slice(previous.end, phrase.start);
    return hasConnector(phrase, 'and', 'or', 'slash', 'plus') || /[,、，・·•|]/.test(separator);
  };
  return sectionPhrases.filter(
    (phrase, phraseIndex) =>
      phrase.status === 'stated' && !continuesList(phraseIndex) && !continuesList(phraseIndex + 1)
  );
}
