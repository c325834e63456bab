import { randomUUID } from 'node:crypto';

import type { DishSnapshot, Edit } from '@dishvane/core';

import type { Database } from '../database/schema';
import { listFavorites } from '../favorites/favorite.repository';
import { ApiError } from '../http/apiError';
import { listOrders } from '../orders/order.repository';
import { findDishSnapshot } from '../scans/dish.repository';
import { commitEdit, type EditDependencies } from './edit.service';

async function findOwnDish(
  database: Database,
  userId: string,
  dishId: string
): Promise<DishSnapshot | null | undefined> {
  return (
    (await findDishSnapshot(database, userId, dishId)) ??
    (await listFavorites(database, userId, [dishId]))[0] ??
    (await listOrders(database, userId)).find(({ snapshot }) => snapshot?.dish.id === dishId)
      ?.snapshot
  );
}

/** Commits the edit that `createEdit` builds from a dish in a scan, favorite or order of `userId`. */
export async function commitDishEdit(
  dependencies: EditDependencies,
  userId: string,
  dishId: string,
  createEdit: (snapshot: DishSnapshot) => Edit
): Promise<void> {
  const snapshot = await findOwnDish(dependencies.database, userId, dishId);
  if (!snapshot) throw new ApiError('not_found');
  const createdAt = dependencies.clock.now().toISOString();
  await commitEdit(dependencies, userId, {
    id: randomUUID(),
    createdAt,
    edit: createEdit(snapshot),
  });
}
