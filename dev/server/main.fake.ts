import { createFakeAnalyzer, LINK_SCRIPTS } from '../analyzer.fake';
import { runDevEnvironment } from './runDevEnvironment';

const ANALYSIS_DELAY_MS = 3000;

await runDevEnvironment(
  `Every scan returns the same dishes, unless its link has one of: ${Object.keys(LINK_SCRIPTS).join(', ')}.`,
  createFakeAnalyzer({ delayMs: ANALYSIS_DELAY_MS })
);
