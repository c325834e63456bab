import { getTypicalDietRank } from '../knowledge/contents';
import { hasRole, isKindOf, isRecipe } from '../knowledge/foods';
import { isAlternativeTo } from '../lexicon/substitutes';
import { CLAIMS } from '../lexicon/terms';
import { createClaimExclusion, type Exclusion } from '../parsing/exclusions';
import { hasConnector, isBareClaim, type Phrase } from '../parsing/phrases';
import { isHeadInitial } from '../parsing/words';
import { applyComponentClaims } from './applyComponentClaims';
import { applyExclusion, isContradicted } from './applyExclusions';
import { createLiteralSensePart } from './contextParts';
import type { Mention } from './mentions';
import type { Part } from './parts';

function hasFood(phrase: Phrase): boolean {
  return phrase.words.some((word) => word.food);
}

/** Returns the phrase that a bare claim in brackets refers to: "cheese (vegan)". */
function findBracketOwner(phrases: readonly Phrase[], phraseIndex: number): Phrase | undefined {
  const [previous, phrase] = [phrases[phraseIndex - 1], phrases[phraseIndex]];
  if (!phrase || previous?.field !== phrase.field || hasFood(phrase)) return undefined;
  const isLast = phrases[phraseIndex + 1]?.field !== phrase.field;
  const refersToDish = phrase.field === 'name' ? previous !== phrases[0] : isLast;
  return hasConnector(phrase, 'bracket') && !refersToDish ? previous : undefined;
}

/** Returns the exclusions that modify the printed food itself. */
function listOwnExclusions(
  { word, phrase, food }: Mention,
  phrases: readonly Phrase[]
): Exclusion[] {
  const phraseIndex = phrases.indexOf(phrase);
  if (phraseIndex < 0) return [];
  const lastFoodStart = phrase.words.findLast((other) => other.food)?.start ?? 0;
  // The adjective of "chorizo vegano a la sidra" follows its noun.
  const adjectiveStart = isHeadInitial(phrase.language)
    ? phrase.words[phrase.words.indexOf(word) + 1]?.start
    : undefined;
  const withStart =
    phrase.words.findLast((other) => other.operator === 'a_la' && other.start < word.start)
      ?.start ?? -1;
  const attributes = phrase.exclusions.filter(
    ({ start }) =>
      (start <= word.start && start > withStart) ||
      start > lastFoodStart ||
      start === adjectiveStart
  );
  const isBracketed = findBracketOwner(phrases, phraseIndex + 1) === phrase;
  const bracketed = isBracketed ? (phrases[phraseIndex + 1]?.exclusions ?? []) : [];
  const claim = word.isSubstitute && CLAIMS.get('vegan');
  return [
    ...[...attributes, ...bracketed].filter(
      (exclusion) =>
        (!exclusion.isMark ||
          (exclusion.start < word.start && !bracketed.includes(exclusion) && !exclusion.diet)) &&
        !(isRecipe(food) && exclusion.foodIds.includes(food.id))
    ),
    ...(claim ? [createClaimExclusion({ ...word, claim })] : []),
  ];
}

/** Returns whether `exclusion` may be about a sauce before the meat: "vegan pesto chicken". */
function isBehindSauce({ food, word, phrase }: Mention, exclusion: Exclusion): boolean {
  if (!exclusion.diet || !isKindOf(food, 'meat', 'seafood')) return false;
  const [start, end] = [
    Math.min(word.start, exclusion.start),
    Math.max(word.start, exclusion.start),
  ];
  return phrase.words.some(
    ({ food: sauce, start: sauceStart, claim }) =>
      sauce &&
      sauceStart >= start &&
      sauceStart <= end &&
      hasRole(sauce, 'sauce', 'dairy', 'cheese') &&
      (claim ?? getTypicalDietRank(sauce) > 0)
  );
}

function applyOwnExclusions(parts: Part[], phrases: readonly Phrase[]): Part[] {
  return parts.flatMap((part) => {
    part.parts = applyOwnExclusions(part.parts, phrases);
    const { mention } = part;
    const exclusions = mention ? listOwnExclusions(mention, phrases) : [];
    if (!mention || exclusions.length === 0) return part;
    const remainingParts = exclusions.reduce(
      (rest, exclusion) => applyExclusion(rest, exclusion, 'override'),
      [part]
    );
    return exclusions.every((exclusion) => isBehindSauce(mention, exclusion))
      ? [...remainingParts, { ...createLiteralSensePart(mention), mention }]
      : remainingParts;
  });
}

/** Returns the exclusions that stand alone, in the heading, or beside the name of the dish. */
export function listDishExclusions(
  phrases: readonly Phrase[],
  head: Mention | undefined
): Exclusion[] {
  return phrases.flatMap((phrase, phraseIndex) => {
    const owner = findBracketOwner(phrases, phraseIndex) ?? phrase;
    // The claim of "dragon roll or vegan roll" is about one option.
    if (owner.status !== 'negated' && hasConnector(owner, 'or') && !isBareClaim(owner))
      return phrase.exclusions
        .filter(({ isMark }) => isMark)
        .map((mark) => ({ ...mark, isDoubtful: true }));
    // The claim of "gluten-free tomato and basil pizza" is about the pizza.
    const opensTitle =
      owner === phrases[0] && (head?.isInTitle === true || head?.phrase.field === 'section');
    const namesFlavour =
      phrase.field === 'name' &&
      hasFood(phrase) &&
      phrase.words.every(({ food }) => !food || hasRole(food, 'fruit', 'seasoning'));
    const namesDish =
      opensTitle ||
      namesFlavour ||
      owner.words.some(
        ({ food }) =>
          food &&
          head &&
          (isKindOf(food, head.food.id) ||
            isKindOf(head.food, food.id) ||
            isAlternativeTo(food, head.food))
      );
    // A claim beside a noun such as "base" or "dressing" is about that part alone.
    const namesPart =
      hasFood(owner) ||
      (owner !== phrases[0] && owner.words.some(({ modifier }) => modifier?.role !== undefined));
    return phrase.exclusions.filter((exclusion) => {
      const isTrailingMark =
        exclusion.isMark && !phrase.words.some((word) => word.food && word.start > exclusion.start);
      return (
        namesDish || (!exclusion.needsFood && (!namesPart || (isTrailingMark && owner === phrase)))
      );
    });
  });
}

/** Applies the claims, negations and substitutes of `phrases` to the foods in their scope. */
export function applyClaims(
  parts: Part[],
  phrases: readonly Phrase[],
  dishExclusions: readonly Exclusion[]
): Part[] {
  applyComponentClaims(parts, phrases);
  return dishExclusions.reduce(
    (rest, exclusion) =>
      applyExclusion(
        rest,
        exclusion,
        exclusion.isDoubtful || isContradicted(rest, exclusion) ? 'doubt' : 'remove'
      ),
    applyOwnExclusions(parts, phrases)
  );
}
