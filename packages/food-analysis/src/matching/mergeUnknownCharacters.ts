import type { Match } from './matchTerms';

/** Per phonetic script, the longest term that often occurs by chance inside an unknown word. */
const CHANCE_TERM_PATTERNS = [
  { script: /^[\u30a1-\u30fc]+$/, maxLength: 2 },
  { script: /^[\u0e00-\u0e7f]+$/, maxLength: 2 },
  { script: /^[\u3041-\u3096]+$/, maxLength: 2 },
  { script: /^[\uac00-\ud7af]+$/, maxLength: 1 },
];

function isUnknownCharacter(match: Match<unknown> | undefined): match is Match<unknown> {
  return match?.kind === 'character' && match.senses.length === 0;
}

function isChanceTerm(match: Match<unknown>, neighbour: Match<unknown> | undefined): boolean {
  return (
    isUnknownCharacter(neighbour) &&
    (neighbour.end === match.start || neighbour.start === match.end) &&
    CHANCE_TERM_PATTERNS.some(
      ({ script, maxLength }) =>
        match.text.length <= maxLength && script.test(match.text + neighbour.text)
    )
  );
}

/** Joins adjacent unknown characters, and the chance terms between them, into unknown words. */
export function mergeUnknownCharacters<Value>(matches: readonly Match<Value>[]): Match<Value>[] {
  const mergedMatches: Match<Value>[] = [];
  for (const [matchIndex, match] of matches.entries()) {
    const isUnknown =
      match.kind === 'character' &&
      (match.senses.length === 0 ||
        isChanceTerm(match, matches[matchIndex - 1]) ||
        isChanceTerm(match, matches[matchIndex + 1]));
    const previous = mergedMatches.at(-1);
    if (isUnknown && isUnknownCharacter(previous) && previous.end === match.start) {
      previous.end = match.end;
      previous.key += match.key;
      previous.text += match.text;
    } else {
      mergedMatches.push(isUnknown ? { ...match, senses: [] } : match);
    }
  }
  return mergedMatches;
}
