import { beforeEach, describe, expect, it } from 'vitest';

import { ApiClient } from '../../../../dev/server/apiClient';
import {
  createErrorResponse,
  PHOTO,
  repeatInParallel,
  useTestServer,
} from '../../__tests__/support/testServer';
import { getClientKey } from '../rateLimiter';

const CODE_REQUESTS_PER_EMAIL = 10;
const CODE_REQUESTS_PER_CLIENT = 100;
const SCANS_PER_USER = 60;

const directServer = useTestServer(() => ({ settings: { RATE_LIMIT_MULTIPLIER: 1 } }));
const proxiedServer = useTestServer(() => ({
  databaseUrl: directServer.databaseUrl,
  settings: { RATE_LIMIT_MULTIPLIER: 1, PROCESS_ROLE: 'api', TRUSTED_PROXIES: '127.0.0.0/8' },
}));

function requestCode(server, email, forwardedFor = '198.51.100.1') {
  const headers = { 'x-forwarded-for': forwardedFor };
  return new ApiClient(server.url).request('POST', '/auth/code/request', { email }, headers);
}

beforeEach(() => directServer.query('delete from rate_limits'));

describe('rate limits', () => {
  it('lets a table on one Wi-Fi sign in and scan at once', async () => {
    const clients = await repeatInParallel(15, () => directServer.signIn());
    const scans = await Promise.all(clients.map((client) => client.runScan([PHOTO])));
    expect(scans.map(({ status }) => status)).toEqual(Array(15).fill('done'));
  });

  it('limits the codes for one address across servers and spellings', async () => {
    await repeatInParallel(CODE_REQUESTS_PER_EMAIL, () =>
      requestCode(directServer, 'a@example.com')
    );
    const response = await requestCode(proxiedServer, ' A@example.com');
    expect(response).toMatchObject(
      createErrorResponse(429, 'rate_limited', expect.stringMatching(/Try again in \d+ /))
    );
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await requestCode(proxiedServer, 'b@example.com')).status).toBe(204);
  });

  it('limits each client behind a trusted proxy by the address that the proxy appended', async () => {
    await repeatInParallel(CODE_REQUESTS_PER_CLIENT, (index) =>
      requestCode(proxiedServer, `${index}@example.com`, `203.0.113.${index}, 198.51.100.1`)
    );
    expect((await requestCode(proxiedServer, 'c@example.com', '198.51.100.1')).status).toBe(429);
    expect((await requestCode(proxiedServer, 'c@example.com', '198.51.100.2')).status).toBe(204);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    await repeatInParallel(CODE_REQUESTS_PER_CLIENT, (index) =>
      requestCode(directServer, `${index}@example.com`, `203.0.113.${index}`)
    );
    expect((await requestCode(directServer, 'c@example.com', '198.51.100.2')).status).toBe(429);
  });

  it('limits the uploads of one user', async () => {
    const client = await directServer.signIn();
    await repeatInParallel(SCANS_PER_USER, () => client.postScan([]));
    expect(await client.postScan([PHOTO])).toMatchObject(createErrorResponse(429, 'rate_limited'));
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
