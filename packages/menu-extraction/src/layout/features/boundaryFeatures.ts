import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { calculateMean } from '../../collections';
import { extractAnnotations } from '../../text/annotations';
import {
  countLetters,
  countMatches,
  getBracketDepth,
  getMainScript,
  getUpperCaseShare,
} from '../../text/characters';
import { endsWithCue, hasCue, hasOnlyCues, startsWithCue } from '../../text/cues';
import { QUANTITY_PATTERN } from '../../text/quantities';
import type { ItemBlock } from '../itemBlocks';
import {
  createEdges,
  createFeatureVector,
  type FeatureList,
  type GraphNode,
} from '../inference/graph';
import { getRowPrice, type Segment } from '../segments';
import { measureSpan } from '../spanStyle';
import { compareStyles, getChromaDistance, getLanguageSimilarity } from './relations';

const MAX_CANDIDATE_COUNT = 10;
const PLAIN_NAME_PATTERN = /^(?:[A-Z]+(?: [A-Z]+){0,3}|[A-Z][a-z]+(?: [A-Z][a-z]+){0,2})$/;
const MAX_STROKE_DIFFERENCE = 0.08;
/** A word start, an opening bracket, or a change of case or script where OCR lost the space. */
const BOUNDARY_PATTERN =
  /[(（[【]|(?<=[ ,.:：/|•·–—)）、，-])[\p{L}\p{N}&"“]|(?<=\p{Lu}{3})\p{Lu}?\p{Ll}|(?<=[\u0e00-\ud7af])(?<![\u1e00-\u1eff])[A-Za-z]|(?<=[a-z])[\u0e00-\u0e7f\u3041-\ud7af]/gu;

/** A position in a name line at which the name may end. */
export interface BoundaryCandidate extends GraphNode {
  segment: Segment;
  /** An offset in `segment.text`. */
  offset: number;
}

export function findBoundaryOffsets(text: string): number[] {
  const quantities = [...text.matchAll(QUANTITY_PATTERN)];
  return [...text.matchAll(BOUNDARY_PATTERN)]
    .map((match) => match.index)
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(
      (offset) =>
        !quantities.some(({ index, 0: { length } }) => index < offset && offset < index + length) &&
        countLetters(text.slice(0, offset)) >= 2 &&
        countLetters(extractAnnotations(text.slice(offset)).text) >= 2
    );
}

function describeSide(text: string, food: ReturnType<typeof getFoodTextFeatures>): FeatureList {
  return [
    countLetters(text),
    countMatches(text.trim(), / /g),
    countMatches(text, /[,，、]/g),
    countMatches(text, /[/|•·]/g),
    countMatches(text, /\d/g),
    getUpperCaseShare(text),
    getUpperCaseShare((text.match(/(?<=^| )\S(?=\S{3})/g) ?? []).join('')),
    hasCue(foldText(text), 'connector'),
    food.foodCoverage,
    food.dishTermCount,
    food.ingredientTermCount,
  ];
}

function describeBoundary(block: ItemBlock, segment: Segment, offset: number) {
  const { text, line, textStart } = segment;
  const [head, tail] = [text.slice(0, offset), text.slice(offset)];
  const lastWord = /[\p{L}\p{M}]+(?=[^\p{L}\p{M}]*$)/u.exec(head.slice(-30))?.[0] ?? '';
  const nextWord = /[\p{L}\p{M}]+/u.exec(tail)?.[0] ?? '';
  const measureText = (start: number, end: number) =>
    measureSpan(line, textStart + start, textStart + end);
  const headStyle = measureText(0, head.trimEnd().length);
  const tailStyle = measureText(offset, text.length);
  const [headFood, tailFood] = [getFoodTextFeatures(head), getFoodTextFeatures(tail)];
  const nextLine = block.members.find(
    ({ index, profile }) => index > segment.index && profile.letterCount >= 2
  );
  const signals = [
    /^[(（[【]/.test(tail),
    /(?: -|- |[–—]) ?$/.test(head),
    /[:：] ?$/.test(head),
    /[/|•·] ?$/.test(head),
    /^[^,]*[,.] ?$/.test(head),
    getUpperCaseShare(head) > 0.8 && getUpperCaseShare(nextWord) < 0.6,
    getMainScript(head) !== getMainScript(nextWord),
    startsWithCue(foldText(tail), 'connector'),
    /^\p{Ll}/u.test(nextWord) && !/ \p{Ll}{4}/u.test(head),
    headStyle.logStrokeWidth - tailStyle.logStrokeWidth > 0.2,
    headStyle.logAdvance - tailStyle.logAdvance > 0.2,
    getChromaDistance(headStyle.inkColor, tailStyle.inkColor) > 40,
  ];
  const features = createFeatureVector(
    signals,
    describeSide(head, headFood),
    describeSide(tail, tailFood),
    compareStyles(headStyle, tailStyle),
    compareStyles(
      measureText(head.lastIndexOf(lastWord), head.trimEnd().length),
      measureText(offset, offset + tail.indexOf(nextWord) + nextWord.length)
    ),
    compareStyles(tailStyle, nextLine?.style ?? tailStyle),
    [
      (tailStyle.box.left - headStyle.box.right) / line.fontSize,
      head.endsWith(' '),
      /\S-$/.test(head),
      /^\d/.test(tail),
      /[)）]$/.test(tail),
      /[(（:：–—|]| -/.test(head.slice(0, -3)),
      getBracketDepth(head),
      getBracketDepth(tail),
      getUpperCaseShare(lastWord),
      getUpperCaseShare(nextWord),
      lastWord.length,
      nextWord.length,
      tail.search(/[,，、]/),
      endsWithCue(foldText(head), 'connector'),
      hasOnlyCues(foldText(tail), 'size'),
      getLanguageSimilarity(headFood, tailFood),
      segment === block.name,
      getRowPrice(segment) !== undefined,
      segment.profile.endsWithComma || segment.profile.endsWithConnector,
      nextLine ? Number(nextLine.profile.startsLowerCase) : -1,
    ]
  );
  return {
    segment,
    offset,
    signals,
    features,
    strokeDrop: headStyle.logStrokeWidth - tailStyle.logStrokeWidth,
  };
}

/** Returns whether `segment` is a few words in one case and weight, which hold no description. */
function isPlainName({ text, profile, style, leadingStyle }: Segment): boolean {
  return (
    PLAIN_NAME_PATTERN.test(text) &&
    !profile.hasConnector &&
    Math.abs(leadingStyle.logStrokeWidth - style.logStrokeWidth) < MAX_STROKE_DIFFERENCE
  );
}

/** Returns the positions in the name lines of `blocks` at which a description or second name may start. */
export function findBoundaryCandidates(blocks: readonly ItemBlock[]): BoundaryCandidate[] {
  const lines = blocks.flatMap((block) =>
    block.nameLines.map((segment) =>
      (isPlainName(segment) ? [] : findBoundaryOffsets(segment.text)).map((offset) =>
        describeBoundary(block, segment, offset)
      )
    )
  );
  const signalShares = (lines.flat()[0]?.signals ?? []).map((_, index) =>
    calculateMean(lines, (boundaries) => boundaries.some(({ signals }) => signals[index]))
  );
  const pageFeatures = [
    calculateMean(blocks, ({ members, nameLines }) => members.length >= nameLines.length),
    calculateMean(blocks, ({ name }) => name.profile.letterCount),
  ];
  let nodeCount = 0;
  return lines.flatMap((boundaries) => {
    const nodeIndexes = boundaries.map(() => nodeCount++);
    const maxStrokeDrop = Math.max(...boundaries.map(({ strokeDrop }) => strokeDrop));
    return boundaries.map(({ segment, offset, signals, features, strokeDrop }, rank) => ({
      segment,
      offset,
      relations: [
        createEdges(...nodeIndexes.slice(0, rank)),
        createEdges(...nodeIndexes.slice(rank + 1)),
      ],
      features: createFeatureVector(
        features,
        pageFeatures,
        [strokeDrop - maxStrokeDrop],
        signalShares.map((share, index) => (signals[index] ? share : -share)),
        signals.map((_, index) =>
          boundaries.some((other) => other.offset > offset && other.signals[index])
        )
      ),
    }));
  });
}
