import type { Dish, DishSnapshot } from '@dishvane/core';

import { serializeJsonb } from '../database/jsonb';
import type { Database } from '../database/schema';
import { escapeNonAscii } from './escapeNonAscii';

/** Returns the dishes of a scan in menu order, as the text of a JSON array. */
export async function getDishesJson(database: Database, scanId: string): Promise<string> {
  const rows = await database
    .selectFrom('dishes')
    .select((builder) => builder.cast<string>('data', 'text').as('json'))
    .where('scanId', '=', scanId)
    .orderBy('menuIndex')
    .execute();
  return `[${rows.map(({ json }) => json).join()}]`;
}

export function findDishSnapshot(
  database: Database,
  userId: string,
  dishId: string
): Promise<DishSnapshot | undefined> {
  return database
    .selectFrom('dishes')
    .innerJoin('scans', 'scans.id', 'dishes.scanId')
    .select(['data as dish', 'restaurantName', 'language', 'notices', 'scoredProfile'])
    .where('dishes.id', '=', dishId)
    .where('scans.userId', '=', userId)
    .executeTakeFirst();
}

export async function insertDishes(database: Database, dishes: Dish[]): Promise<void> {
  const rows = dishes.map((dish, menuIndex) => ({
    id: dish.id,
    scanId: dish.scanId,
    menuIndex,
    data: escapeNonAscii(serializeJsonb(dish)),
  }));
  await database.insertInto('dishes').values(rows).execute();
}

export async function deleteDishes(database: Database, scanId: string): Promise<void> {
  await database.deleteFrom('dishes').where('scanId', '=', scanId).execute();
}
