import { isLanguageCode, LANGUAGE_CODES, type LanguageCode } from '@dishvane/core';

import { COMPONENT_FILES } from '../../data/components';
import allergenWordData from '../../data/lexicon/allergens.json' with { type: 'json' };
import preferenceData from '../../data/lexicon/preferences.json' with { type: 'json' };
import profileWordData from '../../data/lexicon/profile-words.json' with { type: 'json' };
import { getIngredientRecords } from '../knowledge/ingredients';
import { mergeFiles } from '../knowledge/mergeFiles';
import type { RecipeRecord } from '../knowledge/schema';
import type { AllergenWordRecord, PreferenceRecord } from '../lexicon/schema';
import { findWordForms } from '../matching/inflection';
import { matchTerms } from '../matching/matchTerms';
import { createTermIndex, type Names, type TermIndex } from '../matching/termIndex';
import { tokenizeText } from '../matching/tokenize';
import { createLazyGetter, memoizeByKey } from '../memoize';

/** What a word of a restriction, like or dislike means. */
export interface ProfileTerm extends Omit<PreferenceRecord, 'names'> {
  /** `filler`: "I don't eat". `exception`: "except", which ends the list. `allowance`: "is fine". */
  kind: 'food' | keyof typeof profileWordData;
  name: string;
}

const LATIN_TEXT_PATTERN = /^[ -\u024f\u1e00-\u1eff\u2010-\u2026]*$/;
const UNACCENTED_TEXT_PATTERN = /^[ -~\u2010-\u2026]*$/;
const ENGLISH: LanguageCode[] = ['en'];
const LATIN_LANGUAGES: LanguageCode[] = ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'tr', 'vi'];

/** The dishes stay out of the phone's bundle: preferences.json names their families. */
const getFoodRecords = createLazyGetter(
  () =>
    new Map<string, { names: Names }>([
      ...getIngredientRecords(),
      ...mergeFiles<RecipeRecord>(COMPONENT_FILES),
    ])
);

/** Returns the name of the food `id` in `language`, or else in English. */
export function getFoodName(id: string, language = 'en'): string {
  const names = getFoodRecords().get(id)?.names;
  const localName = isLanguageCode(language) ? names?.[language]?.[0] : undefined;
  return localName ?? names?.en?.[0] ?? id.replaceAll('_', ' ');
}

function createEntry(
  { names, foodIds, allergens, methods }: PreferenceRecord,
  kind: ProfileTerm['kind'] = 'food'
) {
  return { names, value: { kind, name: names.en?.[0] ?? '', foodIds, allergens, methods } };
}

function listEntries() {
  const allergenWords = [...mergeFiles<AllergenWordRecord>([allergenWordData]).values()];
  const foodEntries = Array.from(getFoodRecords(), ([id, { names }]) => {
    // "Eggs" also covers a dish whose only evidence of egg is an allergen code.
    const word = allergenWords.find(({ foodIds }) => foodIds?.includes(id));
    return createEntry({ names, foodIds: [id], allergens: word?.allergens });
  });
  return [
    ...Array.from(mergeFiles<PreferenceRecord>([preferenceData]).values(), (record) =>
      createEntry(record)
    ),
    createEntry(profileWordData.exception, 'exception'),
    createEntry(profileWordData.allowance, 'allowance'),
    createEntry(profileWordData.negation, 'negation'),
    ...foodEntries,
    ...allergenWords.map((record) => createEntry(record)),
    createEntry(profileWordData.filler, 'filler'),
  ];
}

const getEntries = createLazyGetter(listEntries);
const getIndex = memoizeByKey((languages: readonly LanguageCode[]) =>
  createTermIndex<ProfileTerm>(getEntries(), languages)
);

/** Returns whether `text` consists of English terms that need no correction. */
function isEnglishText(text: string): boolean {
  if (!UNACCENTED_TEXT_PATTERN.test(text)) return false;
  const index = getIndex(ENGLISH);
  const words = tokenizeText(text).filter(({ kind }) => kind === 'word');
  if (!words.every(({ key }) => findWordForms(index, key).length > 0)) return false;
  const termKinds = matchTerms(index, text).matches.map(({ kind, senses }) =>
    kind === 'punctuation' ? kind : senses[0]?.value.kind
  );
  // Two adjacent foods may be one name in another language: "salsa tahina".
  return termKinds.every(
    (kind, termIndex) => kind && (kind !== 'food' || termKinds[termIndex + 1] !== 'food')
  );
}

/** Returns the smallest index with the names that `text` needs, as it is the fastest to build. */
export function getProfileTermIndex(text: string): TermIndex<ProfileTerm> {
  if (!LATIN_TEXT_PATTERN.test(text)) return getIndex(LANGUAGE_CODES);
  return getIndex(isEnglishText(text) ? ENGLISH : LATIN_LANGUAGES);
}
