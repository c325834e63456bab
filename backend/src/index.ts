export type { AnalysisInput, Analyzer } from './analysis/analyzer';
export { startAnalyzerPool } from './analysis/analyzerPool';
export type { ReceiptVerifier } from './billing/receiptVerifier';
export { parseConfig, type Config } from './config';
export { ApiError } from './http/apiError';
export { systemClock } from './runtime/clock';
export { createLogger } from './runtime/logger';
export { closeOnSignal, exitWithStartupError, type Closeable } from './runtime/shutdown';
export { createServer, type ServerDependencies } from './server';
