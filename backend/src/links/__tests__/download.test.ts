import { once, EventEmitter } from 'node:events';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { getDirectUrl } from '../directUrl';
import {
  createMenuPdf,
  DISHES,
  expectUnreadable,
  readNames,
  readWebsite,
  redirectTo,
  renderDishes,
  serveWebsite,
} from './linkTesting';

const MAX_BYTES = 20 * 2 ** 20;
const respondWith =
  (headers, body, status = 200) =>
  (_, response) =>
    response.writeHead(status, headers).end(body);

/** Returns a site that sends the start of a menu and then nothing. */
async function serveStalledPage() {
  const events = new EventEmitter();
  const website = await serveWebsite({
    '/': (_, response) => response.write(renderDishes(), () => events.emit('stall')),
  });
  return { url: website.url, stall: once(events, 'stall') };
}

describe('downloads', () => {
  it.each([
    ['gzip', respondWith({ 'content-encoding': 'gzip' }, gzipSync(renderDishes()))],
    ['Brotli', respondWith({ 'content-encoding': 'br' }, brotliCompressSync(renderDishes()))],
    ['a PDF that is served as HTML', respondWith({ 'content-type': 'text/html' }, createMenuPdf())],
  ])('reads %s', async (_, route) => {
    expect(await readWebsite({ '/': route })).toEqual(DISHES);
  });

  it('decodes a page with the charset of its header', async () => {
    const names = ['Crème brûlée', 'Pâté', 'Salade niçoise'];
    const route = respondWith(
      { 'content-type': 'text/html; charset="windows-1252"' },
      Buffer.from(renderDishes(names), 'latin1')
    );
    expect(await readWebsite({ '/': route })).toEqual(names);
  });

  it('follows 5 redirects and no more', async () => {
    const redirects = Object.fromEntries(
      [1, 2, 3, 4, 5, 6].map((count) => [`/${count}`, redirectTo(`${count - 1}`)])
    );
    const { url } = await serveWebsite({ ...redirects, '/0': renderDishes() });
    expect(await readNames(`${url}/5`)).toEqual(DISHES);
    await expectUnreadable(readNames(`${url}/6`), 'more than 5 redirects');
  });

  it.each([
    ['error 404', undefined],
    ["doesn't let us read it", respondWith({}, renderDishes(), 403)],
    ['error 503', respondWith({}, '', 503)],
    ["doesn't lead to a web page", redirectTo(`data:text/html,${encodeURI(renderDishes())}`)],
    [
      "couldn't reach",
      (request, response) => response.write(renderDishes(), () => request.socket.destroy()),
    ],
    ['not a web page, a PDF or a photo', Buffer.from('PK\x03\x04')],
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    [
      'more than 20 MB',
      (_, response) => response.writeHead(200, { 'content-length': MAX_BYTES + 1 }).flushHeaders(),
    ],
    [
      'more than 20 MB',
      respondWith({ 'content-encoding': 'gzip' }, gzipSync(Buffer.alloc(MAX_BYTES + 1, ' '))),
    ],
  ])('names the cause: %s', async (expectedReason, route) => {
    await expectUnreadable(readWebsite({ '/': route }), expectedReason);
  });

  it('reports a host that does not resolve', async () => {
    const { port } = await serveWebsite({ '/': renderDishes() });
    const network = {
      resolveHost: () => Promise.reject(new Error('ENOTFOUND')),
      isAllowedAddress: () => false,
    };
    await expectUnreadable(readNames(`http://localhost:${port}/`, { network }), "couldn't reach");
  });

  it('stops after 15 seconds and returns no partial menu', async () => {
    const { url, stall } = await serveStalledPage();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const result = readNames(url);
    await stall;
    vi.advanceTimersByTime(15_000);
    await expectUnreadable(result, 'more than 15 seconds');
  });

  it("rejects with the signal's reason when the scan is cancelled", async () => {
    const { url, stall } = await serveStalledPage();
    const controller = new AbortController();
    const result = readNames(url, { signal: controller.signal });
    await stall;
    controller.abort(new Error('Cancelled'));
    await expect(result).rejects.toBe(controller.signal.reason);
  });
});

describe('getDirectUrl', () => {
  it.each([
    [
      'https://drive.google.com/file/d/abcdefghij12/view?usp=sharing',
      'https://drive.google.com/uc?export=download&id=abcdefghij12',
    ],
    [
      'https://docs.google.com/document/d/abcdefghij12/edit',
      'https://docs.google.com/document/d/abcdefghij12/export?format=pdf',
    ],
    ['https://www.dropbox.com/s/a/menu.pdf?dl=0', 'https://www.dropbox.com/s/a/menu.pdf?dl=1'],
    ['https://cafe.test/pdfjs/viewer.html?file=%2Fmenu.pdf', 'https://cafe.test/menu.pdf'],
    ['https://cafe.test/menu?file=1', 'https://cafe.test/menu?file=1'],
  ])('maps %s to %s', (url, expectedUrl) => {
    expect(getDirectUrl(new URL(url)).href).toBe(expectedUrl);
  });
});
