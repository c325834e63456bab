import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import pg from 'pg';

/** Forwards loopback connections to `target`, and drops them all while it is set offline. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let isOnline = true;

  const server = createServer((client) => {
    if (!isOnline) return void client.destroy();
    const upstream = connect(target);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => sockets.delete(socket));
      socket.pipe(peer);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setOnline(value) {
    isOnline = value;
    if (!isOnline) sockets.forEach((socket) => socket.destroy());
  }

  return {
    port: server.address().port,
    setOnline,
    async close() {
      setOnline(false);
      await once(server.close(), 'close');
    },
  };
}

/** Returns a proxy to the PostgreSQL server of `databaseUrl`, with the URL that goes through it. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const isSocket = host.startsWith('/');
  const proxy = await startTcpProxy(
    isSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  );
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.port}`;
  url.searchParams.delete('host');
  return { ...proxy, url: url.href };
}
