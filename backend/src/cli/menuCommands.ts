import { createAnalyzedDish, ScanError, type ResolvedProfile } from '@dishvane/core';
import { analyzeDish } from '@dishvane/food-analysis';
import { loadMenuExtraction } from '@dishvane/menu-extraction';

import { analyzeInputs, scoreDishes, type ScoredMenu } from './analyzeInputs';
import { formatDishTable, formatMenuTable } from './formatTable';
import { readDishRows, UsageError } from './inputFiles';

interface CommandOptions {
  isJson: boolean;
  profile: ResolvedProfile;
}

type MenuResult = ScoredMenu | { errorCode: string; message: string };

function printOutput(text: string): void {
  process.stdout.write(`${text}\n`);
}

function printProgress(text: string): void {
  process.stderr.write(`${text}\n`);
}

function convertError(error: unknown): MenuResult {
  if (error instanceof ScanError) return { errorCode: error.code, message: error.message };
  if (error instanceof UsageError) return { errorCode: 'invalid_request', message: error.message };
  return { errorCode: 'analysis_failed', message: String(error) };
}

function formatResult(result: MenuResult): string {
  return 'errorCode' in result ? `${result.errorCode}: ${result.message}` : formatMenuTable(result);
}

export async function printMenu(
  inputs: string[],
  { isJson, profile }: CommandOptions
): Promise<void> {
  printProgress(`Reading ${inputs.join(', ')}`);
  const result = await analyzeInputs(inputs, profile).catch(convertError);
  const hasFailed = 'errorCode' in result;
  if (hasFailed) process.exitCode = 1;
  if (isJson) printOutput(JSON.stringify(result));
  else (hasFailed ? printProgress : printOutput)(formatResult(result));
}

export async function printBatch(
  inputs: string[],
  { isJson, profile }: CommandOptions
): Promise<void> {
  await loadMenuExtraction();
  for (const [index, input] of inputs.entries()) {
    printProgress(`Reading ${input} (${index + 1} of ${inputs.length})`);
    const startedAtMs = performance.now();
    const result = await analyzeInputs([input], profile).catch(convertError);
    const durationMs = Math.round(performance.now() - startedAtMs);
    printOutput(
      isJson
        ? JSON.stringify({ input, durationMs, ...result })
        : `${input} (${durationMs} ms)\n${formatResult(result)}\n`
    );
  }
}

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
