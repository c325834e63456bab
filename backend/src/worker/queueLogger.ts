import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const PROBLEM_LEVELS: string[] = ['error', 'warning'];

/** Forwards graphile-worker's problems to `logger` and drops its routine messages. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => {
    if (PROBLEM_LEVELS.includes(level)) logger.warn({ task: 'job queue' }, message);
  });
}
