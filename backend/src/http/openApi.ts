import fastifySwagger from '@fastify/swagger';
import { errorResponseSchema } from '@shiftlark/domain/schemas/error';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { access } from './authorization';

/** Serves the OpenAPI document of the routes that are registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shiftlark API', version: '2.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const roles = input.route.config?.roles ?? [];
      const response = { ...(input.schema?.response as object), default: errorResponseSchema };
      const { schema, url } = jsonSchemaTransform({
        ...input,
        schema: { ...input.schema, response },
      });
      const security = roles.includes('anonymous') ? [] : [{ bearerToken: roles }];
      return { url, schema: { ...schema, security } };
    },
  });

  app.get('/openapi.json', { config: access.anyone, schema: { hide: true } }, () => app.swagger());
}
