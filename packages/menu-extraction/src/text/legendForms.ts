import { foldText } from '@dishvane/core';

import { type Cue, hasAnyCue, hasCue, hasOnlyCues, removeCues } from './cues';

/** "Vegan (VG)", "Vegan = VG" and "Vegan VG". */
const TRAILING_CODE_PATTERN =
  /(?<!\p{L})(\p{L}{3}[\p{L} -]{0,40}?)(?: ?[([]([A-Za-z]{1,3}|\d{1,2})[)\]]|(?: ?= ?| - |(?<=\p{Ll}) | (?=V[GE]?\b|[GDN]F))([A-Z]{1,3})(?!\p{L}))/gu;
const MARK_PATTERN = /\b(?:V[GE]?|[GDN]F)\b/g;
const LOWER_CASE_MARK_PATTERN =
  /\b(?:v[ge]|[gdn]f)\b(?=[ =:–-]+(?:veg|glut|dairy|nut|plant|can))/gi;
const CODE_PATTERN = /(?<![\p{L}'’])(?:[A-Z]{1,2}|V[GE][NO]|[GD]F[AO]|[a-z])(?!\p{L})|[()[\]=\d]/u;
const FILLER_CUES: Cue[] = ['diet', 'offer', 'serving', 'claimSubject'];

function mentionsCategory(text: string): boolean {
  return hasAnyCue(foldText(text), ['diet', 'allergenName']);
}

/** Returns whether `text` names a diet or an allergen, and no dish. */
function isCategory(text: string): boolean {
  const otherWords = FILLER_CUES.reduce(removeCues, foldText(text));
  return mentionsCategory(text) && hasOnlyCues(otherWords, 'allergenName');
}

/** Rewrites "Vegetarian (V) Vegan (VG)", in which V would otherwise mean the word after it. */
function moveCodesToFront(text: string): string {
  if (!/[A-Z)\]](?!\p{L})/u.test(text) || !mentionsCategory(text)) return text;
  const matches = [...text.matchAll(TRAILING_CODE_PATTERN)];
  const [first, last] = [matches[0], matches.at(-1)];
  if (!first || !last) return text;
  const label = text.slice(0, first.index);
  const remainder = text.slice(last.index + last[0].length);
  const startsWithMeaning = mentionsCategory(first[1]!) && !CODE_PATTERN.test(label + first[1]!);
  const endsWithCode = !mentionsCategory(/^[ =:–-]*(?:[\p{L}-]+ ?){0,3}/u.exec(remainder)![0]);
  // A lone "Vegan (VG)" may be the badge of one dish.
  const minCount = hasCue(foldText(first[0]), 'offer') ? 1 : 2;
  const categoryCount = matches.filter((match) => isCategory(match[1]!)).length;
  if (!startsWithMeaning || !endsWithCode || categoryCount < minCount) return text;
  const entries = matches.map(([, meaning, code, bareCode]) => `${code ?? bareCode} = ${meaning}`);
  return `${label} ${entries.join(', ')}.${remainder.replace(/^\./, '')}`;
}

/** Returns `text` with the codes of its legend in upper case, each before its meaning. */
export function normalizeLegend(text: string): string {
  return moveCodesToFront(
    text.normalize('NFKC').replace(LOWER_CASE_MARK_PATTERN, (mark) => mark.toUpperCase())
  );
}

/** Rewrites "Dishes marked GF can be made gluten-free" as an entry, so that GF is no claim. */
export function rewriteLegendSentences(text: string): string {
  if (text.includes('=')) return text;
  const offeredMarks = text.split('. ').flatMap((sentence) => {
    const marks = sentence.match(MARK_PATTERN) ?? [];
    const foldedText = marks.length > 0 ? foldText(sentence) : '';
    return hasCue(foldedText, 'legendSentence') && hasCue(foldedText, 'offer') ? marks : [];
  });
  return [text, ...offeredMarks.map((mark) => `${mark} = ${mark.toLowerCase()} on request`)].join(
    '. '
  );
}
