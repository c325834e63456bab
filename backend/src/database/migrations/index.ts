import type { Migration } from 'kysely';

import * as accountsAndScans from './001_accountsAndScans';
import * as savedDishesAndSync from './002_savedDishesAndSync';
import * as signInCodesByNetwork from './003_signInCodesByNetwork';
import * as boundedSyncHistory from './004_boundedSyncHistory';
import * as fasterWrites from './005_fasterWrites';

/** Append-only: the keys sort in the order of application, and a released migration never changes. */
export const migrations: Record<string, Migration> = {
  '001_accountsAndScans': accountsAndScans,
  '002_savedDishesAndSync': savedDishesAndSync,
  '003_signInCodesByNetwork': signInCodesByNetwork,
  '004_boundedSyncHistory': boundedSyncHistory,
  '005_fasterWrites': fasterWrites,
};
