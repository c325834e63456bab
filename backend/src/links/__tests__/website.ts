import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { LinkNetwork } from '../network';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Resolves every host to this machine without DNS, and allows no other address. */
export const LOOPBACK_NETWORK: LinkNetwork = {
  resolveHost: () => Promise.resolve([LOOPBACK_ADDRESS]),
  isAllowedAddress: (address) => address === LOOPBACK_ADDRESS,
};

/** Serves a restaurant's site on loopback. `routes` has a body or a handler for each path. */
export async function startWebsite(routes: Record<string, string | Buffer | RequestListener>) {
  const requestedPaths: string[] = [];
  const server = createServer((request, response) => {
    const path = decodeURI(request.url ?? '');
    const route = routes[path];
    requestedPaths.push(path);
    if (typeof route === 'function') route(request, response);
    else response.writeHead(route === undefined ? 404 : 200).end(route);
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  // A TCP server's address is never a string.
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    requestedPaths,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
