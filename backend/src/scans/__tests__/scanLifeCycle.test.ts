import { NO_MENU_MESSAGE, SCAN_TIMEOUT_MS, ScanError } from '@dishvane/core';
import { buildAnalyzedDish } from '@dishvane/core/testing';
import { beforeEach, describe, expect, it } from 'vitest';

import { createFakeAnalyzer } from '../../../../dev/analyzer.fake';
import {
  createErrorResponse,
  createImage,
  getScansUsed,
  PHOTO,
  useTestServer,
  waitFor,
} from '../../__tests__/support/testServer';
import { createLogger } from '../../runtime/logger';
import { startScanProgressListener } from '../scanProgressListener';

const server = useTestServer();
let client;

async function startHeldScan(input = [PHOTO]) {
  const waitForAnalysis = server.holdAnalyses();
  const scanId = await client.startScan(input);
  return { scanId, analysis: await waitForAnalysis() };
}

async function countImages(scanId) {
  return (await server.query('select from scan_images where scan_id = $1', [scanId])).length;
}

beforeEach(async () => {
  client = await server.signIn();
});

describe('a scan', () => {
  it('passes its stages, counts once and loses its images', async () => {
    const images = [PHOTO, await createImage().png().toBuffer()];
    const { scanId, analysis } = await startHeldScan(images);
    expect(analysis.input).toEqual({ source: 'photo', images });
    expect((await client.request('GET', `/scans/${scanId}?stage=queued`)).body).toMatchObject({
      status: 'analyzing',
      stage: 'reading',
      countsTowardLimit: false,
      dishes: [],
    });
    expect(await getScansUsed(client)).toBe(0);

    analysis.onStage('matching');
    await waitFor(async () => {
      const { body } = await client.request('GET', `/scans/${scanId}?stage=reading`);
      expect(body.stage).toBe('matching');
    });

    const dishNames = ['Soup', 'Curry', 'Noodles'];
    analysis.finish({ dishes: dishNames.map((name) => buildAnalyzedDish({ name })) });
    expect(await client.waitForScan(scanId)).toMatchObject({
      status: 'done',
      stage: null,
      imageCount: 2,
      restaurantName: 'Thai Kitchen',
      language: 'en',
      countsTowardLimit: true,
      dishes: dishNames.map((name) => ({ name, scanId })),
    });
    expect(await getScansUsed(client)).toBe(1);
    expect(await countImages(scanId)).toBe(0);
  });

  it('takes a link from shared text', async () => {
    const { scanId, analysis } = await startHeldScan('Dinner? example.com/menu');
    expect(analysis.input).toEqual({ source: 'link', url: 'https://example.com/menu' });
    analysis.finish();
    expect(await client.waitForScan(scanId)).toMatchObject({ ...analysis.input, status: 'done' });
  });

  it('is scored with an allergy that was added during the analysis', async () => {
    const { scanId, analysis } = await startHeldScan();
    await client.request('PATCH', '/profile', { allergens: ['peanuts'] });
    analysis.finish();
    expect((await client.waitForScan(scanId)).scoredProfile.allergens).toEqual(['peanuts']);
  });

  it('stores menu text with markup, NUL and lone surrogates', async () => {
    const { scanId, analysis } = await startHeldScan();
    const text = `<i>"Pho"\0</i>\ud83d'; -- \\u0000 🍜`;
    const expectedText = `<i>"Pho"</i>'; -- \\u0000 🍜`;
    const dishes = [buildAnalyzedDish({ name: text })];
    analysis.finish({ restaurantName: text, notices: [text], dishes });
    expect(await client.waitForScan(scanId)).toMatchObject({
      restaurantName: expectedText,
      notices: [expectedText],
      dishes: [{ name: expectedText }],
    });
  });

  it('is sent as ASCII JSON that parses to the menu text', async () => {
    const { scanId, analysis } = await startHeldScan();
    const name = '“Crème” \\麻婆 🍜';
    analysis.finish({ restaurantName: name, dishes: [buildAnalyzedDish({ name })] });
    await client.waitForScan(scanId);

    const headers = { authorization: `Bearer ${client.token}` };
    const json = await (await fetch(`${client.url}/scans/${scanId}`, { headers })).text();
    expect(json).toMatch(/^\p{ASCII}+$/u);
    expect(JSON.parse(json)).toMatchObject({ restaurantName: name, dishes: [{ name }] });
  });

  it.each([
    [
      new ScanError('no_menu_detected', NO_MENU_MESSAGE),
      'no_menu_detected',
      /couldn't find a menu/,
    ],
    [new Error('internal detail'), 'analysis_failed', /^Something went wrong/],
  ])('fails at no cost on %s', async (error, errorCode, expectedMessage) => {
    const { scanId, analysis } = await startHeldScan();
    analysis.fail(error);
    expect(await client.waitForScan(scanId)).toMatchObject({
      status: 'failed',
      errorCode,
      errorMessage: expect.stringMatching(expectedMessage),
      countsTowardLimit: false,
    });
    expect(await getScansUsed(client)).toBe(0);
    expect(await countImages(scanId)).toBe(0);
  });

  it('fails without another attempt if its menu cannot be scored', async () => {
    const { scanId, analysis } = await startHeldScan();
    analysis.finish({ dishes: [{ name: 'No analysis' }] });
    expect(await client.waitForScan(scanId)).toMatchObject({ errorCode: 'analysis_failed' });
    expect(await getScansUsed(client)).toBe(0);
  });

  it('times out after 60 seconds and frees the worker', async () => {
    const { scanId, analysis } = await startHeldScan();
    server.advanceTime(SCAN_TIMEOUT_MS);
    expect(await client.waitForScan(scanId)).toMatchObject({
      status: 'failed',
      errorCode: 'timeout',
    });
    await waitFor(() => expect(analysis.signal.aborted).toBe(true));
    expect(await countImages(scanId)).toBe(0);
  });

  it('does not count a result that arrives after 60 seconds', async () => {
    const { scanId, analysis } = await startHeldScan();
    server.advanceTime(SCAN_TIMEOUT_MS);
    analysis.finish();
    expect((await client.waitForScan(scanId)).errorCode).toBe('timeout');
    expect(await getScansUsed(client)).toBe(0);
  });

  it('can be renamed, and deleted without a refund', async () => {
    const { id } = await client.runScan([PHOTO]);
    await client.request('PATCH', `/scans/${id}`, { restaurantName: ' Café 東京 ' });
    expect((await client.waitForScan(id)).restaurantName).toBe('Café 東京');
    expect((await client.request('DELETE', `/scans/${id}`)).status).toBe(204);
    expect((await client.request('GET', `/scans/${id}`)).status).toBe(404);
    expect(await getScansUsed(client)).toBe(1);
  });
});

