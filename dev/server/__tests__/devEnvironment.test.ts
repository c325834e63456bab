import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createFakeAnalyzer } from '../../analyzer.fake';
import { startDevServer } from '../devServer';

const UNREACHABLE_DATABASE_URL = 'postgres://localhost/dishvane?host=/nonexistent';

function runEntryPoint(settings) {
  const entryPath = path.join(import.meta.dirname, '../main.ts');
  const env = {
    ...process.env,
    APP_PORT: '0',
    DATABASE_URL: UNREACHABLE_DATABASE_URL,
    ...settings,
  };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', entryPath], { env });
}

describe('npm run dev', () => {
  it('explains a taken port in one line', async () => {
    const listener = createServer().listen(0);
    onTestFinished(() => listener.close());
    await once(listener, 'listening');
    await expect(runEntryPoint({ PORT: listener.address().port })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^.*set PORT to another port.*\n$/),
    });
  });

  it('explains a missing database server in one line', async () => {
    await expect(runEntryPoint({ PORT: '0' })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^.*Start PostgreSQL, or set DATABASE_URL.*\n$/),
    });
  });
});

describe('the fake analyzer', () => {
  it('plays canned dishes, failures and delays behind the real routes', async () => {
    const server = await startDevServer({ analyzer: createFakeAnalyzer() });
    onTestFinished(server.close);
    const client = await server.signIn();
    await client.request('PATCH', '/profile', { allergens: ['peanuts'] });

    const { dishes } = await client.runScan('https://example.com/menu');
    expect(dishes[0]).toMatchObject({ name: 'Chicken satay', score: 0 });
    expect((await client.runScan('https://example.com/unreadable')).errorCode).toBe(
      'link_unreadable'
    );
    const slowScanId = await client.startScan('https://example.com/slow');
    expect((await client.request('POST', `/scans/${slowScanId}/cancel`)).status).toBe(204);
  });
});
