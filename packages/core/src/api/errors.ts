import { z } from 'zod';

const apiErrorCodeSchema = z.enum([
  'invalid_request',
  'invalid_image',
  'too_many_images',
  'image_too_large',
  'payload_too_large',
  'unsupported_media_type',
  'unauthorized',
  'code_invalid',
  'code_expired',
  'limit_reached',
  'not_found',
  'scan_finished',
  'rate_limited',
  'receipt_invalid',
  'receipt_expired',
  'receipt_in_use',
  'billing_unavailable',
  'mail_unavailable',
  'server_busy',
  'service_unavailable',
  'internal_error',
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

/** The body of every response with a 4xx or 5xx status. `message` can be shown to the diner. */
export const apiErrorSchema = z.object({ code: apiErrorCodeSchema, message: z.string() });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
