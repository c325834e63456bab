import { LANGUAGE_CODES } from '@dishvane/core';

import { calculateMean, calculateMedian, calculateSum } from '../../collections';
import { getCenterX, getHeight, getUnionBox, getWidth } from '../geometry';
import type { FeatureList } from '../inference/graph';
import { getRowPrice, type Segment } from '../segments';
import { getColorDistance, getGapEm, getLanguageSimilarity, MAX_GAP_EM } from './relations';

/** Returns a function that compares one of `wordSegments` with the rest of its page. */
export function createPageDescriber(
  wordSegments: readonly Segment[]
): (segment: Segment) => FeatureList {
  const textBox = getUnionBox(wordSegments.map(({ box }) => box));
  const pricedSegments = wordSegments.filter(getRowPrice);
  const measures = [
    ({ style }: Segment) => style.logFontSize,
    ({ style }: Segment) => style.logAdvance,
    ({ leadingStyle }: Segment) => leadingStyle.logStrokeWidth,
    ({ style }: Segment) => style.logStrokeWidth - style.logAdvance,
    ({ style, line }: Segment) =>
      Math.log(1 + getColorDistance(style.inkColor, line.backgroundColor)),
    (segment: Segment) => Math.min(MAX_GAP_EM, getGapEm(segment, segment.above)),
  ].map((getValue) => {
    const values = wordSegments.map(getValue).sort((first, second) => first - second);
    const pricedMedian = calculateMedian(
      pricedSegments.length > 0 ? pricedSegments.map(getValue) : values
    );
    return { getValue, values, median: calculateMedian(values), pricedMedian };
  });
  const maxLogFontSize = Math.max(...wordSegments.map(({ style }) => style.logFontSize));
  const meanConfidence = calculateMean(wordSegments, ({ line }) => line.confidence);
  const languageVotes = Object.fromEntries(
    LANGUAGE_CODES.map((language) => [
      language,
      calculateSum(wordSegments, ({ profile }) => profile.food.languageVotes[language] ?? 0),
    ])
  );
  const getKey = ({ profile }: Segment) => profile.foldedText.replace(/[ '’.-]/g, '');
  const pageKey = `|${wordSegments.map(getKey).join('||')}|`;
  return (segment) => [
    ...measures.flatMap(({ getValue, values, median, pricedMedian }) => {
      const value = getValue(segment);
      return [
        value - median,
        value - pricedMedian,
        values.findIndex((other) => other >= value - 0.1) / values.length,
      ];
    }),
    segment.style.logFontSize - maxLogFontSize,
    segment.line.confidence - meanConfidence,
    (segment.box.top - textBox.top) / getHeight(textBox),
    Math.abs(getCenterX(segment.box) - getCenterX(textBox)) / getWidth(textBox),
    getWidth(segment.style.box) / getWidth(textBox),
    calculateMean(pricedSegments, (other) => other.index < segment.index),
    pricedSegments.length / wordSegments.length - Number(getRowPrice(segment) !== undefined),
    Math.min(12, wordSegments.length),
    Math.min(8, wordSegments.indexOf(segment)),
    // A filling recurs as a whole line, and the restaurant's name inside a web address.
    pageKey.split(`|${getKey(segment)}|`).length,
    pageKey.split(getKey(segment)).length > 2,
    getLanguageSimilarity(segment.profile.food, { languageVotes }),
    (segment.profile.food.languageVotes.en ?? 0) / Math.max(1, segment.profile.wordCount),
  ];
}
