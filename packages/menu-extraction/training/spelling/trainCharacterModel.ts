import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { clampValue } from '@dishvane/core';
import { program } from 'commander';

import {
  convertToAccentedText,
  convertToModelText,
  COST_SCALE,
  extendHash,
  findSlot,
  MAX_NGRAM_LENGTH,
} from '../../src/ocr/spelling/characterModel';
import { readMenuPhrases, readVocabularyPhrases } from './corpus';

const MODEL_PATH = join(import.meta.dirname, '../../models/character-model.bin');
const DISCOUNT = 0.85;
const LOAD_FACTOR = 0.75;
/** Longer n-grams of the scripts with large alphabets are nearly all unique. */
const LONG_CJK_NGRAM_PATTERN = /^(?=.{5}).*[\u3041-\ud7af]/;

/** Counts the occurrences of the longest n-grams, and the distinct predecessors of the others. */
function countNgrams(phrases: Iterable<string>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const phrase of phrases) {
    for (let end = 2; end <= phrase.length; end++) {
      for (let start = Math.max(0, end - MAX_NGRAM_LENGTH); start < end; start++) {
        const ngram = phrase.slice(start, end);
        if (LONG_CJK_NGRAM_PATTERN.test(ngram)) continue;
        const count = counts.get(ngram) ?? 0;
        counts.set(ngram, count + 1);
        if (count > 0) break;
      }
    }
  }
  return counts;
}

/** Returns the table of `characterModel.ts`, with interpolated Kneser-Ney smoothing. */
function createTable(counts: ReadonlyMap<string, number>): Uint32Array {
  const contexts = new Map<string, { total: number; successorCount: number }>();
  for (const [ngram, count] of counts) {
    const { total = 0, successorCount = 0 } = contexts.get(ngram.slice(0, -1)) ?? {};
    contexts.set(ngram.slice(0, -1), { total: total + count, successorCount: successorCount + 1 });
  }
  const getBackoffShare = (ngram: string): number => {
    const context = contexts.get(ngram);
    return context ? (DISCOUNT * context.successorCount) / context.total : 1;
  };
  const getProbability = (ngram: string): number =>
    ngram === ''
      ? 1 / contexts.get('')!.successorCount
      : (counts.get(ngram)! - DISCOUNT) / contexts.get(ngram.slice(0, -1))!.total +
        getBackoffShare(ngram.slice(0, -1)) * getProbability(ngram.slice(1));
  const encodeCost = (probability: number): number =>
    clampValue(Math.round(-COST_SCALE * Math.log(probability)), 0, 0xff);
  const table = new Uint32Array(Math.ceil(counts.size / LOAD_FACTOR));
  for (const ngram of counts.keys()) {
    const hash = [...ngram].reduceRight((tail, head) => extendHash(tail, head.charCodeAt(0)), 0);
    table[findSlot(table, hash)] =
      (hash & 0xffff0000) |
      (encodeCost(getProbability(ngram)) << 8) |
      encodeCost(getBackoffShare(ngram));
  }
  return table;
}

function trainCharacterModel(directory: string | undefined): void {
  const phrases = [...readVocabularyPhrases(), ...(directory ? readMenuPhrases(directory) : [])];
  const counts = countNgrams(
    new Set(
      phrases.flatMap((text) => [
        convertToModelText(` ${text} `),
        convertToAccentedText(` ${text} `),
      ])
    )
  );
  writeFileSync(MODEL_PATH, createTable(counts));
  process.stdout.write(`${counts.size} n-grams from ${phrases.length} phrases\n`);
}

program
  .description('Counts the character n-grams of menu wording and writes character-model.bin.')
  .argument('[directory]', 'JSON Lines files of dishes, which add to the food vocabulary')
  .action(trainCharacterModel)
  .parse();
