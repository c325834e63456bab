import { calculateMean, calculateMedian, findMinimum } from '../../collections';
import { getCenterX, getCenterY, getOverlapX, getOverlapY, getRowOverlap } from '../geometry';
import type { ItemBlock } from '../itemBlocks';
import {
  connectEqualKeys,
  createEdges,
  createFeatureVector,
  type FeatureList,
  type GraphNode,
  MISSING,
} from '../inference/graph';
import { getRoleProbability, type RoleProbabilities } from '../roles';
import { getRowPrice, getWordNeighbor, isPriceOnly, type Segment } from '../segments';
import { findColumnPositions } from './columnPositions';

const CANDIDATE_COUNT = 5;
const MAX_DISTANCE_EM = 9;
/** A price is often far to the side of its item, and seldom far above or below it. */
const HORIZONTAL_DISTANCE_FACTOR = 0.06;

export interface PriceCandidate extends GraphNode {
  block: ItemBlock;
  segment: Segment;
}

/** Returns whether `segment` is a year in a wine table, with the price further along the row. */
function isVintage({ prices: [price], right }: Segment): boolean {
  if (!/^(?:19[5-9]|20[0-3])\d$/.test(price?.text ?? '')) return false;
  let next = right;
  while (next?.prices.length === 0) next = next.right;
  return (next?.prices[0]?.value ?? Infinity) < 300;
}

function getDistanceEm({ box, name }: ItemBlock, segment: Segment): number {
  const gapX = Math.max(0, -getOverlapX(box, segment.box)) * (segment.box.right < box.left ? 3 : 1);
  const offsetY = Math.abs(getCenterY(segment.box) - getCenterY(name.box));
  return (
    (Math.max(0, -getOverlapY(box, segment.box)) +
      HORIZONTAL_DISTANCE_FACTOR * gapX +
      0.1 * offsetY) /
    name.line.fontSize
  );
}

/** The ways in which a menu can place a price relative to its item. */
function getPlacements({ name, members }: ItemBlock, segment: Segment): boolean[] {
  const lastMember = members.at(-1) ?? name;
  return [
    segment === name,
    segment !== name && getRowPrice(name) === segment,
    name.left === segment,
    name.priceBelow === segment,
    name.priceAbove === segment,
    members.includes(segment),
    members.some((member) => member !== segment && getRowPrice(member) === segment),
    getRowPrice(lastMember) === segment,
    lastMember.priceBelow === segment,
  ];
}

function describeOffset({ name, box, members }: ItemBlock, segment: Segment): FeatureList {
  const em = name.line.fontSize;
  return [
    (getCenterY(segment.box) - getCenterY(name.box)) / em,
    (getCenterY(segment.box) - getCenterY(box)) / em,
    (segment.box.bottom - box.bottom) / em,
    (segment.box.left - name.box.right) / em,
    (segment.box.left - box.right) / em,
    (segment.box.left - name.box.left) / em,
    Math.abs(getCenterX(segment.box) - getCenterX(name.box)) / em,
    getRowOverlap(segment.box, name.box),
    segment.style.logFontSize - name.style.logFontSize,
    members.length,
    [name, ...members].filter((member) => member.index < segment.index && member.prices.length > 0)
      .length,
    getRowPrice(name) !== undefined,
  ];
}

