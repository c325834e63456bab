import { beforeEach, describe, expect, it } from 'vitest';

import {
  createErrorResponse,
  getScansUsed,
  PHOTO,
  useTestServer,
  waitFor,
} from '../../__tests__/support/testServer';

const server = useTestServer(() => ({ settings: { PHOTO_CONCURRENCY: 1, LINK_CONCURRENCY: 1 } }));
let freeClient;
let premiumClient;

beforeEach(async () => {
  freeClient = await server.signIn();
  premiumClient = await server.signIn();
  await premiumClient.buyPremium(new Date('2031-01-01'));
});

describe('the scan queue', () => {
  it('refuses at no cost a scan that could not start in time, but admits a premium one', async () => {
    server.holdAnalyses();
    let response;
    let uploadCount = 0;
    do {
      freeClient = await server.signIn();
      response = await freeClient.postScan(Array(4).fill(PHOTO));
    } while (response.status === 202 && ++uploadCount < 50);

    expect(response).toMatchObject(createErrorResponse(503, 'server_busy'));
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await server.query("select from scans where status = 'analyzing'")).toHaveLength(
      uploadCount
    );
    expect(await getScansUsed(freeClient)).toBe(0);
    // However long the uploads took, they are recent enough to be overtaken.
    await server.query('update scans set queued_at = now()');
    expect((await premiumClient.postScan([PHOTO])).status).toBe(202);
  });

  it.each([
    ['puts a premium scan before a recent free one', 0, 'https://example.com/premium'],
    ['keeps a free scan that has waited before a premium one', 16, 'https://example.com/free'],
  ])('%s', async (_title, waitSeconds, expectedUrl) => {
    const waitForAnalysis = server.holdAnalyses();
    await freeClient.startScan('https://example.com/running');
    const runningAnalysis = await waitForAnalysis();
    const scanId = await freeClient.startScan('https://example.com/free');
    // The expired lease makes the server enqueue the job again with the earlier time.
    await server.query(
      `update scans set queued_at = now() - $2 * interval '1 second', lease_expires_at = now()
       where id = $1`,
      [scanId, waitSeconds]
    );
    await waitFor(async () => {
      const statement = 'select from scans where id = $1 and lease_expires_at > now()';
      expect(await server.query(statement, [scanId])).toHaveLength(1);
    });
    await premiumClient.startScan('https://example.com/premium');

    runningAnalysis.finish();
    expect((await waitForAnalysis()).input.url).toBe(expectedUrl);
  });

  it('reads a photo while a slow link occupies every link slot', async () => {
    const waitForAnalysis = server.holdAnalyses();
    await freeClient.startScan('https://example.com/slow');
    await waitForAnalysis();
    const scanId = await freeClient.startScan([PHOTO]);
    (await waitForAnalysis()).finish();
    expect((await freeClient.waitForScan(scanId)).status).toBe('done');
  });
});
