import { LANGUAGE_CODES, type LanguageCode } from '@dishvane/core';

import { calculateMean, calculateSum, findMinimum } from '../collections';
import { getGapEm } from './features/relations';
import type { Role } from './roles';
import { getOwnPrice, type Segment } from './segments';

const MIN_ALTERNATE_COUNT = 3;
const MIN_LANGUAGE_SHARE = 0.5;
/** Leaves room for a line of allergen codes between a name and its translation. */
const MAX_GAP_EM = 2.5;

const getVotes = ({ profile }: Segment, language: LanguageCode) =>
  profile.food.languageVotes[language] ?? 0;

/** Returns a function that gives the role which a segment's language has on this page, if any. */
function createLanguageClassifier(names: Segment[], alternates: Segment[]) {
  const findLanguage = (segments: Segment[], excluded?: LanguageCode) =>
    findMinimum(
      LANGUAGE_CODES.filter((language) => language !== excluded),
      (language) => -calculateSum(segments, (segment) => getVotes(segment, language))
    ) ?? 'en';
  const alternateLanguage = findLanguage(alternates);
  const nameLanguage = findLanguage(names, alternateLanguage);
  return (segment: Segment): Role | undefined => {
    const margin = getVotes(segment, nameLanguage) - getVotes(segment, alternateLanguage);
    if (margin === 0) return undefined;
    return margin > 0 ? 'name' : 'alternate';
  };
}

/** Returns the lines of the name that ends directly above `segment`, from the first. */
function findPrecedingNameLines(segment: Segment, roles: readonly Role[]): Segment[] {
  const { above } = segment;
  if (!above || segment.priceAbove || getGapEm(segment, above) > MAX_GAP_EM) return [];
  return roles[above.index] === 'continuation'
    ? [...findPrecedingNameLines(above, roles), above]
    : [above];
}

/**
 * On a page that prints translations below its names, finds the translations that have the role
 * `name` and would take their dish's description with them. Returns each with that dish's name.
 */
export function findTranslatedNames(
  segments: readonly Segment[],
  roles: readonly Role[]
): { name: Segment; translation: Segment }[] {
  const names = segments.filter(({ index }) => roles[index] === 'name');
  const alternates = segments.filter(({ index }) => roles[index] === 'alternate');
  if (alternates.length < MIN_ALTERNATE_COUNT) return [];
  const getLanguageRole = createLanguageClassifier(names, alternates);
  const namesAbove = alternates.flatMap(({ above }) =>
    above && names.includes(above) ? [above] : []
  );
  if (
    namesAbove.length < MIN_ALTERNATE_COUNT ||
    calculateMean(namesAbove, (name) => getLanguageRole(name) === 'name') < MIN_LANGUAGE_SHARE
  )
    return [];
  return names.flatMap((translation) => {
    const nameLines = findPrecedingNameLines(translation, roles);
    const [name] = nameLines;
    if (!name || getLanguageRole(name) !== 'name' || getLanguageRole(translation) === 'name')
      return [];
    const { below } = translation;
    const hasOwnTranslation =
      below && !translation.priceBelow && roles[below.index] === 'alternate';
    const areRolesSwapped =
      roles[name.index] === 'alternate' &&
      [name.above, translation].every((line) => line && getLanguageRole(line) === 'alternate');
    const startsItem = roles[name.index] === 'name' || areRolesSwapped;
    const hasTwoPrices = getOwnPrice(translation) && nameLines.some(getOwnPrice);
    return startsItem && !hasOwnTranslation && !hasTwoPrices ? [{ name, translation }] : [];
  });
}
