import { foldText } from '@dishvane/core';

/** Folds `text` and drops its punctuation, so that "joes" and "Joe’s" both find "Joe's". */
export function createSearchText(text: string): string {
  return foldText(text.replace(/['‘’ʼ´`.\p{Cf}]/gu, '').replace(/\p{P}/gu, ' '));
}
