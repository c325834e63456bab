import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { exportProject } from '../../scripts/app/exportProject';

interface WebApp {
  url: string;
  close: () => Promise<void>;
}

/** Builds the minified web bundle of dev/ and serves it on a free loopback port. */
export async function startWebApp(): Promise<WebApp> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dishvane-web-'));
  await exportProject('dev', ['--platform', 'web', '--output-dir', outputDirectory]);
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    // A TCP server's address is never a string.
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
