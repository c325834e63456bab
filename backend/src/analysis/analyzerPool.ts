import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { ScanError, type ScanStage } from '@dishvane/core';
import type { Logger } from 'pino';
import workerpool, { type Pool } from 'workerpool';

import type { Config } from '../config';
import { createLogger, maskAddresses } from '../runtime/logger';
import type { Closeable } from '../runtime/shutdown';
import type { AnalysisInput, AnalysisOptions, Analyzer } from './analyzer';
import type { AnalysisResult } from './serveAnalyzer';

/** A process that does not react to a cancellation within this time is killed. */
const TERMINATION_TIMEOUT_MS = 200;
const CLOSE_TIMEOUT_MS = 2000;
/** A lone scan uses this many cores; more threads add little speed. */
const MAX_DEFAULT_THREAD_COUNT = 4;

interface AnalysisProgram {
  /** A module that calls `serveAnalyzer`. */
  moduleUrl: URL;
  nodeArguments?: string[];
}

/** Text that a process prints during a task, such as a library's warning or a crash report. */
interface ProcessOutput {
  stdout?: string;
  stderr?: string;
}

interface AnalyzerPool extends Closeable {
  analyzer: Analyzer;
}

function createProcessPool(
  { moduleUrl, nodeArguments = [] }: AnalysisProgram,
  source: AnalysisInput['source'],
  size: { minWorkers: number; maxWorkers: number }
): Pool {
  const threadCount = Math.min(availableParallelism(), MAX_DEFAULT_THREAD_COUNT);
  return workerpool.pool(fileURLToPath(moduleUrl), {
    ...size,
    workerType: 'process',
    workerTerminateTimeout: TERMINATION_TIMEOUT_MS,
    emitStdStreams: true,
    forkArgs: [source],
    forkOpts: {
      execArgv: nodeArguments,
      env: {
        OCR_THREAD_COUNT: String(threadCount),
        ...process.env,
        ORT_DISABLE_TELEMETRY: '1',
        // These processes parse untrusted files and need no credentials.
        AUTH_SECRET: undefined,
        DATABASE_URL: undefined,
        SMTP_URL: undefined,
      },
      serialization: 'advanced',
      // A signal to the server's process group must not end a scan that the server is draining.
      // The child still exits when its IPC channel closes.
      detached: true,
    },
  });
}

function logProcessOutput(logger: Logger, event: ProcessOutput): void {
  logger.warn({ text: maskAddresses(event.stdout ?? event.stderr ?? '') }, 'analysis output');
}

/**
 * The pool detects a process that died while idle only when it hands it a task. A task that never
 * started is therefore retried, once per process.
 */
async function runAnalysis(
  pool: Pool,
  input: AnalysisInput,
  options: AnalysisOptions & { logger: Logger },
  retryCount = pool.stats().totalWorkers
): Promise<AnalysisResult> {
  const { signal, onStage, logger } = options;
  signal?.throwIfAborted();
  let hasStarted = false;
  const task = pool.exec<(input: AnalysisInput) => AnalysisResult>('analyze', [input], {
    on(event: ScanStage | ProcessOutput) {
      if (typeof event === 'object') return logProcessOutput(logger, event);
      if (hasStarted) onStage?.(event);
      hasStarted = true;
    },
  });
  const cancelTask = () => void task.cancel();
  signal?.addEventListener('abort', cancelTask);
  try {
    return await task;
  } catch (error) {
    if (hasStarted || retryCount === 0) throw error;
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
  return runAnalysis(pool, input, options, retryCount - 1);
}

/**
 * Starts child processes that run one analysis at a time, so that a crash, hang or cancellation
 * affects only its own scan. Resolves once they have loaded their models.
 */
export async function startAnalyzerPool(
  program: AnalysisProgram,
  config: Pick<Config, 'PHOTO_CONCURRENCY' | 'LINK_CONCURRENCY'>,
  logger = createLogger('warn')
): Promise<AnalyzerPool> {
  const { PHOTO_CONCURRENCY: photoCount, LINK_CONCURRENCY: linkCount } = config;
  const pools = {
    photo: createProcessPool(program, 'photo', { minWorkers: photoCount, maxWorkers: photoCount }),
    link: createProcessPool(program, 'link', { minWorkers: 1, maxWorkers: linkCount }),
  };
  // A task occupies a process until it is ready, so each call waits for a different process.
  const waitForProcess = (pool: Pool) =>
    pool.exec('methods', [], { on: (event: ProcessOutput) => logProcessOutput(logger, event) });
  await Promise.all([
    waitForProcess(pools.link),
    ...Array.from({ length: photoCount }, () => waitForProcess(pools.photo)),
  ]);

  return {
    analyzer: async (input, options = {}) => {
      const result = await runAnalysis(pools[input.source], input, { ...options, logger });
      if ('error' in result) throw new ScanError(result.error.code, result.error.message);
      return result.menu;
    },
    async close() {
      await Promise.allSettled(
        Object.values(pools).map((pool) => pool.terminate(true, CLOSE_TIMEOUT_MS))
      );
    },
  };
}
