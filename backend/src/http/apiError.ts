import {
  FREE_SCANS_PER_MONTH,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_COUNT,
  type ApiErrorCode,
} from '@dishvane/core';

export const LIMIT_MESSAGE = `You've used your ${FREE_SCANS_PER_MONTH} free scans this month.`;

const ERROR_DEFINITIONS: Record<ApiErrorCode, [statusCode: number, defaultMessage: string]> = {
  invalid_request: [400, 'The request is not valid.'],
  invalid_image: [400, 'This file is not a photo that we can read.'],
  too_many_images: [400, `A scan takes up to ${MAX_IMAGE_COUNT} photos.`],
  receipt_invalid: [400, "We couldn't confirm this purchase with the store."],
  receipt_expired: [400, 'This subscription is not active.'],
  receipt_in_use: [400, 'This purchase belongs to another Dishvane account.'],
  unauthorized: [401, 'Sign in to continue.'],
  code_invalid: [401, "That code isn't right. Check it and try again."],
  code_expired: [401, 'That code has expired. Ask for a new one.'],
  limit_reached: [402, LIMIT_MESSAGE],
  not_found: [404, "We couldn't find that."],
  scan_finished: [409, 'This scan has already finished.'],
  image_too_large: [413, `Each photo must be ${MAX_IMAGE_BYTES / 2 ** 20} MB or smaller.`],
  payload_too_large: [413, 'The request is too large.'],
  unsupported_media_type: [415, 'Send the request body as application/json.'],
  rate_limited: [429, 'Too many attempts. Try again later.'],
  internal_error: [500, 'Something went wrong on our side. Try again.'],
  billing_unavailable: [503, "We can't check purchases right now. Try again later."],
  mail_unavailable: [503, "We couldn't send the email. Try again in a moment."],
  server_busy: [503, "We're reading a lot of menus right now. Try again in a moment."],
  service_unavailable: [503, 'Dishvane is unavailable right now. Try again in a moment.'],
};

const DEFAULT_RETRY_DELAY_MS = 5000;

interface ApiErrorOptions extends ErrorOptions {
  /** Replaces the default message of the code. It is shown to the diner. */
  message?: string;
  retryAfterMs?: number;
}

/** An expected failure of a request. The error handler sends its `code` and `message`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;
  readonly retryAfterMs: number | undefined;

  constructor(code: ApiErrorCode, { message, retryAfterMs, cause }: ApiErrorOptions = {}) {
    const [statusCode, defaultMessage] = ERROR_DEFINITIONS[code];
    super(message ?? defaultMessage, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = statusCode;
    this.retryAfterMs = retryAfterMs ?? (statusCode === 503 ? DEFAULT_RETRY_DELAY_MS : undefined);
  }
}
