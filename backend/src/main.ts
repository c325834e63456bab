import { SCAN_TIMEOUT_MS } from '@dishvane/core';

import { startAnalyzerPool } from './analysis/analyzerPool';
import { loadReceiptVerifiers } from './billing/loadReceiptVerifiers';
import { parseConfig } from './config';
import { systemClock } from './runtime/clock';
import { createLogger } from './runtime/logger';
import { captureProcessOutput } from './runtime/processLogging';
import { closeOnSignal, exitWithStartupError } from './runtime/shutdown';

/** The build writes both entry points to one directory. */
const ANALYSIS_PROGRAM = { moduleUrl: new URL('analysisProcess.js', import.meta.url) };

try {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  captureProcessOutput(logger);
  // The analysis processes load their models while this process loads the server's libraries.
  const [analyzerPool, receiptVerifiers, { createServer }] = await Promise.all([
    config.PROCESS_ROLE === 'api' ? undefined : startAnalyzerPool(ANALYSIS_PROGRAM, config, logger),
    loadReceiptVerifiers(config),
    import('./server'),
  ]);
  const server = await createServer({
    config,
    clock: systemClock,
    logger,
    analyzer: analyzerPool?.analyzer,
    receiptVerifiers,
  });
  closeOnSignal({ close: () => server.close().then(() => analyzerPool?.close()) }, SCAN_TIMEOUT_MS);
} catch (error) {
  exitWithStartupError(error);
}
