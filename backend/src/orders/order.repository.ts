import type { MyOrder } from '@dishvane/core';

import { serializeJsonb } from '../database/jsonb';
import type { Database } from '../database/schema';

/** Returns the orders of `userId`, newest first; with `orderIds`, only those. */
export async function listOrders(
  database: Database,
  userId: string,
  orderIds?: string[]
): Promise<MyOrder[]> {
  let query = database.selectFrom('orders').select('data').where('userId', '=', userId);
  if (orderIds) query = query.where('id', 'in', orderIds);
  const rows = await query
    .orderBy((builder) => builder.ref('data', '->>').key('createdAt'), 'desc')
    .execute();
  return rows.map(({ data }) => data);
}

export async function saveOrder(database: Database, order: MyOrder): Promise<void> {
  const data = serializeJsonb(order);
  await database
    .insertInto('orders')
    .values({ userId: order.userId, id: order.id, data })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ data }))
    .execute();
}

export async function deleteOrder(
  database: Database,
  userId: string,
  orderId: string
): Promise<void> {
  await database
    .deleteFrom('orders')
    .where('userId', '=', userId)
    .where('id', '=', orderId)
    .execute();
}
