import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { ApiClient } from '../../../../dev/server/apiClient';
import { repeatInParallel, useTestServer } from '../../__tests__/support/testServer';

/** These documentation addresses appear only in X-Forwarded-For. */
const OWNER_ADDRESS = '198.51.100.1';
const OTHER_ADDRESS = '203.0.113.1';

const sentCodes = [];
const server = useTestServer(() => ({
  settings: { RATE_LIMIT_MULTIPLIER: 1, TRUSTED_PROXIES: '127.0.0.0/8' },
  onCode: (_email, code) => sentCodes.push(code),
}));
let email;

function postFrom(ipAddress, path, body) {
  const headers = { 'x-forwarded-for': ipAddress };
  return new ApiClient(server.url).request('POST', path, { email, ...body }, headers);
}

function requestCode(ipAddress) {
  server.advanceTime(1);
  return postFrom(ipAddress, '/auth/code/request');
}

async function receiveCode(ipAddress) {
  expect((await requestCode(ipAddress)).status).toBe(204);
  return sentCodes.at(-1);
}

async function verifyCode(ipAddress, code) {
  return (await postFrom(ipAddress, '/auth/code/verify', { code })).status;
}

/** Requests `codeCount` codes, guesses wrong five times at each, and returns the statuses. */
async function guessCodes(ipAddress, codeCount) {
  const statuses = [];
  for (let index = 0; index < codeCount; index += 1) {
    await requestCode(ipAddress);
    statuses.push(...(await repeatInParallel(5, () => verifyCode(ipAddress, getWrongCode()))));
  }
  return statuses;
}

/** In batches, as one burst can exceed the timeout of the connection pool on a busy machine. */
async function requestSeventyCodes(getAddress) {
  for (let offset = 0; offset < 70; offset += 10) {
    await repeatInParallel(10, (index) => requestCode(getAddress(offset + index)));
  }
}

function getWrongCode() {
  return ['000000', '000001'].find((code) => !sentCodes.includes(code));
}

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  sentCodes.length = 0;
});

describe('a stranger on another network', () => {
  it("can neither invalidate the owner's code nor block a new one", async () => {
    const code = await receiveCode(OWNER_ADDRESS);
    await repeatInParallel(10, () => verifyCode(OTHER_ADDRESS, getWrongCode()));
    expect(await verifyCode(OTHER_ADDRESS, code)).toBe(401);
    expect(await guessCodes(OTHER_ADDRESS, 10)).toContain(429);
    await requestSeventyCodes(() => OTHER_ADDRESS);
    expect(sentCodes).toHaveLength(1 + 10);

    expect(await verifyCode(OWNER_ADDRESS, code)).toBe(200);
    expect(await verifyCode(OWNER_ADDRESS, await receiveCode(OWNER_ADDRESS))).toBe(200);
  });

  it('gains nothing from the subnets of one IPv6 /48', async () => {
    await repeatInParallel(15, (index) => requestCode(`2001:db8:1:${index}::1`));
    expect(sentCodes).toHaveLength(10);
  });
});

describe('many networks together', () => {
  it('send one address 60 mails an hour', async () => {
    await requestSeventyCodes((index) => `203.0.113.${100 + index}`);
    expect(sentCodes).toHaveLength(60);
  });

  it('get 120 guesses a day at one address', async () => {
    const statuses = [];
    for (let index = 0; index < 7; index += 1) {
      statuses.push(...(await guessCodes(`203.0.113.${10 + index}`, 4)));
    }
    expect(statuses).toEqual([...Array(120).fill(401), ...Array(20).fill(429)]);
  });
});

describe('the owner', () => {
  it('can change networks between the request and the code', async () => {
    expect(await verifyCode('198.51.100.2', await receiveCode(OWNER_ADDRESS))).toBe(200);
  });

  it('can use the newest mail, whichever network requested it', async () => {
    await requestCode(OWNER_ADDRESS);
    expect(await verifyCode(OWNER_ADDRESS, await receiveCode('198.51.100.2'))).toBe(200);
  });
});
