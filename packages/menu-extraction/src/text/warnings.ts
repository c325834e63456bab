import { foldText } from '@dishvane/core';
import { findAllergensInText, getFoodTextFeatures } from '@dishvane/food-analysis';

import { hasCue } from './cues';

const MIN_LIST_FOOD_COVERAGE = 0.7;

/** Removes the label from "Allergens: peanuts, soy" and "Allergy advice: we fry in peanut oil". */
export function removeWarningLabel(text: string): string {
  const [, label = '', sentence = ''] = /^([^:]{1,30}): ?(.*)$/.exec(text) ?? [];
  const isLabelled =
    hasCue(foldText(label), 'warning') &&
    (hasCue(foldText(sentence), 'contents') ||
      getFoodTextFeatures(sentence).foodCoverage >= MIN_LIST_FOOD_COVERAGE);
  return isLabelled ? sentence : text;
}

/** Returns whether `text` warns without saying which dishes it means: "Some dishes contain nuts". */
export function isGeneralWarning(text: string): boolean {
  const foldedText = foldText(removeWarningLabel(text));
  return (
    hasCue(foldedText, 'warning') ||
    (hasCue(foldedText, 'someDishes') && findAllergensInText(text).length > 0)
  );
}
