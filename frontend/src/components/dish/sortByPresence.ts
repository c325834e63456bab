import { isPresent, type FindingLevel } from '@dishvane/core';

/** Returns the stated and typical `findings` before the possible ones, in a stable order. */
export function sortByPresence<Finding extends { level: FindingLevel }>(
  findings: Finding[]
): Finding[] {
  return [...findings].sort((left, right) => Number(isPresent(right)) - Number(isPresent(left)));
}
