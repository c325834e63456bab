import { findMaxBy } from '../collections';
import { hasRole, isKindOf } from '../knowledge/foods';
import { hasConnector, hasOperator } from '../parsing/phrases';
import { isHeadInitial } from '../parsing/words';
import type { Mention } from './mentions';

/** How strongly a food claims to be the dish itself rather than a part of it. */
export const HEAD_RANKS = {
  dish: 6,
  pasta: 5.3,
  bread: 5,
  filling: 4.5,
  centre: 4,
  other: 3,
  topping: 2.5,
  sauce: 2,
  seasoning: 1,
};
/** The head noun of a phrase outranks an attribute up to one rank above it: "bacon fries". */
const HEAD_NOUN_BONUS = 1.2;

export function getHeadRank({ food, role }: Mention): number {
  if (role === 'seasoning' || role === 'fat') return HEAD_RANKS.seasoning;
  if (role === 'sauce' || role === 'stock') return HEAD_RANKS.sauce;
  if (role === 'topping' && food.kind !== 'dish') return HEAD_RANKS.topping;
  if (food.kind === 'dish') {
    if (role === 'protein' || food.id === 'falafel') return HEAD_RANKS.filling;
    if (food.course === 'drink') return HEAD_RANKS.filling;
    return food.course === 'side' || food.id === 'platter' ? HEAD_RANKS.centre : HEAD_RANKS.dish;
  }
  if (isKindOf(food, 'pasta', 'noodle', 'rice_noodle')) return HEAD_RANKS.pasta;
  if (role === 'bread') return HEAD_RANKS.bread;
  return role === 'protein' || role === 'starch' ? HEAD_RANKS.centre : HEAD_RANKS.other;
}

function isHeadNoun({ word, phrase }: Mention): boolean {
  // The wine of "veal Madeira" is its sauce.
  const hasMeat = phrase.words.some(
    ({ food, kind }) => kind === 'word' && food && isKindOf(food, 'meat', 'seafood')
  );
  const foodWords = phrase.words.filter(({ food }) => food && !(hasMeat && hasRole(food, 'drink')));
  const isFirst = isHeadInitial(phrase.language) || hasOperator(phrase, 'a_la');
  return word === foodWords.at(isFirst ? 0 : -1);
}

/** Returns the head of the first phrase, unless a later one completes it: "steak & ale pie". */
export function selectTitleHead(mentions: readonly Mention[]): Mention | undefined {
  const phraseHeads = [...new Set(mentions.map(({ phrase }) => phrase))].flatMap(
    (phrase) =>
      findMaxBy(
        mentions.filter((mention) => mention.phrase === phrase),
        (mention) => getHeadRank(mention) + (isHeadNoun(mention) ? HEAD_NOUN_BONUS : 0)
      ) ?? []
  );
  const [first] = phraseHeads;
  if (!first) return undefined;
  const getRank = (mention: Mention) => {
    const isProtein = mention.role === 'protein';
    const rank = isProtein ? HEAD_RANKS.centre : getHeadRank(mention);
    if (mention === first) return rank;
    const hasAttribute = mention.phrase.words.filter((word) => word.food).length > 1;
    const completesList = hasAttribute && hasConnector(mention.phrase, 'and');
    if (completesList && !isHeadInitial(mention.phrase.language))
      return rank + (isProtein ? 0 : 0.5);
    // After a protein, a further dish is a side: "salmon, potato salad".
    return first.role === 'protein' ? 0 : rank - 1;
  };
  return findMaxBy(phraseHeads, getRank);
}
