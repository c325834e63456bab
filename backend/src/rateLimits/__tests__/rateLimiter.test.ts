import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { ApiClient } from '../../../../dev/server/apiClient';
import {
  createErrorResponse,
  PHOTO,
  repeatInParallel,
  useTestServer,
} from '../../__tests__/support/testServer';
import { getClientKey } from '../clientKeys';

const CODE_REQUESTS_PER_EMAIL_AND_NETWORK = 10;
const CODE_REQUESTS_PER_CLIENT = 100;
const SCANS_PER_USER = 60;
const WRITES_PER_USER = 3000;
const STORE_NOTIFICATIONS_PER_CLIENT = 1200;

const directServer = useTestServer(() => ({ settings: { RATE_LIMIT_MULTIPLIER: 1 } }));
const proxiedServer = useTestServer(() => ({
  databaseUrl: directServer.databaseUrl,
  settings: { RATE_LIMIT_MULTIPLIER: 1, PROCESS_ROLE: 'api', TRUSTED_PROXIES: '127.0.0.0/8' },
}));

function requestCode(server, email, forwardedFor = '198.51.100.1') {
  const headers = { 'x-forwarded-for': forwardedFor };
  return new ApiClient(server.url).request('POST', '/auth/code/request', { email }, headers);
}

function setRequestCount(limitName, requestCount) {
  const statement = 'update rate_limits set points = $2 where starts_with(key, $1)';
  return directServer.query(statement, [limitName, requestCount]);
}

beforeEach(() => directServer.query('delete from rate_limits'));

describe('rate limits', () => {
  it('lets a table on one Wi-Fi sign in and scan at once', async () => {
    const clients = await repeatInParallel(15, () => directServer.signIn());
    const scans = await Promise.all(clients.map((client) => client.runScan([PHOTO])));
    expect(scans.map(({ status }) => status)).toEqual(Array(15).fill('done'));
  });

  it('limits the codes for one address and network across servers and spellings', async () => {
    await repeatInParallel(CODE_REQUESTS_PER_EMAIL_AND_NETWORK, () =>
      requestCode(directServer, 'a@example.com')
    );
    const response = await requestCode(proxiedServer, ' A@example.com', '127.0.0.1');
    expect(response).toMatchObject(
      createErrorResponse(429, 'rate_limited', expect.stringMatching(/Try again in \d+ /))
    );
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await requestCode(proxiedServer, 'b@example.com')).status).toBe(204);
  });

  it('limits each client behind a trusted proxy by the address that the proxy appended', async () => {
    await requestCode(proxiedServer, 'a@example.com', '203.0.113.1, 198.51.100.1');
    await setRequestCount('codeRequestsPerClient', CODE_REQUESTS_PER_CLIENT - 1);
    expect(
      (await requestCode(proxiedServer, 'b@example.com', '203.0.113.2, 198.51.100.1')).status
    ).toBe(204);
    expect((await requestCode(proxiedServer, 'c@example.com', '198.51.100.1')).status).toBe(429);
    expect((await requestCode(proxiedServer, 'c@example.com', '198.51.100.2')).status).toBe(204);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    await requestCode(directServer, 'a@example.com', '203.0.113.1');
    await setRequestCount('codeRequestsPerClient', CODE_REQUESTS_PER_CLIENT);
    expect((await requestCode(directServer, 'c@example.com', '198.51.100.2')).status).toBe(429);
  });

  it('limits the uploads of one user', async () => {
    const client = await directServer.signIn();
    await client.postScan([]);
    await setRequestCount('scansPerUser', SCANS_PER_USER - 1);
    expect((await client.postScan([])).status).toBe(400);
    expect(await client.postScan([PHOTO])).toMatchObject(createErrorResponse(429, 'rate_limited'));
  });

  it('limits the other writes of one user together, and applies a refused edit later', async () => {
    const [client, otherClient] = await repeatInParallel(2, () => directServer.signIn());
    const id = randomUUID();
    const fields = { dishName: 'Satay', restaurantName: '', note: '' };
    const edit = { kind: 'add_order', orderId: id, fields, snapshot: null };
    const postEdit = () =>
      client.request('POST', '/sync/edits', { id, createdAt: new Date(), edit });
    await client.fetchBody('PATCH', '/profile', {});
    await setRequestCount('writesPerUser', WRITES_PER_USER - 1);
    await client.fetchBody('PATCH', '/profile', {});

    for (const response of await Promise.all([
      postEdit(),
      client.request('PATCH', '/profile', {}),
      client.request('PUT', `/favorites/${id}`),
      client.request('PUT', `/dishes/${id}/feedback`, { value: 'up' }),
      client.request('POST', `/scans/${id}/cancel`),
      client.request('DELETE', `/scans/${id}`),
    ])) {
      expect(response).toMatchObject(createErrorResponse(429, 'rate_limited'));
    }
    expect((await otherClient.request('PATCH', '/profile', {})).status).toBe(200);

    await directServer.query('update rate_limits set expire = 0');
    expect((await postEdit()).status).toBe(204);
    expect((await client.fetchBody('GET', '/sync/changes')).orders[id]).toMatchObject(fields);
  });

  it('lets a user at the write limit read, scan, sign out and delete the account', async () => {
    const phone = await directServer.signIn();
    const tablet = await directServer.signIn(phone.user.email);
    await phone.fetchBody('PATCH', '/profile', {});
    await setRequestCount('writesPerUser', WRITES_PER_USER);

    expect((await phone.runScan([PHOTO])).status).toBe('done');
    expect((await phone.request('DELETE', '/auth/session')).status).toBe(204);
    expect((await tablet.request('DELETE', '/me')).status).toBe(204);
  });

  it('limits the store notifications of one client', async () => {
    const postNotification = () =>
      new ApiClient(directServer.url).request('POST', '/billing/notifications/ios', {});
    await postNotification();
    await setRequestCount('storeNotificationsPerClient', STORE_NOTIFICATIONS_PER_CLIENT);
    expect((await postNotification()).status).toBe(429);
  });
});

describe('getClientKey', () => {
  it('treats one IPv6 /64 as one client', () => {
    expect(getClientKey('2001:db8:0:1::1')).toBe(getClientKey('2001:db8:0:1:ffff::2'));
    expect(getClientKey('2001:db8:0:1::1')).not.toBe(getClientKey('2001:db8:0:2::1'));
  });

  it('unwraps an IPv4-mapped address', () => {
    expect(getClientKey('::ffff:198.51.100.1')).toBe('198.51.100.1');
  });
});
