import type { Kysely, Transaction } from 'kysely';

import type { AccountTables } from '../account/account.tables';
import type { AuthTables } from '../auth/auth.tables';
import type { BillingTables } from '../billing/billing.tables';
import type { ProfileTables } from '../profile/profile.tables';
import type { ScanTables } from '../scans/scan.tables';
import type { SyncTables } from '../sync/sync.tables';

/** Names are camelCase here and snake_case in SQL. */
export interface Tables
  extends AccountTables, AuthTables, BillingTables, ProfileTables, ScanTables, SyncTables {}

/** A transaction is accepted wherever a `Database` is. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;
