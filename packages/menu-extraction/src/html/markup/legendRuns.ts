import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { calculateMean } from '../../collections';
import { parseLegendEntries } from '../../text/legend';
import { Spacing, type TextRun } from './textRuns';

const MIN_ENTRY_COUNT = 3;
const CODE_PATTERN = /^\(?([A-Za-z]{1,2}\d?|\d{1,2})[ ).:=–-]*$/;

/** Returns the pairs of a code and its meaning that start at `startIndex`. */
function readEntries(runs: readonly TextRun[], startIndex: number): TextRun[] {
  const [first, second, third] = runs.slice(startIndex, startIndex + 3);
  // A meaning that comes first is closer to its code than a title is to the first code.
  const codeOffset = Number(
    !CODE_PATTERN.test(first?.text ?? '') && (second?.cohesion ?? 0) > (third?.cohesion ?? 0)
  );
  const entries: TextRun[] = [];
  for (let index = startIndex; ; index += 2) {
    const code = CODE_PATTERN.exec(runs[index + codeOffset]?.text ?? '')?.[1];
    const meaning = runs[index + 1 - codeOffset];
    if (!code || !meaning || meaning.isIcon || !/\p{L}{2}/u.test(meaning.text)) return entries;
    entries.push({
      ...meaning,
      text: `${code} = ${meaning.text.replace(/^[ :=–-]+/, '')}`,
      cohesion: Spacing.lineBreak,
    });
  }
}

function isCategoryEntry({ text }: TextRun): boolean {
  return (
    Boolean(parseLegendEntries(text.slice(0, 100))[0]?.isCategory) &&
    getFoodTextFeatures(text).dishTermCount === 0
  );
}

/** Separates the legends whose codes and meanings are separate elements, as in a table. */
export function separateLegends(runs: readonly TextRun[]): {
  contentRuns: TextRun[];
  legendRuns: TextRun[];
} {
  const contentParts: TextRun[][] = [];
  const legends: TextRun[][] = [];
  for (let index = 0; index < runs.length;) {
    const entries = readEntries(runs, index);
    const endIndex = index + Math.max(1, 2 * entries.length);
    if (entries.length >= MIN_ENTRY_COUNT && calculateMean(entries, isCategoryEntry) >= 0.4)
      legends.push(entries);
    else contentParts.push(runs.slice(index, endIndex));
    index = endIndex;
  }
  return { contentRuns: contentParts.flat(), legendRuns: legends.flat() };
}
