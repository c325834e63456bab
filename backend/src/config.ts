import { availableParallelism } from 'node:os';

import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 8;
const CORES_PER_PHOTO_SCAN = 2;

const requiredTextSchema = z.string('is required');
const countSchema = z.coerce.number().int().min(1);

function isAddressOrRange(entry: string): boolean {
  // A bare number, meant as a hop count, would parse as an IPv4 address.
  return /[.:]/.test(entry) && (ipaddr.isValid(entry.trim()) || ipaddr.isValidCIDR(entry.trim()));
}

const environmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: requiredTextSchema.regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredTextSchema.includes('@', 'must contain an email address'),
  AUTH_SECRET: requiredTextSchema.refine(
    (secret) =>
      secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
    `must have at least ${MIN_SECRET_LENGTH} random characters (run: openssl rand -hex 32)`
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      (list) => list.split(',').every(isAddressOrRange),
      'must list IP addresses or CIDR ranges'
    )
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_POOL_SIZE: countSchema.min(4).default(10),
  PHOTO_CONCURRENCY: countSchema.default(
    Math.max(2, Math.floor(availableParallelism() / CORES_PER_PHOTO_SCAN))
  ),
  LINK_CONCURRENCY: countSchema.default(4),
  UPLOAD_MEMORY_MB: countSchema.min(64).default(256),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  APP_ID: z.string().default('com.dishvane.app'),
  APPLE_ROOT_CERTIFICATE_FILE: z.string().optional(),
  APPLE_APP_ID: countSchema.optional(),
  APPLE_CHECK_REVOCATION: z.stringbool().default(true),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
});

const configSchema = environmentSchema.refine(
  (config) => !config.APPLE_ROOT_CERTIFICATE_FILE === !config.APPLE_APP_ID,
  { path: ['APPLE_APP_ID'], error: 'must be set together with APPLE_ROOT_CERTIFICATE_FILE' }
);
export type Config = z.infer<typeof configSchema>;

/**
 * Reads the settings from `environment`. A blank variable counts as unset.
 *
 * @throws Error that names every invalid variable, without its value.
 */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid settings. ${problems.join('; ')}.`);
}
