import headNounData from '../../data/lexicon/head-nouns.json' with { type: 'json' };
import { containsFood } from '../knowledge/contents';
import { getFood, isKindOf } from '../knowledge/foods';
import type { HeadNounRecord } from '../lexicon/schema';
import { assignFood, hasTerm, isHeadInitial, type WordList } from './words';

const HEAD_NOUNS: HeadNounRecord[] = headNounData;

/** Applies the first record of `HEAD_NOUNS` that fits the head noun of the name. */
export function resolveHeadNoun({ words, language }: WordList, section: WordList): void {
  const titleEnd = words.findIndex(
    ({ key, operator }) => /^[(:-]$/.test(key) || ['with', 'in', 'on'].includes(operator ?? '')
  );
  const titleWords = titleEnd > 0 ? words.slice(0, titleEnd) : words;
  const nouns = titleWords.filter((word) => word.food ?? word.modifier?.isNoun);
  const headNoun = nouns.at(isHeadInitial(language) ? 0 : -1);
  const contextFoods = [...words, ...section.words].flatMap((word) =>
    word === headNoun ? [] : (word.food ?? [])
  );
  const record = HEAD_NOUNS.find(
    ({ termId, languages, contextIds, headingIds = [] }) =>
      termId === headNoun?.senses[0]?.value.id &&
      languages.includes(language) &&
      (contextIds.length === 0 ||
        (nouns.length === 1 && hasTerm(section.words, ...headingIds)) ||
        contextFoods.some(
          (food) =>
            isKindOf(food, ...contextIds) ||
            (contextIds.includes('meat') && containsFood(food, 'meat'))
        ))
  );
  if (headNoun && record) assignFood(headNoun, getFood(record.foodId));
}
