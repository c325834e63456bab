import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { createFakeAnalyzer } from '../../analyzer.fake';
import { startDevServer, type DevServer } from '../../server/devServer';

export const FAULTS = ['lost_request', 'lost_response', 'bad_gateway', 'captive_portal'] as const;
type Fault = (typeof FAULTS)[number];

/** Runs the real server and database, with the canned analyzer, for the calling test file. */
export function useSyncServer() {
  let server: DevServer;
  beforeAll(async () => {
    server = await startDevServer({ analyzer: createFakeAnalyzer() });
  });
  afterAll(() => server.close());

  async function createAccount(scanCount = 0) {
    const client = await server.signIn();
    await client.request('PATCH', '/profile', { allergens: [] });
    if (scanCount > 3) await client.buyPremium();
    const scans = [];
    while (scans.length < scanCount) scans.push(await client.runScan('https://menu.example/'));
    return { client, scans };
  }

  async function signInPhone(phone, email: string) {
    await phone.auth.requestCode(email);
    await phone.auth.verifyCode(email, await server.inbox.waitForCode(email));
  }

  return { getServer: () => server, createAccount, signInPhone };
}

/**
 * Starts a proxy to `serverUrl` that injects the fault which `getFault` returns for a request's path.
 * It forwards one request at a time, so `deliveredEdits` has the order that the server saw.
 */
export async function startFaultProxy(
  serverUrl: string,
  getFault: (path: string) => Fault | undefined
) {
  const deliveredEdits = [];
  let lastRequest = Promise.resolve();

  async function handleRequest(request, response) {
    const body = await readText(request);
    const fault = getFault(request.url);
    if (fault === 'lost_request') return response.destroy();
    if (fault === 'captive_portal') return response.end('<h1>Sign in to Wi-Fi</h1>');

    const { authorization = '' } = request.headers;
    const serverResponse = await fetch(serverUrl + request.url, {
      method: request.method,
      headers: { authorization, 'content-type': 'application/json' },
      body: body || undefined,
    });
    const responseBody = await serverResponse.text();
    if (request.url === '/sync/edits') deliveredEdits.push(JSON.parse(body));
    if (fault === 'lost_response') return response.destroy();
    if (fault === 'bad_gateway') return response.writeHead(502).end('Bad Gateway');
    return response.writeHead(serverResponse.status).end(responseBody);
  }

  const proxy = createServer((request, response) => {
    lastRequest = lastRequest
      .then(() => handleRequest(request, response))
      .catch(() => response.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close().closeAllConnections());
  return { url: `http://127.0.0.1:${proxy.address().port}`, deliveredEdits };
}
