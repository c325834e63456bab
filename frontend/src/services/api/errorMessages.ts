import { ApiError, type ErrorCode } from './errors';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** For every other code, the server's message is written for the diner. */
const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string>> = {
  network_error: "Can't connect. Check your connection and try again.",
  request_timeout: "Can't connect. The connection is too slow, so try again.",
  request_cancelled: 'Cancelled.',
  invalid_response: UNEXPECTED_ERROR_MESSAGE,
};

/** Returns the text that tells the diner about `error`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_MESSAGE;
  return MESSAGES_BY_CODE[error.code] ?? error.message;
}
