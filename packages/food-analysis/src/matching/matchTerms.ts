import type { LanguageCode } from '@dishvane/core';

import { ALL_LANGUAGES, type WordForm } from './inflection';
import {
  countLanguageVotes,
  getTopLanguage,
  getWordLanguageFinder,
  ZERO_VOTES,
  type LanguageVotes,
} from './languageVotes';
import { mergeUnknownCharacters } from './mergeUnknownCharacters';
import { selectSenses, type LanguageContext } from './selectSenses';
import { getLanguageMask, type Sense, type TermIndex } from './termIndex';
import { tokenizeText, type Token } from './tokenize';
import { createUnits, type Unit } from './units';

/** A term, an unknown word, a number or a punctuation mark. */
export interface Match<Value> extends Token {
  /** The printed text. The parts of a compound share the text and offsets of the whole word. */
  text: string;
  /** The equally good meanings, by priority. Empty for anything but a term. */
  senses: Sense<Value>[];
  isApproximate: boolean;
  isCompoundPart: boolean;
}

interface MatchedText<Value> {
  language: LanguageCode;
  matches: Match<Value>[];
}

/** The first match of the cheapest segmentation of the remaining units. */
interface Step<Value> {
  totalCost: number;
  unitCount: number;
  senses: Sense<Value>[];
}

const MAX_TERM_UNIT_COUNT = 20;
const TERM_COST = 1;
const INFLECTION_COST = 0.2;
const UNKNOWN_COST = 3;

function extendPhrases(phrases: readonly WordForm[], forms: readonly WordForm[]): WordForm[] {
  const extendedPhrases: WordForm[] = [];
  for (const phrase of phrases) {
    for (const form of forms) {
      const languageMask = phrase.languageMask & form.languageMask;
      const isInflected = phrase.isInflected || form.isInflected;
      if (languageMask)
        extendedPhrases.push({ key: phrase.key + form.key, languageMask, isInflected });
    }
  }
  return extendedPhrases;
}

/** Returns every term that starts at `units[0]`; `totalCost` is the cost of the term alone. */
function findLeadingTerms<Value>(
  index: TermIndex<Value>,
  text: string,
  units: readonly Unit[],
  context: LanguageContext
): Step<Value>[] {
  const terms: Step<Value>[] = [];
  let phrases: WordForm[] = [{ key: '', languageMask: ALL_LANGUAGES, isInflected: false }];
  let printedKey = '';
  let hasShortWord = false;
  let unitCount = 0;
  for (const unit of units) {
    unitCount++;
    phrases = extendPhrases(phrases, unit.forms);
    printedKey += unit.key;
    hasShortWord ||= unit.key.length <= 2 && !unit.isCompoundPart;
    const isUnspaced = unit.kind === 'character';
    for (const { key, languageMask, isInflected } of phrases) {
      const indexedSenses = index.senses.get(key);
      if (!indexedSenses) continue;
      const printedText = text.slice(units[0]?.start, unit.end);
      const isVerbatim = key === printedKey && !unit.isCompoundPart;
      const { senses, cost } = selectSenses(
        indexedSenses,
        { key, printedText, unitCount, isUnspaced, isVerbatim, hasShortWord, languageMask },
        context
      );
      const totalCost = TERM_COST + cost + (isInflected ? INFLECTION_COST : 0);
      terms.push({ totalCost, unitCount, senses });
    }
    // The first word is always extended, as "cheese cake" is indexed only as "cheesecake".
    if (!isUnspaced && !unit.isCompoundPart) {
      phrases = phrases.filter(
        (phrase) =>
          index.prefixes.has(phrase.key) ||
          (unitCount === 1 && !phrase.isInflected && units[1]?.kind === 'word')
      );
    }
    if (phrases.length === 0) break;
  }
  return terms;
}

/** Segments `units` into the fewest terms; among equal segmentations, the longest term is first. */
function segmentUnits<Value>(
  index: TermIndex<Value>,
  text: string,
  units: readonly Unit[],
  context: LanguageContext
): Match<Value>[] {
  const steps = new Array<Step<Value> | undefined>(units.length + 1).fill(undefined);
  for (let unitIndex = units.length - 1; unitIndex >= 0; unitIndex--) {
    const getRestCost = (unitCount: number) => steps[unitIndex + unitCount]?.totalCost ?? 0;
    let best: Step<Value> = { totalCost: UNKNOWN_COST + getRestCost(1), unitCount: 1, senses: [] };
    const window = units.slice(unitIndex, unitIndex + MAX_TERM_UNIT_COUNT);
    for (const { totalCost: termCost, unitCount, senses } of findLeadingTerms(
      index,
      text,
      window,
      context
    )) {
      const totalCost = Math.fround(termCost + getRestCost(unitCount));
      const isLongerTie = totalCost === best.totalCost && unitCount > best.unitCount;
      if (totalCost < best.totalCost || isLongerTie) best = { totalCost, unitCount, senses };
    }
    steps[unitIndex] = best;
  }

  const matches: Match<Value>[] = [];
  let nextIndex = 0;
  for (const [unitIndex, { kind, start }] of units.entries()) {
    const step = steps[unitIndex];
    if (unitIndex < nextIndex || !step) continue;
    nextIndex = unitIndex + step.unitCount;
    const run = units.slice(unitIndex, nextIndex);
    const end = run.at(-1)?.end ?? start;
    matches.push({
      kind,
      key: run.map((unit) => unit.key).join(''),
      start,
      end,
      text: text.slice(start, end),
      senses: step.senses,
      isApproximate: step.unitCount === 1 && run.some((unit) => unit.isApproximate),
      isCompoundPart: units[unitIndex - 1]?.start === start || units[nextIndex]?.end === end,
    });
  }
  return matches;
}

/**
 * Finds the terms of `index` in `text`, in time linear in its length. `priorVotes` is evidence of
 * the language from outside `text`; the words of `text` can outvote it.
 */
export function matchTerms<Value>(
  index: TermIndex<Value>,
  text: string,
  priorVotes: LanguageVotes = {}
): MatchedText<Value> {
  const tokens = tokenizeText(text);
  if (tokens.length === 0) return { language: getTopLanguage(priorVotes), matches: [] };
  const votes = countLanguageVotes(index, tokens, priorVotes);
  const language = getTopLanguage(votes);
  const languageMask = getLanguageMask(language);
  const foreignTokens = tokens.filter(
    ({ kind, key }) =>
      kind === 'word' && !(getWordLanguageFinder(index)(key).termMask & languageMask)
  );
  const context = {
    language,
    votes,
    foreignVotes: countLanguageVotes(index, foreignTokens, ZERO_VOTES),
  };
  const matches = segmentUnits(index, text, createUnits(index, tokens, language), context);
  return { language, matches: mergeUnknownCharacters(matches) };
}
