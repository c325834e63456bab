import { format } from 'node:util';

import type { Logger } from 'pino';

import { maskAddresses } from './logger';

const CONSOLE_METHOD_NAMES = ['debug', 'error', 'info', 'log', 'trace', 'warn'] as const;

/**
 * Sends to `logger` what would otherwise be plain text: uncaught errors, and the `console` calls
 * with which graphile-worker bypasses its own logger when it loses the database.
 */
export function captureProcessOutput(logger: Logger): void {
  function logValues(...values: unknown[]): void {
    // An error's other properties can hold row values, so it goes through the error serializer.
    const err = values.find((value) => value instanceof Error);
    const text = maskAddresses(format(...values.filter((value) => typeof value !== 'object')));
    logger.warn({ err, text }, 'console output');
  }
  Object.assign(console, Object.fromEntries(CONSOLE_METHOD_NAMES.map((name) => [name, logValues])));

  process.on('uncaughtException', (err) => {
    logger.fatal({ err }, 'uncaught error');
    process.exit(1);
  });
}
