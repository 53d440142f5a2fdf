import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@shiftlark/domain/schemas/clockEvent';
import fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { registerRoutes } from './controllers/routes';
import type { DatabasePool } from './data/database';
import { registerAuthorization } from './http/authorization';
import { buildLogFields, handleError } from './http/errorHandler';
import { registerJsonParser } from './http/jsonParser';
import { DEFAULT_BODY_LIMIT_BYTES, MAX_PATH_PARAMETER_LENGTH } from './http/limits';
import { registerOpenApi } from './http/openApi';
import { registerRateLimits } from './http/rateLimits';
import { registerRequestLog } from './http/requestLog';
import { compileSerializer, compileValidator } from './http/validation';
import type { RequestContext } from './services/context';
import { ApiError } from './services/errors';
import { startMaintenance } from './services/maintenance/maintenanceService';

interface AppOptions {
  database: DatabasePool;
  jwtSecret: string;
  getCurrentTime: () => Date;
  logger: FastifyServerOptions['logger'];
  /** Comma-separated addresses or ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
  isMaintenanceEnabled?: boolean;
}

// A smaller response fits TCP's first window, so compressing it costs time and saves no round trip.
const COMPRESSION_THRESHOLD_BYTES = 8192;

const SECURITY_HEADERS = {
  // Phones keep an HTTP disk cache, which would outlive a sign-out.
  'cache-control': 'no-store',
  // A browser may neither run nor frame a response. The activation page sets its own policy.
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, jwtSecret, getCurrentTime, logger, trustedProxies } = options;
  const app = fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    frameworkErrors: handleError,
  });

  registerJsonParser(app);
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError(404, 'not_found', `No ${request.method} route has this path`);
  });

  // Any origin may call: credentials travel in the bearer header, never in a cookie.
  await app.register(fastifyCors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
  });
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS).header(SERVER_TIME_HEADER, getCurrentTime().toISOString());
    done();
  });

  const createRequestContext = (): RequestContext => ({ database, now: getCurrentTime() });
  await registerAuthorization(app, { jwtSecret, createRequestContext });
  await registerRateLimits(app);
  registerRequestLog(app);
  await registerOpenApi(app);
  registerRoutes(app.withTypeProvider<ZodTypeProvider>());

  if (options.isMaintenanceEnabled) {
    const stopMaintenance = startMaintenance(createRequestContext, (error) =>
      app.log.error(buildLogFields(error), 'A maintenance step failed'),
    );
    app.addHook('preClose', stopMaintenance);
  }
  return app;
}
