import { parsePriceValue } from '@dishvane/core';

import { findBoundaryOffsets } from '../../src/layout/features/boundaryFeatures';
import { getGapEm } from '../../src/layout/features/relations';
import { getCenterY, getOverlapX } from '../../src/layout/geometry';
import { ROLES } from '../../src/layout/roles';
import { createSegments, getRowPrice, type Segment } from '../../src/layout/segments';
import { extractAnnotations } from '../../src/text/annotations';
import { createNameKey } from '../../src/text/characters';
import { getEditSimilarity } from '../../src/text/similarity';
import type { TextPage } from '../../src/textPage';
import type { DishLabel, MenuLabels } from './dataset';
import { inferOtherLabels } from './inferOtherLabels';
import type { TrainingPage } from './trainingPage';

const MIN_SIMILARITY = 0.6;
/** A misread name is still found when its row has the labelled price. */
const MIN_PRICED_SIMILARITY = 0.33;
const MIN_EXACT_SIMILARITY = 0.8;
const MAX_NAME_LINE_COUNT = 4;
const MAX_PRICE_COST_EM = 9;
const MAX_SHARED_PRICE_COST_EM = 4;

/** A run of text that may be a name: from `start` in its first segment to `end` in its last. */
interface Span {
  segments: Segment[];
  start: number;
  end?: number;
  key: string;
}

const createKey = (text: string) =>
  createNameKey(extractAnnotations(text).text).replace(/^\d+/, '').normalize('NFD');

function extendSpan(prefix: Span, segment: Segment): Span[] {
  const start = prefix.segments.length === 0 ? prefix.start : 0;
  const createSpan = (end?: number) => ({
    ...prefix,
    segments: [...prefix.segments, segment],
    end,
    key: prefix.key + createKey(segment.text.slice(start, end)),
  });
  const wholeSpan = createSpan();
  const { below, right, line, box } = segment;
  const successors = [
    getGapEm(segment, below) < 1.3 ? below : undefined,
    right && right.profile.letterCount >= 2 && right.box.left - box.right < 3 * line.fontSize
      ? right
      : undefined,
  ].filter((successor) => successor !== undefined);
  const canGrow = wholeSpan.segments.length < MAX_NAME_LINE_COUNT;
  return [
    wholeSpan,
    ...findBoundaryOffsets(segment.text)
      .filter((offset) => offset > start)
      .map(createSpan),
    ...(canGrow ? successors.flatMap((successor) => extendSpan(wholeSpan, successor)) : []),
  ];
}

function listSpans(segments: Segment[]): Span[] {
  return segments
    .filter(({ profile }) => profile.letterCount >= 2)
    .flatMap((segment) => {
      const innerStarts = findBoundaryOffsets(segment.text).filter((offset) =>
        /[/|•·] ?$/.test(segment.text.slice(0, offset))
      );
      return [0, ...innerStarts].flatMap((start) =>
        extendSpan({ segments: [], start, key: '' }, segment)
      );
    });
}

function getPriceCostEm(name: Segment, price: Segment, dish: DishLabel): number {
  if (price.prices[0]?.value !== parsePriceValue(dish.price ?? '')) return Infinity;
  const offsetY = getCenterY(price.box) - getCenterY(name.box);
  const gapX =
    Math.max(0, -getOverlapX(name.box, price.box)) * (price.box.right < name.box.left ? 0.6 : 0.05);
  return (Math.max(offsetY, -2.5 * offsetY) + gapX) / name.line.fontSize;
}

