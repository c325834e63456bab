import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend/src', import.meta.url)) } },
  test: {
    include: ['{packages,backend,dev,scripts}/**/__tests__/**/*.test.ts'],
    env: { ORT_DISABLE_TELEMETRY: '1' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    // A test file opens up to 25 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 3),
  },
});
