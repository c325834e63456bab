import type { Migration } from 'kysely';

import * as accountsAndScans from './001_accountsAndScans';
import * as savedDishesAndSync from './002_savedDishesAndSync';

/** Append-only: the keys sort in the order of application, and a released migration never changes. */
export const migrations: Record<string, Migration> = {
  '001_accountsAndScans': accountsAndScans,
  '002_savedDishesAndSync': savedDishesAndSync,
};
