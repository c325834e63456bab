import { SCAN_TIMEOUT_MS } from '@dishvane/core';

import { startAnalyzerPool } from './analysis/analyzerPool';
import { loadReceiptVerifiers } from './billing/loadReceiptVerifiers';
import { parseConfig } from './config';
import { systemClock } from './runtime/clock';
import { createLogger } from './runtime/logger';
import { closeOnSignal, exitWithStartupError } from './runtime/shutdown';
import { createServer } from './server';

/** The build writes both entry points to one directory. */
const ANALYSIS_PROGRAM = { moduleUrl: new URL('analysisProcess.js', import.meta.url) };

try {
  const config = parseConfig(process.env);
  const receiptVerifiers = await loadReceiptVerifiers(config);
  const analyzerPool =
    config.PROCESS_ROLE === 'api' ? undefined : await startAnalyzerPool(ANALYSIS_PROGRAM, config);
  const server = await createServer({
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    analyzer: analyzerPool?.analyzer,
    receiptVerifiers,
  });
  closeOnSignal({ close: () => server.close().then(() => analyzerPool?.close()) }, SCAN_TIMEOUT_MS);
} catch (error) {
  exitWithStartupError(error);
}
