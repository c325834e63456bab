import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Analyzer } from '../analysis/analyzer';
import type { Database } from '../database/schema';
import type { Clock } from '../runtime/clock';
import type { ScanProgressListener } from '../scans/scanProgressListener';

export interface WorkerContext {
  analyzer: Analyzer;
  clock: Clock;
  database: Database;
  logger: Logger;
  pool: Pool;
  scanProgress: ScanProgressListener;
}
