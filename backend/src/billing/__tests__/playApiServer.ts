import Fastify from 'fastify';

export const ACCESS_TOKEN = 'test-access-token';
export const PACKAGE_NAME = 'com.dishvane.app';

/** Serves `purchases.subscriptionsv2.get` and `purchases.subscriptions.acknowledge` on loopback. */
export async function startPlayApiServer() {
  const app = Fastify();
  const basePath = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
  const state = { subscriptions: new Map(), requestMethods: [], failureStatusByMethod: {} };

  function getErrorStatus({ method, headers, params }) {
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return 401;
    return state.subscriptions.has(params.token) ? state.failureStatusByMethod[method] : 400;
  }

  app.addHook('preHandler', async (request, reply) => {
    state.requestMethods.push(request.method);
    const code = getErrorStatus(request);
    if (code) await reply.code(code).send({ error: { code, message: `Failed: ${request.url}` } });
  });
  app.get(`${basePath}/subscriptionsv2/tokens/:token`, ({ params }) =>
    state.subscriptions.get(params.token)
  );
  app.post(
    `${basePath}/subscriptions/:productId/tokens/:token(^[\\w.-]+)::acknowledge`,
    ({ params }, reply) => {
      const subscription = state.subscriptions.get(params.token);
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return reply.code(204).send();
    }
  );

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return Object.assign(state, { url, close: () => app.close() });
}
