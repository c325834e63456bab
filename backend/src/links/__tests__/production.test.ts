import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createPdf, drawImage, drawSection } from '../../../../dev/links/createPdf';
import { createDeployment } from '../../../../dev/server/productionServer';
import { getScansUsed } from '../../__tests__/support/testServer';
import { createMenuPdf, renderDishes, serveWebsite } from './linkTesting';

const JAPANESE_ROWS = [
  ['醤油ラーメン', '850円'],
  ['餃子', '450円'],
  ['鶏の唐揚げ', '600円'],
  ['親子丼', '900円'],
];
const data = await readFile(
  new URL('../../../../dev/sample-menus/thai-kitchen.jpg', import.meta.url)
);
const scannedPdf = createPdf([
  { content: drawImage(), image: { data, info: await sharp(data).metadata() } },
]);

let deployment;
let server;

beforeAll(async () => {
  deployment = await createDeployment(
    fileURLToPath(new URL('loopbackAnalysisProcess.ts', import.meta.url))
  );
  server = await deployment.startProcess({ PHOTO_CONCURRENCY: '1' });
});
afterAll(() => deployment.close());

async function scanFile(file) {
  const client = await server.signIn();
  const scan = await client.runScan((await serveWebsite({ '/': file })).url);
  return { ...scan, scansUsed: await getScansUsed(client) };
}

describe('link scans on the built server, with production dependencies only', () => {
  it.each([
    ['a web page', renderDishes(), /^Pad Thai$/],
    ['a text PDF', createMenuPdf(), /^Pad Thai$/],
    [
      'a Japanese PDF without embedded fonts',
      createPdf([{ content: drawSection('お品書き', JAPANESE_ROWS, 60, 'japanese') }]),
      /^醤油ラーメン$/,
    ],
    ['a scanned PDF', scannedPdf, /satay/i],
  ])('reads %s', async (_, file, expectedName) => {
    const scan = await scanFile(file);
    expect(scan).toMatchObject({ status: 'done', errorMessage: null, scansUsed: 1 });
    expect(scan.dishes.map(({ name }) => name)).toContainEqual(expect.stringMatching(expectedName));
  });

  it('fails a page without a menu at no cost', async () => {
    expect(await scanFile('<h1>Our story</h1>')).toMatchObject({
      errorCode: 'link_unreadable',
      scansUsed: 0,
    });
  });
});