/** Returns the nearest prices of each of `blocks`, with the features of each pair. */
export function findPriceCandidates(
  blocks: readonly ItemBlock[],
  segments: readonly Segment[],
  probabilities: RoleProbabilities
): PriceCandidate[] {
  const pricedSegments = segments.filter(
    (segment) => segment.prices.length > 0 && !isVintage(segment)
  );
  const firstPrices = pricedSegments.flatMap(({ prices }) => prices.slice(0, 1));
  const medianValue = calculateMedian(firstPrices.map((price) => price.value));
  const currencyShare = calculateMean(firstPrices, (price) => price.hasCurrency);
  const separatorShare = calculateMean(firstPrices, (price) => price.hasSeparator);
  const namePositions = findColumnPositions(blocks.map(({ name }) => name));
  const pricePositions = findColumnPositions(pricedSegments);
  const pairs = blocks.flatMap((block) =>
    pricedSegments
      .map((segment) => ({ segment, distanceEm: getDistanceEm(block, segment) }))
      .filter(({ distanceEm }) => distanceEm < MAX_DISTANCE_EM)
      .sort((first, second) => first.distanceEm - second.distanceEm)
      .slice(0, CANDIDATE_COUNT)
      .map(({ segment, distanceEm }, rank) => ({
        block,
        segment,
        distanceEm,
        rank,
        placements: getPlacements(block, segment),
      }))
  );
  const placementShares = (pairs[0]?.placements ?? []).map(
    (_, index) => pairs.filter(({ placements }) => placements[index]).length / blocks.length
  );

  const sameItemEdges = connectEqualKeys(pairs.map(({ block }) => block));
  const samePriceEdges = connectEqualKeys(pairs.map(({ segment }) => segment));
  const getPairKey = (name?: Segment, price?: Segment) => `${name?.index} ${price?.index}`;
  const pairIndexes = new Map(
    pairs.map(({ block, segment }, index) => [getPairKey(block.name, segment), index])
  );

  return pairs.map(({ block, segment, distanceEm, rank, placements }, pairIndex) => {
    const { name } = block;
    const em = name.line.fontSize;
    const [price] = segment.prices;
    const namePosition = namePositions.get(name);
    const pricePosition = pricePositions.get(segment);
    const getOffsetEm = (from?: Segment, to?: Segment) =>
      from && to ? (getCenterY(to.box) - getCenterY(from.box)) / em : MISSING;
    const isBetween = ({ box }: Segment) =>
      box.left > name.box.right &&
      box.right < segment.box.left + em &&
      getOverlapY(box, segment.box) > -2 * em;
    const rival = findMinimum(blocks, (other) =>
      other === block ? Infinity : getDistanceEm(other, segment)
    );
    const label = isPriceOnly(segment) ? getWordNeighbor(segment, 'left') : segment;
    const features = createFeatureVector(
      placements,
      placementShares,
      describeOffset(block, segment),
      namePosition?.ranks.map((nameRank, index) => nameRank - (pricePosition?.ranks[index] ?? 0)) ??
        [],
      [
        Math.max(0, ...placementShares.filter((_, index) => placements[index])),
        distanceEm,
        rank,
        rival ? getDistanceEm(rival, segment) - distanceEm : MISSING,
        getOffsetEm(namePosition?.previous, segment),
        getOffsetEm(namePosition?.next, segment),
        getOffsetEm(name, pricePosition?.previous),
        getOffsetEm(name, pricePosition?.next),
        getOffsetEm(namePosition?.previous, pricePosition?.previous) - getOffsetEm(name, segment),
        getOffsetEm(namePosition?.next, pricePosition?.next) - getOffsetEm(name, segment),
        blocks.filter((other) => isBetween(other.name)).length,
        pricedSegments.filter(isBetween).length,
        (pricePosition?.ranks[0] ?? 0) + (pricePosition?.ranks[1] ?? 0),
        segment.left && segment.left.prices.length > 0
          ? (segment.box.left - segment.left.box.right) / em
          : MISSING,
        segment.right ? (segment.right.box.left - segment.box.right) / em : MISSING,
        segment.right !== undefined && isPriceOnly(segment.right),
        segment.profile.letterCount,
        segment.line.confidence,
        label === name,
        label?.profile.hasAddOn ?? false,
        getRoleProbability(probabilities, label, 'name'),
        getRoleProbability(probabilities, label, 'heading'),
        getRoleProbability(probabilities, segment.above, 'heading'),
        namePosition?.previous !== undefined,
        namePosition?.next !== undefined,
        pricePosition?.previous !== undefined,
        pricePosition?.next !== undefined,
        segment.left !== undefined && segment.left.prices.length > 0,
        segment.box.right < name.box.left,
        getRoleProbability(probabilities, name, 'name'),
        price?.isSurcharge ?? false,
        Number(price?.hasCurrency) - currencyShare,
        Number(price?.hasSeparator) - separatorShare,
        Math.log((0.1 + (price?.value ?? 0)) / (0.1 + medianValue)),
      ]
    );
    // On a skewed page, the pairs of the adjacent rows have the same offset.
    const relations = [
      sameItemEdges[pairIndex]!,
      samePriceEdges[pairIndex]!,
      createEdges(pairIndexes.get(getPairKey(namePosition?.previous, pricePosition?.previous))),
      createEdges(pairIndexes.get(getPairKey(namePosition?.next, pricePosition?.next))),
    ];
    return { block, segment, features, relations };
  });
}
