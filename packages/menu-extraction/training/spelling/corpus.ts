import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { LANGUAGE_CODES } from '@dishvane/core';
import { z } from 'zod';

import cueWords from '../../src/text/cues.json' with { type: 'json' };
import menuPhrases from '../layout/synthetic/phrases.json' with { type: 'json' };

export const FOOD_DATA_DIRECTORY = join(
  createRequire(import.meta.url).resolve('@dishvane/food-analysis'),
  '../../data'
);
/** These files list endings, and not words. */
const ENDING_FILE_PATTERN = /inflections|suffixes/;

const optionalText = z.string().nullish();
const dishSchema = z.object({
  name: optionalText,
  englishName: optionalText,
  description: optionalText,
  section: optionalText,
});

function readFiles(directory: string, isIncluded: (path: string) => boolean): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(isIncluded)
    .sort()
    .map((path) => readFileSync(join(directory, path), 'utf8'));
}

/** Returns the strings in `value` that are below a language code. */
function listTexts(value: unknown, hasLanguage = false): string[] {
  if (typeof value === 'string') return hasLanguage ? [value] : [];
  return Object.entries(value ?? {}).flatMap(([key, child]) =>
    listTexts(child, hasLanguage || LANGUAGE_CODES.some((language) => language === key))
  );
}

/** Returns the terms of the food vocabulary, the cue words and the phrases of generated menus. */
export function readVocabularyPhrases(): string[] {
  const foodFiles = readFiles(
    FOOD_DATA_DIRECTORY,
    (path) => path.endsWith('.json') && !ENDING_FILE_PATTERN.test(path)
  );
  return listTexts([
    foodFiles.map((file): unknown => JSON.parse(file)),
    cueWords,
    menuPhrases,
  ]).flatMap((text) => text.split(/\||\{\w\}s?|, /));
}

/** Returns the names, descriptions and sections of the dishes in `directory`. */
export function readMenuPhrases(directory: string): string[] {
  return readFiles(directory, (path) => path.endsWith('.jsonl'))
    .flatMap((file) => file.trim().split('\n'))
    .flatMap((row) => Object.values(dishSchema.parse(JSON.parse(row))))
    .filter((text) => typeof text === 'string');
}
