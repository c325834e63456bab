import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { SignInMailer } from '../auth/signInMailer';
import type { ReceiptVerifiers } from '../billing/receiptVerifier';
import type { Config } from '../config';
import type { Database } from '../database/schema';
import type { RateLimiter } from '../rateLimits/rateLimiter';
import type { Clock } from '../runtime/clock';
import type { KeyedHash } from '../runtime/keyedHash';
import type { ScanProgressListener } from '../scans/scanProgressListener';

export interface RouteContext {
  config: Config;
  database: Database;
  clock: Clock;
  /** The time on `clock` at which the API started. */
  startedAt: Date;
  hashSecret: KeyedHash;
  mailer: SignInMailer;
  rateLimiter: RateLimiter;
  receiptVerifiers: ReceiptVerifiers;
  scanProgress: ScanProgressListener;
}

/** The routes of one feature. They require a session unless their `config` has `isPublic`. */
export type RoutePlugin = FastifyPluginCallbackZod<RouteContext>;

export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('No content') };
