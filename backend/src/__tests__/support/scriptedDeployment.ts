import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';

import { queryDatabase } from '../../../../dev/server/databases';
import { createDeployment } from '../../../../dev/server/productionServer';
import { getScansUsed, PHOTO, waitFor } from './testServer';

const SETTINGS = { PHOTO_CONCURRENCY: '2', LINK_CONCURRENCY: '1', DATABASE_POOL_SIZE: '4' };

/** Builds the production server with scriptedAnalysisProcess.ts for the enclosing suite. */
export function useScriptedDeployment() {
  let deployment;
  let directory;

  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'dishvane-'));
    deployment = await createDeployment(
      path.join(import.meta.dirname, 'scriptedAnalysisProcess.ts')
    );
  });
  afterAll(async () => {
    await deployment.close();
    await rm(directory, { recursive: true });
  });

  async function startProcess(role, settings = {}) {
    const server = await deployment.startProcess({ ...SETTINGS, PROCESS_ROLE: role, ...settings });
    onTestFinished(async () => {
      await server.close();
      // Whatever the fault, the output stays JSON lines.
      expect(server.outputLines.filter((line) => !line.startsWith('{"level":'))).toEqual([]);
    });
    return server;
  }

  /** Starts a scan whose analysis stays in `script.stage` until `release`. */
  async function startScan(client, script = {}) {
    const pidPath = path.join(directory, randomUUID());
    const releasePath = `${pidPath}.released`;
    const scriptBytes = Buffer.from(JSON.stringify({ ...script, pidPath, releasePath }));
    const id = await client.startScan([Buffer.concat([PHOTO, scriptBytes])]);
    return {
      id,
      release: () => writeFile(releasePath, ''),
      waitForStage: (stage) =>
        waitFor(async () => {
          expect(await query('select stage from scans where id = $1', [id])).toEqual([{ stage }]);
        }),
      waitForAnalysisPid: () =>
        waitFor(async () => {
          const pid = Number(await readFile(pidPath, 'utf8'));
          expect(pid).toBeGreaterThan(1);
          return pid;
        }),
    };
  }

  function query(statement, values) {
    return queryDatabase(deployment.databaseUrl, statement, values);
  }

  async function expectCountedOnce(client, scan) {
    await scan.release();
    expect(await client.waitForScan(scan.id)).toMatchObject({ status: 'done', dishes: [{}] });
    expect(await getScansUsed(client)).toBe(1);
    expect(await query('select from scan_images where scan_id = $1', [scan.id])).toEqual([]);
  }

  const getDatabaseUrl = () => deployment.databaseUrl;
  return { startProcess, startScan, query, expectCountedOnce, getDatabaseUrl };
}
