import { expect, it } from 'vitest';

import { PHOTO, useTestServer } from '../../__tests__/support/testServer';

const api = useTestServer(() => ({ settings: { PROCESS_ROLE: 'api' } }));

it.each([
  [0.125, 7],
  [0.5, 20],
  [1, 36],
])('at %f pages a second, the queue admits %i photos', async (pagesPerSecond, expectedCount) => {
  await api.query('delete from worker_capacities');
  await api.query(
    "insert into worker_capacities values (gen_random_uuid(), 'photo', $1, 'infinity')",
    [pagesPerSecond]
  );
  const client = await api.signIn();
  let admittedCount = 0;
  while (admittedCount < 50 && (await client.postScan([PHOTO])).status === 202) admittedCount += 1;
  await client.fetchBody('DELETE', '/me');
  expect(admittedCount).toBe(expectedCount);
});
