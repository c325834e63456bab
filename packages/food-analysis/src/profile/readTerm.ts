import { getIngredient } from '../knowledge/ingredients';
import { matchTerms, type Match } from '../matching/matchTerms';
import { memoizeByKey } from '../memoize';
import { getProfileTermIndex, type ProfileTerm } from './profileTerms';

interface TermReading {
  terms: ProfileTerm[];
  literals: string[];
  /** The foods after "except" that are kinds of a food of `terms`. */
  exemptFoodIds: string[];
}

/** The app's language decides only where a word is a word of several languages. */
const PRIOR_VOTES = { en: 0.9 };
const UNCONDITIONAL_FILLER_KEYS =
  'i for and or the y o el la et ou le les du und oder e il en'.split(' ');

function getKind(match: Match<ProfileTerm>): ProfileTerm['kind'] | undefined {
  return match.senses[0]?.value.kind;
}

function splitClauses(matches: readonly Match<ProfileTerm>[]): Match<ProfileTerm>[][] {
  const clauses: Match<ProfileTerm>[][] = [[]];
  for (const match of matches) {
    if (/^[,.;!(-]$/.test(match.key) || getKind(match) === 'exception') clauses.push([]);
    clauses.at(-1)?.push(match);
  }
  return clauses;
}

/** Returns whether `clause` names what the diner does eat: "except chicken", "fish is fine". */
function isAllowance(clause: readonly Match<ProfileTerm>[]): boolean {
  const kinds = clause.map(getKind);
  return (
    (kinds.includes('exception') || kinds.includes('allowance')) && !kinds.includes('negation')
  );
}

/** A method before a food only qualifies it: "raw onion" does not mean all raw food. */
function listFoodTerms(clause: readonly Match<ProfileTerm>[]): ProfileTerm[] {
  const terms = clause.map(({ senses }) => senses[0]?.value);
  return terms.flatMap((term, termIndex) =>
    term?.kind === 'food' && !(term.methods && terms[termIndex + 1]?.foodIds) ? term : []
  );
}

/** Returns each run of unknown words as it was typed. */
function listLiterals(text: string, clause: readonly Match<ProfileTerm>[]): string[] {
  const runs: { start: number; end: number }[] = [];
  let isInRun = false;
  for (const { kind, senses, start, end, isApproximate } of clause) {
    const isMisreadFiller = isApproximate && senses[0]?.value.kind !== 'food' && end - start < 7;
    const isUnknown = (senses.length === 0 || isMisreadFiller) && kind !== 'punctuation';
    const run = runs.at(-1);
    if (isUnknown && isInRun && run) run.end = end;
    else if (isUnknown) runs.push({ start, end });
    isInRun = isUnknown;
  }
  return runs
    .map(({ start, end }) => text.slice(start, end))
    .filter((literal) => !/^(?:[a-z]|\d+)$/i.test(literal));
}

/** Returns the foods that `clause` allows without a guess or a condition such as "cooked". */
function listAllowedFoodIds(clause: readonly Match<ProfileTerm>[]): string[] {
  const words = clause.filter(({ kind }) => kind !== 'punctuation');
  const isUnconditional = words.every((word, wordIndex) => {
    const [kind, nextWord] = [getKind(word), words[wordIndex + 1]];
    if (word.isApproximate || !kind) return false;
    if (kind === 'filler') return UNCONDITIONAL_FILLER_KEYS.includes(word.key);
    // "Chicken liver" allows neither all chicken nor all liver.
    return (
      kind !== 'food' ||
      (!word.senses[0]?.value.methods && (!nextWord || getKind(nextWord) !== 'food'))
    );
  });
  return isUnconditional ? listFoodTerms(clause).flatMap(({ foodIds }) => foodIds ?? []) : [];
}

function listExemptFoodIds(
  allowances: readonly Match<ProfileTerm>[][],
  excludedTerms: readonly ProfileTerm[]
): string[] {
  const excludedIds = excludedTerms.flatMap(({ foodIds }) => foodIds ?? []);
  const excludedAllergens = excludedTerms.flatMap(({ allergens }) => allergens ?? []);
  return allowances.flatMap(listAllowedFoodIds).filter((foodId) => {
    const food = getIngredient(foodId);
    // An allergen finding does not say which food has it, so "nuts except almonds" exempts nothing.
    return (
      !excludedIds.includes(foodId) &&
      food?.ancestorIds.some((id) => excludedIds.includes(id)) &&
      !food.allergens.some((allergen) => excludedAllergens.includes(allergen))
    );
  });
}

/** Reads a restriction, like or dislike as the diner typed it. */
export const readTerm = memoizeByKey((text: string): TermReading => {
  const clauses = splitClauses(matchTerms(getProfileTermIndex(text), text, PRIOR_VOTES).matches);
  const readClauses = (selectedClauses: Match<ProfileTerm>[][]): TermReading => {
    const terms = selectedClauses.flatMap(listFoodTerms);
    const allowances = clauses.filter((clause) => !selectedClauses.includes(clause));
    return {
      terms,
      literals: selectedClauses.flatMap((clause) => listLiterals(text, clause)),
      exemptFoodIds: listExemptFoodIds(allowances, terms),
    };
  };
  const isEmpty = ({ terms, literals }: TermReading) => terms.length + literals.length === 0;
  // In "anything but pork", the exception is the restriction.
  const readings = [
    readClauses(clauses.filter((clause) => !isAllowance(clause))),
    readClauses(clauses),
  ];
  return (
    readings.find((reading) => !isEmpty(reading)) ?? {
      terms: [],
      exemptFoodIds: [],
      literals: text.trim() ? [text.trim()] : [],
    }
  );
});
