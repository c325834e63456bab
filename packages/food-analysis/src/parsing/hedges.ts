import { foldText } from '@dishvane/core';

import type { Offer } from './offers';
import { hasConnector, hasOperator, isBareClaim, type Connector, type Phrase } from './phrases';
import { isCaseParticle, isUnknownWord, type Word } from './words';

/** Conjunctions that continue a negation: "no nuts or additives", "sin leche ni derivados". */
const NOR_PATTERN = /^(?:or|nor|ni|ne|nem|noch) /;
const MAX_LIMIT_LENGTH = 24;
/** An asterisk refers to a footnote, such as "on request". OCR also reads it as ° or ". */
const LEADING_LIMIT_PATTERN = /(?:(?:^|[ (])\*|\b(?:sub|some) )$/i;
const TRAILING_LIMIT_PATTERN =
  /^(?:[*°]|"\)|\+(?!\p{L})|[\p{Pd} /]o(?:pt)?(?=$|[).,])| add \p{Sc}?\d| ?: (?:no(?=$|[.,;])|ask\b))/iu;
/** Neutral words that leave a claim as it is: "this recipe is naturally vegan". */
const AFFIRMING_KEYS = new Set(
  (
    'is are it this these all both always naturally completely totally fully entirely certified ' +
    'made prepared recipe suitable for friendly ist sind wird komplett rein zubereitet est ' +
    'naturellement es totalmente naturalmente completamente apto para volledig bereid'
  ).split(' ')
);

function splitAtConnectors(phrases: readonly Phrase[], ...connectors: Connector[]): Phrase[][] {
  const groups: Phrase[][] = [[]];
  for (const phrase of phrases) {
    if (hasConnector(phrase, ...connectors)) groups.push([]);
    groups.at(-1)?.push(phrase);
  }
  return groups;
}

/** Returns whether `phrase` exempts a part from a claim: "except the bun", "but not the bun". */
function isException(phrase: Phrase): boolean {
  return (
    hasConnector(phrase, 'except') ||
    (hasConnector(phrase, 'but') && hasOperator(phrase, 'not') && hasOperator(phrase, 'article'))
  );
}

/** Returns whether a claim holds for one variant: "regular or vegan", "GF without the bun". */
function isVariantClaim(previous: Phrase | undefined, phrase: Phrase): boolean {
  if (!previous) return false;
  if (phrase.status === 'negated') {
    const omitsPart = phrase.exclusions.some(({ allergens }) => allergens.length === 0);
    return omitsPart && previous.words.every(({ claim }) => claim);
  }
  const { fieldText, start, end } = phrase;
  if (previous.status === 'negated' && NOR_PATTERN.test(foldText(fieldText.slice(start, end))))
    return false;
  return (
    hasConnector(phrase, 'or') &&
    [previous, phrase].some(isBareClaim) &&
    [previous, phrase].some(({ exclusions }) => exclusions.length === 0)
  );
}

function isLimitedClaim({ claim, operator, start, end }: Word, phrase: Phrase): boolean {
  if (!claim && operator !== 'without_postfix') return false;
  const { field, fieldText } = phrase;
  const readText = (from: number, to: number) =>
    fieldText.slice(Math.max(0, from), to).replace(/\s+/g, ' ');
  const textAfter = readText(end, end + MAX_LIMIT_LENGTH).trimEnd();
  return (
    LEADING_LIMIT_PATTERN.test(readText(start - MAX_LIMIT_LENGTH, start)) ||
    TRAILING_LIMIT_PATTERN.test(textAfter) ||
    (field === 'description' && isBareClaim(phrase) && /^ \d+(?:\.\d+)?(?:$|[.,;])/.test(textAfter))
  );
}

function isHedged(phrase: Phrase, phraseIndex: number, clause: readonly Phrase[]): boolean {
  const { words, fieldText, end } = phrase;
  // "For gluten free, ask your server".
  const isAddress = words[0]?.key === 'for' && words.length === 2 && fieldText[end] === ',';
  return (
    hasOperator(phrase, 'hedge') ||
    (hasConnector(phrase, 'choice') && isBareClaim(phrase)) ||
    isAddress ||
    /^ ?[?？]/.test(fieldText.slice(end, end + 2)) ||
    words.some((word) => isLimitedClaim(word, phrase)) ||
    isVariantClaim(clause[phraseIndex - 1], phrase)
  );
}

/** Returns whether `clause` has no food, and words that may restrict its claim in any way. */
function hasUnexplainedWords(clause: readonly Phrase[]): boolean {
  const words = clause.flatMap((phrase) => (phrase.field === 'description' ? phrase.words : []));
  return (
    !words.some(({ food }) => food) &&
    words.some(
      (word) =>
        (isUnknownWord(word) || word.senses[0]?.value.kind === 'neutral') &&
        !isCaseParticle(word) &&
        !AFFIRMING_KEYS.has(word.key)
    )
  );
}

/** Returns the last claims of "bread (V) or salad (VG)", which may be about the last food alone. */
function listPerFoodClaims(phrases: readonly Phrase[]): Phrase[] {
  const foodIndex = phrases.findLastIndex(({ words }) => words.some(({ food }) => food));
  const hasEarlierClaim = phrases
    .slice(0, Math.max(0, foodIndex))
    .some((phrase) => hasConnector(phrase, 'bracket') && isBareClaim(phrase));
  return hasEarlierClaim ? phrases.slice(foodIndex + 1) : [];
}

/**
 * Drops the exclusions of each clause that is a condition, a question or a disclaimer, and of each
 * sentence that has an exception. Marks those of a clause that is not understood as doubtful.
 */
export function applyHedges(phrases: readonly Phrase[], offers: readonly Offer[]): void {
  if (phrases.every(({ exclusions }) => exclusions.length === 0)) return;
  const offeredPhrases = new Set(offers.flatMap((offer) => offer.phrases));
  const clauses = splitAtConnectors(phrases, 'sentence', 'comma', 'bracket');
  for (const { exclusions } of [
    ...clauses.filter(hasUnexplainedWords),
    listPerFoodClaims(phrases),
  ].flat())
    for (const exclusion of exclusions) exclusion.isDoubtful = true;
  const hedgedPhrases = [
    ...clauses.filter((clause) => clause.some(isHedged)),
    ...splitAtConnectors(phrases, 'sentence').filter((sentence) => sentence.some(isException)),
  ].flat();
  for (const phrase of hedgedPhrases) if (!offeredPhrases.has(phrase)) phrase.exclusions = [];
}
