import { foldText } from '@dishvane/core';

import { type Cue, hasAnyCue, hasCue, hasOnlyCues, removeCues } from './cues';

export type DietClaim = 'vegan' | 'vegetarian' | 'gluten-free';

const CLAIM_CUES: [DietClaim, Cue][] = [
  ['vegan', 'vegan'],
  ['vegetarian', 'vegetarian'],
  ['gluten-free', 'glutenFree'],
];
const VARIANT_CUES: Cue[] = ['freeFrom', ...CLAIM_CUES.map(([, cue]) => cue)];
const LIMITING_CUES: Cue[] = ['offer', 'diet', ...VARIANT_CUES];
/** A footnote, a question or a share, as in "90% vegan". */
const RESERVATION_PATTERN = /[*†?\d]/;

export function findDietClaim(text: string): DietClaim | undefined {
  return CLAIM_CUES.find(([, cue]) => hasCue(foldText(text), cue))?.[0];
}

/** Returns the claim of a `text` that says nothing else: "Vegan menu", "All our food is vegan". */
export function readDietClaim(text: string): DietClaim | undefined {
  const foldedText = foldText(text);
  const remainder = removeCues(foldedText, 'claimScope');
  if (remainder === foldedText || RESERVATION_PATTERN.test(remainder)) return undefined;
  return CLAIM_CUES.find(
    ([, cue]) => hasCue(remainder, cue) && hasOnlyCues(removeCues(remainder, cue), 'claimSubject')
  )?.[0];
}

/**
 * Returns whether a page may have dishes outside `claim`: one of `headerTexts` reads like "available
 * on request", or one of `headings` like "Kids' menu" or "Vegetarian".
 */
export function isLimitedClaim(
  claim: DietClaim,
  headerTexts: readonly string[],
  headings: readonly string[]
): boolean {
  return (
    headings.some((text) => hasCue(foldText(text), 'menu')) ||
    [...headerTexts.filter((text) => readDietClaim(text) !== claim), ...headings].some((text) =>
      hasAnyCue(foldText(text), LIMITING_CUES)
    )
  );
}

/** Returns whether `text` names a vegan, vegetarian or free-from version of something. */
export function mentionsClaim(text: string): boolean {
  return hasAnyCue(foldText(text), VARIANT_CUES);
}
