import { describe, expect, it, onTestFinished } from 'vitest';

import { startDevServer } from '../../../../dev/server/devServer';
import { buildMenu } from '../../__tests__/support/buildMenu';
import {
  createErrorResponse,
  getScansUsed,
  MINUTE_MS,
  PHOTO,
  useTestServer,
  waitFor,
} from '../../__tests__/support/testServer';

const api = useTestServer(() => ({ settings: { PROCESS_ROLE: 'api' } }));

async function startWorker(client) {
  const worker = await startDevServer({
    databaseUrl: api.databaseUrl,
    analyzer: async () => buildMenu(),
    clock: api.clock,
  });
  onTestFinished(worker.close);
  await waitFor(() => expectWorkerCount(client, 1));
  return worker;
}

async function expectWorkerCount(client, workerCount) {
  expect(await client.fetchBody('GET', '/health')).toEqual({ status: 'ok', workerCount });
}

function setWorkerAbsence(durationSeconds) {
  const statement = "update worker_capacities set expires_at = now() - $1 * interval '1 second'";
  return api.query(statement, [durationSeconds]);
}

describe('an API without a worker', () => {
  it('accepts a scan while the first worker starts', async () => {
    const client = await api.signIn();
    await expectWorkerCount(client, 0);
    const scanId = await client.startScan([PHOTO]);
    await startWorker(client);
    expect((await client.waitForScan(scanId)).status).toBe('done');
  });

  it('refuses scans once the absence outlasts a restart, and keeps those that it accepted', async () => {
    const client = await api.signIn();
    api.advanceTime(MINUTE_MS);
    await setWorkerAbsence(0);
    await (await startWorker(client)).close();
    await setWorkerAbsence(0);
    await expectWorkerCount(client, 0);
    const scanId = await client.startScan([PHOTO]);

    await setWorkerAbsence(30);
    for (const input of [[PHOTO], 'https://example.com/menu']) {
      expect(await client.postScan(input)).toMatchObject(
        createErrorResponse(503, 'service_unavailable')
      );
    }

    await startWorker(client);
    expect((await client.waitForScan(scanId)).status).toBe('done');
    expect((await client.runScan([PHOTO])).status).toBe('done');
    expect(await getScansUsed(client)).toBe(2);
  });
});
