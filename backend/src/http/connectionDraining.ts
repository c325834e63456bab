import type { FastifyInstance } from 'fastify';

/**
 * Makes `app.close` end every connection once the requests in progress are answered. Otherwise a
 * client that keeps its connection open delays the shutdown by the keep-alive timeout.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  let isClosing = false;
  let activeRequestCount = 0;

  function closeIfDrained(): void {
    if (isClosing && activeRequestCount === 0) app.server.closeAllConnections();
  }

  app.addHook('onRequest', (_request, reply, done) => {
    activeRequestCount += 1;
    reply.raw.on('close', () => {
      activeRequestCount -= 1;
      closeIfDrained();
    });
    done();
  });
  app.addHook('preClose', (done) => {
    isClosing = true;
    closeIfDrained();
    done();
  });
}
