import { ALLERGEN_IDS, isPresent } from '@dishvane/core';

import {
  allergenRowSchema,
  readRows,
  type AllergenRow,
} from '../../../scripts/evaluation/food/datasets';
import { measureAllergens } from '../../../scripts/evaluation/food/metrics';
import { composeDish } from '../src/composition/composeDish';
import { findKnownAllergens } from '../src/findings/allergenFindings';
import { addLikelyAllergens } from '../src/model/allergenModel';
import { getAllergenFeatures } from '../src/model/features';
import { trainHeldOutModels } from './crossValidation';
import { computeLogisticGradient, trainNetwork, type TrainingOptions } from './trainNetwork';

/** A row with more allergens is a blanket warning, not a recipe. */
const MAX_DECLARED_ALLERGEN_COUNT = 9;

const OPTIONS: TrainingOptions = {
  hiddenCount: 64,
  epochCount: 24,
  learningRate: 0.03,
  weightDecay: 0.25,
  dropout: { input: 0.5, hidden: 0.5 },
  hasRestaurantInput: true,
  getGradient: computeLogisticGradient,
};

function createExample(row: AllergenRow) {
  const dish = composeDish(row, row.language);
  const findings = findKnownAllergens(dish);
  const targets = ALLERGEN_IDS.map((allergen) =>
    row.assessedAllergens.includes(allergen) && row.allergens.length <= MAX_DECLARED_ALLERGEN_COUNT
      ? Number(row.allergens.includes(allergen))
      : undefined
  );
  return {
    restaurant: row.restaurant,
    features: getAllergenFeatures(dish, findings),
    targets,
    row,
    dish,
    findings,
  };
}

/** Returns the model trained on every row, and its metrics on held-out rows of allergens.jsonl. */
export function trainAllergenModel(dataDirectory: string) {
  const measuredRows = new Set(readRows(dataDirectory, 'allergens', allergenRowSchema));
  const examples = [
    ...measuredRows,
    ...readRows(dataDirectory, 'allergens_extra', allergenRowSchema),
  ].map(createExample);
  const results = trainHeldOutModels(examples, (selected) => trainNetwork(selected, OPTIONS))
    .filter(({ example }) => measuredRows.has(example.row))
    .map(({ example: { row, dish, findings }, model }) => {
      const allFindings = addLikelyAllergens(model, dish, findings);
      const listAllergens = (expectedPresence: boolean) =>
        allFindings
          .filter((finding) => isPresent(finding) === expectedPresence)
          .map(({ allergen }) => allergen);
      const { isRecognized } = dish;
      return {
        row,
        dish: {
          isRecognized,
          allergens: listAllergens(true),
          possibleAllergens: listAllergens(false),
        },
      };
    });
  return { model: trainNetwork(examples, OPTIONS), metrics: measureAllergens(results) };
}
