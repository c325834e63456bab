import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { foldText } from '@dishvane/core';

export const MAX_NGRAM_LENGTH = 6;
/** A cost, the negated natural logarithm of a probability, is stored in a byte times this factor. */
export const COST_SCALE = 16;
const UNKNOWN_CHARACTER_COST = 10;

/**
 * A hash table of n-grams with linear probing. An entry has 16 bits of the n-gram's hash, the cost
 * of its last character, and the cost of backing off from it as a context. 0 is an empty slot.
 */
let cachedTable: Uint32Array | undefined;

function getTable(): Uint32Array {
  if (!cachedTable) {
    const { resolve } = createRequire(import.meta.url);
    const file = readFileSync(resolve('@dishvane/menu-extraction/models/character-model.bin'));
    cachedTable = new Uint32Array(new Uint8Array(file).buffer);
  }
  return cachedTable;
}

/** Returns the hash of the n-gram that has the character `code` before the n-gram of `hash`. */
export function extendHash(hash: number, code: number): number {
  const mixed = Math.imul(hash ^ code, 0x9e3779b1);
  return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
}

/** Returns the index of the entry for `hash`, or of the empty slot that it would take. */
export function findSlot(table: Uint32Array, hash: number): number {
  let slot = (hash >>> 2) % table.length;
  while (table[slot] !== 0 && table[slot]! >>> 16 !== hash >>> 16) slot = (slot + 1) % table.length;
  return slot;
}

/** Returns `text` in the model's alphabet: folded letters, and a space for each run of other text. */
export function convertToModelText(text: string): string {
  return convertToAccentedText(text).replace(/[^ ]+/g, foldText);
}

/** Like `convertToModelText`, but keeps accents. The model knows each phrase in both forms. */
export function convertToAccentedText(text: string): string {
  return text
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .replaceAll('İ', 'i')
    .replace(/([\u0e48-\u0e4b]?)\u0e33/g, '\u0e4d$1\u0e32') // Thai SARA AM is read in two parts.
    .toLowerCase()
    .normalize();
}

function getCharacterCost(table: Uint32Array, text: string, index: number): number {
  let cost = UNKNOWN_CHARACTER_COST * COST_SCALE;
  let hash = 0;
  let contextHash = 0;
  for (let start = index; start >= 0 && start > index - MAX_NGRAM_LENGTH; start--) {
    if (start < index) {
      contextHash = extendHash(contextHash, text.charCodeAt(start));
      const contextEntry = table[findSlot(table, contextHash)]!;
      if (contextEntry === 0) break;
      cost += contextEntry & 0xff;
    }
    hash = extendHash(hash, text.charCodeAt(start));
    const entry = table[findSlot(table, hash)]!;
    if (entry !== 0) cost = (entry >>> 8) & 0xff;
  }
  return cost / COST_SCALE;
}

/** Text in the model's alphabet, and its cost in the wording of menus. */
export interface ModelState {
  text: string;
  cost: number;
}

/** Returns the state after `precedingText`, which is empty at the start of a line. */
export function createState(precedingText: string): ModelState {
  return { text: convertToModelText(` ${precedingText}`.slice(-2 * MAX_NGRAM_LENGTH)), cost: 0 };
}

/** Appends `modelText`, a result of `convertToModelText`, to `state`. Adjacent spaces merge. */
export function extendState(state: ModelState, modelText: string): ModelState {
  const table = getTable();
  const text = state.text + (state.text.endsWith(' ') ? modelText.trimStart() : modelText);
  let { cost } = state;
  for (let index = state.text.length; index < text.length; index++)
    cost += getCharacterCost(table, text, index);
  return { text, cost };
}
