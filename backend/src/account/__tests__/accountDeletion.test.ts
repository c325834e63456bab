import { describe, expect, it } from 'vitest';

import { dumpTables, PHOTO, useTestServer, waitFor } from '../../__tests__/support/testServer';

const server = useTestServer();

describe('DELETE /me', () => {
  it('erases every row of the account, stops its scan and leaves other accounts alone', async () => {
    const otherClient = await server.signIn();
    const otherScan = await otherClient.runScan([PHOTO]);
    const client = await server.signIn();
    await client.buyPremium(new Date('2031-01-01'));
    const scan = await client.runScan([PHOTO]);
    await client.request('PUT', `/favorites/${scan.dishes[0].id}`);
    await client.request('PUT', `/dishes/${scan.dishes[0].id}/feedback`, { value: 'down' });
    const waitForAnalysis = server.holdAnalyses();
    const runningScanId = await client.startScan([PHOTO]);
    const analysis = await waitForAnalysis();

    expect((await client.request('DELETE', '/me')).status).toBe(204);

    const databaseText = JSON.stringify(await dumpTables(server.databaseUrl));
    for (const value of [client.user.id, client.user.email, scan.id, runningScanId]) {
      expect(databaseText).not.toContain(value);
    }
    expect((await client.request('GET', '/me')).status).toBe(401);
    await waitFor(() => expect(analysis.signal.aborted).toBe(true));
    expect(await otherClient.waitForScan(otherScan.id)).toEqual(otherScan);
  });

  it('lets the address start again with a new account', async () => {
    const client = await server.signIn();
    await client.request('PATCH', '/profile', { allergens: ['milk'] });
    await client.request('DELETE', '/me');
    const { user } = await server.signIn(client.user.email);
    expect(user.id).not.toBe(client.user.id);
    expect(user.isOnboarded).toBe(false);
  });
});
