import { pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_PATTERN = /[\w.+'-]+@[\w-]+(\.[\w-]+)+/g;

export function maskAddresses(text: string): string {
  return text.replace(EMAIL_PATTERN, '[address]');
}

/**
 * Keeps only the type, code and stack of `error`. Database, SMTP and HTTP client errors carry row
 * values, recipients and credentials in their other properties.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack && maskAddresses(error.stack),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Returns a logger that writes one JSON object per line, by default to stdout. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
