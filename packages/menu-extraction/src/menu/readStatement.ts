import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { type Cue, hasAnyCue, hasCue, startsWithCue } from '../text/cues';
import { mentionsClaim, readDietClaim } from '../text/dietClaim';
import { listExcludedFoods } from '../text/impliedAllergens';
import { isGeneralWarning, removeWarningLabel } from '../text/warnings';
import type { DraftNote } from './menuDraft';

const SEVERAL_WORDS_PATTERN = / |\p{Lo}{8}/u;
const LOWER_CASE_WORD_PATTERN = / \p{Ll}/u;
const UNSUITABILITY_PATTERN = /^(?:not |un)suitable for/i;
const INVITATION_CUES: Cue[] = ['offer', 'choice', 'prose'];

/** Removes "Breakfast" from "Breakfast served until 11 with toast", since it is also a dish. */
function removeOpeningHours(text: string): string {
  if (!hasCue(foldText(text), 'hours')) return text;
  const words = text.split(' ');
  const verbIndex = words.findIndex((word) => hasCue(foldText(word), 'serving'));
  return verbIndex < 0 ? '' : words.slice(verbIndex).join(' ');
}

/** Matches "All served with rice", and in a section "with rice" or a list of foods. */
function hasServingForm({ text, section }: DraftNote): boolean {
  const foldedText = foldText(text);
  if (hasCue(foldedText, 'addOn')) return false;
  const hasVerb = hasCue(foldedText, 'serving');
  if (section === null)
    return startsWithCue(foldedText, 'serving') || (hasVerb && hasCue(foldedText, 'universal'));
  return (
    hasVerb ||
    startsWithCue(foldedText, 'connector') ||
    (getFoodTextFeatures(text).foodCoverage > 0.5 && /[,、，]/.test(text))
  );
}

/** Matches any wording that adds an allergen or a meat to the heading: "Tossed in sesame oil". */
function addsExcludedFood({ text, section, isIntroduction }: DraftNote): boolean {
  const foldedText = foldText(text);
  if (section === null && !startsWithCue(foldedText, 'universal')) return false;
  // "Try it with vegan cheese" is an offer.
  if (mentionsClaim(text) && hasAnyCue(foldedText, INVITATION_CUES)) return false;
  // Bare foods are more often links, or the name of an item that was missed.
  const isProse =
    hasCue(foldedText, 'connector') ||
    (isIntroduction ? SEVERAL_WORDS_PATTERN : LOWER_CASE_WORD_PATTERN).test(text);
  if (!isProse) return false;
  const headingFoods = listExcludedFoods(section ?? '');
  return listExcludedFoods(text).some((food) => !headingFoods.includes(food));
}

/** Returns what the one-sentence `note` says of the ingredients of the dishes in its scope. */
export function readStatement(note: DraftNote): string | undefined {
  if (hasCue(foldText(note.text), 'traces')) return note.section === null ? undefined : note.text;
  const sentence = removeWarningLabel(note.text);
  const introducesSection = note.isIntroduction === true && note.section !== null;
  if (isGeneralWarning(sentence))
    return introducesSection && UNSUITABILITY_PATTERN.test(sentence) ? sentence : undefined;
  // "All vegan" adds the nuts and soy of substitutes.
  if (introducesSection && (sentence !== note.text || readDietClaim(sentence))) return sentence;

  const statement = { ...note, text: removeOpeningHours(sentence) };
  const { dishTermCount, ingredientTermCount } = getFoodTextFeatures(statement.text);
  const isStatement =
    dishTermCount + ingredientTermCount > 0 &&
    !startsWithCue(foldText(statement.text), 'addOn') &&
    (hasServingForm(statement) || addsExcludedFood(statement));
  return isStatement ? statement.text : undefined;
}
