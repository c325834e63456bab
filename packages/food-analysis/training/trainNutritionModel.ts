import { getMidpoint } from '@dishvane/core';

import { calculatePercentile } from '../../../scripts/benchmarks/benchmark';
import {
  nutritionRowSchema,
  readRows,
  type NutritionRow,
} from '../../../scripts/evaluation/food/datasets';
import { measureNutrition } from '../../../scripts/evaluation/food/metrics';
import { predictOutputs } from '../src/model/linearModel';
import { clampValue } from '../src/collections';
import { composeDish } from '../src/composition/composeDish';
import { getNutritionFeatures } from '../src/model/features';
import {
  CORRECTED_NUTRIENTS,
  estimateNutrition,
  getRecipeNutrients,
} from '../src/nutrition/estimateNutrition';
import { trainHeldOutModels } from './crossValidation';
import { trainLinearModel, type TrainingOptions } from './trainLinearModel';

/** Log errors beyond this size count linearly (Huber loss), so the fit tends to the median. */
const HUBER_DELTA = 0.15;
/** The error model predicts this quantile of the relative error. */
const ERROR_QUANTILE = 0.65;

const CORRECTION_OPTIONS: TrainingOptions = {
  learningRate: 0.005,
  weightDecay: 4,
  getGradient: (output, target) => clampValue((output - target) / HUBER_DELTA, -1, 1),
};
const ERROR_OPTIONS: TrainingOptions = {
  learningRate: 0.002,
  weightDecay: 20,
  getGradient: (output, target) => (output > target ? 1 : 0) - ERROR_QUANTILE,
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

type NutritionExample = ReturnType<typeof createExample>;

/** The correction applies only to English menus, so only they train it. */
function trainCorrection(examples: NutritionExample[]) {
  return trainLinearModel(
    examples.filter(({ row }) => row.language === 'en'),
    CORRECTION_OPTIONS
  );
}

function trainErrorModel(examples: NutritionExample[]) {
  const error = trainLinearModel(examples, ERROR_OPTIONS);
  const predictedErrors = examples.flatMap(({ features }) => predictOutputs(error, features));
  return { error, medianError: calculatePercentile(predictedErrors, 0.5) };
}

/** Returns the model trained on every row, and its metrics on held-out restaurants. */
export function trainNutritionModel(dataDirectory: string) {
  const examples = readRows(dataDirectory, 'nutrition', nutritionRowSchema).map(createExample);
  // The error model is fitted to held-out errors, as errors on training rows are too small.
  const errorExamples = trainHeldOutModels(examples, trainCorrection).map(
    ({ example, model: correction }) => {
      const nutrition = estimateNutrition({ correction, error: {}, medianError: 1 }, example.dish);
      const kcal = Math.max(1, getMidpoint(nutrition.kcal));
      return { ...example, correction, targets: [Math.abs(example.row.kcal - kcal) / kcal] };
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
