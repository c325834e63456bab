import { randomUUID } from 'node:crypto';
import { addAbortListener } from 'node:events';

import { run } from 'graphile-worker';
import { z } from 'zod';

import { startPeriodicTask } from '../runtime/periodicTask';
import { combineCloseables, type Closeable } from '../runtime/shutdown';
import type { ScanSource } from '../scans/scan.tables';
import { ANALYSIS_TASK_PREFIX, claimScan } from '../scans/scanQueue.repository';
import { upsertWorkerCapacity } from '../scans/workerCapacity.repository';
import { processScan } from './processScan';
import { createQueueLogger } from './queueLogger';
import { ThroughputEstimator } from './throughputEstimator';
import type { WorkerContext } from './workerContext';

/** Jobs normally arrive by LISTEN; polling covers the time without that connection. */
const JOB_POLL_INTERVAL_MS = 2000;
/** Without batching, a job update that fails is an unhandled rejection, which ends the process. */
const JOB_UPDATE_BATCHING = { completeJobBatchDelay: 50, failJobBatchDelay: 50 };
const RUNNER_RESTART_DELAY_MS = 1000;
const CAPACITY_REPORT_INTERVAL_MS = 2000;

const jobPayloadSchema = z.object({ scanId: z.uuid() });

/**
 * Analyzes up to `concurrency` scans of `source` at a time, and reports the measured throughput,
 * from which the API estimates the wait. `close` waits for the scans in progress.
 */
export function startScanConsumer(
  context: WorkerContext,
  source: ScanSource,
  concurrency: number
): Closeable {
  const { database, logger, pool } = context;
  const id = randomUUID();
  const estimator = new ThroughputEstimator(concurrency);

  async function runJob(payload: unknown): Promise<void> {
    const scan = await claimScan(database, jobPayloadSchema.parse(payload).scanId);
    if (!scan) return;
    const pageCount = Math.max(1, scan.imageCount);
    const runningScan = { startedAtMs: performance.now(), pageCount };
    estimator.recordStart(runningScan);
    const outcome = await processScan(context, scan).catch((err: unknown) => {
      logger.warn({ err, scanId: scan.id }, 'scan interrupted');
      return 'interrupted';
    });
    estimator.recordEnd(runningScan, performance.now(), outcome === 'done');
    const durationMs = Math.round(performance.now() - runningScan.startedAtMs);
    logger.info({ scanId: scan.id, source, pageCount, outcome, durationMs }, 'scan processed');
  }

  /** The runner also stops when it cannot record the end of a job, and is then started again. */
  async function runJobsUntilStopped(stopSignal: AbortSignal): Promise<void> {
    const runner = await run({
      pgPool: pool,
      logger: createQueueLogger(logger),
      concurrency,
      pollInterval: JOB_POLL_INTERVAL_MS,
      noHandleSignals: true,
      parsedCronItems: [],
      taskList: { [ANALYSIS_TASK_PREFIX + source]: runJob },
      preset: { worker: JOB_UPDATE_BATCHING },
    });
    const stopListener = addAbortListener(stopSignal, () => void runner.stop());
    await runner.promise.finally(() => stopListener[Symbol.dispose]());
  }

  function reportCapacity(): Promise<void> {
    const pagesPerSecond = estimator.getPagesPerSecond(performance.now());
    return upsertWorkerCapacity(database, { id, source, pagesPerSecond });
  }

  return combineCloseables([
    startPeriodicTask('job runner', RUNNER_RESTART_DELAY_MS, logger, runJobsUntilStopped),
    startPeriodicTask('capacity report', CAPACITY_REPORT_INTERVAL_MS, logger, reportCapacity),
  ]);
}
