import { FREE_SCANS_PER_MONTH } from '@dishvane/core';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { acquireDatabaseLock } from '../../__tests__/support/databaseLock';
import { PHOTO, repeatInParallel, useTestServer } from '../../__tests__/support/testServer';

const api = useTestServer(() => ({ settings: { PROCESS_ROLE: 'api' } }));
let client;

async function setWorkerSpeed(pagesPerSecond) {
  await api.query('delete from worker_capacities');
  await api.query(
    "insert into worker_capacities values (gen_random_uuid(), 'photo', $1, 'infinity')",
    [pagesPerSecond]
  );
}

async function postTwentyScans() {
  const responses = await repeatInParallel(20, () => client.postScan([PHOTO]));
  return responses.map(({ status }) => status).sort();
}

beforeEach(async () => {
  client = await api.signIn();
});
// Without a worker, only the deletion of the account empties the queue.
afterEach(() => client.fetchBody('DELETE', '/me'));

it.each([
  [0.125, 7],
  [0.5, 20],
  [1, 36],
])('at %f pages a second, the queue admits %i photos', async (pagesPerSecond, expectedCount) => {
  await setWorkerSpeed(pagesPerSecond);
  let admittedCount = 0;
  while (admittedCount < 50 && (await client.postScan([PHOTO])).status === 202) admittedCount += 1;
  expect(admittedCount).toBe(expectedCount);
});

it.each([
  [402, FREE_SCANS_PER_MONTH, 0.05],
  [503, FREE_SCANS_PER_MONTH - 1, 0.03],
])(
  'a full queue answers %i to a free user with %i scans in it',
  async (expectedStatus, expectedCount, pagesPerSecond) => {
    await setWorkerSpeed(pagesPerSecond);
    expect(await postTwentyScans()).toEqual(
      Array(20).fill(expectedStatus).fill(202, 0, expectedCount)
    );
  }
);

it("serves other requests while a user's uploads wait for the lock of the account", async () => {
  await setWorkerSpeed(1);
  const statement = 'select from users where id = $1 for no key update';
  const lock = await acquireDatabaseLock(api.databaseUrl, statement, [client.user.id]);
  const statuses = postTwentyScans();
  try {
    await lock.waitForBlockedQuery();
    expect((await (await api.signIn()).request('GET', '/me')).status).toBe(200);
  } finally {
    await lock.release();
  }
  expect(await statuses).toEqual(Array(20).fill(202));
});
