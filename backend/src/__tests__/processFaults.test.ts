import { once } from 'node:events';
import { connect } from 'node:net';

import { describe, expect, it } from 'vitest';

import { ApiClient } from '../../../dev/server/apiClient';
import { acquireDatabaseLock } from './support/databaseLock';
import { useScriptedDeployment } from './support/scriptedDeployment';
import { getScansUsed, waitFor } from './support/testServer';

const { startProcess, startScan, query, expectCountedOnce, getDatabaseUrl } =
  useScriptedDeployment();

/** Occupies both analysis processes and queues a third scan, each for its own user. */
async function startScanInEachStage(api) {
  const entries = [];
  for (const stage of ['reading', 'matching', 'queued']) {
    const client = await api.signIn();
    const scan = await startScan(client, { stage });
    await scan.waitForStage(stage);
    entries.push({ client, scan });
  }
  return entries;
}

async function expectAllCountedOnce(api, entries) {
  await Promise.all(
    entries.map(({ client, scan }) => expectCountedOnce(new ApiClient(api.url, client.token), scan))
  );
}

/** Sends `signal` and waits until `server` accepts no more connections. */
async function sendSignal(server, signal) {
  server.child.kill(signal);
  const port = Number(new URL(server.url).port);
  await waitFor(async () => {
    const socket = connect(port, '127.0.0.1');
    const connection = once(socket, 'connect').finally(() => socket.destroy());
    await expect(connection).rejects.toThrow('ECONNREFUSED');
  });
}

/** Signals `server` inside the transaction that `startWrite` causes, at its insert into `table`. */
async function signalDuringInsert(server, signal, table, startWrite) {
  const lock = await acquireDatabaseLock(getDatabaseUrl(), `lock table ${table} in share mode`);
  const write = startWrite().catch(() => undefined);
  await lock.waitForBlockedQuery();
  await sendSignal(server, signal);
  await lock.release();
  await server.exitCode;
  return write;
}

describe('SIGKILL', () => {
  it('of the worker loses no scan at any stage', async () => {
    const [api, worker] = await Promise.all([startProcess('api'), startProcess('worker')]);
    const entries = await startScanInEachStage(api);
    await worker.close();
    await startProcess('worker');
    await expectAllCountedOnce(api, entries);
  });

  it('of the API loses no scan at any stage', async () => {
    const [api] = await Promise.all([startProcess('api'), startProcess('worker')]);
    const entries = await startScanInEachStage(api);
    await api.close();
    await expectAllCountedOnce(await startProcess('api'), entries);
  });

  it('while an upload is stored leaves no scan and no image', async () => {
    const api = await startProcess('api');
    const client = await api.signIn();
    await signalDuringInsert(api, 'SIGKILL', 'scan_images', () => startScan(client));
    expect(await query('select from scans where user_id = $1', [client.user.id])).toEqual([]);
    expect(await query('select from scan_images')).toEqual([]);
  });

  it('while a result is counted counts it once', async () => {
    const server = await startProcess('all');
    const client = await server.signIn();
    const scan = await startScan(client);
    await signalDuringInsert(server, 'SIGKILL', 'usage_counters', scan.release);
    await expectAllCountedOnce(await startProcess('all'), [{ client, scan }]);
  });
});

describe('SIGTERM', () => {
  it('finishes the running scans and leaves the queued one to the next worker', async () => {
    const server = await startProcess('all');
    const entries = await startScanInEachStage(server);
    await sendSignal(server, 'SIGTERM');
    server.child.kill('SIGTERM');
    await Promise.all(entries.map(({ scan }) => scan.release()));

    expect(await server.exitCode).toBe(0);
    const rows = await query('select status from scans where id = any($1) order by created_at', [
      entries.map(({ scan }) => scan.id),
    ]);
    expect(rows.map(({ status }) => status)).toEqual(['done', 'done', 'analyzing']);
    await expectAllCountedOnce(await startProcess('all'), entries);
  });

  it('answers an upload that is in progress', async () => {
    const api = await startProcess('api');
    const client = await api.signIn();
    const scan = await signalDuringInsert(api, 'SIGTERM', 'scan_images', () => startScan(client));
    expect(await api.exitCode).toBe(0);
    await expectAllCountedOnce(await startProcess('all'), [{ client, scan }]);
  });
});

describe('an analysis process', () => {
  const waitForExit = (pid) => waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'));

  it('that crashes fails only its own scan, and is replaced', async () => {
    const client = await (await startProcess('all')).signIn();
    const otherScan = await startScan(client);
    await otherScan.waitForStage('reading');
    for (let crashCount = 0; crashCount < 3; crashCount += 1) {
      const { id } = await startScan(client, { fault: 'crash' });
      expect(await client.waitForScan(id)).toMatchObject({ errorCode: 'analysis_failed' });
    }
    await expectCountedOnce(client, otherScan);
  });

  it('that prints text gets a log entry, with addresses masked', async () => {
    const server = await startProcess('all');
    const client = await server.signIn();
    const scan = await startScan(client, { fault: 'print' });
    await waitFor(() =>
      expect(server.outputLines.map((line) => JSON.parse(line).text)).toContain(
        'Warning:\n  [address]\n'
      )
    );
    await expectCountedOnce(client, scan);
  });

  it('that hangs is killed when its scan is cancelled', async () => {
    const client = await (await startProcess('all', { PHOTO_CONCURRENCY: '1' })).signIn();
    const hangingScan = await startScan(client, { fault: 'hang' });
    const pid = await hangingScan.waitForAnalysisPid();
    const nextScan = await startScan(client);
    expect(await getScansUsed(client)).toBe(0);

    await client.request('POST', `/scans/${hangingScan.id}/cancel`);
    await waitForExit(pid);
    await expectCountedOnce(client, nextScan);
  });

  it('that dies while idle fails no scan', async () => {
    const server = await startProcess('all', { PHOTO_CONCURRENCY: '1' });
    const [firstClient, secondClient] = [await server.signIn(), await server.signIn()];
    const firstScan = await startScan(firstClient);
    await expectCountedOnce(firstClient, firstScan);
    const pid = await firstScan.waitForAnalysisPid();
    process.kill(pid, 'SIGKILL');
    await waitForExit(pid);
    await expectCountedOnce(secondClient, await startScan(secondClient));
  });
});
