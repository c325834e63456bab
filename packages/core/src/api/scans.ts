import { z } from 'zod';

import { restaurantNameSchema, scanStageSchema } from '../model/scan';
import { linkUrlSchema } from './linkUrl';

export const linkScanRequestSchema = z.object({ source: z.literal('link'), url: linkUrlSchema });

export const createdScanSchema = z.object({ id: z.string() });

/** `scanId` is set only if the scan was already done, and therefore was not cancelled. */
export const cancelledUploadSchema = z.object({ scanId: z.string().nullable() });

export const scanPollQuerySchema = z.object({
  /** The stage that the client last saw. If the scan has left it, the server answers at once. */
  stage: scanStageSchema.optional(),
});

/** A null or empty `restaurantName` removes the name. */
export const scanUpdateSchema = z.object({ restaurantName: restaurantNameSchema.nullable() });
