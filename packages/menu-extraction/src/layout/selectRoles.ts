import { findMinimum } from '../collections';
import { isLegendText } from '../text/legend';
import { getGapEm } from './features/relations';
import { getRoleProbability, type Role, type RoleProbabilities, ROLES } from './roles';
import { getRowPrice, type Segment } from './segments';

const MIN_NAME_PROBABILITY = 0.42;

/** Returns whether `segment` completes a word that is hyphenated at the end of the line above. */
export function completesHyphenatedWord(segment: Segment): boolean {
  const { above } = segment;
  return (
    above !== undefined &&
    above.prices.length === 0 &&
    /\p{L}{2}[-\u00ad‐]$/u.test(above.text.slice(-3)) &&
    segment.profile.startsLowerCase &&
    getGapEm(segment, above) < 2
  );
}

/** Returns whether the wording of `segment` shows that it addresses the whole menu. */
export function isMenuNote(segment: Segment): boolean {
  const { profile, text } = segment;
  if (getRowPrice(segment)?.prices[0]?.hasSeparator) return false;
  const listsOwnAllergens =
    /^\W?al+erg\w+ ?:/.test(profile.foldedText) && profile.legendEntryCount === 0;
  return (
    (profile.legendEntryCount > 0 && isLegendText(text)) ||
    (profile.hasWarning && !listsOwnAllergens)
  );
}

/** Returns the most probable role of `segment`, unless its wording settles the role. */
export function selectRole(segment: Segment, probabilities: RoleProbabilities): Role {
  if (segment.profile.letterCount < 2 || isMenuNote(segment)) return 'other';
  if (completesHyphenatedWord(segment)) return 'continuation';
  if (getRoleProbability(probabilities, segment, 'name') >= MIN_NAME_PROBABILITY) return 'name';
  return findMinimum(ROLES, (role) => -getRoleProbability(probabilities, segment, role)) ?? 'other';
}
