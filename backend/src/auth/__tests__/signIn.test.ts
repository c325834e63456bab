import { describe, expect, it } from 'vitest';

import { ApiClient } from '../../../../dev/server/apiClient';
import {
  createErrorResponse,
  DAY_MS,
  dumpTables,
  MINUTE_MS,
  repeatInParallel,
  useTestServer,
} from '../../__tests__/support/testServer';

const server = useTestServer();

function postAnonymously(path, body) {
  return new ApiClient(server.url).request('POST', path, body);
}

async function requestCode(email) {
  await postAnonymously('/auth/code/request', { email });
  return server.inbox.waitForCode(email);
}

function verifyCode(email, code) {
  return postAnonymously('/auth/code/verify', { email, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('sign-in codes', () => {
  it('creates a free account that is not onboarded', async () => {
    const response = await verifyCode('new@example.com', await requestCode('new@example.com'));
    expect(response.body.user).toMatchObject({
      email: 'new@example.com',
      tier: 'free',
      premiumUntil: null,
      isOnboarded: false,
    });
  });

  it('ignores the case of an address and the spaces around it', async () => {
    const { user } = await server.signIn('ana@example.com');
    const response = await verifyCode('ANA@example.com ', await requestCode(' Ana@Example.COM'));
    expect(response.body.user.id).toBe(user.id);
  });

  it('answers alike for new and known addresses', async () => {
    const { user } = await server.signIn();
    for (const email of [user.email, 'unknown@example.com']) {
      const response = await postAnonymously('/auth/code/request', { email });
      expect(response).toMatchObject({ status: 204, body: undefined });
    }
  });

  it('names the field of an invalid address', async () => {
    expect(await postAnonymously('/auth/code/request', { email: 'ana' })).toMatchObject(
      createErrorResponse(400, 'invalid_request', expect.stringMatching(/^email: Enter an email/))
    );
  });

  it('accepts a code once, even from parallel requests', async () => {
    const code = await requestCode('once@example.com');
    const responses = await repeatInParallel(4, () => verifyCode('once@example.com', code));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  it.each([
    [10 * MINUTE_MS - 1, { status: 200 }],
    [10 * MINUTE_MS, createErrorResponse(401, 'code_expired')],
  ])('checks the age of a code after %i ms', async (ageMs, expectedResponse) => {
    const code = await requestCode('age@example.com');
    server.advanceTime(ageMs);
    expect(await verifyCode('age@example.com', code)).toMatchObject(expectedResponse);
  });

  it.each([
    [4, { status: 200 }],
    [5, createErrorResponse(401, 'code_expired')],
  ])('counts %i parallel wrong attempts', async (attemptCount, expectedResponse) => {
    const code = await requestCode('guess@example.com');
    await repeatInParallel(attemptCount, async () => {
      expect(await verifyCode('guess@example.com', getWrongCode(code))).toMatchObject(
        createErrorResponse(401, 'code_invalid')
      );
    });
    expect(await verifyCode('guess@example.com', code)).toMatchObject(expectedResponse);
  });

  it("refuses a replaced code and another address's code", async () => {
    const firstCode = await requestCode('twice@example.com');
    const secondCode = await requestCode('twice@example.com');
    await requestCode('other@example.com');
    expect((await verifyCode('twice@example.com', firstCode)).status).toBe(401);
    expect((await verifyCode('other@example.com', secondCode)).status).toBe(401);
    expect((await verifyCode('twice@example.com', secondCode)).status).toBe(200);
  });

  it('stores no code, token or unverified address in clear', async () => {
    const { token } = await server.signIn();
    const code = await requestCode('unverified@example.com');
    const tables = await dumpTables(server.databaseUrl);
    expect(tables.sign_in_codes).not.toContain(code);
    expect(JSON.stringify(tables)).not.toContain(token);
    expect(JSON.stringify(tables)).not.toMatch(/unverified@|127\.0\.0\.1/);
  });
});

describe('sessions', () => {
  it('revokes only the token that signs out', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.user.email);
    expect((await phone.request('DELETE', '/auth/session')).status).toBe(204);
    expect(await phone.request('GET', '/me')).toMatchObject(
      createErrorResponse(401, 'unauthorized')
    );
    expect((await tablet.request('GET', '/me')).status).toBe(200);
  });

  it('expires after 180 days without use', async () => {
    const [activeClient, idleClient] = await repeatInParallel(2, () => server.signIn());
    server.advanceTime(100 * DAY_MS);
    await activeClient.request('GET', '/me');
    server.advanceTime(100 * DAY_MS);
    expect((await activeClient.request('GET', '/me')).status).toBe(200);
    expect((await idleClient.request('GET', '/me')).status).toBe(401);
  });
});
