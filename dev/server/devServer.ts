import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import {
  createLogger,
  createServer,
  parseConfig,
  startAnalyzerPool,
  systemClock,
  type Closeable,
  type Config,
  type ServerDependencies,
} from '@dishvane/backend';
import cors from '@fastify/cors';

import { signInWithInbox, type SignedInClient } from './apiClient';
import { createTemporaryDatabase, ensureDatabase } from './databases';
import { startInbox, type CodeListener, type Inbox } from './inbox';
import { fakeReceiptVerifier } from './receiptVerifier.fake';
import { ResourceStack } from './resourceStack';

export const DEV_SETTINGS = {
  AUTH_SECRET: 'development-secret-that-protects-nothing',
  MAIL_FROM: 'Dishvane <sign-in@dishvane.example>',
  PORT: '0',
};

/** The browser preview has another origin than the API. Phones do not need CORS. */
const CORS_OPTIONS = {
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['retry-after'],
  maxAge: 3600,
};

/** Without `analyzer`, child processes run the real analysis. */
interface DevServerOptions extends Partial<Omit<ServerDependencies, 'config'>> {
  /** Default: a free port. */
  port?: number;
  /** Created if it is missing. Default: a temporary database that `close` drops. */
  databaseUrl?: string;
  /** Overrides, such as `{ RATE_LIMIT_MULTIPLIER: 1 }` for the production rate limits. */
  settings?: Partial<Config>;
  onCode?: CodeListener;
}

export interface DevServer extends Closeable {
  url: string;
  databaseUrl: string;
  inbox: Inbox;
  signIn(email?: string): Promise<SignedInClient>;
}

function resolveModuleUrl(specifier: string): URL {
  return pathToFileURL(createRequire(import.meta.url).resolve(specifier));
}

async function startAnalyzer(options: DevServerOptions, config: Config, resources: ResourceStack) {
  if (config.PROCESS_ROLE === 'api') return undefined;
  if (options.analyzer) return options.analyzer;
  const program = {
    moduleUrl: resolveModuleUrl('@dishvane/backend/analysis-process'),
    nodeArguments: ['--import', resolveModuleUrl('tsx').href],
  };
  return resources.add(await startAnalyzerPool(program, config)).analyzer;
}

/** Starts the server from source, with a local SMTP inbox, fake billing and relaxed rate limits. */
export function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  return ResourceStack.open(async (resources) => {
    const databaseUrl = options.databaseUrl ?? resources.add(await createTemporaryDatabase()).url;
    await ensureDatabase(databaseUrl);
    const inbox = resources.add(await startInbox(options.onCode));
    const config: Config = {
      ...parseConfig({ ...DEV_SETTINGS, DATABASE_URL: databaseUrl, SMTP_URL: inbox.smtpUrl }),
      PORT: options.port ?? 0,
      LOG_LEVEL: 'warn',
      DATABASE_POOL_SIZE: 5,
      LINK_CONCURRENCY: 2,
      PHOTO_CONCURRENCY: 2,
      RATE_LIMIT_MULTIPLIER: 1000,
      ...options.settings,
    };

    const server = await createServer({
      config,
      clock: options.clock ?? systemClock,
      logger: options.logger ?? createLogger(config.LOG_LEVEL),
      analyzer: await startAnalyzer(options, config, resources),
      receiptVerifiers: options.receiptVerifiers ?? {
        ios: fakeReceiptVerifier,
        android: fakeReceiptVerifier,
      },
      extendApi: options.extendApi ?? ((app) => app.register(cors, CORS_OPTIONS)),
    });
    const url = `http://127.0.0.1:${resources.add(server).port}`;
    return {
      url,
      databaseUrl,
      inbox,
      signIn: (email?: string) => signInWithInbox(url, inbox, email),
    };
  });
}
