import type { Logger } from 'pino';

import type { Analyzer } from './analysis/analyzer';
import { createSignInMailer } from './auth/signInMailer';
import type { ReceiptVerifiers } from './billing/receiptVerifier';
import type { Config } from './config';
import { createDatabase, createPool, getConnectionOptions } from './database/database';
import { migrateDatabase } from './database/migrations/migrateDatabase';
import { createApi, type ApiExtension } from './http/api';
import { createRateLimiter } from './rateLimits/rateLimiter';
import type { Clock } from './runtime/clock';
import { createKeyedHash } from './runtime/keyedHash';
import { startPeriodicTask } from './runtime/periodicTask';
import { combineCloseables, type Closeable } from './runtime/shutdown';
import { recoverStalledScans } from './scans/scanCompletion';
import { startScanProgressListener } from './scans/scanProgressListener';
import { startWorker } from './worker/worker';

const RECOVERY_INTERVAL_MS = 1000;

export interface ServerDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  /** Without one, the process runs no worker. */
  analyzer: Analyzer | undefined;
  receiptVerifiers: ReceiptVerifiers;
  /** Registers additional Fastify plugins ahead of the routes. */
  extendApi?: ApiExtension;
}

/** `close` waits for the requests and scans in progress. */
interface Server extends Closeable {
  /** Undefined for the role `worker`, which serves no HTTP. */
  port: number | undefined;
}

/** Migrates the database and starts the API, the worker or both. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { config, clock, logger, analyzer, receiptVerifiers, extendApi } = dependencies;
  await migrateDatabase(config.DATABASE_URL, logger);

  const connectionOptions = getConnectionOptions(config.DATABASE_URL);
  const pool = createPool({ ...connectionOptions, max: config.DATABASE_POOL_SIZE }, logger);
  const database = createDatabase(pool);
  const scanProgress = startScanProgressListener(config.DATABASE_URL, logger);
  // Every role recovers scans, so that they time out even while no worker is running.
  const services = [
    startPeriodicTask('scan recovery', RECOVERY_INTERVAL_MS, logger, () =>
      recoverStalledScans(database, clock.now())
    ),
  ];

  async function startApi(): Promise<number | undefined> {
    const hashSecret = createKeyedHash(config.AUTH_SECRET);
    const mailer = createSignInMailer(config.SMTP_URL, config.MAIL_FROM);
    const rateLimiter = createRateLimiter(pool, hashSecret, config.RATE_LIMIT_MULTIPLIER);
    const api = await createApi(
      {
        config,
        database,
        clock,
        startedAt: clock.now(),
        hashSecret,
        mailer,
        rateLimiter,
        receiptVerifiers,
        scanProgress,
      },
      logger,
      extendApi
    );
    services.push(api);
    await api.listen({ host: config.HOST, port: config.PORT });
    return api.addresses().find((address) => typeof address === 'object')?.port;
  }

  async function close(): Promise<void> {
    await combineCloseables(services).close();
    await scanProgress.close();
    await pool.end();
  }

  try {
    if (analyzer) services.push(startWorker(config, { analyzer, clock, logger, scanProgress }));
    const port = config.PROCESS_ROLE === 'worker' ? undefined : await startApi();
    logger.info({ role: config.PROCESS_ROLE, port }, 'server started');
    return { port, close };
  } catch (error) {
    await close();
    throw error;
  }
}
