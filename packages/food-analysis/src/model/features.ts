import { isPresent, type AllergenFinding } from '@dishvane/core';

import type { ComposedDish } from '../composition/composeDish';
import { flattenParts, getWeightG } from '../composition/parts';
import { isRecipe, type Food } from '../knowledge/foods';
import { sumNutrients, type Nutrients } from '../nutrition/nutrients';
import type { Features } from './linearModel';

const MAX_COUNT_FEATURE = 4;
/** Sparse features are scaled down so that the few dense ones learn faster. */
const SPARSE_VALUE = 0.5;

function getCommonFeatures(dish: ComposedDish): Features {
  const features: Features = new Map([['bias', 1]]);
  const addFeature = (name: string) => features.set(name, SPARSE_VALUE);
  const addCount = (name: string, count: number) =>
    addFeature(`${name}:${Math.min(MAX_COUNT_FEATURE, count)}`);
  const addFood = (prefix: string, food: Food) => {
    for (const id of [food.id, ...food.ancestorIds]) addFeature(`${prefix}:${id}`);
  };
  const parts = flattenParts(dish.parts).filter(isPresent);
  for (const { food, mention } of parts) {
    if (mention) addFood(mention === dish.head ? 'head' : 'printed', food);
    else if (isRecipe(food)) addFeature(`component:${food.id}`);
  }
  for (const { field, words, status, connectors } of dish.parsed.phrases) {
    if (status !== 'stated' || (field !== 'name' && field !== 'section')) continue;
    for (const connector of connectors) addFeature(`${field}:${connector}`);
    for (const { senses, key, kind, food } of words) {
      const termId = senses[0]?.value.id;
      if (termId && (field === 'section' || !food)) addFeature(`${field}:${termId}`);
      addFeature(`${field}Word:${kind === 'number' ? kind : key}`);
    }
  }
  for (const method of dish.methods) addFeature(`method:${method}`);
  for (const { label } of dish.exclusions) addFeature(`claim:${label}`);
  addFeature(`course:${dish.course}`);
  addFeature(`cuisine:${dish.cuisine}`);
  addFeature(`headKind:${dish.head?.food.kind}:${dish.head?.phrase.field}`);
  addFeature(`headRole:${dish.head?.food.kind}:${dish.head?.role}:${dish.course}`);
  addCount('unknownWords', dish.unknownWords.length);
  addCount('nameFoods', parts.filter(({ mention }) => mention?.phrase.field === 'name').length);
  addCount(
    'describedFoods',
    parts.filter(({ mention }) => mention?.phrase.field === 'description').length
  );
  return features;
}

export function getAllergenFeatures(
  dish: ComposedDish,
  findings: readonly AllergenFinding[]
): Features {
  const features = getCommonFeatures(dish);
  for (const { ingredient, allergens, level } of dish.leaves) {
    if (allergens.length > 0) features.set(`${level}:${ingredient.id}`, SPARSE_VALUE);
  }
  for (const finding of findings) {
    features.set(`${finding.allergen}:found`, 1);
    features.set(`${finding.allergen}:${finding.level}`, 1);
    if (isPresent(finding)) features.set(`${finding.allergen}:present`, 1);
  }
  return features;
}

export function getNutritionFeatures(dish: ComposedDish, nutrients: Nutrients): Features {
  const features = getCommonFeatures(dish);
  const { pieceCount, weightG, diameterCm } = dish.quantity;
  if (pieceCount) features.set('hasPieceCount', 1).set('pieceCount', Math.log(pieceCount / 4));
  if (weightG) features.set('hasWeight', 1).set('weight', Math.log(weightG / 250));
  if (diameterCm) features.set('hasDiameter', 1).set('diameter', Math.log(diameterCm / 25));

  const logKcal = Math.log((nutrients.kcal + 50) / 500);
  const headKcal = sumNutrients(dish.parts.slice(0, 1)).kcal;
  const headScale =
    dish.parts[0] && dish.head ? getWeightG(dish.parts[0]) / dish.head.food.portionG : 1;
  return features
    .set('additions', dish.isRecognized ? Math.log((nutrients.kcal + 50) / (headKcal + 50)) : 0)
    .set(`headScale:${dish.head?.food.kind}`, Math.log(headScale + 0.1))
    .set('kcal', logKcal)
    .set(`kcal:${dish.head?.food.kind}`, logKcal)
    .set(`kcal:${dish.course}`, logKcal)
    .set(`kcalBand:${Math.round(logKcal * 3)}`, SPARSE_VALUE)
    .set('carbs', Math.log((nutrients.carbsG + 10) / 50) / 2)
    .set('protein', Math.log((nutrients.proteinG + 5) / 25) / 2)
    .set('fat', Math.log((nutrients.fatG + 5) / 25) / 2)
    .set('portion', Math.log((nutrients.portionG + 20) / 280) / 2);
}
