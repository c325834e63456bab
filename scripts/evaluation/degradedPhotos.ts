import { basename, join } from 'node:path';

import { findAllergensInText } from '@dishvane/food-analysis';

import { parseTextPages } from '../../packages/menu-extraction/src/layout/parseTextPages';
import {
  IMAGE_FILE_PATTERN,
  listLabelledInputs,
  loadDegradedPage,
  loadTextPage,
} from '../../packages/menu-extraction/training/layout/dataset';
import { scoreMenu } from '../../packages/menu-extraction/training/layout/scoreMenu';
import { countAllergens, measureAttribution } from './attribution';
import type { MenuEvaluationOptions } from './menus';
import { printLanguageReport } from './report';

/**
 * Reads a blurred copy of each photo in `directory`, and prints its accuracy and what became of the
 * allergens that the original's reading has.
 */
export async function evaluateDegradedPhotos(
  directory: string,
  { ocrCache }: MenuEvaluationOptions
): Promise<void> {
  const cacheDirectory = ocrCache && join(ocrCache, basename(directory));
  const results = [];
  for (const input of await listLabelledInputs(directory, IMAGE_FILE_PATTERN)) {
    if (!input.labels) continue;
    const expectedMenu = parseTextPages([await loadTextPage(input, cacheDirectory)]);
    const menu = parseTextPages([await loadDegradedPage(input, cacheDirectory)]);
    results.push({
      ...scoreMenu(menu, input.labels),
      ...countAllergens(menu, expectedMenu?.items ?? [], findAllergensInText),
    });
  }
  printLanguageReport('degraded', results, () => undefined, measureAttribution, [
    'Allergens are counted on the dishes that both readings have.',
  ]);
}
