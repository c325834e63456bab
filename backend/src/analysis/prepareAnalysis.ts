import { analyzeMenu } from '@dishvane/food-analysis';
import { loadMenuExtraction } from '@dishvane/menu-extraction';

import type { AnalysisInput } from './analyzer';

/** Loads what a scan of `source` needs. Most links need no OCR, so they load it on first use. */
export async function prepareAnalysis(source: AnalysisInput['source']): Promise<void> {
  await (source === 'photo' ? loadMenuExtraction() : import('../links/extractLinkedMenu'));
  // Builds the indexes of the knowledge base.
  analyzeMenu({
    restaurantName: null,
    language: 'en',
    items: [{ name: 'Chicken satay', description: 'with peanut sauce' }],
    notices: [],
    hardToReadPages: [],
  });
}
