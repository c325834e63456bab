import { userSchema, type PurchaseReceipt, type User } from '@dishvane/core';

import type { ApiClient } from '../client';
import { API_ROUTES } from '../routes';

export function verifyReceipt(
  client: ApiClient,
  { platform, receipt }: PurchaseReceipt
): Promise<User> {
  return client.request({
    method: 'POST',
    url: API_ROUTES.billingVerify,
    data: { platform, receipt },
    schema: userSchema,
  });
}
