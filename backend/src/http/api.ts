import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

/** A Fastify instance whose handlers take their types from the route's zod schemas. */
export type Api = Parameters<FastifyPluginAsyncZod>[0];
