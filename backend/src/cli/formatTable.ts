import {
  getAllergenName,
  getVerdictLabel,
  isKcalKnown,
  LANGUAGE_NAMES,
  selectTopPicks,
  sortByRank,
  type Dish,
} from '@dishvane/core';
import Table from 'cli-table3';

import type { ScoredMenu } from './analyzeInputs';

/** cli-table3's layout is quadratic in the row count, so a long list becomes several tables. */
const ROWS_PER_TABLE = 100;
const DISCLAIMER = 'Nutrition is an estimate. "?" marks a possible allergen. Confirm with staff.';

/** Menu text must not reach the terminal as escape sequences. */
function joinLines(lines: (string | null | false)[]): string {
  return lines.flatMap((line) => (line ? line.replace(/\p{Cc}/gu, ' ') : [])).join('\n');
}

function createRow(dish: Dish): string[] {
  const allergenNames = [
    ...dish.allergens.map(getAllergenName),
    ...dish.possibleAllergens.map((allergen) => `${getAllergenName(allergen)}?`),
  ];
  return [
    joinLines([String(dish.score), getVerdictLabel(dish)]),
    joinLines([dish.name, dish.translatedName, dish.price]),
    isKcalKnown(dish.analysis) ? `${dish.kcalMin}-${dish.kcalMax}` : 'unknown',
    dish.isRecognized ? allergenNames.join(', ') : [...allergenNames, 'unknown'].join(', '),
    joinLines([dish.reason]),
  ];
}

export function formatDishTable(dishes: Dish[]): string {
  const tables: string[] = [];
  for (let index = 0; index < dishes.length; index += ROWS_PER_TABLE) {
    const table = new Table({
      head: ['Score', 'Dish', 'kcal', 'Allergens', 'Why'],
      colWidths: [11, 32, 11, 24, 36],
      wordWrap: true,
      style: { head: [], border: [] },
    });
    table.push(...dishes.slice(index, index + ROWS_PER_TABLE).map(createRow));
    tables.push(table.toString());
  }
  return [...tables, DISCLAIMER].join('\n');
}

export function formatMenuTable(menu: ScoredMenu): string {
  const { restaurantName, language, dishes, notices, hardToReadPages } = menu;
  const topPickNames = selectTopPicks(dishes).map(({ name }) => name);
  const summary = joinLines([
    `${restaurantName ?? 'Menu'} (${LANGUAGE_NAMES[language]}), dishes: ${dishes.length}`,
    `Top picks: ${topPickNames.join('; ') || 'none'}`,
    ...notices.map((notice) => `The menu says: ${notice}`),
    hardToReadPages.length > 0 && `Pages that were hard to read: ${hardToReadPages.join(', ')}`,
  ]);
  return `${summary}\n${formatDishTable(sortByRank(dishes))}`;
}
