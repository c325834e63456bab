import type { EditOfKind } from '@dishvane/core';

import type { DatabaseTransaction } from '../database/schema';
import { ApiError } from '../http/apiError';
import { listOrders, saveOrder } from './order.repository';

export async function updateOrder(
  transaction: DatabaseTransaction,
  userId: string,
  { orderId, changes }: EditOfKind<'update_order'>
): Promise<void> {
  const [order] = await listOrders(transaction, userId, [orderId]);
  if (!order) throw new ApiError('not_found');
  await saveOrder(transaction, { ...order, ...changes });
}
