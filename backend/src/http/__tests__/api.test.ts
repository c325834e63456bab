import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { ApiClient } from '../../../../dev/server/apiClient';
import { createErrorResponse, PHOTO, useTestServer } from '../../__tests__/support/testServer';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/code/request',
  'POST /auth/code/verify',
  'POST /billing/notifications/:platform',
];
/** Valid for every route that takes an id and a body. */
const EDIT_BODY = { restaurantName: 'Changed', value: 'down' };

const routes = [];
const server = useTestServer(() => ({
  extendApi: (app) =>
    app.addHook('onRoute', ({ method, url }) => void routes.push({ method, url })),
}));
let client;

function getPrivateRoutes() {
  return routes.filter(
    ({ method, url }) => method !== 'HEAD' && !PUBLIC_ROUTES.includes(`${method} ${url}`)
  );
}

function sendRawBody(method, path, body, contentType) {
  const headers = { authorization: `Bearer ${client.token}`, 'content-type': contentType };
  return fetch(server.url + path, { method, body, headers });
}

beforeAll(async () => {
  client = await server.signIn();
});

describe('authorization', () => {
  it.each([undefined, 'unknown-token'])(
    'refuses every private route with token %s',
    async (token) => {
      expect(getPrivateRoutes().length).toBeGreaterThan(10);
      for (const { method, url } of getPrivateRoutes()) {
        const path = url.replace(/:\w+/, randomUUID());
        expect(await new ApiClient(server.url, token).request(method, path), url).toMatchObject(
          createErrorResponse(401, 'unauthorized')
        );
      }
    }
  );

  it("answers 404 on every route for another user's id, an unknown id or a malformed one", async () => {
    const owner = await server.signIn();
    const scan = await owner.runScan([PHOTO]);
    await owner.request('PUT', `/favorites/${scan.dishes[0].id}`);

    for (const { method, url } of getPrivateRoutes().filter((route) => route.url.includes(':'))) {
      const ownedId = url.startsWith('/scans') ? scan.id : scan.dishes[0].id;
      for (const id of [ownedId, randomUUID(), 'abc', '%00', 'a'.repeat(300)]) {
        const body = method === 'GET' ? undefined : EDIT_BODY;
        const response = await client.request(method, url.replace(/:\w+/, id), body);
        expect(response, `${method} ${url} ${id}`).toMatchObject(
          createErrorResponse(404, 'not_found')
        );
      }
    }
    expect(await owner.waitForScan(scan.id)).toEqual(scan);
    expect((await owner.request('GET', '/favorites')).body.items).toHaveLength(1);
    expect((await client.request('GET', '/favorites')).body.items).toEqual([]);
  });
});

describe('request parsing', () => {
  it.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
    'accepts an empty body that is labelled %s',
    async (contentType) => {
      server.holdAnalyses();
      const path = `/scans/${await client.startScan([PHOTO])}`;
      expect((await sendRawBody('POST', `${path}/cancel`, '', contentType)).status).toBe(204);
      expect((await sendRawBody('DELETE', path, '', contentType)).status).toBe(204);
    }
  );

  it.each([
    ['a byte order mark', '\uFEFF{}', 'application/json; charset=UTF-8', 200, undefined],
    ['no body', '', 'application/json', 400, 'invalid_request'],
    ['malformed JSON', '{"goal":', 'application/json', 400, 'invalid_request'],
    ['an array', '[]', 'application/json', 400, 'invalid_request'],
    ['2 MB', `"${'a'.repeat(2_000_000)}"`, 'application/json', 413, 'payload_too_large'],
    ['a form', 'goal=maintain', 'application/x-www-form-urlencoded', 415, 'unsupported_media_type'],
  ])('answers %s', async (_title, body, contentType, expectedStatus, expectedCode) => {
    const response = await sendRawBody('PATCH', '/profile', body, contentType);
    expect([response.status, (await response.json()).code]).toEqual([expectedStatus, expectedCode]);
  });

  it.each([
    ['/unknown', 404, 'not_found'],
    ['/scans/%zz', 400, 'invalid_request'],
  ])('answers %s in the error format', async (path, status, code) => {
    expect(await client.request('GET', path)).toMatchObject(createErrorResponse(status, code));
  });
});

describe('GET /openapi.json', () => {
  it('describes every private route with its security and errors', async () => {
    const { paths } = (await client.request('GET', '/openapi.json')).body;
    for (const { method, url } of getPrivateRoutes()) {
      expect(paths[url.replace(/:(\w+)/, '{$1}')][method.toLowerCase()]).toMatchObject({
        summary: expect.any(String),
        security: [{ sessionToken: [] }],
        responses: { default: expect.anything() },
      });
    }
    expect(paths['/scans'].post.requestBody.content).toMatchObject({
      'multipart/form-data': { schema: { required: ['source', 'images'] } },
      'application/json': { schema: { required: ['source', 'url'] } },
    });
  });
});

describe('the log', () => {
  it('is JSON without codes, tokens, addresses, links or health data', async () => {
    const email = 'private.diner@example.com';
    const diner = await server.signIn(email);
    await diner.request('POST', '/auth/code/verify', { email, code: 'code-987654' });
    await diner.request('PATCH', '/profile', { allergens: ['lupin'], restrictions: ['quince'] });
    await diner.request('PATCH', '/profile', { allergens: ['quince'] });
    await diner.request('GET', `/unknown?email=${email}`);
    const waitForAnalysis = server.holdAnalyses();
    const scanId = await diner.startScan('https://example.com/private-menu');
    const error = Object.assign(new Error(`Rejected ${email}`), { detail: 'Row has lupin' });
    (await waitForAnalysis()).fail(error);
    await diner.waitForScan(scanId);

    const entries = server.logLines.map((line) => JSON.parse(line));
    expect(entries).toContainEqual(expect.objectContaining({ route: '/profile', statusCode: 400 }));
    expect(entries).toContainEqual(expect.objectContaining({ scanId, err: expect.anything() }));
    const logText = server.logLines.filter((line) => !line.includes('listening')).join('');
    expect(logText).not.toMatch(
      /private\.diner|code-987654|lupin|quince|private-menu|127\.0\.0\.1/
    );
    expect(logText).not.toContain(diner.token);
  });
});
