import { ScanError } from '@dishvane/core';

/** Applies to the pages of a PDF and to the menu images of a web page. */
export const MAX_PAGE_COUNT = 12;

/** Returns a `link_unreadable` error whose message is `reason` and the way around it. */
export function createLinkError(reason: string, cause?: unknown): ScanError {
  const message = `${reason} Try a photo or screenshot of the menu instead.`;
  return new ScanError('link_unreadable', message, { cause });
}

export function createLimitError(subject: string, limit: number, unit: string): ScanError {
  const excess = `more than ${limit.toLocaleString('en')} ${unit}`;
  return createLinkError(`${subject} has ${excess}, which is our limit.`, new RangeError(excess));
}

export function isLimitError(error: ScanError): boolean {
  return error.cause instanceof RangeError;
}
