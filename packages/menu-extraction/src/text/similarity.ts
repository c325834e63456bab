import { distance } from 'fastest-levenshtein';

/** Returns 1 for equal strings and 0 for strings with nothing in common. */
export function getEditSimilarity(first: string, second: string): number {
  return 1 - distance(first, second) / Math.max(1, first.length, second.length);
}
