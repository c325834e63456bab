import type { AnalyzedMenu, ExtractedMenu } from '@dishvane/core';
import { analyzeMenu } from '@dishvane/food-analysis';
import { extractMenu } from '@dishvane/menu-extraction';

import type { LinkOptions } from '../links/extractLinkedMenu';
import type { AnalysisInput, AnalysisOptions } from './analyzer';

async function extractSource(input: AnalysisInput, options: LinkOptions): Promise<ExtractedMenu> {
  if (input.source === 'photo') return extractMenu({ kind: 'images', images: input.images });
  // Photos do not need the HTTP client.
  const { extractLinkedMenu } = await import('../links/extractLinkedMenu');
  return extractLinkedMenu(input.url, options);
}

/** Reads and analyzes a menu in the calling process. */
export async function analyzeSource(
  input: AnalysisInput,
  { onStage, ...linkOptions }: AnalysisOptions & LinkOptions = {}
): Promise<AnalyzedMenu> {
  const extractedMenu = await extractSource(input, linkOptions);
  onStage?.('matching');
  return analyzeMenu(extractedMenu);
}
