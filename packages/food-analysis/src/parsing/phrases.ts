import type { LanguageCode } from '@dishvane/core';

import { hasRole } from '../knowledge/foods';
import type { OperatorId } from '../lexicon/schema';
import { createClaimExclusion, type Exclusion } from './exclusions';
import type { Word, WordList } from './words';

export type Field = 'name' | 'alternateName' | 'description' | 'section' | 'statement';

/** `continuation` joins the words after a negated food to those before the negation. */
export type Connector =
  OperatorId | 'sentence' | 'comma' | 'slash' | 'plus' | 'bracket' | 'continuation';

/**
 * What a phrase says of its foods. `offered`: they come only on request. `uncertain`: the wording
 * leaves it open. `trace`: "may contain". `alternative`: a choice that the analysis did not take.
 */
type PhraseStatus = 'stated' | 'negated' | 'offered' | 'uncertain' | 'trace' | 'alternative';

/** A noun phrase: the words between two connectors or punctuation marks. */
export interface Phrase {
  field: Field;
  language: LanguageCode;
  /** The connectors between the previous phrase and this one. */
  connectors: Connector[];
  /** Offsets of the phrase, with its connecting words, in `fieldText`. */
  start: number;
  end: number;
  fieldText: string;
  words: Word[];
  status: PhraseStatus;
  exclusions: Exclusion[];
}

const PUNCTUATION_CONNECTORS: [RegExp, Connector][] = [
  [/[.;!?。|]/, 'sentence'],
  [/[([【]/, 'bracket'],
  [/[,:)\]】、•·・–—-]/, 'comma'],
  [/\//, 'slash'],
  [/&/, 'and'],
  [/\+/, 'plus'],
];
/** Operators that stay inside a phrase. */
const INNER_OPERATORS: OperatorId[] = ['of', 'a_la', 'article', 'not', 'hedge', 'also', 'warning'];
/** Negated, these describe the food that follows: "no salt butter", "sin azúcar de almendras". */
const ADDITIVE_IDS = ['sugar', 'salt', 'oil'];

export function hasConnector(phrase: Phrase | undefined, ...connectors: Connector[]): boolean {
  return phrase?.connectors.some((connector) => connectors.includes(connector)) ?? false;
}

export function hasOperator(phrase: Phrase, operator: OperatorId): boolean {
  return phrase.words.some((word) => word.operator === operator);
}

export function isFoodOrAllergen(word: Word | undefined): word is Word {
  return Boolean(word?.food ?? word?.allergenWord);
}

export function isBareClaim(phrase: Phrase): boolean {
  return phrase.exclusions.length > 0 && !phrase.words.some(isFoodOrAllergen);
}

function getConnector({ kind, key, operator }: Word): Connector | undefined {
  if (operator) {
    if (operator === 'with_postfix') return 'and';
    return INNER_OPERATORS.includes(operator) || operator.endsWith('_postfix')
      ? undefined
      : operator;
  }
  return kind === 'punctuation'
    ? PUNCTUATION_CONNECTORS.find(([pattern]) => pattern.test(key))?.[1]
    : undefined;
}

/** Returns whether `word` lies outside the negation: "senza glutine | al pomodoro". */
function isAfterNegation(phrase: Phrase, word: Word): boolean {
  const negatedWord = phrase.words.find(isFoodOrAllergen);
  if (!negatedWord) return false;
  if (negatedWord.food && ADDITIVE_IDS.includes(negatedWord.food.id)) return true;
  if (word.operator) return word.operator === 'a_la' || negatedWord.allergenWord !== undefined;
  if (!word.food || phrase.words.at(-1)?.start === word.start) return false;
  return (
    word.food.kind === 'dish' || (!hasRole(word.food, 'sauce', 'fat') && !hasOperator(phrase, 'of'))
  );
}

/** Splits `words` at connectors and punctuation. Every phrase starts as `stated`. */
export function splitPhrases({ text, language, words }: WordList, field: Field): Phrase[] {
  const phrases: Phrase[] = [];
  let connectors: Connector[] = ['sentence'];
  let start: number | undefined;
  let isInNegation = false;
  for (const word of words) {
    const connector = getConnector(word);
    if (word.kind !== 'punctuation') start ??= word.start;
    if (connector) {
      connectors.push(connector);
      isInNegation = connector === 'without' || (isInNegation && ['and', 'or'].includes(connector));
      continue;
    }
    let phrase = phrases.at(-1);
    if (phrase && connectors.length === 0 && isInNegation && isAfterNegation(phrase, word)) {
      connectors = ['continuation'];
      isInNegation = false;
    }
    if (!phrase || connectors.length > 0) {
      phrase = {
        field,
        language,
        connectors,
        start: start ?? word.start,
        end: word.end,
        fieldText: text,
        words: [],
        status: 'stated',
        exclusions: [],
      };
      phrases.push(phrase);
    }
    phrase.words.push(word);
    phrase.end = word.end;
    if (word.claim) phrase.exclusions.push(createClaimExclusion(word));
    connectors = [];
    start = undefined;
  }
  return phrases;
}