function matchSpans(spans: Span[], dishes: readonly DishLabel[]) {
  const names = dishes.flatMap((dish, itemIndex) =>
    [dish.name, dish.alternateName ?? ''].map((name, nameIndex) => ({
      key: createKey(name),
      dish,
      itemIndex,
      nameIndex,
    }))
  );
  return names
    .flatMap((name) =>
      spans
        .filter(({ key }) => Math.abs(key.length - name.key.length) < 0.6 * name.key.length)
        .map((span) => ({ span, similarity: getEditSimilarity(span.key, name.key) }))
        .filter(({ similarity }) => similarity >= MIN_PRICED_SIMILARITY)
        .flatMap(({ span, similarity }) => {
          const hasPrice = span.segments.some(
            (segment) =>
              (getRowPrice(segment) ?? segment.priceBelow)?.prices[0]?.value ===
              parsePriceValue(name.dish.price ?? '')
          );
          const cutCount = Number(span.start > 0) + Number(span.end !== undefined);
          const isPlain = hasPrice && cutCount === 0 && span.segments.length === 1;
          const score =
            similarity + (hasPrice ? 0.06 : 0) - 0.04 * cutCount - 0.01 * span.segments.length;
          return similarity >= (isPlain ? MIN_PRICED_SIMILARITY : MIN_SIMILARITY + 0.15 * cutCount)
            ? [{ name, span, similarity, score }]
            : [];
        })
    )
    .sort((first, second) => second.score - first.score);
}

function labelNames({ segments, labels }: TrainingPage, dishes: readonly DishLabel[]): void {
  const matches = matchSpans(listSpans(segments), dishes);
  const bestScores = new Map<object, number>();
  for (const { name, span, similarity, score } of matches.filter(
    (match) => match.span.start === 0
  )) {
    if (bestScores.has(name) || span.segments.some((segment) => labels.has(segment))) continue;
    bestScores.set(name, score);
    span.segments.forEach((segment, index) => {
      const offset = index === span.segments.length - 1 ? span.end : undefined;
      const followers = matches.filter(
        (match) =>
          match.span.segments[0] === segment &&
          match.span.start >= (offset ?? Infinity) &&
          match.similarity >= MIN_EXACT_SIMILARITY
      );
      const boundaries = followers.map((match) => ({
        offset: match.span.start,
        kind: match.name.itemIndex === name.itemIndex ? ('alternate' as const) : ('item' as const),
      }));
      labels.set(segment, {
        roles: [name.nameIndex > 0 ? 'alternate' : index === 0 ? 'name' : 'continuation'],
        itemIndex: name.itemIndex,
        boundaries:
          similarity < MIN_EXACT_SIMILARITY
            ? undefined
            : offset && boundaries.length === 0
              ? [{ offset, kind: 'description' }]
              : boundaries,
      });
    });
  }
  // A second, equally good occurrence of a name may be the real one.
  for (const { name, span, score } of matches) {
    const [segment] = span.segments;
    if (segment && !labels.has(segment) && score >= (bestScores.get(name) ?? 0) - 0.02)
      labels.set(segment, { roles: ROLES });
  }
}

function labelPrices(
  { segments, labels, prices }: TrainingPage,
  dishes: readonly DishLabel[]
): void {
  const pairs = [...labels].flatMap(([name, { roles, itemIndex }]) => {
    const dish = dishes[itemIndex ?? -1];
    if (roles[0] !== 'name' || !dish || typeof itemIndex !== 'number') return [];
    if (!dish.price) prices.set(itemIndex, null);
    return segments
      .map((price) => ({ name, itemIndex, price, cost: getPriceCostEm(name, price, dish) }))
      .filter(({ cost }) => cost < MAX_PRICE_COST_EM);
  });
  for (const { itemIndex, price } of pairs.sort((first, second) => first.cost - second.cost)) {
    if (!prices.has(itemIndex) && ![...prices.values()].includes(price))
      prices.set(itemIndex, price);
  }
  // The remaining items share a price with a neighbour, unless their own was misread.
  for (const { name, itemIndex, price, cost } of pairs) {
    if (!prices.has(itemIndex) && !getRowPrice(name) && cost < MAX_SHARED_PRICE_COST_EM)
      prices.set(itemIndex, price);
  }
}

/** Derives segment labels from a menu's list of names and prices by matching their text. */
export function alignLabels(textPage: TextPage, menuLabels: MenuLabels): TrainingPage {
  const page: TrainingPage = {
    segments: createSegments(textPage),
    labels: new Map(),
    prices: new Map(),
  };
  labelNames(page, menuLabels.dishes);
  labelPrices(page, menuLabels.dishes);
  inferOtherLabels(page, menuLabels);
  return page;
}
