import { foldText } from '@dishvane/core';

import { calculateMedian, findMinimum } from '../collections';
import { createNameKey } from '../text/characters';
import { removeCues } from '../text/cues';
import { joinLines } from '../text/joinLines';
import { isKnownText } from '../text/knownText';
import type { PageLayout } from './analyzePage';
import { getGapEm, getStyleDistance } from './features/relations';
import { getOverlapX } from './geometry';
import { sortByReadingOrder } from './itemBlocks';
import { getRoleProbability } from './roles';
import type { Segment } from './segments';

const MAX_LINE_GAP_EM = 0.7;
const MAX_WORD_GAP_EM = 2;
const MAX_STYLE_DISTANCE = 9;
const MIN_LINE_PROBABILITY = 0.35;
const MIN_TITLE_PROBABILITY = 0.75;
/** For a cuisine and a kind of venue, such as "Italian Bistro", which is often only a subtitle. */
const MIN_GENERIC_TITLE_PROBABILITY = 0.9;
/** OCR misreads the lettering of logos at confidences that are reliable for plain type. */
const MIN_TITLE_CONFIDENCE = 0.96;
/** Suffices for known words, and for a name that the page prints twice. */
const MIN_CONFIRMED_CONFIDENCE = 0.85;
/** Sizes relative to the page's median. */
const MIN_SIZE_FACTORS = { repeated: 1.8, masthead: 3.5 };
const MIN_REPEATED_PROBABILITY = 0.05;
const MAX_MASTHEAD_INDEX = 3;
const MIN_ADDRESS_KEY_LENGTH = 6;
const ADDRESS_PATTERN = /(?<=www\.|(?:^| )@)[\w-]+|[\w-]+(?=\.(?:com|net|co)\b)/g;
const SERVICE_PATTERN =
  /^(?:facebook|instagram|twitter|ubereats|doordash|grubhub|tripadvisor|deliveroo)/;
const WELCOME_PATTERN =
  /(?<=\b(?:welcomes? (?:you )?to|bienvenue (?:chez|au|à)|bienvenidos? al?|willkommen (?:im|bei)|benvenuti (?:da|al)|welkom bij) )(?!(?:our|uns|ons|nuestr[oa]|no[st]t?r[eo])\b).{3,30}?(?=[.!]?$)|^.{3,30}(?= vous (?:propose|accueille|souhaite))/i;

/** Returns whether `text` has words besides those of "Authentic Mexican food" and "Desserts". */
function isDistinctive(text: string): boolean {
  const cues = ['venue', 'cuisine', 'heading', 'hours', 'connector'] as const;
  return /\p{L}{2}/u.test(cues.reduce(removeCues, foldText(text)));
}

/** Returns the line that the page repeats as its web address or handle. */
function findAddressName(segments: readonly Segment[]): string | undefined {
  const addresses = segments
    .flatMap(
      ({ profile }) => (profile.hasContact && profile.foldedText.match(ADDRESS_PATTERN)) || []
    )
    .filter((address) => !SERVICE_PATTERN.test(address))
    .map(createNameKey);
  if (addresses.length === 0) return undefined;
  return findMinimum(segments, ({ text, profile }) => {
    const key = createNameKey(text);
    const isAddress = (address: string) =>
      address.includes(key) && key.length > 0.7 * address.length;
    return !profile.hasContact && key.length >= MIN_ADDRESS_KEY_LENGTH && addresses.some(isAddress)
      ? -key.length
      : Infinity;
  })?.text;
}

function getSizeFactor({ line }: Segment, segments: readonly Segment[]): number {
  return line.fontSize / calculateMedian(segments.map((segment) => segment.line.fontSize));
}

function isProperName({ text, profile, prices }: Segment): boolean {
  return (
    prices.length === 0 &&
    profile.letterCount >= 4 &&
    profile.wordCount <= 4 &&
    profile.food.dishTermCount + profile.food.headingTermCount === 0 &&
    !profile.hasMenuWord &&
    !profile.hasBusiness &&
    !profile.hasProse &&
    isDistinctive(text)
  );
}

/** Returns whether `segment` opens the page in far larger type than any later line. */
function isMasthead(segment: Segment, segments: readonly Segment[]): boolean {
  return (
    segment.index <= MAX_MASTHEAD_INDEX &&
    getSizeFactor(segment, segments) >= MIN_SIZE_FACTORS.masthead &&
    isProperName(segment) &&
    segments.every(
      ({ index, line, profile }) =>
        index <= MAX_MASTHEAD_INDEX ||
        profile.letterCount < 4 ||
        line.fontSize < 0.7 * segment.line.fontSize
    )
  );
}

