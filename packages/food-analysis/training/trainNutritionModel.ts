import { clampValue, getMidpoint } from '@dishvane/core';

import { calculatePercentile } from '../../../scripts/benchmarks/benchmark';
import {
  nutritionRowSchema,
  readRows,
  type NutritionRow,
} from '../../../scripts/evaluation/food/datasets';
import { measureNutrition } from '../../../scripts/evaluation/food/metrics';
import { composeDish } from '../src/composition/composeDish';
import { getNutritionFeatures } from '../src/model/features';
import { computeSigmoid, predictOutputs } from '../src/model/network';
import {
  CORRECTED_NUTRIENTS,
  correctNutrients,
  estimateNutrition,
  getRecipeNutrients,
  MARGINS,
} from '../src/nutrition/estimateNutrition';
import { trainHeldOutModels } from './crossValidation';
import { computeLogisticGradient, trainNetwork, type TrainingOptions } from './trainNetwork';

/** Log errors beyond this size count linearly (Huber loss), so the fit tends to the median. */
const HUBER_DELTA = 0.15;
/** The share of training rows whose range is no wider than usual; it must exceed a half. */
const USUAL_RANGE_SHARE = 0.54;

const CORRECTION_OPTIONS: TrainingOptions = {
  hiddenCount: 48,
  epochCount: 40,
  learningRate: 0.01,
  weightDecay: 0.5,
  dropout: { input: 0.35, hidden: 0.2 },
  getGradient: (output, target) => clampValue((output - target) / HUBER_DELTA, -1, 1),
};
const ERROR_OPTIONS: TrainingOptions = {
  hiddenCount: 8,
  epochCount: 10,
  learningRate: 0.01,
  weightDecay: 1,
  dropout: { input: 0.2, hidden: 0 },
  getGradient: computeLogisticGradient,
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
    recipe,
  };
}

type NutritionExample = ReturnType<typeof createExample>;

/** The correction applies only to English menus, so only they train it. */
function trainCorrection(examples: NutritionExample[]) {
  return trainNetwork(
    examples.filter(({ row }) => row.language === 'en'),
    CORRECTION_OPTIONS
  );
}

function trainErrorModel(examples: NutritionExample[]) {
  const error = trainNetwork(examples, ERROR_OPTIONS);
  const logits = examples.flatMap(({ features }) => predictOutputs(error, features));
  const wideningThreshold = computeSigmoid(calculatePercentile(logits, USUAL_RANGE_SHARE));
  return { error, wideningThreshold };
}

/** Returns the model trained on every row, and its metrics on held-out restaurants. */
export function trainNutritionModel(dataDirectory: string) {
  const examples = readRows(dataDirectory, 'nutrition', nutritionRowSchema).map(createExample);
  // The error model is fitted to held-out errors, as errors on training rows are too small.
  const errorExamples = trainHeldOutModels(examples, trainCorrection).map(
    ({ example, model: correction }) => {
      const { row, dish, recipe, features } = example;
      const { kcal } = correctNutrients(correction, dish, recipe, features);
      const isMiss = Math.abs(row.kcal - kcal) > kcal * MARGINS.usual;
      return { ...example, correction, targets: [Number(isMiss)] };
    }
  );
  const results = trainHeldOutModels(errorExamples, trainErrorModel).map(
    ({ example: { row, dish, correction }, model }) => {
      const { kcal, carbsG } = estimateNutrition({ correction, ...model }, dish);
      return {
        row,
        dish: { kcalMin: kcal.min, kcalMax: kcal.max, carbsG: Math.round(getMidpoint(carbsG)) },
      };
    }
  );
  const model = { correction: trainCorrection(examples), ...trainErrorModel(errorExamples) };
  return { model, metrics: measureNutrition(results) };
}
