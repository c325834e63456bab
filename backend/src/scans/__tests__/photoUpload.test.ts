import { MAX_IMAGE_BYTES } from '@dishvane/core';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createErrorResponse,
  createImage,
  PHOTO,
  useTestServer,
  waitFor,
} from '../../__tests__/support/testServer';

const server = useTestServer(() => ({ settings: { UPLOAD_MEMORY_MB: 64 } }));
let client;

const FORM_HEADER = Buffer.from(
  '--B\r\nContent-Disposition: form-data; name="source"\r\n\r\nphoto\r\n' +
    '--B\r\nContent-Disposition: form-data; name="images"; filename="a.jpg"\r\n\r\n'
);
const FORM_BODY = Buffer.concat([FORM_HEADER, PHOTO, Buffer.from('\r\n--B--\r\n')]);
const LARGEST_UPLOAD = Array(4).fill(padPhoto(MAX_IMAGE_BYTES));

function padPhoto(byteCount) {
  return Buffer.concat([PHOTO], byteCount);
}

function postBody(body, contentType = 'multipart/form-data; boundary=B', signal = undefined) {
  const headers = { authorization: `Bearer ${client.token}`, 'content-type': contentType };
  return fetch(`${server.url}/scans`, { method: 'POST', body, headers, signal, duplex: 'half' });
}

function findStoredScans() {
  return server.query('select from scans where user_id = $1', [client.user.id]);
}

beforeEach(async () => {
  client = await server.signIn();
  await client.buyPremium(new Date('2031-01-01'));
});

describe('POST /scans', () => {
  it('accepts PNG and WebP files that are labelled as JPEG', async () => {
    const images = [await createImage().png().toBuffer(), await createImage().webp().toBuffer()];
    expect(await client.runScan(images)).toMatchObject({ status: 'done', imageCount: 2 });
  });

  it.each([
    ['no image', () => [], 400, 'invalid_request'],
    ['five images', () => Array(5).fill(PHOTO), 400, 'too_many_images'],
    ['an empty file', () => [Buffer.alloc(0)], 400, 'invalid_image'],
    ['text', () => [Buffer.from('Pad thai 12.50')], 400, 'invalid_image'],
    ['SVG', () => [Buffer.from('<svg width="9" height="9"></svg>')], 400, 'invalid_image'],
    ['a truncated header', () => [PHOTO.subarray(0, 20)], 400, 'invalid_image'],
    [
      '51 megapixels',
      async () => [await createImage(8500, 6000).jpeg().toBuffer()],
      400,
      'invalid_image',
    ],
    ['one byte over 10 MB', () => [padPhoto(MAX_IMAGE_BYTES + 1)], 413, 'image_too_large'],
    ['30 MB', () => [padPhoto(3 * MAX_IMAGE_BYTES), PHOTO], 413, 'image_too_large'],
    ['60 MB', () => [padPhoto(6 * MAX_IMAGE_BYTES)], 413, 'image_too_large'],
    ['an ftp link', () => 'ftp://x', 400, 'invalid_request'],
  ])('refuses %s and stores nothing', async (_title, createInput, status, code) => {
    const response = await client.postScan(await createInput());
    expect(response).toMatchObject(createErrorResponse(status, code));
    expect(await findStoredScans()).toEqual([]);
  });

  it('names the photo that is unreadable', async () => {
    const { body } = await client.postScan([PHOTO, Buffer.from('%PDF-1.7')]);
    expect(body.message).toMatch(/^Photo 2: .*PDF/);
  });

  it.each([
    ['multipart/form-data', 400],
    ['multipart/form-data; boundary=other', 400],
    ['application/json', 400],
    ['image/jpeg', 415],
  ])('refuses a form that is labelled %s', async (contentType, expectedStatus) => {
    expect((await postBody(FORM_BODY, contentType)).status).toBe(expectedStatus);
  });

  it('answers every truncated or corrupted form without a server error', async () => {
    const index = fc.nat(FORM_BODY.length - 1);
    const corruptions = fc.array(fc.tuple(index, fc.nat(255)), { maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(corruptions, fc.option(index, { freq: 2 }), async (edits, byteCount) => {
        const body = Buffer.from(FORM_BODY.subarray(0, byteCount ?? undefined));
        for (const [byteIndex, value] of edits) body[byteIndex] = value;
        const response = await postBody(body);
        expect([202, 400]).toContain(response.status);
        if (response.ok) await client.waitForScan((await response.json()).id);
      }),
      { seed: 1, numRuns: 150 }
    );
  });

  it('is refused at the scan limit before it has ended', async () => {
    client = await server.signIn();
    for (let scanCount = 0; scanCount < 3; scanCount += 1) await client.runScan([PHOTO]);
    const controller = new AbortController();
    const stalledBody = new ReadableStream({ start: (stream) => stream.enqueue(FORM_HEADER) });
    expect((await postBody(stalledBody, undefined, controller.signal)).status).toBe(402);
    controller.abort();
    expect((await client.postScan(LARGEST_UPLOAD)).status).toBe(402);
  });

  it('refuses uploads beyond the memory budget, and frees it when clients disconnect', async () => {
    const controller = new AbortController();
    const stalledUploads = Array.from({ length: 8 }, () => {
      const start = (stream) => stream.enqueue(Buffer.concat([FORM_HEADER], MAX_IMAGE_BYTES));
      return postBody(new ReadableStream({ start }), undefined, controller.signal);
    });
    const refusal = await Promise.any(stalledUploads);
    expect(refusal.status).toBe(503);
    expect(refusal.headers.has('retry-after')).toBe(true);

    controller.abort();
    await waitFor(async () => expect((await client.postScan(LARGEST_UPLOAD)).status).toBe(202));
    expect(await findStoredScans()).toHaveLength(1);
  });
});
