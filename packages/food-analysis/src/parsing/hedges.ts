import type { Offer } from './offers';
import { hasConnector, hasOperator, isBareClaim, type Phrase } from './phrases';

function splitClauses(phrases: readonly Phrase[]): Phrase[][] {
  const clauses: Phrase[][] = [[]];
  for (const phrase of phrases) {
    if (hasConnector(phrase, 'sentence', 'comma', 'bracket')) clauses.push([]);
    clauses.at(-1)?.push(phrase);
  }
  return clauses;
}

/** Returns whether a claim holds for one variant: "regular or vegan", "GF without the bun". */
function isVariantClaim(previous: Phrase | undefined, phrase: Phrase): boolean {
  if (!previous) return false;
  if (phrase.status === 'negated') {
    const omitsPart = phrase.exclusions.some(({ allergens }) => allergens.length === 0);
    return omitsPart && previous.words.every(({ claim }) => claim);
  }
  return (
    hasConnector(phrase, 'or') &&
    [previous, phrase].some(isBareClaim) &&
    [previous, phrase].some(({ exclusions }) => exclusions.length === 0)
  );
}

function isHedged(phrase: Phrase, phraseIndex: number, clause: readonly Phrase[]): boolean {
  const { words, fieldText, end } = phrase;
  // "For gluten free, ask your server".
  const isAddress = words[0]?.key === 'for' && words.length === 2 && fieldText[end] === ',';
  return (
    hasOperator(phrase, 'hedge') ||
    isAddress ||
    /^ ?[?？]/.test(fieldText.slice(end, end + 2)) ||
    isVariantClaim(clause[phraseIndex - 1], phrase)
  );
}

/** Drops the exclusions of each clause that is a condition, a question or a disclaimer. */
export function applyHedges(phrases: readonly Phrase[], offers: readonly Offer[]): void {
  if (phrases.every(({ exclusions }) => exclusions.length === 0)) return;
  const offeredPhrases = new Set(offers.flatMap((offer) => offer.phrases));
  const hedgedPhrases = splitClauses(phrases)
    .filter((clause) => clause.some(isHedged))
    .flat();
  for (const phrase of hedgedPhrases) if (!offeredPhrases.has(phrase)) phrase.exclusions = [];
}
