import { isKnownWord } from '@dishvane/food-analysis';

/** Returns whether every word of `text` is in the food vocabulary. */
export function isKnownText(text: string): boolean {
  return (text.match(/\p{L}[\p{L}\p{N}]*/gu) ?? []).every(isKnownWord);
}
