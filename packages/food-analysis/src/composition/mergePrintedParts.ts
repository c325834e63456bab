import { clampValue, isPresent } from '@dishvane/core';

import { hasBase } from '../knowledge/contents';
import { hasRole, isKindOf } from '../knowledge/foods';
import type { Role } from '../knowledge/schema';
import { isAlternativeTo } from '../lexicon/substitutes';
import { hasConnector } from '../parsing/phrases';
import {
  isMainProtein,
  isMeatAlternative,
  isMeatDish,
  resolveDefaultProteins,
} from './defaultProtein';
import { isQualified } from './mentions';
import { flattenParts, getWeightG, markPossible, setWeightG, type Part } from './parts';

/** A printed food takes the weight of the default that it replaces, within these portions. */
const REPLACEMENT_PORTION_LIMITS = { min: 0.5, max: 2.5 };
/** Matches the key of a vegetable that replaces a starch: "cauliflower rice". */
const STARCH_IMITATION_PATTERN = /rice$|^riced|oodles?$/;

/** Returns the role of the replaceable defaults that `printed` replaces. */
function getReplacedRole(printed: Part, isAttribute: boolean): Role | undefined {
  const { food, parts, mention } = printed;
  if (!mention || mention.role !== food.role || mention.phrase.field === 'statement')
    return undefined;
  if (hasRole(food, 'vegetable') && STARCH_IMITATION_PATTERN.test(mention.word.key))
    return 'starch';
  if (isAttribute && isMeatAlternative(printed)) return 'protein';
  if (food.kind === 'dish' && !hasRole(food, 'sauce')) {
    const hasProtein =
      hasRole(food, 'protein') || parts.some((part) => isPresent(part) && isMainProtein(part.food));
    const isSideDish = hasBase(food) || isKindOf(food, 'soup');
    return hasProtein && (isAttribute || !isSideDish) ? 'protein' : undefined;
  }
  const isPlantFilling = mention.word.isSubstitute && isKindOf(food, 'chorizo');
  if (hasRole(food, 'protein'))
    return isMainProtein(food) || isPlantFilling ? 'protein' : undefined;
  const isSide =
    hasRole(food, 'starch', 'vegetable') && !isAttribute && !isKindOf(food, 'grain', 'sushi_rice');
  return isSide ? undefined : food.role;
}

function isNarrowerFood(part: Part, { food }: Part): boolean {
  return food.id !== 'vegetable' && isKindOf(part.food, food.id) && part.food.role === food.role;
}

/** Returns whether `printed` is a free-from version of `part`: oat milk for the milk of a latte. */
function isFreeFromVersion(printed: Part, part: Part, dish: Part): boolean {
  const isMilkBase = hasRole(dish.food, 'drink') && ['soy', 'oat'].includes(printed.food.id);
  const isSameKind =
    isNarrowerFood(part, printed) ||
    (hasRole(part.food, 'bread') && hasRole(printed.food, 'bread'));
  return (
    isAlternativeTo(printed.food, part.food) ||
    (isMilkBase && isKindOf(part.food, 'milk')) ||
    (isSameKind && printed.mention !== undefined && isQualified(printed.mention))
  );
}

/** Returns whether `printed` comes with the meat of `dish`, not instead: "steak and prawns". */
function isServedBeside({ mention }: Part, dish: Part): boolean {
  const [phrase, dishPhrase] = [mention?.phrase, dish.mention?.phrase];
  if (!phrase || !dishPhrase || !isMeatDish(dish.food)) return false;
  if (phrase.field === dishPhrase.field && phrase.start <= dishPhrase.start) return false;
  return (
    hasConnector(phrase, 'and', 'with', 'plus', 'on') ||
    (phrase.field !== 'name' && phrase.start > 0)
  );
}

