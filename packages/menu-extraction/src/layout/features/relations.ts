import { LANGUAGE_CODES } from '@dishvane/core';

import type { TextProfile } from '../../text/textProfile';
import type { TextLine } from '../../textPage';
import {
  getAlignmentOffset,
  getCenterX,
  getCenterY,
  getOverlapX,
  getOverlapY,
  getWidth,
} from '../geometry';
import { type FeatureList, MISSING } from '../inference/graph';
import type { Segment } from '../segments';
import type { SpanStyle } from '../spanStyle';

/** Larger gaps between lines all mean the same. */
export const MAX_GAP_EM = 4;

export function getColorDistance(
  first: TextLine['inkColor'],
  second: TextLine['inkColor']
): number {
  return (
    (Math.abs(first[0] - second[0]) +
      Math.abs(first[1] - second[1]) +
      Math.abs(first[2] - second[2])) /
    3
  );
}

/** Returns the difference in hue and saturation, which shadows change less than brightness. */
export function getChromaDistance(
  first: TextLine['inkColor'],
  second: TextLine['inkColor']
): number {
  return (
    Math.abs(first[0] - first[1] - second[0] + second[1]) +
    Math.abs(first[2] - first[1] - second[2] + second[1])
  );
}

/** Returns the squared distance between two type styles, in units of the measurement noise. */
export function getStyleDistance(first: Segment, second: Segment): number {
  const size = (first.style.logFontSize - second.style.logFontSize) / 0.16;
  const advance = (first.style.logAdvance - second.style.logAdvance) / 0.12;
  const stroke = (first.style.logStrokeWidth - second.style.logStrokeWidth) / 0.18;
  const slant = (first.style.slant - second.style.slant) / 0.12;
  const letterCase =
    (first.profile.leadingUpperCaseShare - second.profile.leadingUpperCaseShare) / 0.4;
  const color = getColorDistance(first.style.inkColor, second.style.inkColor) / 50;
  const chroma = getChromaDistance(first.style.inkColor, second.style.inkColor) / 35;
  const script = first.profile.script === second.profile.script ? 0 : 4;
  return (
    size * size +
    advance * advance +
    stroke * stroke +
    slant * slant +
    letterCase * letterCase +
    color * color +
    chroma * chroma +
    script
  );
}

/** Returns the cosine similarity of the language votes of two texts, or -1 if one has none. */
export function getLanguageSimilarity(
  first: Pick<TextProfile['food'], 'languageVotes'>,
  second: Pick<TextProfile['food'], 'languageVotes'>
): number {
  let [product, firstNorm, secondNorm] = [0, 0, 0];
  for (const language of LANGUAGE_CODES) {
    const firstVotes = first.languageVotes[language] ?? 0;
    const secondVotes = second.languageVotes[language] ?? 0;
    product += firstVotes * secondVotes;
    firstNorm += firstVotes * firstVotes;
    secondNorm += secondVotes * secondVotes;
  }
  return firstNorm && secondNorm ? product / Math.sqrt(firstNorm * secondNorm) : -1;
}

export function compareStyles(first: SpanStyle, second: SpanStyle): FeatureList {
  return [
    second.logFontSize - first.logFontSize,
    second.logAdvance - first.logAdvance,
    second.logStrokeWidth - first.logStrokeWidth,
    second.slant - first.slant,
    getColorDistance(first.inkColor, second.inkColor),
    getChromaDistance(first.inkColor, second.inkColor),
  ];
}

/** Returns the vertical gap between two segments in ems of `segment`. */
export function getGapEm(segment: Segment, other: Segment | undefined): number {
  return other ? -getOverlapY(segment.box, other.box) / segment.line.fontSize : MISSING;
}

/** Describes the position and style of `other` relative to `segment`. */
export function compareSegments(segment: Segment, other: Segment): FeatureList {
  const em = segment.line.fontSize;
  return [
    ...compareStyles(segment.style, other.style),
    other.leadingStyle.logStrokeWidth - segment.leadingStyle.logStrokeWidth,
    Math.min(40, getStyleDistance(segment, other)),
    Math.max(-getOverlapX(segment.box, other.box), -getOverlapY(segment.box, other.box)) / em,
    (getCenterY(other.box) - getCenterY(segment.box)) / em,
    (other.box.left - segment.box.left) / em,
    Math.abs(getCenterX(other.line.box) - getCenterX(segment.line.box)) / em,
    getAlignmentOffset(segment.style.box, other.style.box) / em,
    Math.min(1, Math.abs(other.style.box.left - segment.style.box.left) / em),
    (getWidth(other.style.box) - getWidth(segment.style.box)) / em,
    other.profile.leadingUpperCaseShare - segment.profile.leadingUpperCaseShare,
    other.profile.script === segment.profile.script
      ? getLanguageSimilarity(segment.profile.food, other.profile.food)
      : -2,
  ];
}

/** Extends `describe` by whether the other segment exists; if not, its features are `MISSING`. */
export function allowMissing(describe: (segment: Segment, other: Segment) => FeatureList) {
  let missingFeatures: FeatureList | undefined;
  return (segment: Segment, other: Segment | undefined): FeatureList =>
    other
      ? [true, ...describe(segment, other)]
      : (missingFeatures ??= [false, ...describe(segment, segment).map(() => MISSING)]);
}
