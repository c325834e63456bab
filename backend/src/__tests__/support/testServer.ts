import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';

import { queryDatabase } from '../../../../dev/server/databases';
import { startDevServer } from '../../../../dev/server/devServer';
import { createLogger } from '../../runtime/logger';
import { buildMenu } from './buildMenu';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const START_TIME = new Date('2030-03-10T12:00:00Z');

export function createImage(width = 32, height = 32) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export const PHOTO = await createImage().jpeg().toBuffer();

/** Retries `assertion` until it passes, with a timeout that suits a busy machine. */
export function waitFor(assertion) {
  return vi.waitFor(assertion, { timeout: 40_000, interval: 25 });
}

export function repeatInParallel(count, operation) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

export function createErrorResponse(status, code, message = expect.any(String)) {
  return { status, body: { code, message } };
}

export async function getScansUsed(client) {
  return (await client.request('GET', '/me')).body.usage.scansUsed;
}

/** Returns, sorted, the error code or final status of each response to `POST /scans`. */
export async function waitForOutcomes(client, responses) {
  const outcomes = await Promise.all(
    responses.map(async ({ body }) => {
      const scan = body.id && (await client.waitForScan(body.id));
      return body.code ?? scan.errorCode ?? scan.status;
    })
  );
  return outcomes.sort();
}

export async function getTier(client) {
  return (await client.request('GET', '/me')).body.user.tier;
}

/** Returns the text of every row of the public schema, by table. */
export async function dumpTables(databaseUrl) {
  const tables = await queryDatabase(
    databaseUrl,
    `select tablename, query_to_xml(format('table %I', tablename), true, true, '') as content
     from pg_tables where schemaname = 'public'`
  );
  return Object.fromEntries(tables.map(({ tablename, content }) => [tablename, content]));
}

/** An analyzer that answers at once, unless `holdAnalyses` makes it wait for the test. */
function createControlledAnalyzer() {
  let heldAnalyses = null;

  function analyze(input, { signal, onStage }) {
    if (!heldAnalyses) return Promise.resolve(buildMenu());
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      const finish = (overrides) => resolve(buildMenu(overrides));
      heldAnalyses.push({ input, signal, onStage, finish, fail: reject });
    });
  }

  /** Returns a function that waits for the next analysis to start. */
  function holdAnalyses() {
    const analyses = (heldAnalyses = []);
    let nextIndex = 0;
    return () => {
      const index = nextIndex++;
      return vi.waitUntil(() => analyses[index], { timeout: 40_000, interval: 10 });
    };
  }

  function releaseAnalyses() {
    heldAnalyses?.forEach((analysis) => analysis.finish());
    heldAnalyses = null;
  }

  return { analyze, holdAnalyses, releaseAnalyses };
}

/** Runs one server on a temporary database for the enclosing suite. Its clock moves on request. */
export function useTestServer(getOptions = () => ({})) {
  const { analyze, holdAnalyses, releaseAnalyses } = createControlledAnalyzer();
  const logLines = [];
  let now = START_TIME;
  const server = {
    clock: { now: () => now },
    logLines,
    holdAnalyses,
    releaseAnalyses,
    setTime: (time) => (now = new Date(time)),
    advanceTime: (durationMs) => (now = new Date(now.getTime() + durationMs)),
    query: (statement, values) => queryDatabase(server.databaseUrl, statement, values),
  };

  beforeAll(async () => {
    const logger = createLogger('debug', { write: (line) => logLines.push(line) });
    const options = { analyzer: analyze, clock: server.clock, logger };
    Object.assign(server, await startDevServer({ ...options, ...(await getOptions()) }));
  });
  afterEach(async () => {
    releaseAnalyses();
    await waitFor(async () => {
      expect(await server.query("select id from scans where status = 'analyzing'")).toEqual([]);
    });
    now = START_TIME;
  });
  afterAll(() => server.close());
  return server;
}
