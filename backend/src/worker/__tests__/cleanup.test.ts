import { describe, expect, it } from 'vitest';

import { startDevServer } from '../../../../dev/server/devServer';
import { buildMenu } from '../../__tests__/support/buildMenu';
import { DAY_MS, PHOTO, START_TIME, useTestServer } from '../../__tests__/support/testServer';

const server = useTestServer();

/** A worker cleans up when it starts, and `close` waits for that. */
async function countRowsAfterCleanup(dayCount) {
  const worker = await startDevServer({
    databaseUrl: server.databaseUrl,
    analyzer: async () => buildMenu(),
    clock: { now: () => new Date(START_TIME.getTime() + dayCount * DAY_MS) },
  });
  await worker.close();
  const tableNames = ['sign_in_codes', 'scans', 'sessions', 'store_transactions'];
  const columns = tableNames.map((name) => `(select count(*)::integer from ${name}) as ${name}`);
  return (await server.query(`select ${columns.join()}`))[0];
}

describe("the worker's cleanup", () => {
  it('deletes each kind of row after its retention period and keeps finished scans', async () => {
    const client = await server.signIn();
    await client.buyPremium(new Date(START_TIME.getTime() + DAY_MS));
    await client.runScan([PHOTO]);
    await client.request('POST', '/scans/cancel', undefined, { 'idempotency-key': 'cancelled' });
    await client.request('POST', '/auth/code/request', { email: 'unused@example.com' });

    expect(await countRowsAfterCleanup(1)).toMatchObject({ sign_in_codes: 1, scans: 2 });
    expect(await countRowsAfterCleanup(8)).toMatchObject({
      sign_in_codes: 0,
      scans: 1,
      sessions: 1,
    });
    expect(await countRowsAfterCleanup(181)).toMatchObject({ sessions: 0, store_transactions: 1 });
    expect(await countRowsAfterCleanup(402)).toMatchObject({ store_transactions: 0, scans: 1 });
  });
});
