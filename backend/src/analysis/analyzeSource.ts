import type { AnalyzedMenu } from '@dishvane/core';
import { analyzeMenu } from '@dishvane/food-analysis';
import { extractMenu } from '@dishvane/menu-extraction';

import { extractLinkedMenu, type LinkOptions } from '../links/extractLinkedMenu';
import type { AnalysisInput, AnalysisOptions } from './analyzer';

/** Reads and analyzes a menu in the calling process. */
export async function analyzeSource(
  input: AnalysisInput,
  { onStage, ...linkOptions }: AnalysisOptions & LinkOptions = {}
): Promise<AnalyzedMenu> {
  const extractedMenu = await (input.source === 'photo'
    ? extractMenu({ kind: 'images', images: input.images })
    : extractLinkedMenu(input.url, linkOptions));
  onStage?.('matching');
  return analyzeMenu(extractedMenu);
}
