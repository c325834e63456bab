import { foldText } from '@dishvane/core';

import cueWords from './cues.json' with { type: 'json' };

/** A kind of wording that tells what a line is for. cues.json lists its words by language. */
export type Cue = keyof typeof cueWords;

const SPACED_LETTER = '[a-zа-яα-ω]';

/** Compiles comma-separated `wordLists`. A final `*` matches any ending of the word. */
function compileWords(wordLists: string[]): string {
  const words = wordLists
    .flatMap((wordList) => foldText(wordList).split(', '))
    .sort((first, second) => second.length - first.length)
    .map((word) =>
      word
        .replace(/[.+?()]/g, '\\$&')
        .replaceAll(' ', ' ?')
        .replaceAll('*', `${SPACED_LETTER}*`)
    );
  const isSpaced = (word: string) => new RegExp(SPACED_LETTER).test(word);
  const spacedWords = `(?<!${SPACED_LETTER})(?:${words.filter(isSpaced).join('|')})(?!${SPACED_LETTER})`;
  return `(?:${[spacedWords, ...words.filter((word) => !isSpaced(word))].join('|')})`;
}

const patternsByCue = new Map<Cue, Record<'anywhere' | 'start' | 'end', RegExp>>();

function getPatterns(cue: Cue) {
  let patterns = patternsByCue.get(cue);
  if (!patterns) {
    const source = compileWords(Object.values(cueWords[cue]));
    patterns = {
      anywhere: new RegExp(source, 'g'),
      start: new RegExp(`^[ -/:-@[•·]{0,4}${source}`),
      end: new RegExp(`${source}[ :.]{0,2}$`),
    };
    patternsByCue.set(cue, patterns);
  }
  return patterns;
}

export function listCueWords(cue: Cue): string[] {
  return Object.values(cueWords[cue]).flatMap((wordList) => wordList.split(', '));
}

/** Returns the words of `cue` in `foldedText`, which is the output of `foldText`. */
export function findCues(foldedText: string, cue: Cue): string[] {
  return foldedText.match(getPatterns(cue).anywhere) ?? [];
}

export function hasCue(foldedText: string, cue: Cue): boolean {
  return foldedText.search(getPatterns(cue).anywhere) >= 0;
}

export function hasAnyCue(foldedText: string, cues: readonly Cue[]): boolean {
  return cues.some((cue) => hasCue(foldedText, cue));
}

export function startsWithCue(foldedText: string, cue: Cue): boolean {
  return getPatterns(cue).start.test(foldedText);
}

export function endsWithCue(foldedText: string, cue: Cue): boolean {
  return getPatterns(cue).end.test(foldedText);
}

export function removeCues(foldedText: string, cue: Cue): string {
  return foldedText.replace(getPatterns(cue).anywhere, '');
}

/** Returns whether `foldedText` has no letters outside the words of `cue`. */
export function hasOnlyCues(foldedText: string, cue: Cue): boolean {
  return !/\p{L}/u.test(removeCues(foldedText, cue));
}

/** Removes the words of `cue` from the end of `text`, unless no other word precedes them. */
export function removeFinalCue(text: string, cue: Cue): string {
  const length = getPatterns(cue).end.exec(foldText(text))?.[0].length ?? 0;
  return text.slice(0, text.length - length).replace(/[ ,:–-]{1,4}$/, '') || text;
}

/** The line between the choices of a set menu. */
export const ALTERNATIVE_PATTERN = /^[ *~–—-]{0,6}(?:or|ou|oder|o|of|oppure)[ *~–—-]{0,6}$/i;
