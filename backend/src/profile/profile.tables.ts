import type { ProfileFields } from '@dishvane/core';
import type { JSONColumnType } from 'kysely';

export interface ProfileTables {
  profiles: {
    userId: string;
    fields: JSONColumnType<ProfileFields>;
    updatedAt: Date;
  };
}
