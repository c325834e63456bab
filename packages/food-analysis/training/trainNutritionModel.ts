import { getMidpoint } from '@dishvane/core';

import {
  nutritionRowSchema,
  readRows,
  type NutritionRow,
} from '../../../scripts/evaluation/food/datasets';
import { measureNutrition } from '../../../scripts/evaluation/food/metrics';
import { clampValue } from '../src/collections';
import { composeDish } from '../src/composition/composeDish';
import { getNutritionFeatures } from '../src/model/features';
import {
  CORRECTED_NUTRIENTS,
  estimateNutrition,
  getRecipeNutrients,
} from '../src/nutrition/estimateNutrition';
import { trainHeldOutModels } from './crossValidation';
import { trainNetwork, type TrainingOptions } from './trainNetwork';

/** Log errors beyond this size count linearly (Huber loss), so the fit tends to the median. */
const HUBER_DELTA = 0.15;
/** The share of true values that the calorie range is fitted to contain. */
const TARGET_COVERAGE = 0.68;

const CORRECTION_OPTIONS: TrainingOptions = {
  hiddenUnitCount: 24,
  epochCount: 20,
  learningRate: 0.006,
  weightDecay: 1,
  dropoutRate: 0.05,
  getGradient: (output, target) => clampValue((output - target) / HUBER_DELTA, -1, 1),
};
const MARGIN_OPTIONS: TrainingOptions = {
  hiddenUnitCount: 0,
  epochCount: 10,
  learningRate: 0.002,
  weightDecay: 20,
  dropoutRate: 0,
  getGradient: (output, target) => (output > target ? 1 : 0) - TARGET_COVERAGE,
};

function createExample(row: NutritionRow) {
  const dish = composeDish(row, row.language);
  const recipe = getRecipeNutrients(dish);
  const targets = CORRECTED_NUTRIENTS.map(({ id, offset }) => {
    const amount = row[id];
    return typeof amount === 'number'
      ? Math.log((amount + offset) / (recipe[id] + offset))
      : undefined;
  });
  return {
    restaurant: row.restaurant,
    features: getNutritionFeatures(dish, recipe),
    targets,
    row,
    dish,
  };
}

/** Returns the model trained on every row, and its metrics on held-out restaurants. */
export function trainNutritionModel(dataDirectory: string) {
  const examples = readRows(dataDirectory, 'nutrition', nutritionRowSchema).map(createExample);
  // The margin is fitted to held-out errors, as errors on training rows are too small.
  const marginExamples = trainHeldOutModels(examples, (selected) =>
    trainNetwork(selected, CORRECTION_OPTIONS)
  ).map(({ example, model: correction }) => {
    const margin = { inputWeights: {}, outputWeights: [] };
    const kcal = Math.max(
      1,
      getMidpoint(estimateNutrition({ correction, margin }, example.dish).kcal)
    );
    return { ...example, correction, targets: [Math.abs(example.row.kcal - kcal) / kcal] };
  });
  const results = trainHeldOutModels(marginExamples, (selected) =>
    trainNetwork(selected, MARGIN_OPTIONS)
  ).map(({ example: { row, dish, correction }, model: margin }) => {
    const { kcal, carbsG } = estimateNutrition({ correction, margin }, dish);
    return {
      row,
      dish: { kcalMin: kcal.min, kcalMax: kcal.max, carbsG: Math.round(getMidpoint(carbsG)) },
    };
  });
  const model = {
    correction: trainNetwork(examples, CORRECTION_OPTIONS),
    margin: trainNetwork(marginExamples, MARGIN_OPTIONS),
  };
  return { model, metrics: measureNutrition(results) };
}
