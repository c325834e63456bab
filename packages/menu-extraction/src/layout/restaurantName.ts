import { foldText } from '@dishvane/core';

import { findMinimum } from '../collections';
import { createNameKey } from '../text/characters';
import { removeCues } from '../text/cues';
import { joinLines } from '../text/joinLines';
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
const MIN_ADDRESS_KEY_LENGTH = 6;
const ADDRESS_PATTERN = /(?<=www\.|(?:^| )@)[\w-]+|[\w-]+(?=\.(?:com|net|co)\b)/g;
const SERVICE_PATTERN =
  /^(?:facebook|instagram|twitter|ubereats|doordash|grubhub|tripadvisor|deliveroo)/;
const WELCOME_PATTERN = /\bwelcomes? (?:you )?to (?!our\b)(.{3,30}?)[.!]?$/i;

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

function findTitle({ segments, probabilities }: PageLayout): string | undefined {
  const getProbability = (segment: Segment) => getRoleProbability(probabilities, segment, 'title');
  const candidates = segments.filter(
    (segment) => getProbability(segment) >= MIN_LINE_PROBABILITY && !segment.profile.hasMenuWord
  );
  const best = findMinimum(
    candidates,
    (segment) => -getProbability(segment) * segment.line.fontSize
  );
  if (!best) return undefined;
  const isSetWithBest = (segment: Segment) =>
    getGapEm(best, segment) < MAX_LINE_GAP_EM &&
    getOverlapX(best.box, segment.box) > -MAX_WORD_GAP_EM * best.line.fontSize &&
    getStyleDistance(best, segment) < MAX_STYLE_DISTANCE;
  const lines = sortByReadingOrder(candidates.filter(isSetWithBest));
  const title = joinLines(lines.map(({ line, start, end }) => line.text.slice(start, end)));
  const hasNameWording = lines.some(({ profile }) => profile.hasVenue || profile.hasPossessive);
  // "Speed" above "Menu" names the menu.
  const isMenuTitle = [best.above, best.below].some(
    (other) => other?.profile.hasMenuWord && getStyleDistance(best, other) < MAX_STYLE_DISTANCE / 3
  );
  const isCertain =
    lines.every(
      ({ line, profile }) =>
        line.confidence >= MIN_TITLE_CONFIDENCE && profile.wordCount <= 5 && !profile.hasProse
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
      ? (WELCOME_PATTERN.exec(text)?.[1]?.match(/^\p{Lu}.*/u) ?? [])
      : []
  );
  return welcomeName ?? findTitle(layout) ?? findAddressName(segments) ?? null;
}
