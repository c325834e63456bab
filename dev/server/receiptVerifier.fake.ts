import { ApiError, type ReceiptVerifier } from '@dishvane/backend';
import { z } from 'zod';

const fakeReceiptSchema = z.object({
  purchaseId: z.string().regex(/^[ -~]{1,200}$/),
  productId: z.string(),
  expiresAt: z.iso.datetime(),
});

/** Accepts the unsigned JSON receipts of billing.fake.ts. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(receipt, now) {
    try {
      const { purchaseId, productId, expiresAt } = fakeReceiptSchema.parse(JSON.parse(receipt));
      return Promise.resolve({
        purchaseId,
        transactionId: purchaseId,
        productId,
        expiresAt: new Date(expiresAt),
        reportedAt: now,
      });
    } catch {
      return Promise.reject(new ApiError('receipt_invalid'));
    }
  },
};
