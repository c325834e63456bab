import { ScanError, type AnalyzedMenu, type ExtractedMenu } from '@dishvane/core';
import { analyzeMenu } from '@dishvane/food-analysis';
import { extractMenu } from '@dishvane/menu-extraction';

import type { AnalysisInput, AnalysisOptions } from './analyzer';

function extractSource(input: AnalysisInput): Promise<ExtractedMenu> {
  if (input.source === 'photo') return extractMenu({ kind: 'images', images: input.images });
  throw new ScanError('link_unreadable', "We couldn't read a menu at this link.");
}

/** Reads and analyzes a menu in the calling process. */
export async function analyzeSource(
  input: AnalysisInput,
  { onStage }: AnalysisOptions = {}
): Promise<AnalyzedMenu> {
  const extractedMenu = await extractSource(input);
  onStage?.('matching');
  return analyzeMenu(extractedMenu);
}
