import { z } from 'zod';

/** The subscriptions' product ids in App Store Connect and the Play Console. */
export const PREMIUM_PRODUCT_IDS = {
  monthly: 'dishvane.premium.monthly',
  yearly: 'dishvane.premium.yearly',
} as const;

const MAX_RECEIPT_LENGTH = 20_000;

export const storePlatformSchema = z.enum(['ios', 'android']);
export type StorePlatform = z.infer<typeof storePlatformSchema>;

export const purchaseReceiptSchema = z.object({
  platform: storePlatformSchema,
  /** iOS: the transaction's `jwsRepresentation`. Android: the purchase token. */
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type PurchaseReceipt = z.infer<typeof purchaseReceiptSchema>;
