import { describe, expect, it, onTestFinished } from 'vitest';

import { ApiClient, signInWithInbox } from '../../../dev/server/apiClient';
import { startInbox } from '../../../dev/server/inbox';
import { useScriptedDeployment } from './support/scriptedDeployment';
import { startDatabaseProxy, startTcpProxy } from './support/tcpProxy';
import { createErrorResponse, PHOTO, waitFor } from './support/testServer';

const { startProcess, startScan, query, expectCountedOnce, getDatabaseUrl } =
  useScriptedDeployment();

describe('a database outage', () => {
  it('gives 503, and afterwards the scan that ended during it counts once', async () => {
    const proxy = await startDatabaseProxy(getDatabaseUrl());
    onTestFinished(proxy.close);
    const server = await startProcess('all', { DATABASE_URL: proxy.url });
    const client = await server.signIn();
    const scan = await startScan(client);
    await scan.waitForAnalysisPid();

    proxy.setOnline(false);
    await scan.release();
    const responses = await Promise.all([
      client.request('GET', '/health'),
      client.request('GET', '/me'),
      client.request('POST', '/auth/code/request', { email: client.user.email }),
      client.postScan([PHOTO]),
    ]);
    for (const response of responses) {
      expect(response).toMatchObject(createErrorResponse(503, 'service_unavailable'));
    }
    await waitFor(() => expect(server.outputLines.join('\n')).toContain('scan interrupted'));

    proxy.setOnline(true);
    await expectCountedOnce(client, scan);
  });

  it('is survived when PostgreSQL ends every connection', async () => {
    const client = await (await startProcess('all')).signIn();
    const scan = await startScan(client);
    await scan.waitForAnalysisPid();
    await query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and application_name = 'dishvane'`);
    await waitFor(async () => expect((await client.request('GET', '/me')).status).toBe(200));
    await expectCountedOnce(client, scan);
  });
});

describe('a mail outage', () => {
  it('gives 503 without using up the rate limit, and sign-in works afterwards', async () => {
    const inbox = await startInbox();
    const proxy = await startTcpProxy({ host: '127.0.0.1', port: new URL(inbox.smtpUrl).port });
    onTestFinished(inbox.close);
    onTestFinished(proxy.close);
    const server = await startProcess('api', { SMTP_URL: `smtp://127.0.0.1:${proxy.port}` });
    const email = 'outage@example.com';

    proxy.setOnline(false);
    for (let attemptCount = 0; attemptCount < 12; attemptCount += 1) {
      const response = await new ApiClient(server.url).request('POST', '/auth/code/request', {
        email,
      });
      expect(response).toMatchObject(createErrorResponse(503, 'mail_unavailable'));
    }

    proxy.setOnline(true);
    expect((await signInWithInbox(server.url, inbox, email)).user.email).toBe(email);
    expect(server.outputLines.join('\n')).not.toContain(email);
  });
});
