import { foldText } from '@dishvane/core';

import { hasCue, startsWithCue } from '../text/cues';
import { isLegendText } from '../text/legend';
import { getRowPrice, type Segment } from './segments';

function isLegendRow(segment: Segment | undefined): boolean {
  if (!segment || getRowPrice(segment)) return false;
  const meaning = /^\(?\w{1,2}[ .):=–-]+(.{2,40})$/.exec(segment.line.text)?.[1];
  return (
    meaning !== undefined &&
    startsWithCue(foldText(meaning), 'allergenName') &&
    segment.profile.food.dishTermCount === 0
  );
}

/** Returns whether `segment` holds a legend, or one row of a legend that is set as a list. */
export function isLegendLine(segment: Segment): boolean {
  const { profile, text, above, below } = segment;
  return (
    (profile.legendEntryCount > 0 && isLegendText(text)) ||
    (isLegendRow(segment) && [above, below].some(isLegendRow))
  );
}

/** Returns whether `segment` starts like "All dishes are cooked in", unlike "All beef patty". */
export function isStatementLine({ profile }: Segment): boolean {
  if (
    !profile.hasUniversal ||
    profile.startsLowerCase ||
    !startsWithCue(profile.foldedText, 'universal')
  )
    return false;
  const [firstWord = '', secondWord = '', thirdWord = ''] = profile.foldedText
    .replace(/ (?:our|the|les|nos|los|las|os|i) /, ' ')
    .split(' ');
  const isVerb = (word: string) => hasCue(word, 'serving') || word === 'is' || word === 'may';
  return (
    firstWord !== 'each' &&
    (hasCue(secondWord, 'anyDish') ||
      isVerb(secondWord) ||
      (secondWord.endsWith('s') && isVerb(thirdWord)))
  );
}

/** Returns whether `segment` warns of allergens in general, unlike "Allergens: milk" under a dish. */
export function isWarningLine({ profile }: Segment): boolean {
  return profile.hasWarning && !/^\W?al+erg\w+ ?:/.test(profile.foldedText);
}
