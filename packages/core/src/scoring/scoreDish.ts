import { isPresent } from '../model/allergen';
import type { AnalyzedDish, DishScore, ScoredDish, ScoreTerm, Verdict } from '../model/dish';
import type { ResolvedProfile } from '../model/profile';
import { formatList } from '../text/sentences';
import { findBorderlineCaveat } from './borderline';
import { findDietConflicts } from './dietConflicts';
import {
  findExclusions,
  findPossibleFoodNames,
  findUncertainties,
  listFoodNames,
} from './exclusions';
import { buildExplanation, buildReason } from './explanation';
import { getIntake } from './nutritionFigures';
import { findCalorieFactors, findSoftDislikeFactors, findTasteFactors } from './preferences';
import { isRecommendable, isReliableDish } from './reliability';
import { buildTips } from './tips';

const MAX_SCORE = 100;
const MAX_UNCERTAIN_SCORE = 60;
const MIN_TOP_PICK_SCORE = 75;
const MIN_OK_SCORE = 40;

const BASE_TERM: ScoreTerm = { kind: 'base', label: 'Every dish starts at', points: MAX_SCORE };

function sumPoints(terms: ScoreTerm[]): number {
  return terms.reduce((sum, { points }) => sum + points, 0);
}

function getVerdict(score: number): Verdict {
  if (score >= MIN_TOP_PICK_SCORE) return 'top_pick';
  return score >= MIN_OK_SCORE ? 'ok' : 'avoid';
}

/** Soft dislikes follow the caps, so that a thumbs-down also lowers a capped score. */
function buildTerms(factors: ScoreTerm[], isUncertain: boolean): ScoreTerm[] {
  const summands = factors.map(({ kind, label, points }) => ({ kind, label, points }));
  const terms = [BASE_TERM, ...summands.filter(({ kind }) => kind !== 'soft_dislike')];
  const applyCap = (kind: ScoreTerm['kind'], label: string, maxScore: number) => {
    const points = maxScore - sumPoints(terms);
    if (points < 0) terms.push({ kind, label: `${label} ${maxScore}`, points });
  };
  applyCap('maximum', 'Scores stop at', MAX_SCORE);
  if (isUncertain) applyCap('uncertainty', 'Until staff confirm, at most', MAX_UNCERTAIN_SCORE);
  terms.push(...summands.filter(({ kind }) => kind === 'soft_dislike'));
  const total = sumPoints(terms);
  if (total < 0) terms.push({ kind: 'minimum', label: 'Scores stop at 0', points: -total });
  return terms;
}

function buildExclusionTerms(foodNames: string[]): ScoreTerm[] {
  const label = `Contains ${formatList(foodNames)}`;
  return [BASE_TERM, { kind: 'exclusion', label, points: -MAX_SCORE }];
}

/** Scores one dish for one diner. `profile` must already reflect the tier (`getEffectiveProfile`). */
export function scoreDish(dish: AnalyzedDish, profile: ResolvedProfile): DishScore {
  const { analysis } = dish;
  const exclusions = findExclusions(dish, profile);
  const excludedFoodNames = listFoodNames(exclusions.filter(isPresent));
  const possibleFoodNames = findPossibleFoodNames(dish, profile, exclusions);
  const uncertainties = findUncertainties(dish, profile, possibleFoodNames);
  const dietConflicts = findDietConflicts(analysis, profile);
  const factors = [
    ...dietConflicts,
    ...findCalorieFactors(analysis, profile),
    ...findTasteFactors(dish, profile),
    ...findSoftDislikeFactors(analysis, profile),
  ];
  const terms =
    excludedFoodNames.length > 0
      ? buildExclusionTerms(excludedFoodNames)
      : buildTerms(factors, uncertainties.length > 0);
  const score = sumPoints(terms);
  const verdict = getVerdict(score);
  const assessment = {
    analysis,
    profile,
    verdict,
    exclusions,
    uncertainties,
    factors,
    isReliable: isReliableDish(dish),
    borderlineCaveat: findBorderlineCaveat(analysis, profile),
  };
  const { proteinG, carbsG, fatG } = getIntake(analysis.nutrition);

  return {
    score,
    verdict,
    terms,
    exclusions,
    uncertainties,
    conflicts: [
      ...new Set([
        ...excludedFoodNames.map((name) => `Contains ${name}`),
        ...dietConflicts.map(({ label }) => label),
      ]),
    ],
    isBorderline: assessment.borderlineCaveat !== undefined,
    reason: buildReason(assessment),
    explanation: buildExplanation(assessment),
    tips: buildTips(dish, profile, exclusions, possibleFoodNames),
    isRecognized: analysis.isRecognized,
    allergens: analysis.allergens.filter(isPresent).map(({ allergen }) => allergen),
    possibleAllergens: analysis.allergens
      .filter((finding) => !isPresent(finding))
      .map(({ allergen }) => allergen),
    kcalMin: analysis.nutrition.kcal.min,
    kcalMax: analysis.nutrition.kcal.max,
    proteinG,
    carbsG,
    fatG,
  };
}

export type VerdictLabel = 'Top pick' | 'May fit' | 'OK' | 'Ask staff' | 'Avoid';

/**
 * Returns the text beside the score. "Ask staff" replaces "OK" for an uncertain dish, and "May fit"
 * replaces "Top pick" for one that cannot be recommended.
 */
export function getVerdictLabel(dish: ScoredDish): VerdictLabel {
  if (dish.verdict === 'ok') return dish.uncertainties.length > 0 ? 'Ask staff' : 'OK';
  if (dish.verdict === 'avoid') return 'Avoid';
  return isRecommendable(dish) ? 'Top pick' : 'May fit';
}

/** True for the dishes that the "hide conflicts" filter hides. */
export function hasConflictOrUncertainty(dish: DishScore): boolean {
  return dish.conflicts.length + dish.uncertainties.length > 0;
}
