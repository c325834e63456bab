import {
  getMidpoint,
  hasConflictOrUncertainty,
  isKcalKnown,
  selectNearestDishes,
  selectTopPicks,
  sortByRank,
  type Dish,
  type Scan,
} from '@dishvane/core';

import { formatMenuName } from '@/components/dish/formatMenuName';
import { createSearchText } from '@/services/offline/searchText';

export type ResultTab = 'topPicks' | 'all' | 'avoid';

export interface ResultRow {
  dish: Dish;
  /** Set on the first dish of a section. */
  heading?: string;
}

export interface DishFilter {
  hidesConflicts: boolean;
  maxKcal: number | null;
}

export const EMPTY_FILTER: DishFilter = { hidesConflicts: false, maxKcal: null };

export function countActiveFilters({ hidesConflicts, maxKcal }: DishFilter): number {
  return Number(hidesConflicts) + Number(maxKcal !== null);
}

/** A calorie limit also hides the dishes whose calories are unknown. */
function matchesFilter(dish: Dish, { hidesConflicts, maxKcal }: DishFilter): boolean {
  if (hidesConflicts && hasConflictOrUncertainty(dish)) return false;
  const { analysis } = dish;
  return (
    maxKcal === null || (isKcalKnown(analysis) && getMidpoint(analysis.nutrition.kcal) <= maxKcal)
  );
}

/** `nearest` replaces `topPicks` when that is empty. */
export type DishesByTab = Record<ResultTab | 'nearest', Dish[]>;

export function groupDishesByTab({ dishes, scoredProfile }: Scan, filter: DishFilter): DishesByTab {
  const isVisible = (dish: Dish) => matchesFilter(dish, filter);
  const all = dishes.filter(isVisible);
  const topPicks = selectTopPicks(dishes, isVisible);
  return {
    topPicks,
    nearest:
      topPicks.length === 0 ? selectNearestDishes(dishes, scoredProfile.dietStyle, isVisible) : [],
    all,
    avoid: all.filter(({ verdict }) => verdict === 'avoid'),
  };
}

const searchTextCache = new WeakMap<Dish, string>();

function getDishSearchText(dish: Dish): string {
  const { name, translatedName, alternateName, description, section } = dish;
  const text =
    searchTextCache.get(dish) ??
    createSearchText([name, translatedName, alternateName, description, section].join(' '));
  searchTextCache.set(dish, text);
  return text;
}

export function searchDishes(dishes: Dish[], query: string): Dish[] {
  const words = createSearchText(query).split(' ').filter(Boolean);
  return dishes.filter((dish) => words.every((word) => getDishSearchText(dish).includes(word)));
}

/** Returns the sections in menu order, each with its dishes best first. */
export function createSectionRows(dishes: Dish[]): ResultRow[] {
  const sections = [...new Set(dishes.map(({ section }) => section))];
  return sections.flatMap((section, sectionIndex) => {
    const heading = formatMenuName(section ?? (sectionIndex > 0 ? 'Other dishes' : ''));
    return sortByRank(dishes.filter((dish) => dish.section === section)).map((dish, index) =>
      index === 0 && heading !== '' ? { dish, heading } : { dish }
    );
  });
}
