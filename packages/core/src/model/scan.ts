import { z } from 'zod';

import { createUserTextSchema } from '../text/userText';
import { dishSchema } from './dish';
import { profileFieldsSchema } from './profile';

export const MAX_IMAGE_COUNT = 4;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const SCAN_TIMEOUT_MS = 60_000;
export const POLL_INTERVAL_MS = 2000;

const scanStatusSchema = z.enum(['pending', 'analyzing', 'done', 'failed', 'cancelled']);

/** Progress of a scan whose status is `analyzing`. */
export const scanStageSchema = z.enum(['queued', 'reading', 'matching']);
export type ScanStage = z.infer<typeof scanStageSchema>;

export const scanErrorCodeSchema = z.enum([
  'no_menu_detected',
  'link_unreadable',
  'invalid_image',
  'timeout',
  'limit_reached',
  'analysis_failed',
]);
export type ScanErrorCode = z.infer<typeof scanErrorCodeSchema>;

/** An expected failure of an analysis. `message` is shown to the diner and names the cause. */
export class ScanError extends Error {
  readonly code: ScanErrorCode;

  constructor(code: ScanErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ScanError';
    this.code = code;
  }
}

export const NO_MENU_MESSAGE = "We couldn't find a menu in these photos.";

export const restaurantNameSchema = createUserTextSchema(100);

export const scanSchema = z.object({
  id: z.string(),
  userId: z.string(),
  source: z.enum(['photo', 'link']),
  url: z.string().nullable(),
  /** 0 for a link. */
  imageCount: z.int().min(0).max(MAX_IMAGE_COUNT),
  restaurantName: z.string().nullable(),
  /** ISO 639-1 code; "und" until the scan is done. */
  language: z.string(),
  createdAt: z.iso.datetime(),
  status: scanStatusSchema,
  stage: scanStageSchema.nullable(),
  errorCode: scanErrorCodeSchema.nullable(),
  errorMessage: z.string().nullable(),
  countsTowardLimit: z.boolean(),
  notices: z.array(z.string()),
  hardToReadPages: z.array(z.int()),
  /** The effective profile that `dishes` were scored with. */
  scoredProfile: profileFieldsSchema,
  /** In menu order; `rank` gives the recommended order. Empty until the scan is done. */
  dishes: z.array(z.compile(dishSchema)),
});
export type Scan = z.infer<typeof scanSchema>;
