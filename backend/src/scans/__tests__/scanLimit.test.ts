import { beforeEach, describe, expect, it } from 'vitest';

import {
  createErrorResponse,
  getScansUsed,
  PHOTO,
  repeatInParallel,
  useTestServer,
  waitForOutcomes,
} from '../../__tests__/support/testServer';

const server = useTestServer(() => ({ settings: { PHOTO_CONCURRENCY: 4 } }));
let client;

const runScans = (count) => repeatInParallel(count, () => client.runScan([PHOTO]));
const postScanWithKey = (key) => client.postScan([PHOTO], { 'idempotency-key': key });
const cancelByKey = (key) =>
  client.request('POST', '/scans/cancel', undefined, { 'idempotency-key': key });

beforeEach(async () => {
  client = await server.signIn();
});

describe('the free limit', () => {
  it('refuses the fourth photo or link until the user buys premium', async () => {
    await runScans(3);
    for (const input of [[PHOTO], 'https://example.com/menu']) {
      expect(await client.postScan(input)).toMatchObject(createErrorResponse(402, 'limit_reached'));
    }
    await client.buyPremium(new Date('2031-01-01'));
    expect((await runScans(5)).map(({ status }) => status)).toEqual(Array(5).fill('done'));
  });

  it('completes exactly one of twenty parallel scans when one is left', async () => {
    await runScans(2);
    server.holdAnalyses();
    const responses = await repeatInParallel(20, () => client.postScan([PHOTO]));
    server.releaseAnalyses();

    expect(await waitForOutcomes(client, responses)).toEqual([
      'done',
      ...Array(19).fill('limit_reached'),
    ]);
    expect(await getScansUsed(client)).toBe(3);
    expect(await server.query('select from scan_images')).toEqual([]);
  });

  it('resets at the UTC month boundary', async () => {
    server.setTime('2030-03-31T23:59:59.999Z');
    await runScans(3);
    expect((await client.postScan([PHOTO])).status).toBe(402);
    server.advanceTime(1);
    await runScans(1);
    const { body } = await client.request('GET', '/me');
    expect(body.usage).toEqual({ periodStart: '2030-04-01', scansUsed: 1 });
  });

  it('counts a scan in the month in which it is done', async () => {
    server.setTime('2030-03-31T23:59:59Z');
    const waitForAnalysis = server.holdAnalyses();
    const scanId = await client.startScan([PHOTO]);
    server.advanceTime(2000);
    (await waitForAnalysis()).finish();
    await client.waitForScan(scanId);
    expect(await getScansUsed(client)).toBe(1);
  });
});

describe('Idempotency-Key', () => {
  it('makes parallel retries one scan', async () => {
    const responses = await repeatInParallel(5, () => postScanWithKey('retry'));
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    await client.waitForScan(responses[0].body.id);
    expect(await getScansUsed(client)).toBe(1);
  });

  it('returns the last free scan, not 402, when its response was lost', async () => {
    await runScans(2);
    const { body } = await postScanWithKey('last');
    await client.waitForScan(body.id);
    expect(await postScanWithKey('last')).toMatchObject({ status: 202, body });
  });

  it.each(['before', 'after'])('cancels a scan %s its upload', async (order) => {
    server.holdAnalyses();
    if (order === 'after') await postScanWithKey('cancelled');
    expect((await cancelByKey('cancelled')).body).toEqual({ scanId: null });
    const { body } = await postScanWithKey('cancelled');
    expect((await client.waitForScan(body.id)).status).toBe('cancelled');
    expect(await server.query('select from scan_images')).toEqual([]);
  });

  it('reports a scan that was done before it was cancelled', async () => {
    const { body } = await postScanWithKey('done');
    await client.waitForScan(body.id);
    expect((await cancelByKey('done')).body).toEqual({ scanId: body.id });
  });

  it('is separate for each user', async () => {
    const { body: firstScan } = await postScanWithKey('shared');
    client = await server.signIn();
    expect((await postScanWithKey('shared')).body.id).not.toBe(firstScan.id);
  });
});
