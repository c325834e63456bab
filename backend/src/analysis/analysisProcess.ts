// Entry point of the child processes of `AnalyzerPool`. The argument is the source that they serve.
import { analyzeMenu } from '@dishvane/food-analysis';
import { loadMenuExtraction } from '@dishvane/menu-extraction';

import { analyzeSource } from './analyzeSource';
import { lowerProcessPriority } from './processPriority';
import { serveAnalyzer } from './serveAnalyzer';

lowerProcessPriority();
// Most links need no OCR, so their processes load its models on first use.
if (process.argv[2] === 'photo') await loadMenuExtraction();
// Builds the knowledge base's indexes before the first scan.
analyzeMenu({
  restaurantName: null,
  language: 'en',
  items: [{ name: 'Chicken satay', description: 'with peanut sauce' }],
  notices: [],
  hardToReadPages: [],
});
serveAnalyzer(analyzeSource);
