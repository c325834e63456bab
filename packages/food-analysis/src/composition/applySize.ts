import { clampValue, isPresent, type Course, type LanguageCode } from '@dishvane/core';

import { findMaxBy, sumBy } from '../collections';
import { hasRole, isKindOf, isRecipe, type Food } from '../knowledge/foods';
import type { ModifierRecord } from '../lexicon/schema';
import { MODIFIERS } from '../lexicon/terms';
import type { Quantity } from '../parsing/quantity';
import { HANDHELD_DISH_IDS } from './assembleParts';
import { flattenParts, getWeightG, scaleParts, setWeightG, type Part } from './parts';

/** Menus give the raw weight of meat and fish. */
const COOKED_WEIGHT_SHARE = 0.78;
const STANDARD_PIZZA_DIAMETER_CM = 30;
const STANDARD_SANDWICH_LENGTH_CM = 20;
const MIN_SCALE = 0.1;
const MAX_SCALE = 6;
/** The size of a main dish when it is served as another course. */
const COURSE_SIZE_FACTORS: Partial<Record<Course, number>> = { starter: 0.65, side: 0.6 };
/** A printed weight below this share of the usual portion is that of the meat or of one piece. */
const MIN_DISH_WEIGHT_SHARES: Partial<Record<Course, number>> = { main: 0.6, starter: 0.25 };
/** The singular of a dish whose usual portion is several pieces. */
const SINGLE_PIECE_PATTERN = /slider$/;
const SINGLE_PIECE_SIZE_FACTOR = 0.65;
const PIECE_WEIGHTS_G = {
  chicken_wing: 35,
  chicken_leg: 90,
  chicken_thigh: 90,
  chicken: 70,
  egg: 50,
  oyster: 15,
  shrimp: 18,
  scallop: 25,
  snail: 7,
  sausage: 60,
  bacon: 20,
  lamb_chop: 60,
  bread: 40,
};

function getPieceWeightG(food: Food): number | undefined {
  if (isRecipe(food)) return food.pieceCount && food.portionG / food.pieceCount;
  return Object.entries(PIECE_WEIGHTS_G).find(([foodId]) => isKindOf(food, foodId))?.[1];
}

function isSinglePiece({ mention }: Part): boolean {
  return mention?.isInTitle === true && SINGLE_PIECE_PATTERN.test(mention.word.key);
}

function findMainProtein(parts: readonly Part[]): Part | undefined {
  const proteins = flattenParts(parts).filter(
    (part) => isPresent(part) && hasRole(part.food, 'protein')
  );
  return findMaxBy(proteins, getWeightG);
}

/** Scales `parts` to `quantity`, and returns whether it determined their size. */
function applyQuantity(
  parts: readonly Part[],
  head: Part,
  quantity: Quantity,
  minDishWeightShare: number
): boolean {
  const { weightG, isVolume, pieceCount, diameterCm } = quantity;
  const scaleDish = (factor: number) => scaleParts(parts, clampValue(factor, MIN_SCALE, MAX_SCALE));
  const pieceWeightG = getPieceWeightG(head.food);
  const isSoldByProtein = hasRole(head.food, 'protein') || isKindOf(head.food, 'burger', 'steak');
  const dishWeightG = sumBy(parts, getWeightG);
  const isPartWeight =
    weightG !== undefined && !isVolume && weightG < dishWeightG * minDishWeightShare;
  const weighedParts = isSoldByProtein
    ? [head]
    : quantity.isProteinWeight || isPartWeight
      ? parts
      : [];
  const protein = isVolume ? undefined : findMainProtein(weighedParts);
  if (weightG && protein) setWeightG(protein, weightG * COOKED_WEIGHT_SHARE);
  else if (weightG && !isPartWeight) scaleDish(weightG / (dishWeightG || weightG));
  else if (diameterCm && isKindOf(head.food, 'pizza')) {
    scaleDish((diameterCm / STANDARD_PIZZA_DIAMETER_CM) ** 2);
  } else if (diameterCm && isKindOf(head.food, 'sandwich')) {
    scaleDish(diameterCm / STANDARD_SANDWICH_LENGTH_CM);
  } else if (pieceCount && pieceWeightG) {
    const countedParts = parts.filter((part) => part.mention?.isInTitle ?? true);
    const factor = (pieceCount * pieceWeightG) / (getWeightG(head) || pieceWeightG);
    scaleParts(
      countedParts.includes(head) ? countedParts : parts,
      clampValue(factor, MIN_SCALE, MAX_SCALE)
    );
  } else return false;
  return true;
}

/** Scales `parts` by the printed quantity, or else by the size words and the course. */
export function applySize(
  parts: readonly Part[],
  modifiers: readonly ModifierRecord[],
  quantity: Quantity,
  courses: { usual: Course; served: Course },
  language: LanguageCode
): void {
  const [head] = parts;
  const pieceCount = quantity.pieceCount ?? modifiers.find(({ count }) => count)?.count;
  // Russian menus give the weight of the whole dish as served.
  const minDishWeightShare = language === 'ru' ? 0 : (MIN_DISH_WEIGHT_SHARES[courses.usual] ?? 0);
  if (!head || applyQuantity(parts, head, { ...quantity, pieceCount }, minDishWeightShare)) return;

  const protein = findMainProtein(parts);
  const proteinFactor = modifiers.find((modifier) => modifier.proteinFactor)?.proteinFactor;
  if (protein && proteinFactor) scaleParts([protein], proteinFactor);
  // A sandwich under "Snacks" is as large as any other.
  const isResized = courses.usual === 'main' && !isKindOf(head.food, ...HANDHELD_DISH_IDS);
  const courseFactor = isResized ? COURSE_SIZE_FACTORS[courses.served] : undefined;
  const sizeFactors = modifiers.flatMap(({ sizeFactor }) => sizeFactor ?? []);
  const isSizeChoice = ['small', 'large'].every((id) =>
    modifiers.some((modifier) => modifier === MODIFIERS.get(id))
  );
  const pieceFactor = isSinglePiece(head) ? SINGLE_PIECE_SIZE_FACTOR : undefined;
  scaleParts(
    parts,
    (isSizeChoice ? undefined : sizeFactors[0]) ?? pieceFactor ?? courseFactor ?? 1
  );
}
