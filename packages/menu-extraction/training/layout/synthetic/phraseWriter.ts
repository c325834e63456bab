import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGE_CODES, type LanguageCode } from '@dishvane/core';
import { z } from 'zod';

import { FOOD_DATA_DIRECTORY } from '../../spelling/corpus';
import type { Random } from '../random';
import phrases from './phrases.json' with { type: 'json' };

/**
 * phrases.json lists alternatives, separated by "|", with placeholders: {d} a dish, {i} an
 * ingredient, {l} a list of them, {x} an unknown word, {n} a number and {p} a price.
 */
type PhraseKind = keyof (typeof phrases)['en'];
export type PhraseWriter = ReturnType<typeof createPhraseWriter>;

const foodFileSchema = z.record(
  z.string(),
  z.object({ names: z.partialRecord(z.enum(LANGUAGE_CODES), z.array(z.string())) })
);

function readFoodNames(...directoryNames: string[]): Map<LanguageCode, string[]> {
  const foods = readdirSync(FOOD_DATA_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(
      (path) => path.endsWith('.json') && directoryNames.some((name) => path.startsWith(name))
    )
    .sort()
    .flatMap((path) =>
      Object.values(
        foodFileSchema.parse(JSON.parse(readFileSync(join(FOOD_DATA_DIRECTORY, path), 'utf8')))
      )
    );
  return new Map(
    LANGUAGE_CODES.map((language) => [
      language,
      foods.flatMap(({ names }) => names[language]?.slice(0, 2) ?? []),
    ])
  );
}

const DISH_NAMES = readFoodNames('dishes');
const INGREDIENT_NAMES = readFoodNames('ingredients', 'components');

/** Writes menu text in `language`. `unknownShare` of the foods are outside the vocabulary. */
export function createPhraseWriter(random: Random, language: LanguageCode, unknownShare: number) {
  const listPhrases = (kind: PhraseKind) => phrases[language][kind].split('|');
  const priceFormat = random.pickElement(listPhrases('prices'));
  const listSeparator =
    language === 'zh' || language === 'ja'
      ? '、'
      : random.getBoolean(0.85)
        ? ', '
        : random.pickElement([' / ', ' · ', ' | ', ' - ', ' + ']);
  // Common foods have short names.
  const pickName = (names: typeof DISH_NAMES) => {
    const [first, second] = [
      random.pickElement(names.get(language) ?? []),
      random.pickElement(names.get(language) ?? []),
    ];
    return first.length <= second.length ? first : second;
  };
  const writeUnknownWord = () => {
    const [first = '', second = ''] = [DISH_NAMES, INGREDIENT_NAMES].map(
      (names) => pickName(names).split(' ')[0]
    );
    return (
      first.slice(0, Math.ceil(first.length / 2)) + second.slice(Math.floor(second.length / 2))
    );
  };
  const writeFood = (names: typeof DISH_NAMES) =>
    random.getBoolean(unknownShare) ? writeUnknownWord() : pickName(names);
  const writeIngredient = () => writeFood(INGREDIENT_NAMES);
  const writePrice = (amount = random.getInteger(3, 32)) =>
    priceFormat
      .replace(/(?<=[.,])##/, () =>
        random.pickElement(['00', '50', '50', '90', '95', '99', '25', '80'])
      )
      .replace(/[.,]#/, (decimal) => (random.getBoolean(0.5) ? decimal.replace('#', '5') : ''))
      .replace(/#+/, (digits) => String(amount * ([1, 3, 10][digits.length - 1] ?? 1)));
  const placeholderWriters: Record<string, () => string> = {
    d: () => writeFood(DISH_NAMES),
    i: writeIngredient,
    l: () => Array.from({ length: random.getInteger(2, 4) }, writeIngredient).join(listSeparator),
    x: writeUnknownWord,
    n: () => String(random.getInteger(10, 28)),
    p: writePrice,
  };
  const writePhrase = (kind: PhraseKind) =>
    random
      .pickElement(listPhrases(kind))
      .replace(/\{(\w)\}/g, (_, key: string) => placeholderWriters[key]?.() ?? '');
  return { listPhrases, writePhrase, writePrice, writeIngredient, writeUnknownWord };
}