/** Returns a prominent line that recurs in a dish's name or a footer, which confirms its spelling. */
function findRepeatedName({ segments, probabilities, roles }: PageLayout): string | undefined {
  const candidates = segments.filter(
    (segment) =>
      segment.index < roles.indexOf('name') &&
      ['title', 'other'].includes(roles[segment.index] ?? '') &&
      segment.line.confidence >= MIN_CONFIRMED_CONFIDENCE &&
      segment.profile.food.ingredientTermCount === 0 &&
      getRoleProbability(probabilities, segment, 'title') >= MIN_REPEATED_PROBABILITY &&
      getSizeFactor(segment, segments) >= MIN_SIZE_FACTORS.repeated &&
      isProperName(segment)
  );
  return findMinimum(candidates, (segment) => {
    const key = createNameKey(segment.text.replace(/['’]s$/i, ''));
    const isRepeated = segments.some(
      (other) => other !== segment && createNameKey(other.text).includes(key)
    );
    return isRepeated ? -segment.line.fontSize : Infinity;
  })?.text;
}

function isSetTogether(first: Segment, second: Segment): boolean {
  return (
    getGapEm(first, second) < MAX_LINE_GAP_EM &&
    getOverlapX(first.box, second.box) > -MAX_WORD_GAP_EM * first.line.fontSize &&
    getStyleDistance(first, second) < MAX_STYLE_DISTANCE
  );
}

function findTitle({ segments, probabilities }: PageLayout): string | undefined {
  const getProbability = (segment: Segment) =>
    Math.max(
      getRoleProbability(probabilities, segment, 'title'),
      isMasthead(segment, segments) ? MIN_TITLE_PROBABILITY : 0
    );
  const candidates = segments.filter(
    (segment) => getProbability(segment) >= MIN_LINE_PROBABILITY && !segment.profile.hasMenuWord
  );
  const best = findMinimum(
    candidates,
    (segment) => -getProbability(segment) * segment.line.fontSize
  );
  if (!best) return undefined;
  const titleLines = new Set([best]);
  // Iteration includes the lines that it adds.
  for (const line of titleLines) {
    for (const segment of segments) {
      if (
        isSetTogether(line, segment) &&
        getProbability(segment) >= MIN_LINE_PROBABILITY / 2 &&
        !segment.profile.hasMenuWord
      )
        titleLines.add(segment);
    }
  }
  const lines = sortByReadingOrder([...titleLines]);
  const title = joinLines(lines.map(({ line, start, end }) => line.text.slice(start, end)));
  const hasNameWording = lines.some(({ profile }) => profile.hasVenue || profile.hasPossessive);
  // "Speed" above "Menu" names the menu.
  const isMenuTitle = [best.above, best.below].some(
    (other) => other?.profile.hasMenuWord && getStyleDistance(best, other) < MAX_STYLE_DISTANCE / 3
  );
  const minConfidence =
    /[a-z]{4}/i.test(title) && isKnownText(title) ? MIN_CONFIRMED_CONFIDENCE : MIN_TITLE_CONFIDENCE;
  const isCertain =
    lines.every(
      ({ line, profile }) =>
        line.confidence >= minConfidence && profile.wordCount <= 5 && !profile.hasProse
    ) &&
    !/\p{L}\d\p{L}/u.test(title) &&
    (hasNameWording ||
      (!isMenuTitle && lines.some((line) => getProbability(line) >= MIN_TITLE_PROBABILITY)));
  const isName =
    isDistinctive(title) ||
    (hasNameWording && getProbability(best) >= MIN_GENERIC_TITLE_PROBABILITY);
  return isCertain && isName ? title.replace(/^"|"$/g, '') : undefined;
}

/** Returns the restaurant's name, or null when its role or its spelling is uncertain. */
export function findRestaurantName(layout: PageLayout): string | null {
  const itemNames = new Set(layout.blocks.map(({ name }) => name));
  const segments = layout.segments.filter((segment) => !itemNames.has(segment));
  const [welcomeName] = segments.flatMap(({ text, line }) =>
    line.confidence >= MIN_TITLE_CONFIDENCE
      ? (WELCOME_PATTERN.exec(text)?.[0]?.match(/^\p{Lu}.*/u) ?? [])
      : []
  );
  return (
    welcomeName ??
    findTitle(layout) ??
    findAddressName(segments) ??
    findRepeatedName(layout) ??
    null
  );
}
