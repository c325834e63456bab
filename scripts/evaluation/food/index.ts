import { join } from 'node:path';

import { printLanguageReport } from '../report';
import { findCaseFailures, scoreRow } from './cases';
import {
  allergenRowSchema,
  caseRowSchema,
  nutritionRowSchema,
  readItemNames,
  readRows,
  translationRowSchema,
  type DishRow,
} from './datasets';
import {
  calculateWordF1,
  formatMeanPercent,
  getKcalError,
  listDecisions,
  measureAllergens,
  measureNutrition,
  type Metrics,
} from './metrics';

const WORST_INPUT_COUNT = 8;
const MENU_SETS = ['photos', 'links'];
/** Only totals are printed for this set, so that it keeps predicting unseen menus. */
const VALIDATION_SET = 'photos-validation';

/** Prints the metrics of `results`, overall and per language, and the first of `worstInputs`. */
function printReport<Result extends { row: DishRow }>(
  title: string,
  results: Result[],
  measureResults: (results: Result[]) => Metrics,
  worstInputs: string[]
): void {
  if (results.length === 0) return;
  // Only its totals are shown, so that the validation set keeps predicting unseen menus.
  const showsDetails = !title.startsWith(VALIDATION_SET);
  const shownInputs = showsDetails ? worstInputs.slice(0, WORST_INPUT_COUNT) : [];
  const getLanguage = ({ row }: Result) => (showsDetails ? row.language : undefined);
  printLanguageReport(title, results, getLanguage, measureResults, shownInputs);
}

function scoreRows<Row extends DishRow>(rows: Row[]) {
  return rows.map((row) => ({ row, dish: scoreRow(row) }));
}

function evaluateAllergens(dataDirectory: string): void {
  const results = scoreRows(readRows(dataDirectory, 'allergens', allergenRowSchema));
  const worstInputs = results
    .map((result) => ({
      name: result.row.name,
      misses: listDecisions(result).filter(({ isDeclared, isFlagged }) => isDeclared && !isFlagged),
    }))
    .filter(({ misses }) => misses.length > 0)
    .sort((left, right) => right.misses.length - left.misses.length)
    .map(
      ({ name, misses }) => `${name}: missed ${misses.map(({ allergen }) => allergen).join(', ')}`
    );
  printReport('allergens', results, measureAllergens, worstInputs);
}

function evaluateCases(dataDirectory: string): void {
  const results = readRows(dataDirectory, 'cases', caseRowSchema).map((row) => ({
    row,
    failures: findCaseFailures(row),
  }));
  printReport(
    'cases',
    results,
    (selected) => ({
      passed: formatMeanPercent(selected.map(({ failures }) => failures.length === 0)),
    }),
    results.flatMap(({ row, failures }) =>
      failures.length > 0 ? `${row.name}: ${failures.join(', ')}` : []
    )
  );
}

function evaluateNutrition(dataDirectory: string): void {
  const results = scoreRows(readRows(dataDirectory, 'nutrition', nutritionRowSchema));
  const worstInputs = results
    .toSorted((left, right) => getKcalError(right) - getKcalError(left))
    .map(
      ({ row, dish }) => `${row.name}: ${dish.kcalMin}–${dish.kcalMax} kcal, expected ${row.kcal}`
    );
  printReport('nutrition', results, measureNutrition, worstInputs);
}

function evaluateTranslation(dataDirectory: string): void {
  const results = scoreRows(readRows(dataDirectory, 'translation', translationRowSchema)).map(
    ({ row, dish }) => {
      const englishName = dish.translatedName ?? dish.name;
      return { row, englishName, wordF1: calculateWordF1(englishName, row.englishName) };
    }
  );
  printReport(
    'translation',
    results,
    (selected) => ({ 'word F1': formatMeanPercent(selected.map(({ wordF1 }) => wordF1)) }),
    results
      .toSorted((left, right) => left.wordF1 - right.wordF1)
      .map(({ row, englishName }) => `${row.name}: ${englishName}, expected ${row.englishName}`)
  );
}

function evaluateRecognition(dataDirectory: string, menuSet: string): void {
  const results = scoreRows(readItemNames(join(dataDirectory, menuSet)));
  const unrecognizedNames = results.flatMap(({ dish }) => (dish.isRecognized ? [] : dish.name));
  printReport(
    `${menuSet}: item names`,
    results,
    (selected) => ({
      recognized: formatMeanPercent(selected.map(({ dish }) => dish.isRecognized)),
    }),
    unrecognizedNames
  );
}

/** Prints the accuracy of the food analysis on whichever data sets `dataDirectory` holds. */
export function evaluateFood(dataDirectory: string): void {
  evaluateAllergens(dataDirectory);
  evaluateCases(dataDirectory);
  evaluateNutrition(dataDirectory);
  evaluateTranslation(dataDirectory);
  for (const menuSet of [...MENU_SETS, VALIDATION_SET]) evaluateRecognition(dataDirectory, menuSet);
}
