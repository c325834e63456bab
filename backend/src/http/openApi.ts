import { apiErrorSchema } from '@dishvane/core';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import manifest from '../../package.json' with { type: 'json' };

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Request body schemas by media type, for a route that validates its body in the handler. */
    bodySchemas?: Record<string, z.ZodType>;
  }
}

function describeBodies(bodySchemas: Record<string, z.ZodType>) {
  const entries = Object.entries(bodySchemas).map(
    ([mediaType, schema]) =>
      [mediaType, { schema: z.toJSONSchema(schema, { io: 'input' }) }] as const
  );
  return { body: { content: Object.fromEntries(entries) } };
}

/** Serves the document that is generated from the routes' zod schemas at /openapi.json. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dishvane API', version: manifest.version },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { isPublic, bodySchemas } = input.route.config ?? {};
      const response = Object.assign({ default: apiErrorSchema }, input.schema?.response);
      const { url, schema } = jsonSchemaTransform({
        ...input,
        schema: { ...input.schema, response, security: isPublic ? [] : [{ sessionToken: [] }] },
      });
      return { url, schema: { ...schema, ...(bodySchemas && describeBodies(bodySchemas)) } };
    },
  });
  app.get('/openapi.json', { config: { isPublic: true }, schema: { hide: true } }, () =>
    app.swagger()
  );
}
