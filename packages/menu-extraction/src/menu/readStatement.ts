import { foldText } from '@dishvane/core';
import { findAllergensInText, getFoodTextFeatures } from '@dishvane/food-analysis';

import { hasCue, startsWithCue } from '../text/cues';
import { isOfferedClaim, readDietClaim } from '../text/dietClaim';
import { addsAllergen, impliesMeatOrFish } from '../text/impliedAllergens';
import type { DraftNote } from './menuDraft';

const SEVERAL_WORDS_PATTERN = / |\p{Lo}{8}/u;
const LOWER_CASE_WORD_PATTERN = / \p{Ll}/u;

/** Removes "Breakfast" from "Breakfast served until 11 with toast", since it is also a dish. */
function removeOpeningHours(text: string): string {
  if (!hasCue(foldText(text), 'hours')) return text;
  const words = text.split(' ');
  const verbIndex = words.findIndex((word) => hasCue(foldText(word), 'serving'));
  return verbIndex < 0 ? '' : words.slice(verbIndex).join(' ');
}

/** Returns whether `text` has a food that diners exclude, beyond what `heading` already says. */
function addsExcludedFood(text: string, heading: string): boolean {
  return addsAllergen(text, heading) || (impliesMeatOrFish(text) && !impliesMeatOrFish(heading));
}

function isStatement({ text, section, isIntroduction }: DraftNote): boolean {
  const foldedText = foldText(text);
  const { dishTermCount, ingredientTermCount, foodCoverage } = getFoodTextFeatures(text);
  if (dishTermCount + ingredientTermCount === 0 || startsWithCue(foldedText, 'addOn')) return false;
  const isUniversal = hasCue(foldedText, 'universal');
  const hasServingForm =
    section === null
      ? startsWithCue(foldedText, 'serving') || (isUniversal && hasCue(foldedText, 'serving'))
      : hasCue(foldedText, 'serving') ||
        startsWithCue(foldedText, 'connector') ||
        (foodCoverage > 0.5 && /[,、，]/.test(text));
  if (hasServingForm && !hasCue(foldedText, 'addOn')) return true;
  const hasClearScope = section !== null || startsWithCue(foldedText, 'universal');
  // Bare foods are more often links, or the name of an item that was missed.
  const isProse =
    hasCue(foldedText, 'connector') ||
    (isIntroduction ? SEVERAL_WORDS_PATTERN : LOWER_CASE_WORD_PATTERN).test(text);
  return hasClearScope && isProse && !isOfferedClaim(text) && addsExcludedFood(text, section ?? '');
}

/** Returns what the one-sentence `note` says of the ingredients of the dishes in its scope. */
export function readStatement(note: DraftNote, isWarning: boolean): string | undefined {
  const isAboutSection = note.isIntroduction === true && note.section !== null;
  if (isWarning) {
    // Unlike "Our kitchen handles nuts", "Allergens: peanuts" below a heading is about its dishes.
    const isSpecific =
      !hasCue(foldText(note.text), 'venue') && findAllergensInText(note.text).length > 0;
    return isAboutSection && isSpecific && !isOfferedClaim(note.text) ? note.text : undefined;
  }
  if (isAboutSection && readDietClaim(note.text)) return note.text;
  const text = removeOpeningHours(note.text);
  return isStatement({ ...note, text }) ? text : undefined;
}
