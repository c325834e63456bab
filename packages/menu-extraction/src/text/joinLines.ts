import { foldText } from '@dishvane/core';
import { findAllergensInText, getFoodTextFeatures } from '@dishvane/food-analysis';

import { hasOnlyCues } from './cues';

const UNSPACED_LETTER_PATTERN = /[\u0e00-\u0e7f\u3001-\u30ff\u3400-\u9fff]/;
const MAX_WORD_LENGTH = 40;

/** Returns whether the hyphen between `head` and `tail` only marks a line break inside one word. */
function isSoftHyphen(head: string, tail: string): boolean {
  if (/\p{Ll}$/u.test(head) && /^\p{Lu}/u.test(tail)) return false;
  // "pea-nut" and "egg-plant" would report the wrong allergens.
  if (findAllergensInText(head + tail).join() !== findAllergensInText(`${head}-${tail}`).join()) {
    return getFoodTextFeatures(head + tail).foodCoverage > 0;
  }
  const isCompound = [head, tail].every(
    (word) => word.length > 4 && getFoodTextFeatures(word).languageVotes.en
  );
  return (
    !hasOnlyCues(foldText(tail), 'hyphenatedTail') &&
    !(isCompound && !getFoodTextFeatures(head + tail).languageVotes.en)
  );
}

/** Joins the printed lines of one phrase, undoing hyphenation at the line breaks. */
export function joinLines(lines: readonly string[]): string {
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .reduce((text, line) => {
      if (text === '') return line;
      const head = /(\p{L}+)[-\u00ad‐]$/u.exec(text.slice(-MAX_WORD_LENGTH))?.[1];
      const tail = /^\p{L}+/u.exec(line)?.[0];
      // "Zwiebel- oder Pfeffersoße" keeps its hyphen and its space.
      if (head && tail && !/^(?:und|oder|and|or|of)$/.test(tail)) {
        return (isSoftHyphen(head, tail) ? text.slice(0, -1) : text) + line;
      }
      const isUnspaced =
        UNSPACED_LETTER_PATTERN.test(text.slice(-1)) &&
        UNSPACED_LETTER_PATTERN.test(line.charAt(0));
      return text + (isUnspaced ? '' : ' ') + line;
    }, '');
}
