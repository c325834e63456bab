import { LANGUAGE_NAMES } from '@dishvane/core';

import { getFood } from '../knowledge/foods';
import type { Word } from '../parsing/words';

/** Plurals that stay plural before another noun. */
const INVARIANT_PLURAL_PATTERN = /(?:ss|us|is|as|fries|chips|greens|nachos|grits)$/i;

const MAX_ACRONYM_LENGTH = 3;

export function singularizeNoun(name: string): string {
  if (INVARIANT_PLURAL_PATTERN.test(name)) return name;
  return name
    .replace(/(?<=[rv])ies$/, 'y')
    .replace(/leaves$/, 'leaf')
    .replace(/(?<=o|ch|sh|li)es$|s$/, '');
}

/** Returns the English for `word`. A word that is not understood stays as printed. */
export function getGloss(word: Word): string {
  const sense = word.senses[0];
  if (word.food) {
    const isMixture = word.food.id === `mixed_${sense?.value.id}`;
    const { name } = (isMixture ? getFood(sense?.value.id ?? '') : undefined) ?? word.food;
    // On a Korean menu, a "Korean stew" is a stew.
    const isNative =
      word.food.kind === 'dish' && (word.kind === 'character' || sense?.language === 'vi');
    return sense && isNative ? name.replace(`${LANGUAGE_NAMES[sense.language]} `, '') : name;
  }
  const record = word.claim ?? word.modifier ?? word.allergenWord;
  const isAllCapitals =
    word.text.length > MAX_ACRONYM_LENGTH && word.text === word.text.toUpperCase();
  const printedText = isAllCapitals ? word.text.toLowerCase() : word.text;
  return record?.names.en?.[0] ?? (word.isCompoundPart ? word.key : printedText);
}
