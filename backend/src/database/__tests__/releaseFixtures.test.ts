import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, queryDatabase } from '../../../../dev/server/databases';
import { startDevServer } from '../../../../dev/server/devServer';
import { buildMenu } from '../../__tests__/support/buildMenu';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');

const versions = readdirSync(FIXTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .map((fileName) => path.basename(fileName, '.sql'));

function readFixture(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

describe.each(versions)('the database of release %s', (version) => {
  it('migrates, serves all its data and finishes its interrupted scan', async () => {
    const { time, email, unfinishedScanId, changes } = JSON.parse(readFixture(`${version}.json`));
    const { url: databaseUrl, close } = await createTemporaryDatabase();
    onTestFinished(close);
    await queryDatabase(databaseUrl, readFixture(`${version}.sql`));
    // These columns follow the database's clock, which may be behind the time of the dump.
    await queryDatabase(
      databaseUrl,
      "update scans set queued_at = now(), lease_expires_at = now() where status = 'analyzing'"
    );
    const options = { databaseUrl, clock: { now: () => new Date(time) } };

    const api = await startDevServer({ ...options, settings: { PROCESS_ROLE: 'api' } });
    onTestFinished(api.close);
    const client = await api.signIn(email);
    expect(await client.fetchBody('GET', '/sync/changes')).toMatchObject(changes);

    const worker = await startDevServer({ ...options, analyzer: async () => buildMenu() });
    onTestFinished(worker.close);
    expect((await client.waitForScan(unfinishedScanId)).status).toBe('done');
  });
});
