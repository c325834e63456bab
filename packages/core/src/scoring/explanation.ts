import { isPresent } from '../model/allergen';
import type { DishAnalysis } from '../model/analysis';
import type { Exclusion, Verdict } from '../model/dish';
import type { ProfileFields } from '../model/profile';
import { capitalize, formatInteger, formatList } from '../text/sentences';
import type { Caveat } from './borderline';
import { isPlantBasedDiet } from './dietConflicts';
import { listFoodNames } from './exclusions';
import type { Factor } from './factor';
import { getMealKcalTarget } from './nutritionFigures';
import {
  describeMacroFit,
  describeStrengths,
  listHighNutrients,
  listMainIngredientNames,
} from './nutritionNotes';

interface Assessment {
  analysis: DishAnalysis;
  profile: ProfileFields;
  verdict: Verdict;
  exclusions: Exclusion[];
  uncertainties: string[];
  factors: Factor[];
  isReliable: boolean;
  borderlineCaveat: Caveat | undefined;
}

const INCOMPLETE_SENTENCE = 'We may be missing part of this dish, so ask what comes with it.';

function describeExclusions(exclusions: Exclusion[]): string {
  const allergies = exclusions.filter(({ allergen }) => allergen !== null);
  const described = allergies.length > 0 ? allergies : exclusions;
  const verb = described.every(({ level }) => level === 'typical') ? 'Usually has' : 'Contains';
  const consequence = allergies.length > 0 ? "you're allergic to" : "you don't eat";
  return `${verb} ${formatList(listFoodNames(described))}, which ${consequence}.`;
}

function describeFit(
  { analysis, profile, factors, borderlineCaveat }: Assessment,
  drawback: string | undefined
): string {
  const [highNutrient] = listHighNutrients(analysis);
  const caveat =
    drawback ?? borderlineCaveat?.clause ?? (highNutrient && `likely high in ${highNutrient}`);
  const strengths = [
    ...(isPlantBasedDiet(profile.dietStyle) ? [`usually ${profile.dietStyle}`] : []),
    ...describeStrengths(analysis, profile),
  ];
  const summary = formatList(strengths.slice(0, 2));
  const like = factors.find(({ kind }) => kind === 'like');
  if (caveat) return summary ? `${summary}, but ${caveat}` : caveat;

  const fit = summary || `within your ${profile.calorieTarget === null ? 'diet' : 'calories'}`;
  if (like) return `${fit}, with ${like.clause}`;
  const mainFoods = formatList(listMainIngredientNames(analysis).slice(0, 2));
  return mainFoods ? `${fit}, with ${mainFoods}` : fit;
}

/** Returns the one line on a dish card: the fact that decided its verdict. */
export function buildReason(assessment: Assessment): string {
  const { profile, verdict, exclusions, uncertainties, factors } = assessment;
  const presentExclusions = exclusions.filter(isPresent);
  if (presentExclusions.length > 0) return describeExclusions(presentExclusions);

  const drawbacks = [
    ...new Set(factors.filter(({ points }) => points < 0).map(({ clause }) => clause)),
  ];
  const isOutsideDiet =
    isPlantBasedDiet(profile.dietStyle) && factors.some(({ kind }) => kind === 'diet_conflict');
  if (isOutsideDiet || verdict === 'avoid') {
    return `${capitalize(drawbacks.slice(0, isOutsideDiet ? 1 : 2).join(', and '))}.`;
  }
  if (uncertainties[0]) return uncertainties[0];
  if (assessment.isReliable) return `${capitalize(describeFit(assessment, drawbacks[0]))}.`;
  // A missing part cannot undo a drawback, but it can undo a strength such as "low in carbs".
  return drawbacks[0] ? `${capitalize(drawbacks[0])}.` : INCOMPLETE_SENTENCE;
}

function describeNutrition({
  analysis,
  profile,
  factors,
  isReliable,
  borderlineCaveat,
}: Assessment): string[] {
  if (!isReliable) return [INCOMPLETE_SENTENCE];
  const strengths = describeStrengths(analysis, profile);
  const highNutrients = listHighNutrients(analysis);
  const targetKcal = getMealKcalTarget(profile);
  return [
    strengths.length > 0 && `By our estimate it is ${formatList(strengths)}.`,
    borderlineCaveat?.sentence,
    targetKcal !== null &&
      !factors.some(({ kind }) => kind === 'calories') &&
      `It is within your ${formatInteger(targetKcal)} kcal a meal.`,
    highNutrients.length > 0 && `It is likely to be high in ${formatList(highNutrients)}.`,
    profile.macroTargets && describeMacroFit(analysis, profile.macroTargets),
  ].flatMap((sentence) => sentence || []);
}

/** Returns the sentences of the full explanation, most important first. */
export function buildExplanation(assessment: Assessment): string[] {
  const { analysis, exclusions, uncertainties, factors } = assessment;
  const presentExclusions = exclusions.filter(isPresent);
  const sentences =
    presentExclusions.length > 0
      ? [
          describeExclusions(presentExclusions),
          ...factors.filter(({ kind }) => kind === 'diet_conflict').map(({ sentence }) => sentence),
        ]
      : [
          ...uncertainties,
          ...factors.map(({ sentence }) => sentence),
          ...(analysis.isRecognized ? describeNutrition(assessment) : []),
        ];
  return sentences.length > 0 ? [...new Set(sentences)] : [buildReason(assessment)];
}
