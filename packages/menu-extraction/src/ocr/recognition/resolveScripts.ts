import { isKnownWord } from '@dishvane/food-analysis';

import { calculateSum, memoizeByKey } from '../../collections';
import { getMainScript } from '../../text/characters';
import { findMaximum } from '../statistics';
import { type Glyph, joinTexts } from './decodeGlyphs';
import type { Reading } from './readRegion';

const SCRIPT_PATTERNS = {
  latin: /\p{sc=Latin}/u,
  cyrillic: /\p{sc=Cyrillic}/u,
  greek: /\p{sc=Greek}/u,
  thai: /\p{sc=Thai}/u,
  hangul: /\p{sc=Hangul}/u,
  kana: /[\p{sc=Hiragana}\p{sc=Katakana}ー]/u,
  han: /\p{sc=Han}/u,
};
type Script = keyof typeof SCRIPT_PATTERNS;
const SCRIPTS = Object.keys(SCRIPT_PATTERNS) as Script[];

/** These share letter shapes, and a word is written in only one of them. */
const ALPHABETS: Script[] = ['latin', 'cyrillic', 'greek'];
/** Capitals of the same shape, at equal indices. */
const HOMOGLYPHS: { script: Script; latin: string; native: string }[] = [
  { script: 'cyrillic', latin: 'ABCEHKMOPTX', native: 'АВСЕНКМОРТХ' },
  { script: 'greek', latin: 'ABEHIKMNOPTXYZ', native: 'ΑΒΕΗΙΚΜΝΟΡΤΧΥΖ' },
];
const MIN_HOMOGLYPH_WORD_LENGTH = 3;
const MIN_EVIDENCE_PROBABILITY = 0.9;
const MIN_EVIDENCE_GLYPH_COUNT = 6;
const MIN_SCRIPT_WEIGHT = 0.01;
export const ACCENTED_LETTER = /[À-ɏḀ-ỹ]/u;
const VIETNAMESE_LETTER = /[ăđơưẠ-ỹ]/iu;
/** The weights of Vietnamese and of other non-ASCII Latin letters on a page that has too few. */
const RARE_LETTER_GROUPS = [
  { pattern: VIETNAMESE_LETTER, weight: 0.03 },
  { pattern: ACCENTED_LETTER, weight: 0.25 },
];
const MIN_RARE_LETTER_COUNT = 3;
const MIN_ICON_LINE_LENGTH = 4;

const getScript = memoizeByKey((text: string) =>
  SCRIPTS.find((script) => SCRIPT_PATTERNS[script].test(text))
);

function listCertainGlyphs(readings: readonly Reading[]): Glyph[] {
  return readings.flatMap(({ glyphs }) =>
    glyphs.filter(({ probability }) => probability >= MIN_EVIDENCE_PROBABILITY)
  );
}

/** Returns Latin and the other scripts that the page evidently has, with their certain glyph counts. */
export function listPageScripts(readings: readonly Reading[]): Map<Script, number> {
  const counts = new Map<Script, number>([['latin', 1]]);
  for (const { text } of listCertainGlyphs(readings)) {
    const script = getScript(text);
    if (script) counts.set(script, (counts.get(script) ?? 0) + 1);
  }
  const minCount = Math.min(MIN_EVIDENCE_GLYPH_COUNT, Math.max(...counts.values()) / 4);
  return new Map([...counts].filter(([script, count]) => script === 'latin' || count >= minCount));
}

export function hasLetters(readings: readonly Reading[], pattern: RegExp): boolean {
  const count = calculateSum(listCertainGlyphs(readings), ({ text }) => pattern.test(text));
  return count >= MIN_RARE_LETTER_COUNT;
}

export function isVietnamesePage(readings: readonly Reading[]): boolean {
  return hasLetters(readings, VIETNAMESE_LETTER);
}

/** Converts `word` to one of `scripts` if its shapes are a known word there, and not in Latin. */
function replaceHomoglyphs(word: Glyph[], scripts: ReadonlyMap<Script, number>): Glyph[] {
  if (word.length < MIN_HOMOGLYPH_WORD_LENGTH) return word;
  for (const { script, latin, native } of HOMOGLYPHS) {
    if (!scripts.has(script)) continue;
    const indices = word.map(({ text }) => Math.max(latin.indexOf(text), native.indexOf(text)));
    if (indices.includes(-1)) continue;
    const glyphs = word.map((glyph, index) => {
      const candidate = { text: native[indices[index]!]!, probability: glyph.probability };
      return { ...glyph, ...candidate, candidates: [candidate] };
    });
    const latinText = indices.map((index) => latin[index]).join('');
    if (isKnownWord(joinTexts(glyphs)) && !isKnownWord(latinText)) return glyphs;
  }
  return word;
}

function weightGlyph(glyph: Glyph, getWeight: (text: string) => number): Glyph {
  if (glyph.candidates.every(({ text }) => getWeight(text) === 1)) return glyph;
  const candidates = glyph.candidates
    .map(({ text, probability }) => ({ text, probability: probability * getWeight(text) }))
    .sort((left, right) => right.probability - left.probability);
  return { ...glyph, ...candidates[0], candidates };
}

/** Judges glyphs by the scripts and accents that the page of `readings` has. */
export function createScriptResolver(readings: readonly Reading[]) {
  const counts = listPageScripts(readings);
  const absentGroups = RARE_LETTER_GROUPS.filter(({ pattern }) => !hasLetters(readings, pattern));
  const calculateWeight = (text: string, alphabet: Script): number => {
    const script = getScript(text);
    if (!script) return 1;
    if (script !== alphabet && ALPHABETS.includes(script)) return MIN_SCRIPT_WEIGHT ** 2;
    if (!counts.has(script)) return MIN_SCRIPT_WEIGHT;
    return absentGroups.find(({ pattern }) => pattern.test(text))?.weight ?? 1;
  };
  const weighers = new Map(
    ALPHABETS.filter((alphabet) => counts.has(alphabet)).map((alphabet) => [
      alphabet,
      memoizeByKey((text: string) => calculateWeight(text, alphabet)),
    ])
  );
  return {
    /** Returns the weights of characters in a word that has the alphabet of `text`. */
    getWeigher: (text: string) => weighers.get(getMainScript(text)) ?? weighers.get('latin'),
    /** Omits lone glyphs of an absent script from a longer line. */
    removeIcons: (glyphs: readonly Glyph[]): Glyph[] =>
      glyphs.filter(({ text, candidates }, index) => {
        const isAbsent = (option: string) => !counts.has(getScript(option) ?? 'latin');
        return !(
          isAbsent(text) &&
          glyphs.length >= MIN_ICON_LINE_LENGTH &&
          !candidates.some((option) => /[円元원\p{Sc}]/u.test(option.text)) &&
          !ALPHABETS.includes(getScript(text)!) &&
          [index - 1, index + 1].every((other) => !getScript(glyphs[other]?.text ?? ''))
        );
      }),
    /** Reads `word` in one alphabet. */
    resolveScripts: (word: Glyph[]): Glyph[] => {
      const variants = Array.from(weighers, ([alphabet, getWeight]) => {
        const glyphs = word.map((glyph) => weightGlyph(glyph, getWeight));
        const score =
          Math.log(counts.get(alphabet)!) +
          calculateSum(glyphs, ({ probability }) => Math.log(probability + Number.EPSILON));
        return { glyphs, score };
      });
      return replaceHomoglyphs(findMaximum(variants, ({ score }) => score)!.glyphs, counts);
    },
  };
}
