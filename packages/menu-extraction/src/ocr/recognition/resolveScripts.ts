import { findMaxBy, sumBy } from '../statistics';
import { type Glyph, splitWords } from './decodeGlyphs';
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
const MIN_EVIDENCE_PROBABILITY = 0.9;
const MIN_EVIDENCE_GLYPH_COUNT = 6;
const MIN_SCRIPT_WEIGHT = 0.01;

type ScriptWeights = (script: Script) => number;

function getScript(text: string): Script | undefined {
  return SCRIPTS.find((script) => SCRIPT_PATTERNS[script].test(text));
}

/** Returns Latin and the other scripts that the page evidently has, with their certain glyph counts. */
export function listPageScripts(readings: readonly Reading[]): Map<Script, number> {
  const counts = new Map<Script, number>([['latin', 1]]);
  for (const { text, probability } of readings.flatMap(({ glyphs }) => glyphs)) {
    const script = getScript(text);
    if (script && probability >= MIN_EVIDENCE_PROBABILITY)
      counts.set(script, (counts.get(script) ?? 0) + 1);
  }
  const minCount = Math.min(MIN_EVIDENCE_GLYPH_COUNT, Math.max(...counts.values()) / 4);
  return new Map([...counts].filter(([script, count]) => script === 'latin' || count >= minCount));
}

function weightGlyph(glyph: Glyph, getWeight: ScriptWeights): Glyph {
  const candidates = glyph.candidates
    .map(({ text, probability }) => {
      const script = getScript(text);
      return { text, probability: probability * (script ? getWeight(script) : 1) };
    })
    .sort((left, right) => right.probability - left.probability);
  return { ...glyph, ...candidates[0], candidates };
}

/** Reads each word in one alphabet, and penalizes the scripts that the rest of the page lacks. */
export function resolveScripts(readings: readonly Reading[]): Glyph[][][] {
  const counts = listPageScripts(readings);
  const getPageWeight: ScriptWeights = (script) => (counts.has(script) ? 1 : MIN_SCRIPT_WEIGHT);
  const resolveWord = (word: Glyph[]): Glyph[] => {
    const variants = ALPHABETS.filter((alphabet) => counts.has(alphabet)).map((alphabet) => {
      const getWeight: ScriptWeights = (script) =>
        script !== alphabet && ALPHABETS.includes(script)
          ? MIN_SCRIPT_WEIGHT ** 2
          : getPageWeight(script);
      const glyphs = word.map((glyph) => weightGlyph(glyph, getWeight));
      const score =
        Math.log(counts.get(alphabet)!) + sumBy(glyphs, ({ probability }) => Math.log(probability));
      return { glyphs, score };
    });
    return findMaxBy(variants, ({ score }) => score)!.glyphs;
  };
  return readings.map(({ glyphs }) => splitWords(glyphs).map(resolveWord));
}
