import { findMinimum } from '../../collections';
import { groupBy } from '../groupBy';
import { type Field, getCohesion } from './fields';
import type { Phrase, StyleGroup } from './phrases';
import { COHESION_PER_LEVEL } from './textRuns';

const MAX_CANDIDATE_COUNT = 12;
const COVERAGE_WEIGHT = 3.5;
const MIN_NAME_SCORE = 0.5;

/** A price and the phrases around it that may name its item, in reading order. */
interface PriceSlot {
  price: Field;
  candidates: Phrase[];
}

/** Returns the phrases between two prices that the markup binds to `price` rather than to `other`. */
function listCandidates(
  fields: readonly Field[],
  phrases: ReadonlyMap<Field, Phrase>,
  price: Field,
  otherIndex: number
): Phrase[] {
  const isBefore = otherIndex < price.index;
  const boundary = isBefore
    ? getCohesion(fields, otherIndex, price.index)
    : getCohesion(fields, price.index, otherIndex);
  // Where the markup is flat, a price follows its name, unless the price opens its element.
  const minCohesion = isBefore
    ? boundary - (boundary % COHESION_PER_LEVEL)
    : Math.min(boundary, price.cohesion) + 1;
  const candidates: Phrase[] = [];
  const step = isBefore ? -1 : 1;
  for (
    let index = price.index + step;
    index !== otherIndex && candidates.length < MAX_CANDIDATE_COUNT;
    index += step
  ) {
    const field = fields[index];
    if (!field || (fields[isBefore ? index + 1 : index]?.cohesion ?? 0) < minCohesion) break;
    // Beyond the last of the weakest links, text is bound to the other price.
    if (isBefore && getCohesion(fields, otherIndex, index) > boundary) break;
    const phrase = phrases.get(field);
    if (phrase) candidates.push(phrase);
  }
  return isBefore ? candidates.reverse() : candidates;
}

function createSlots(fields: readonly Field[], allPhrases: readonly Phrase[]): PriceSlot[] {
  const phrases = new Map(
    allPhrases.filter(({ group }) => !group.isRepetitive).map((phrase) => [phrase.field, phrase])
  );
  const prices = fields.filter(
    (field) => field.prices.some(({ isSurcharge }) => !isSurcharge) && !field.wording.isAddOn
  );
  return prices.flatMap((price, index) => {
    const ownPhrase = phrases.get(price);
    const candidates = [
      ...listCandidates(fields, phrases, price, prices[index - 1]?.index ?? -1),
      ...(ownPhrase
        ? [ownPhrase]
        : listCandidates(fields, phrases, price, prices[index + 1]?.index ?? fields.length)),
    ];
    return candidates.length > 0 ? { price, candidates } : [];
  });
}

/** Returns, per group, the share of `slots` that it occurs in. Names occur in all; headings in few. */
function measureCoverage(slots: readonly PriceSlot[]): Map<StyleGroup, number> {
  const coverage = new Map<StyleGroup, number>();
  for (const { candidates } of slots) {
    for (const group of new Set(candidates.map((candidate) => candidate.group)))
      coverage.set(group, (coverage.get(group) ?? 0) + 1 / slots.length);
  }
  return coverage;
}

/** Returns the phrases that name the item of a price. */
export function findPricedNames(fields: readonly Field[], phrases: readonly Phrase[]): Set<Phrase> {
  const allSlots = createSlots(fields, phrases);
  const pageCoverage = measureCoverage(allSlots);
  const names = new Set<Phrase>();
  for (const slots of groupBy(
    allSlots,
    ({ price }) => price.context.path[0] + price.context.format
  ).values()) {
    const coverage = measureCoverage(slots);
    for (const { price, candidates } of slots) {
      const getPriceCohesion = ({ field }: Phrase) =>
        Math.min(
          getCohesion(
            fields,
            Math.min(field.index, price.index),
            Math.max(field.index, price.index)
          ),
          (price.context.depth + 1) * COHESION_PER_LEVEL
        );
      const scoreCandidate = (phrase: Phrase, index: number) => {
        const { group, field } = phrase;
        const laterCandidates = candidates
          .slice(index + 1)
          .filter((other) => other.field.index <= price.index);
        const hasCloserTwin = laterCandidates.some(
          (other) =>
            other.group === group &&
            (field.context.rank > 0 || getPriceCohesion(other) > getPriceCohesion(phrase))
        );
        const isSeparated = candidates.some(
          (other) =>
            other.group.nameScore > 0.7 && getPriceCohesion(other) > getPriceCohesion(phrase)
        );
        return (
          group.nameScore +
          COVERAGE_WEIGHT * (coverage.get(group) ?? 0) +
          (pageCoverage.get(group) ?? 0) +
          0.3 * field.wording.nameScore -
          (field.index < price.index
            ? 0.15 * Math.abs(laterCandidates.length - 1) +
              0.2 * Number(laterCandidates.length === 0)
            : 0.35 + 0.1 * Math.min(3, field.index - price.index)) -
          3 * Number(hasCloserTwin) -
          0.8 * Number(isSeparated) -
          (isSeparated ? 3 : 1.5) *
            Number(
              field.wording.isHeadingTerm &&
                laterCandidates.some((other) => other.group.nameScore > 0.7)
            )
        );
      };
      const best = findMinimum(
        candidates.map((phrase, index) => ({ phrase, score: scoreCandidate(phrase, index) })),
        ({ score }) => -score
      );
      if (best && best.score >= MIN_NAME_SCORE) names.add(best.phrase);
    }
  }
  return names;
}
