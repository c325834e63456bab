import type { AnalyzedDish, ScoredDish } from '../model/dish';

/** Returns whether the analysis covers enough of the dish to recommend it to any diner. */
export function isReliableDish({
  name,
  section,
  analysis,
}: Pick<AnalyzedDish, 'name' | 'section' | 'analysis'>): boolean {
  // Analyses that version 1.0.0 stored have no `isIncomplete`.
  const isIncomplete =
    analysis.isIncomplete ??
    analysis.unknownWords.some((word) => name.includes(word) || section?.includes(word));
  return analysis.isRecognized && !analysis.hasUnreadText && !isIncomplete;
}

/** Returns whether the verdict `top_pick` holds despite the uncertainty of the analysis. */
export function isRecommendable(dish: ScoredDish): boolean {
  return dish.verdict === 'top_pick' && !dish.isBorderline && isReliableDish(dish);
}
