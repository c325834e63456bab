import type { ApiErrorCode } from '@dishvane/core';

/** The server's codes, plus the failures that produce no valid response. */
export type ErrorCode =
  ApiErrorCode | 'network_error' | 'request_timeout' | 'request_cancelled' | 'invalid_response';

export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
