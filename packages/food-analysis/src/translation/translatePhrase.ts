import { formatList, type LanguageCode } from '@dishvane/core';

import { removeDuplicates } from '../collections';
import { hasRole } from '../knowledge/foods';
import { isHeadInitial, isUnknownWord, type Word } from '../parsing/words';
import { getGloss, singularizeNoun } from './glosses';

/** These languages put foods side by side where English needs "with" or "and". */
const JUXTAPOSING_LANGUAGES: LanguageCode[] = ['zh', 'ja', 'ko', 'th', 'vi'];

const TAIL_PATTERN = /(?:^| )(?:with|in|on) .*/;

function isAdjective({ claim, food, modifier, kind }: Word): boolean {
  return (
    Boolean(claim && !food) || kind === 'number' || (modifier !== undefined && !modifier.isNoun)
  );
}

function isStyleWord(word: Word | undefined): boolean {
  return word?.senses[0]?.value.id === 'style';
}

function listStems(text: string): string[] {
  return text.toLowerCase().split(' ').map(singularizeNoun);
}

/** Returns whether `text` already says all of `gloss`, as "Margherita pizza" says "pizza". */
function containsGloss(text: string, gloss: string): boolean {
  const stems = listStems(text);
  return listStems(gloss).every((stem) => stems.includes(stem));
}

/** Joins nouns, head last. The "with …" of an attribute moves behind the head. */
function joinNouns(nouns: readonly Word[]): string {
  const glosses = nouns.map(getGloss);
  const headGloss = glosses.pop() ?? '';
  const attributes = glosses.map((gloss, nounIndex) => {
    const words = gloss.replace(TAIL_PATTERN, '').split(' ');
    const text = words
      .filter((word) => word === 'and' || !containsGloss(headGloss, word))
      .join(' ');
    return nouns[nounIndex]?.food ? singularizeNoun(text) : text;
  });
  const tails = glosses.flatMap((gloss) => TAIL_PATTERN.exec(gloss)?.[0] ?? []);
  return [...attributes, headGloss, ...tails.map((tail) => tail.trim())].filter(Boolean).join(' ');
}

/** Joins foods that stand side by side, head last: "pork and chive dumplings", "beef with leek". */
function joinJuxtaposedNouns(nouns: readonly Word[]): string {
  const head = nouns.at(-1);
  const attributes = nouns.slice(0, -1);
  if (!head?.food || attributes.length === 0 || !attributes.every((word) => word.food))
    return joinNouns(nouns);
  const headGloss = getGloss(head);
  const isFlavoured = attributes.every(
    ({ food }) => food && hasRole(food, 'seasoning', 'sweet', 'fruit', 'dairy', 'fat')
  );
  const takesWith =
    / with /.test(headGloss) ||
    (head.food.kind === 'ingredient' &&
      hasRole(head.food, 'protein', 'vegetable') &&
      !isFlavoured &&
      attributes.every(({ food }) => food?.kind !== 'dish'));
  if (takesWith)
    return `${headGloss} ${/ with /.test(headGloss) ? 'and' : 'with'} ${formatList(attributes.map(getGloss))}`;
  const isList = attributes.every(({ food }) => food?.kind === 'ingredient');
  return isList
    ? `${formatList(attributes.map(getGloss).map(singularizeNoun))} ${headGloss}`
    : joinNouns(nouns);
}

function removeRepeatedNouns(nouns: readonly Word[]): Word[] {
  const glosses = nouns.map(getGloss);
  return nouns.filter((noun, nounIndex) => {
    const gloss = getGloss(noun);
    return !glosses.some((other, otherIndex) =>
      other === gloss
        ? otherIndex > nounIndex
        : [gloss, ...(noun.food?.names.en?.slice(0, 2) ?? [])].some((name) =>
            containsGloss(other, name)
          )
    );
  });
}

/** Translates a noun phrase: adjectives first, then the nouns with the head last. */
export function translatePhrase(words: readonly Word[], language: LanguageCode): string {
  const isParticle = ({ kind, senses, food }: Word) =>
    kind === 'character' && !food && senses[0]?.value.kind === 'neutral';
  const isReversed =
    isHeadInitial(language) ||
    words.some(({ operator, kind }) => operator === 'of' && kind === 'word');
  const adjectives: string[] = [];
  const nouns: Word[] = [];
  words.forEach((word, wordIndex) => {
    if (word.operator || isParticle(word) || isStyleWord(word)) return;
    if (words[wordIndex + 1]?.operator === 'without_postfix') {
      adjectives.unshift(`${singularizeNoun(getGloss(word))}-free`);
    } else if (isStyleWord(words[wordIndex + (isHeadInitial(language) ? -1 : 1)])) {
      adjectives.unshift(getGloss(word).replace(/(?:[ -]style)?$/, '-style'));
    } else if (isAdjective(word)) adjectives.push(getGloss(word));
    else nouns.push(word);
  });
  if (isReversed && !nouns.some(isUnknownWord)) nouns.reverse();
  const joinAll = JUXTAPOSING_LANGUAGES.includes(language) ? joinJuxtaposedNouns : joinNouns;
  const nounText = joinAll(removeRepeatedNouns(nouns));
  const newAdjectives = removeDuplicates(adjectives).filter(
    (gloss) => !containsGloss(nounText, gloss)
  );
  return [...newAdjectives, nounText].join(' ').trim();
}
