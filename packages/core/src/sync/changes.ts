import { z } from 'zod';

import { accountSchema } from '../api/account';
import { favoriteSchema, feedbackSchema, myOrderSchema } from '../model/saved';
import { scanSchema } from '../model/scan';

export const changesQuerySchema = z.object({
  /** The `cursor` of the previous page; 0 for all records. */
  cursor: z.coerce.number().pipe(z.int32().min(0)).default(0),
});

/**
 * The current value of each record that changed after the requested cursor; null marks a deletion.
 * Favorites and feedback are keyed by dish id, scans and orders by their own id.
 */
export const changesPageSchema = z.object({
  account: accountSchema,
  scans: z.record(z.string(), scanSchema.nullable()),
  favorites: z.record(z.string(), favoriteSchema.nullable()),
  orders: z.record(z.string(), myOrderSchema.nullable()),
  feedback: z.record(z.string(), feedbackSchema.nullable()),
  cursor: z.int().min(0),
  hasMore: z.boolean(),
});
export type ChangesPage = z.infer<typeof changesPageSchema>;

export const COLLECTION_NAMES = ['scans', 'favorites', 'orders', 'feedback'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];
