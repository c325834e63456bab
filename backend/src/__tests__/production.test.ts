import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { MAX_IMAGE_BYTES } from '@dishvane/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { ApiClient } from '../../../dev/server/apiClient';
import { createDeployment } from '../../../dev/server/productionServer';
import { getScansUsed, getTier, repeatInParallel } from './support/testServer';

const DATABASE_POOL_SIZE = '4';

let deployment;
let servers;

function readSampleMenu(name) {
  return readFile(new URL(`../../../dev/sample-menus/${name}.jpg`, import.meta.url));
}

beforeAll(async () => {
  deployment = await createDeployment();
  // They migrate the empty database at the same time.
  servers = await Promise.all(
    [undefined, 'api', 'api'].map((PROCESS_ROLE) =>
      deployment.startProcess({ PROCESS_ROLE, DATABASE_POOL_SIZE })
    )
  );
});
afterAll(() => deployment.close());

describe('the built server, with production dependencies only', () => {
  it('scores the satay on a menu photo at 0 for a peanut allergy', async () => {
    const client = await servers[0].signIn();
    await client.request('PATCH', '/profile', { allergens: ['peanuts'] });
    const { dishes } = await client.runScan([await readSampleMenu('thai-kitchen')]);
    expect(dishes.find(({ name }) => /satay/i.test(name))).toMatchObject({
      score: 0,
      verdict: 'avoid',
      allergens: expect.arrayContaining(['peanuts']),
    });
    expect(await getScansUsed(client)).toBe(1);
  });

  it('fails a photo without a menu and a truncated one at no cost', async () => {
    const client = await servers[1].signIn();
    const truncatedPhoto = (await readSampleMenu('thai-kitchen')).subarray(0, 2000);
    expect((await client.runScan([await readSampleMenu('not-a-menu')])).errorCode).toBe(
      'no_menu_detected'
    );
    expect((await client.runScan([truncatedPhoto])).errorCode).toBe('invalid_image');
    expect(await getScansUsed(client)).toBe(0);
  });

  it('refuses a burst of bad uploads under a 128 MB heap limit', async () => {
    const settings = {
      PROCESS_ROLE: 'api',
      DATABASE_POOL_SIZE,
      NODE_OPTIONS: '--max-old-space-size=128',
    };
    const client = await (await deployment.startProcess(settings)).signIn();
    const files = [0, 20, MAX_IMAGE_BYTES, 3 * MAX_IMAGE_BYTES].map((byteCount) =>
      Buffer.alloc(byteCount, 'menu')
    );
    const responses = await repeatInParallel(20, (index) =>
      client.postScan([files[index % files.length]])
    );
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([400, 413]));
    expect(await getScansUsed(client)).toBe(0);
  });

  it.runIf(existsSync('/proc/self/autogroup'))(
    'lowers the priority of its analysis sessions',
    async () => {
      const pids = execFileSync('pgrep', ['--parent', String(servers[0].child.pid)], {
        encoding: 'utf8',
      });
      for (const pid of pids.trim().split('\n')) {
        await expect.poll(() => readFile(`/proc/${pid}/autogroup`, 'utf8')).toMatch(/ nice [1-9]/);
      }
    }
  );

  it('grants nothing for a development receipt', async () => {
    const client = await servers[0].signIn();
    await expect(client.buyPremium()).rejects.toThrow(/503.*billing_unavailable/);
    expect(await getTier(client)).toBe('free');
  });

  it('shares its rate limits between processes', async () => {
    const responses = await repeatInParallel(15, (index) => {
      const client = new ApiClient(servers[index % servers.length].url);
      return client.request('POST', '/auth/code/request', { email: 'shared@example.com' });
    });
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  it.each([
    { AUTH_SECRET: 'changeme' },
    { DATABASE_URL: 'postgres://localhost/dishvane?host=/nonexistent' },
    { GOOGLE_SERVICE_ACCOUNT_FILE: '/nonexistent' },
  ])('refuses to start with %o, in one line that names the setting', async (settings) => {
    await expect(deployment.startProcess({ ...settings, PROCESS_ROLE: 'api' })).rejects.toThrow(
      new RegExp(`^Exit code 1: Dishvane cannot start: .*${Object.keys(settings)[0]}.*$`)
    );
  });
});