describe('the long poll', () => {
  it('returns the same JSON for a scan as a page of changes', async () => {
    const { scanId, analysis } = await startHeldScan();
    analysis.finish(await createFakeAnalyzer()(analysis.input));
    await client.waitForScan(scanId);
    const { body, headers } = await client.request('GET', `/scans/${scanId}`);
    expect(body.dishes.length).toBeGreaterThan(1);
    expect(body).toStrictEqual((await client.fetchBody('GET', '/sync/changes')).scans[scanId]);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'content-encoding': 'gzip',
    });
  });

  it('serves more waiting clients than the pool has connections', async () => {
    const { scanId } = await startHeldScan();
    const polls = Array.from({ length: 50 }, () => client.request('GET', `/scans/${scanId}`));
    for (const { body } of await Promise.all(polls)) expect(body.status).toBe('analyzing');
  });

  it('is woken by a change in another process rather than by its timeout', async () => {
    const { scanId, analysis } = await startHeldScan();
    const listener = startScanProgressListener(server.databaseUrl, createLogger('silent'));
    await waitFor(async () => {
      const statement = `select from pg_stat_activity
        where datname = current_database() and query = 'listen scan_progress' and state = 'idle'`;
      expect(await server.query(statement)).toHaveLength(2);
    });
    const change = listener.subscribe(scanId).waitForChange(3_600_000);
    analysis.finish();
    await expect(change).resolves.toBe(true);
    await listener.close();
  });
});

describe('cancelling', () => {
  const cancelScan = (scanId) => client.request('POST', `/scans/${scanId}/cancel`);

  it('stops the analysis, costs nothing and can be repeated', async () => {
    const { scanId, analysis } = await startHeldScan();
    expect((await cancelScan(scanId)).status).toBe(204);
    expect((await cancelScan(scanId)).status).toBe(204);
    await waitFor(() => expect(analysis.signal.aborted).toBe(true));
    expect(await client.waitForScan(scanId)).toMatchObject({ status: 'cancelled', dishes: [] });
    expect(await getScansUsed(client)).toBe(0);
    expect(await countImages(scanId)).toBe(0);
  });

  it('is refused once the scan is done', async () => {
    const { id } = await client.runScan([PHOTO]);
    expect(await cancelScan(id)).toMatchObject(createErrorResponse(409, 'scan_finished'));
  });

  it('agrees with the status and the counter when it races with completion', async () => {
    await client.buyPremium(new Date('2031-01-01'));
    let doneCount = 0;
    for (let delayMs = 0; delayMs < 20; delayMs += 1) {
      const { scanId, analysis } = await startHeldScan();
      setTimeout(analysis.finish, delayMs);
      const { status } = await cancelScan(scanId);
      expect((await client.waitForScan(scanId)).status).toBe(status === 204 ? 'cancelled' : 'done');
      if (status === 409) doneCount += 1;
    }
    expect(await getScansUsed(client)).toBe(doneCount);
  });
});
