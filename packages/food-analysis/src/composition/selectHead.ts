import { findMaxBy } from '../collections';
import { containsFood, hasBase } from '../knowledge/contents';
import { hasRole, isKindOf, isRecipe, type Food } from '../knowledge/foods';
import { hasConnector } from '../parsing/phrases';
import { getHeadRank, HEAD_RANKS, selectTitleHead } from './headRanks';
import { isWeakMatch, type Mention } from './mentions';

/** "Caprese" under "Panini" is a panini, but "Caprese salad" is not. */
const SALAD_PATTERN = /sala[dt]|салат|σαλατ|さらだ|沙拉|샐러드|สลัด/;
/** As a heading, these cover dishes that are ordered one by one. */
const ASSORTMENT_IDS = ['mezze', 'brotzeit', 'antipasto_misto', 'cicchetti'];

/** Returns whether `filling` under the heading `container` is one: "Carnitas" under "Tacos". */
function isFillingOf({ food: filling, word }: Mention, container: Food): boolean {
  if (isKindOf(filling, container.id) || ASSORTMENT_IDS.includes(container.id)) return false;
  const isDrink = (food: Food) =>
    hasRole(food, 'drink') || (isRecipe(food) && food.course === 'drink');
  if (isDrink(filling)) return isRecipe(container) && container.course === 'dessert';
  if (filling.kind !== 'dish') return !hasRole(filling, 'bread') || isKindOf(container, 'sandwich');
  if (isDrink(container) || isKindOf(container, 'ice_cream')) return filling.course === 'dessert';
  return (
    (hasBase(container) || isKindOf(container, 'salad')) &&
    container.id !== 'stew' &&
    !hasBase(filling) &&
    ['main', 'starter'].includes(filling.course ?? '') &&
    !isKindOf(filling, 'soup') &&
    !SALAD_PATTERN.test(word.key) &&
    !containsFood(filling, 'chicken_wing')
  );
}

/** Returns the protein of "chicken & coleslaw", where `head` is only its garnish. */
function findFilling(head: Mention, titleMentions: readonly Mention[]): Mention {
  const isGarnish = head.food.kind === 'dish' && head.food.course === 'side' && !hasBase(head.food);
  return titleMentions.find(({ role }) => isGarnish && role === 'protein') ?? head;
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

/** Returns whether the foods before `mention` are its filling: "hummus in a wrap". */
function isWrapper({ food, phrase }: Mention): boolean {
  return isKindOf(food, 'wrap', 'sandwich') && hasConnector(phrase, 'in', 'on');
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
    selectField('name').find(isWrapper) ??
    findProteinBeforeSides(titleMentions, selectField('description')) ??
    selectTitleHead(titleMentions);
  const alternateHead = selectTitleHead(selectFirstPhrase('alternateName'));
  const nameHead = findMaxBy([titleHead ?? [], alternateHead ?? []].flat(), getHeadRank);

  const sectionMentions = selectField('section').filter(({ isSectionSide }) => !isSectionSide);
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
  if (isContainer && (!nameHead || isWeakMatch(nameHead))) return sectionHead;
  if (isContainer && nameHead && !hasOwnBread) {
    const itemMentions = statedMentions.filter(({ phrase }) => phrase.field !== 'section');
    const isPlainRice =
      hasBase(sectionHead.food) && itemMentions.length === 1 && isKindOf(nameHead.food, 'rice');
    if (!isPlainRice && isFillingOf(findFilling(nameHead, titleMentions), sectionHead.food))
      return sectionHead;
  }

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
  // "Garlic & pepper" names only the seasoning of the meat that it describes.
  const seasonedProtein = selectField('description').find(
    ({ role }) => role === 'protein' && nameHead?.role === 'seasoning'
  );
  return (
    seasonedProtein ??
    nameHead ??
    findMaxBy([...selectField('name'), ...selectField('description')], getFallbackRank) ??
    sectionHead
  );
}
