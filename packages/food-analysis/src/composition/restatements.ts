import { isPresent } from '@dishvane/core';

import { hasBase } from '../knowledge/contents';
import { hasRole, isKindOf, type Food } from '../knowledge/foods';
import type { Mention } from './mentions';
import { flattenParts, getWeightG, scaleParts, type Part } from './parts';

function isSameStaple(food: Food, namedFood: Food): boolean {
  return (
    hasRole(food, 'protein', 'starch') &&
    food.role === namedFood.role &&
    (isKindOf(food, namedFood.id) || isKindOf(namedFood, food.id)) &&
    !isKindOf(food, 'cured_pork', 'sausage', 'cold_cut', 'egg')
  );
}

/** Returns whether `mention` says what `namedFood` is, rather than what comes with it. */
function isRestatement({ food, phrase }: Mention, namedFood: Food): boolean {
  if (isSameStaple(food, namedFood)) return true;
  const opensField = phrase.start === 0 && phrase.connectors.length === 1;
  if (food.kind !== 'dish') return false;
  // A soup with its own recipe already has the garnish that its description starts with.
  if (opensField && namedFood.ancestorIds.includes('soup')) return true;
  if (hasBase(food) && !hasBase(namedFood)) return false;
  if (food.id === 'steak') return isKindOf(namedFood, 'beef', 'steak');
  return opensField && namedFood.kind === 'dish' && isSameKindOfDish(food, namedFood);
}

function isSameKindOfDish(food: Food, namedFood: Food): boolean {
  const familyId = ['salad', 'soup'].find((id) => isKindOf(food, id));
  if (familyId) return isKindOf(namedFood, familyId);
  const isContainer = hasBase(namedFood) && !isKindOf(food, 'stew', 'curry');
  const isSide = food.kind === 'dish' && food.course === 'side';
  return !isSide && !isKindOf(namedFood, 'salad', 'soup') && (hasBase(food) || !isContainer);
}

/**
 * Removes the weight of each part that only describes a food of the name or heading: the breast of
 * "Chicken Cassano: chicken breast with spinach". Its ingredients and allergens stay.
 */
export function removeRestatedWeights(parts: readonly Part[]): void {
  const isInField = ({ mention }: Part, ...fields: string[]) =>
    fields.includes(mention?.phrase.field ?? '');
  const describedParts = parts
    .slice(1)
    .filter((part) => isInField(part, 'description', 'alternateName'));
  if (describedParts.length === 0) return;
  const namedParts = flattenParts(parts).filter(
    (part) => isPresent(part) && isInField(part, 'name', 'section')
  );
  for (const part of describedParts) {
    const { mention } = part;
    const namedPart = mention && namedParts.find(({ food }) => isRestatement(mention, food));
    if (namedPart)
      scaleParts([part], Math.max(0, 1 - getWeightG(namedPart) / (getWeightG(part) || 1)));
  }
}
