import { ScanError } from '@dishvane/core';

import { prepareAnalysis } from '../analysis/prepareAnalysis';
import { analyzeInputs, type ScoredMenu } from './analyzeInputs';
import { printOutput, printProgress, type CommandOptions } from './command';
import { formatMenuTable } from './formatTable';
import { UsageError } from './inputFiles';

type MenuResult = ScoredMenu | { errorCode: string; message: string };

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
  await prepareAnalysis('photo');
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
