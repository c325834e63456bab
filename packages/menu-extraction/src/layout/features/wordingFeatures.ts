import { isExplicitPrice } from '../../text/prices';
import type { FeatureList } from '../inference/graph';
import { getRowPrice, type Segment } from '../segments';
import { getGapEm } from './relations';

export function describeWording({ profile, line, ...segment }: Segment): FeatureList {
  return [
    line.confidence,
    line.isVertical,
    Math.min(1.5, segment.marginEm),
    profile.food.headingTermCount,
    profile.food.dishTermCount + profile.food.ingredientTermCount - profile.food.headingTermCount,
    segment.start > 0,
    segment.end < line.text.length,
    segment.hasLeader,
    segment.isPricePerUnit,
    segment.prices.length,
    segment.prices.some(isExplicitPrice),
    profile.script === 'han' || profile.script === 'hangul' || profile.script === 'thai',
    profile.headLetterCount,
    profile.wordCount,
    profile.digitCount,
    profile.headCommaCount,
    profile.slashCount,
    profile.upperCaseShare,
    profile.leadingUpperCaseShare - profile.upperCaseShare,
    profile.startsWithAddOn,
    profile.endsWithComma,
    profile.hasConnector,
    profile.hasHours,
    profile.hasClockTime,
    profile.hasContact,
    profile.hasVenue,
    profile.isHeadingTerm,
    profile.hasMenuWord,
    profile.hasWarning,
    profile.hasUniversal,
    profile.hasServing,
    profile.food.ingredientTermCount,
    profile.food.knownCoverage,
    profile.food.connectorTermCount,
    profile.endsWithPlural,
    profile.endsWithAddOn,
    profile.hasProse,
    profile.hasPossessive,
    profile.script === 'latin',
    /[-/]$/.test(segment.text),
    /!/.test(segment.text),
  ];
}

/** The features that also describe a segment as a neighbour and as a member of a style group. */
export function summarizeSegment(segment: Segment): FeatureList {
  const { profile } = segment;
  const rowPrice = getRowPrice(segment);
  return [
    rowPrice !== undefined,
    getGapEm(segment, segment.priceBelow) < 2,
    segment.hasItemNumber,
    segment.hasBullet,
    profile.startsWithDigit,
    profile.letterCount,
    profile.commaCount,
    profile.bracketDepth,
    profile.leadingUpperCaseShare,
    profile.titleCaseShare,
    profile.startsLowerCase,
    profile.startsWithBracket,
    profile.startsWithConnector,
    profile.endsWithConnector || profile.endsWithComma,
    profile.endsWithPeriod,
    profile.endsWithColon || profile.hasChoice,
    profile.hasDelimiter,
    profile.hasMarks,
    profile.hasQuantity,
    profile.isSizeLabel,
    profile.hasAddOn || Boolean(rowPrice?.prices[0]?.isSurcharge),
    profile.hasBusiness ||
      profile.hasContact ||
      profile.hasHours ||
      profile.hasClockTime ||
      profile.hasWarning,
    profile.legendEntryCount,
    profile.food.foodCoverage,
    profile.food.dishTermCount,
    profile.food.headingTermCount / Math.max(1, profile.wordCount),
  ];
}
