import { findMaxBy } from '../collections';
import { containsFood } from '../knowledge/contents';
import { getFood, hasRole, isKindOf, isRecipe, type Food } from '../knowledge/foods';
import { hasConnector, hasOperator } from '../parsing/phrases';
import { isHeadInitial } from '../parsing/words';
import type { Mention } from './mentions';

/** How strongly a food claims to be the dish itself rather than a part of it. */
const HEAD_RANKS = {
  dish: 6,
  bread: 5,
  pasta: 4.7,
  filling: 4.5,
  centre: 4,
  other: 3,
  topping: 2.5,
  sauce: 2,
  seasoning: 1,
};
/** The head noun of a phrase outranks an attribute up to one rank above it: "bacon fries". */
const HEAD_NOUN_BONUS = 1.2;

/** "Caprese" under "Panini" is a panini, but "Caprese salad" is not. */
const SALAD_PATTERN = /sala[dt]|салат|σαλατ|さらだ|沙拉|샐러드|สลัด/;

function getHeadRank({ food, role }: Mention): number {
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
  const foodWords = phrase.words.filter((other) => other.food);
  const isFirst = isHeadInitial(phrase.language) || hasOperator(phrase, 'a_la');
  return word === foodWords.at(isFirst ? 0 : -1);
}

/** Returns the head of the first phrase, unless a later one completes it: "steak & ale pie". */
function selectTitleHead(mentions: readonly Mention[]): Mention | undefined {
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

/** Returns whether `food` is, or has as one of its own parts, a bread or a starch. */
export function hasBase(food: Food): boolean {
  const parts = isRecipe(food) ? [...food.typical].filter(([, grams]) => grams >= 40) : [];
  return [food, ...parts.flatMap(([id]) => getFood(id) ?? [])].some((part) =>
    hasRole(part, 'bread', 'starch')
  );
}

/** Returns whether `filling` under the heading `container` is one: "Carnitas" under "Tacos". */
function isFillingOf({ food: filling, word }: Mention, container: Food): boolean {
  if (isKindOf(filling, container.id)) return false;
  const isDrink = (food: Food) =>
    hasRole(food, 'drink') || (isRecipe(food) && food.course === 'drink');
  if (isDrink(filling)) return isRecipe(container) && container.course === 'dessert';
  if (filling.kind !== 'dish') return !hasRole(filling, 'bread') || isKindOf(container, 'sandwich');
  if (isDrink(container) || isKindOf(container, 'ice_cream')) return filling.course === 'dessert';
  return (
    (hasBase(container) || isKindOf(container, 'salad')) &&
    !hasBase(filling) &&
    ['main', 'starter'].includes(filling.course ?? '') &&
    !isKindOf(filling, 'soup') &&
    !SALAD_PATTERN.test(word.key) &&
    !containsFood(filling, 'chicken_wing')
  );
}

/** Returns the protein of a name that runs on into its sides: "Ribeye mashed potatoes & salad". */
function findProteinBeforeSides(
  [protein, side]: readonly Mention[],
  describedMentions: readonly Mention[]
): Mention | undefined {
  const isServedWithSide =
    protein?.role === 'protein' &&
    side?.food.kind === 'dish' &&
    side.food.course === 'side' &&
    describedMentions.some(
      ({ food, phrase }) => food === side.food && hasConnector(phrase, 'with')
    );
  return isServedWithSide ? protein : undefined;
}

/** Returns the mention of the food that the item is, from its name, heading or description. */
export function selectHead(mentions: readonly Mention[]): Mention | undefined {
  const statedMentions = mentions.filter(({ phrase }) => phrase.status === 'stated');
  const selectField = (field: string) =>
    statedMentions.filter(({ phrase }) => phrase.field === field);
  const selectFirstPhrase = (field: string) =>
    selectField(field).filter(({ phrase }, _, [first]) => phrase === first?.phrase);

  const titleMentions = statedMentions.filter(({ isInTitle }) => isInTitle);
  const titleHead =
    findProteinBeforeSides(titleMentions, selectField('description')) ??
    selectTitleHead(titleMentions);
  const alternateHead = selectTitleHead(selectFirstPhrase('alternateName'));
  const nameHead = findMaxBy([titleHead ?? [], alternateHead ?? []].flat(), getHeadRank);

  const sectionMentions = selectField('section');
  const sectionHead =
    sectionMentions.find(({ food }) => food.id === 'pizza') ?? selectTitleHead(sectionMentions);
  // Pizzas have fancy names, so a list of pizza toppings outweighs the name: "Cocktail".
  const isPizzaSection =
    sectionHead?.food.id === 'pizza' && !(nameHead && containsFood(nameHead.food, 'yeast'));
  if (
    isPizzaSection &&
    selectField('description')
      .slice(0, 2)
      .some(({ food }) => isKindOf(food, 'mozzarella'))
  )
    return sectionHead;
  const isContainer =
    sectionHead &&
    (sectionHead.food.kind === 'dish' || hasRole(sectionHead.food, 'bread', 'starch', 'drink'));
  const hasOwnBread = selectField('name').some(
    ({ role, isInTitle }) => role === 'bread' && !isInTitle
  );
  // "Americano", under "Panini" and described with bacon, is a title and not a coffee.
  const isDrinkTitle =
    nameHead?.role === 'drink' &&
    selectField('description').some(({ food }) => isKindOf(food, 'meat'));
  if (isContainer && isDrinkTitle && hasBase(sectionHead.food)) return sectionHead;
  if (isContainer && (!nameHead || (!hasOwnBread && isFillingOf(nameHead, sectionHead.food))))
    return sectionHead;

  const describedHead = selectTitleHead(selectFirstPhrase('description'));
  const isDescribedDish =
    describedHead?.food.kind === 'dish' &&
    describedHead.phrase.connectors.length === 1 &&
    hasConnector(describedHead.phrase, 'sentence');
  const isRefinement = nameHead && describedHead?.food.ancestorIds.includes(nameHead.food.id);
  if (isDescribedDish && (!nameHead || isRefinement || getHeadRank(nameHead) < HEAD_RANKS.other)) {
    return describedHead;
  }
  const getFallbackRank = (mention: Mention) =>
    mention.role === 'protein' ? HEAD_RANKS.bread : getHeadRank(mention);
  return (
    nameHead ??
    findMaxBy([...selectField('name'), ...selectField('description')], getFallbackRank) ??
    sectionHead
  );
}
