import type { FastifyInstance } from 'fastify';

/** Logs one line per request, with the route pattern because a URL can contain private values. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      clientAddress: request.ip,
    });
    done();
  });
}