/** Returns the default of `dish` that `printed` specifies or replaces. */
function findCounterpart(dish: Part, printed: Part, isAttribute: boolean, isRepeated: boolean) {
  const defaults = dish.parts.filter((part) => part.source === 'recipe' && isPresent(part));
  const { food, mention } = printed;
  const role = getReplacedRole(printed, isAttribute);
  const replacesByRole =
    role === 'protein'
      ? !isServedBeside(printed, dish) && (isAttribute || !isRepeated)
      : role && !isRepeated;
  return (
    defaults.find(
      (part) =>
        (mention?.role === food.role && isNarrowerFood(printed, part)) ||
        isFreeFromVersion(printed, part, dish) ||
        (part.food.id === 'vegetable' &&
          mention?.role === 'vegetable' &&
          !isKindOf(food, 'allium') &&
          role !== 'protein' &&
          role !== 'starch')
    ) ??
    defaults.find(
      (part) =>
        replacesByRole &&
        part.isReplaceable &&
        part.food.role === role &&
        !defaults.some((other) => isNarrowerFood(other, printed)) &&
        (!isKindOf(part.food, 'egg') || (isAttribute && isKindOf(food, 'tofu')))
    )
  );
}

function replaceDefault(dish: Part, counterpart: Part, replacements: Part[]): void {
  const shareG = getWeightG(counterpart) / replacements.length;
  for (const part of replacements) {
    const { min, max } = REPLACEMENT_PORTION_LIMITS;
    const portionG = getWeightG(part);
    const isSameFood = isNarrowerFood(part, counterpart);
    const minWeightG =
      portionG * (part.food.kind === 'dish' && !isKindOf(dish.food, 'slider', 'sub') ? 1 : min);
    setWeightG(part, isSameFood ? shareG : clampValue(shareG, minWeightG, portionG * max));
  }
  dish.parts.splice(dish.parts.indexOf(counterpart), 1, ...replacements);
  // A kitchen that makes its pancakes with oat milk may not fry them in butter.
  const isPlantVersion =
    isKindOf(counterpart.food, 'milk', 'cheese') &&
    replacements.some(
      ({ food, mention }) => mention?.word.isSubstitute ?? isAlternativeTo(food, counterpart.food)
    );
  if (isPlantVersion) {
    dish.parts
      .filter(
        ({ food, source, isNamed }) => isKindOf(food, 'dairy') && source === 'recipe' && !isNamed
      )
      .forEach(markPossible);
  }
}

/**
 * Moves each of `printedParts` that specifies or replaces a default of `dish` into its recipe, and
 * returns those. A food that the recipe already has adds no weight. `attributes` are the printed
 * parts that belong to the name of the dish.
 */
export function mergePrintedParts(dish: Part, printedParts: Part[], attributes: Part[]): Part[] {
  const recipeParts = flattenParts(dish.parts).filter(isPresent);
  for (const part of dish.parts) {
    if (printedParts.some((printed) => isNarrowerFood(part, printed))) part.isReplaceable = false;
  }
  const replacementsByDefault = new Map<Part, Part[]>();
  for (const printed of printedParts) {
    const isRepeated = recipeParts.some((part) => isNarrowerFood(part, printed));
    const counterpart = findCounterpart(dish, printed, attributes.includes(printed), isRepeated);
    if (counterpart) {
      replacementsByDefault.set(counterpart, [
        ...(replacementsByDefault.get(counterpart) ?? []),
        printed,
      ]);
    } else if (isRepeated) {
      const ownWeightG = Math.max(
        ...recipeParts.filter((part) => isNarrowerFood(part, printed)).map(getWeightG)
      );
      setWeightG(printed, Math.max(0, getWeightG(printed) / 2 - ownWeightG));
    }
  }
  let isProteinReplaced = false;
  for (const [counterpart, replacements] of replacementsByDefault) {
    isProteinReplaced ||=
      isMainProtein(counterpart.food) &&
      (counterpart.isReplaceable || replacements.some((part) => attributes.includes(part)));
    replaceDefault(dish, counterpart, replacements);
  }
  resolveDefaultProteins(dish, printedParts, attributes, isProteinReplaced);
  return [...replacementsByDefault.values()].flat();
}
