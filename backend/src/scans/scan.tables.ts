import type { Dish, ProfileFields, Scan, ScanErrorCode, ScanStage } from '@dishvane/core';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

export type ScanSource = Scan['source'];

export interface ScanTables {
  scans: {
    id: Generated<string>;
    userId: string;
    idempotencyKey: string | null;
    source: ScanSource;
    url: string | null;
    imageCount: number;
    /** A scan is `pending` only on the phone, until its upload ends. */
    status: Generated<Exclude<Scan['status'], 'pending'>>;
    stage: Generated<ScanStage | null>;
    errorCode: ScanErrorCode | null;
    errorMessage: string | null;
    restaurantName: string | null;
    language: Generated<string>;
    notices: JSONColumnType<string[], string | undefined>;
    hardToReadPages: JSONColumnType<number[], string | undefined>;
    scoredProfile: JSONColumnType<ProfileFields>;
    createdAt: Date;
    /** Orders the queue. For a premium scan it precedes the time of the upload. */
    queuedAt: Generated<Date>;
    /** An analyzing scan is enqueued again at this time, unless a worker renews the lease. */
    leaseExpiresAt: Generated<Date>;
    attemptCount: Generated<number>;
  };
  scanImages: {
    scanId: string;
    pageIndex: number;
    content: Buffer;
  };
  dishes: {
    id: string;
    scanId: string;
    menuIndex: number;
    data: JSONColumnType<Dish>;
  };
  workerCapacities: {
    id: string;
    source: ScanSource;
    pagesPerSecond: number;
    expiresAt: Date;
  };
}

export type ScanRow = Selectable<ScanTables['scans']>;
