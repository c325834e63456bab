import { createAnalyzedDish } from '@dishvane/core';
import { analyzeDish } from '@dishvane/food-analysis';

import { printOutput, printProgress, scoreDishes, type CommandOptions } from './command';
import { formatDishTable } from './formatTable';
import { readDishRows } from './inputFiles';

export async function printDishRows(
  filePath: string,
  { isJson, profile }: CommandOptions
): Promise<void> {
  const rows = await readDishRows(filePath);
  printProgress(`Analyzing ${rows.length} rows of ${filePath}`);
  const dishes = scoreDishes(
    rows.map((row) => createAnalyzedDish(row, analyzeDish(row, row.language))),
    profile
  );
  if (isJson)
    dishes.forEach((dish, index) => printOutput(JSON.stringify({ ...dish, id: rows[index]?.id })));
  else printOutput(formatDishTable(dishes));
}
