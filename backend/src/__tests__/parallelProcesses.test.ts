import { beforeEach, describe, expect, it } from 'vitest';

import { ApiClient } from '../../../dev/server/apiClient';
import { useScriptedDeployment } from './support/scriptedDeployment';
import { getScansUsed, PHOTO, repeatInParallel, waitForOutcomes } from './support/testServer';

const PHOTO_WITH_EMPTY_SCRIPT = Buffer.concat([PHOTO, Buffer.from('{}')]);

const { startProcess } = useScriptedDeployment();
let clients;

function postScans(count, headers) {
  return repeatInParallel(count, (index) =>
    clients[index % clients.length].postScan([PHOTO_WITH_EMPTY_SCRIPT], headers)
  );
}

beforeEach(async () => {
  const servers = await repeatInParallel(2, () => startProcess('all'));
  const { token } = await servers[0].signIn();
  clients = servers.map(({ url }) => new ApiClient(url, token));
});

describe('two server processes', () => {
  it('complete exactly one of twenty parallel scans when one is left', async () => {
    await waitForOutcomes(clients[0], await postScans(2));
    expect(await waitForOutcomes(clients[0], await postScans(20))).toEqual([
      'done',
      ...Array(19).fill('limit_reached'),
    ]);
    expect(await getScansUsed(clients[1])).toBe(3);
  });

  it('make one scan of parallel retries', async () => {
    const responses = await postScans(6, { 'idempotency-key': 'retry' });
    expect(await waitForOutcomes(clients[0], responses)).toEqual(Array(6).fill('done'));
    expect(await getScansUsed(clients[1])).toBe(1);
  });
});
