import type { LanguageCode } from '@dishvane/core';

import { ALL_LANGUAGES, type WordForm } from './inflection';
import { getWordFormFinder, getWordResolver, type WordPart } from './resolveWord';
import type { TermIndex } from './termIndex';
import type { Token } from './tokenize';

/** A token, or one part of a compound, with the vocabulary words that it can stand for. */
export type Unit = Token & WordPart & { isCompoundPart: boolean };

/** A shorter term arises by chance when two fragments are joined. */
const MIN_SPLIT_TERM_LENGTH = 6;
const AND_KEYS = ['and', 'und', 'et', 'y', 'e', 'en'];
const SYMBOL_KEYS = new Map([
  ['&', AND_KEYS],
  ['n', ['and']],
]);

/** Returns whether the word forms a term with its neighbours, so that it must not be split. */
function isInsideTerm(
  index: TermIndex,
  tokens: readonly Token[],
  tokenIndex: number,
  forms: WordForm[]
): boolean {
  const getKey = (offset: number) => tokens[tokenIndex + offset]?.key ?? ' ';
  return forms.some(({ key }) =>
    ['', getKey(-1), getKey(-2) + getKey(-1)].some((before) =>
      ['', getKey(1), getKey(1) + getKey(2)].some(
        (after) => before + after !== '' && index.senses.has(before + key + after)
      )
    )
  );
}

/** Returns whether the token is one half of a word that a hyphen or space splits: "тар-тар". */
function isWordFragment(index: TermIndex, tokens: readonly Token[], tokenIndex: number): boolean {
  return [tokenIndex - 1, tokenIndex].some((firstIndex) => {
    const [first, second] = [tokens[firstIndex], tokens[firstIndex + 1]];
    if (first?.kind !== 'word' || second?.kind !== 'word') return false;
    const key = first.key + second.key;
    return key.length >= MIN_SPLIT_TERM_LENGTH && index.senses.has(key);
  });
}

function createLiteralPart({ kind, key }: Token): WordPart {
  const keys = SYMBOL_KEYS.get(key) ?? (kind === 'punctuation' ? [] : [key]);
  const forms = keys.map((key) => ({ key, languageMask: ALL_LANGUAGES, isInflected: false }));
  return { key, forms, isApproximate: false };
}

export function createUnits(
  index: TermIndex,
  tokens: readonly Token[],
  language: LanguageCode
): Unit[] {
  const getParts = getWordResolver(index)(language);
  const resolveWord = (token: Token, tokenIndex: number): WordPart[] => {
    const { key } = token;
    if (!index.vocabulary.has(key) && isWordFragment(index, tokens, tokenIndex)) {
      const part = createLiteralPart(token);
      return [{ ...part, forms: [...part.forms, ...getWordFormFinder(index)(key)] }];
    }
    const parts = getParts(key);
    const forms = parts[0]?.key === key ? [] : getWordFormFinder(index)(key);
    return isInsideTerm(index, tokens, tokenIndex, forms)
      ? [{ key, forms, isApproximate: false }]
      : parts;
  };
  const units: Unit[] = [];
  tokens.forEach((token, tokenIndex) => {
    const { kind, start, end } = token;
    const isWord = kind === 'word' && !SYMBOL_KEYS.has(token.key);
    const parts = isWord ? resolveWord(token, tokenIndex) : [createLiteralPart(token)];
    for (const { key, forms, isApproximate } of parts)
      units.push({ kind, key, start, end, forms, isApproximate, isCompoundPart: parts.length > 1 });
  });
  return units;
}
