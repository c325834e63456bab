import { isLanguageCode, LANGUAGE_CODES, type LanguageCode, type MenuItem } from '@dishvane/core';

import { getMenuTermIndex } from '../lexicon/terms';
import {
  countLanguageVotes,
  getTopLanguage,
  ZERO_VOTES,
  type LanguageVotes,
} from '../matching/languageVotes';
import { tokenizeText } from '../matching/tokenize';
import { removeAdvisory } from './advisories';
import { applyChoices } from './choices';
import { disambiguateWords } from './disambiguation';
import { applyHedges } from './hedges';
import { markProbableImitations } from './imitations';
import { resolveImpliedFoods } from './impliedFoods';
import { applyNegations } from './negations';
import { applyOffers, applyTraces, type Offer } from './offers';
import { splitPhrases, type Field, type Phrase } from './phrases';
import { listSplitWords } from './splitWords';
import { applySubstitutes } from './substitutes';
import { MAX_FIELD_LENGTH, readWords, type WordList } from './words';

export interface ParsedItem {
  /** The language of the menu where it is given, and otherwise that of the item's words. */
  language: LanguageCode;
  /** The words of the name before negations and substitutes changed them. */
  nameWords: WordList;
  /** Every word of the heading, connectors included. */
  sectionWords: WordList;
  phrases: Phrase[];
  offers: Offer[];
  /** See `listSplitWords`. */
  splitWords: string[];
  /** True when a field exceeded `MAX_FIELD_LENGTH`, or the item's text ends in mid-sentence. */
  isTruncated: boolean;
}

/** The menu's language outvotes one word of a field, but not two. */
const MENU_LANGUAGE_VOTES = 1.6;
/** The most that the other fields of an item add to the votes of a field. */
const ITEM_LANGUAGE_VOTES = 0.9;

function getPriorVotes(text: string, language: string | undefined): LanguageVotes {
  const itemVotes = countLanguageVotes(getMenuTermIndex(), tokenizeText(text), ZERO_VOTES);
  const scale = ITEM_LANGUAGE_VOTES / Math.max(6, ...Object.values(itemVotes));
  const votes = { ...itemVotes };
  for (const code of LANGUAGE_CODES) votes[code] = (itemVotes[code] ?? 0) * scale;
  const menuLanguage = language?.slice(0, 2).toLowerCase() ?? '';
  if (isLanguageCode(menuLanguage)) {
    votes[menuLanguage] = (votes[menuLanguage] ?? 0) + MENU_LANGUAGE_VOTES;
  }
  return votes;
}

function listFields(item: MenuItem): { field: Field; text: string }[] {
  const statements = [...(item.dietMarks ?? []), ...(item.sharedStatements ?? [])];
  return [
    { field: 'alternateName' as const, text: item.alternateName ?? '' },
    { field: 'description' as const, text: item.description ?? '' },
    ...statements.map((text) => ({ field: 'statement' as const, text })),
  ].filter(({ text }) => text);
}

/** Returns whether the rest of the text is missing: "Potatoes with". */
function endsWithConnector({ words }: WordList): boolean {
  const word = words.at(-1);
  // A single letter is more often an allergen code or a size than "e" or "y".
  return word !== undefined && word.key.length > 1 && ['with', 'and'].includes(word.operator ?? '');
}

/** Reads every text of `item` into phrases, and resolves the scope of its operators. */
export function parseItem(item: MenuItem, language: string | undefined): ParsedItem {
  const fields = listFields(item);
  const texts = [item.name, item.section ?? '', ...fields.map(({ text }) => text)];
  const priorVotes = getPriorVotes(texts.join(' ').slice(0, MAX_FIELD_LENGTH), language);
  const readField = (text: string) => readWords(text, priorVotes);
  const section = readField(item.section ?? '');
  const name = readField(item.name);
  const wordLists = [
    { field: 'name' as const, wordList: name },
    ...fields.map(({ field, text }) => ({ field, wordList: readField(text) })),
    { field: 'section' as const, wordList: section },
  ];
  for (const { field, wordList } of wordLists) disambiguateWords(wordList, field, section);
  const nameWords = { ...name, words: name.words.map((word) => ({ ...word })) };

  const isVeganDish = wordLists.some(
    ({ field, wordList: { words } }) =>
      ['section', 'statement'].includes(field) &&
      words.some(({ claim }) => claim?.diet === 'vegan') &&
      words.every(({ kind, operator }) => kind !== 'punctuation' && !operator)
  );
  const offers: Offer[] = [];
  const phrases = wordLists.flatMap(({ field, wordList }) => {
    const fieldPhrases = removeAdvisory(splitPhrases(wordList, field));
    resolveImpliedFoods(fieldPhrases, name.words);
    applyTraces(fieldPhrases);
    applyNegations(fieldPhrases);
    offers.push(...applyOffers(fieldPhrases));
    applyHedges(fieldPhrases, offers);
    applySubstitutes(fieldPhrases, isVeganDish);
    fieldPhrases.forEach(markProbableImitations);
    if (field !== 'section') applyChoices(fieldPhrases);
    return fieldPhrases;
  });
  const lastField = wordLists.findLast(({ field }) => !['section', 'statement'].includes(field));
  const isTruncated =
    texts.some((text) => text.length > MAX_FIELD_LENGTH) ||
    endsWithConnector(lastField?.wordList ?? name);
  return {
    language: getTopLanguage(priorVotes),
    nameWords,
    sectionWords: section,
    phrases,
    offers,
    splitWords: wordLists.flatMap(({ wordList }) => listSplitWords(wordList)),
    isTruncated,
  };
}
