import type { ColumnType, Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    createdAt: Date;
    premiumUntil: Date | null;
    isOnboarded: Generated<boolean>;
  };
  usageCounters: {
    userId: string;
    /** YYYY-MM-DD. */
    periodStart: ColumnType<string, string, never>;
    scansUsed: number;
  };
}
