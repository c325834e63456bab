import { isPresent, type AllergenFinding } from '@dishvane/core';

import type { ComposedDish } from '../composition/composeDish';
import { flattenParts, getWeightG } from '../composition/parts';
import { isRecipe } from '../knowledge/foods';
import { createKey } from '../matching/tokenize';
import { memoizeByKey } from '../memoize';
import { sumNutrients, type Nutrients } from '../nutrition/nutrients';
import { MAX_FIELD_LENGTH } from '../parsing/words';
import type { Features } from './network';

type FeatureGroup = Map<string, number>;

/** Sparse features are scaled down so that the few dense ones learn faster. */
export const SPARSE_VALUE = 0.5;
const MAX_COUNT_FEATURE = 4;
const MAX_TOKEN_COUNT = 24;
/** A larger number in a name is a weight or a year, not a count or a length in inches. */
const MAX_NAME_NUMBER = 50;
/** Words, numbers and the inch mark. */
const TOKEN_PATTERN = /[a-z]+|\d+|(?<=\d)["”]/g;

/** A cached name is hashed once; a concatenated one is hashed again for every dish. */
const getNameCache = memoizeByKey((prefix: string) =>
  memoizeByKey((key: string | number) => `${prefix}:${key}`)
);

function addFeature(
  group: FeatureGroup,
  prefix: string,
  key: string | number,
  value = SPARSE_VALUE
): void {
  group.set(getNameCache(prefix)(key), value);
}

function listTokens(text: string): string[] {
  const tokens = createKey(text.slice(0, MAX_FIELD_LENGTH)).match(TOKEN_PATTERN) ?? [];
  return tokens.slice(0, MAX_TOKEN_COUNT).map((token) => ('"”'.includes(token) ? 'inch' : token));
}

function addFoodFeatures(group: FeatureGroup, dish: ComposedDish): void {
  const foodCounts = { name: 0, description: 0 };
  for (const { food, mention } of flattenParts(dish.parts).filter(isPresent)) {
    if (!mention) {
      if (isRecipe(food)) addFeature(group, 'component', food.id);
      continue;
    }
    const prefix = mention === dish.head ? 'head' : 'printed';
    for (const id of food.lineageIds) addFeature(group, prefix, id);
    const { field } = mention.phrase;
    if (field === 'name' || field === 'description') foodCounts[field]++;
  }
  addFeature(group, 'nameFoods', Math.min(MAX_COUNT_FEATURE, foodCounts.name));
  addFeature(group, 'describedFoods', Math.min(MAX_COUNT_FEATURE, foodCounts.description));
}

function addTermFeatures(group: FeatureGroup, dish: ComposedDish): void {
  for (const { field, words, status, connectors } of dish.parsed.phrases) {
    if (status !== 'stated' || (field !== 'name' && field !== 'section')) continue;
    for (const connector of connectors) addFeature(group, field, connector);
    for (const { senses, food } of words) {
      const termId = senses[0]?.value.id;
      if (termId && (field === 'section' || !food)) addFeature(group, field, termId);
    }
  }
  addFeature(group, 'unknownWords', Math.min(MAX_COUNT_FEATURE, dish.unknownWords.length));
}

function createCommonFeatures(dish: ComposedDish) {
  const group: FeatureGroup = new Map([['bias', 1]]);
  const nameTokens = listTokens(dish.item.name);
  addFoodFeatures(group, dish);
  addTermFeatures(group, dish);
  for (const token of nameTokens) addFeature(group, 'token', token);
  for (const token of listTokens(dish.item.section ?? '')) addFeature(group, 'token', token);
  for (const method of dish.methods) addFeature(group, 'method', method);
  for (const { label } of dish.exclusions) addFeature(group, 'claim', label);
  addFeature(group, 'course', dish.course);
  addFeature(group, 'cuisine', dish.cuisine ?? 'none');
  addFeature(group, 'headKind', `${dish.head?.food.kind}:${dish.head?.phrase.field}`);
  addFeature(group, 'headRole', `${dish.head?.food.kind}:${dish.head?.role}:${dish.course}`);
  return { dish, group, nameTokens };
}

/** Both models read a dish in turn, so the features of the last dish are kept. */
let lastCommonFeatures: ReturnType<typeof createCommonFeatures> | undefined;

function getCommonFeatures(dish: ComposedDish) {
  if (lastCommonFeatures?.dish !== dish) lastCommonFeatures = createCommonFeatures(dish);
  return lastCommonFeatures;
}

export function getAllergenFeatures(
  dish: ComposedDish,
  findings: readonly AllergenFinding[]
): Features {
  const group: FeatureGroup = new Map();
  for (const leaf of dish.leaves) {
    if (leaf.allergens.length > 0 || isPresent(leaf))
      addFeature(group, leaf.level, leaf.ingredient.id);
  }
  for (const finding of findings) {
    addFeature(group, finding.allergen, 'found', 1);
    addFeature(group, finding.allergen, finding.level, 1);
    if (isPresent(finding)) addFeature(group, finding.allergen, 'present', 1);
  }
  return [getCommonFeatures(dish).group, group];
}

/** Adds the word pairs and numbers of a name, which give its portion: "half rack", "6 inch". */
function addPortionFeatures(group: FeatureGroup, tokens: readonly string[]): void {
  group.set('nameLength', Math.log((tokens.length + 1) / 5) / 2);
  addFeature(group, 'first', tokens[0] ?? '');
  tokens.forEach((token, tokenIndex) => {
    const nextToken = tokens[tokenIndex + 1] ?? '';
    group.set(`pair:${token} ${nextToken}`, SPARSE_VALUE);
    const number = Number(token);
    if (number > 0 && number <= MAX_NAME_NUMBER) {
      group.set('number', Math.log(number / 5));
      addFeature(group, 'numberOf', nextToken, Math.log(number / 5));
      addFeature(group, 'hasNumberOf', nextToken);
    }
  });
}

export function getNutritionFeatures(dish: ComposedDish, nutrients: Nutrients): Features {
  const common = getCommonFeatures(dish);
  const group: FeatureGroup = new Map();
  addPortionFeatures(group, common.nameTokens);
  const { pieceCount, weightG, diameterCm } = dish.quantity;
  if (pieceCount) group.set('hasPieceCount', 1).set('pieceCount', Math.log(pieceCount / 4));
  if (weightG) group.set('hasWeight', 1).set('weight', Math.log(weightG / 250));
  if (diameterCm) group.set('hasDiameter', 1).set('diameter', Math.log(diameterCm / 25));

  const logKcal = Math.log((nutrients.kcal + 50) / 500);
  const headKcal = sumNutrients(dish.parts.slice(0, 1)).kcal;
  const headKind = dish.head?.food.kind ?? 'none';
  const headScale =
    dish.parts[0] && dish.head ? getWeightG(dish.parts[0]) / dish.head.food.portionG : 1;
  for (const id of dish.head?.food.lineageIds ?? []) addFeature(group, dish.course, id);
  addFeature(group, 'headScale', headKind, Math.log(headScale + 0.1));
  addFeature(group, 'kcal', headKind, logKcal);
  addFeature(group, 'kcal', dish.course, logKcal);
  addFeature(group, 'kcalBand', Math.round(logKcal * 3));
  group
    .set('additions', dish.isRecognized ? Math.log((nutrients.kcal + 50) / (headKcal + 50)) : 0)
    .set('kcal', logKcal)
    .set('carbs', Math.log((nutrients.carbsG + 10) / 50) / 2)
    .set('protein', Math.log((nutrients.proteinG + 5) / 25) / 2)
    .set('fat', Math.log((nutrients.fatG + 5) / 25) / 2)
    .set('portion', Math.log((nutrients.portionG + 20) / 280) / 2);
  return [common.group, group];
}
