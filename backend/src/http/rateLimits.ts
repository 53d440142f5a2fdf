import fastifyRateLimit from '@fastify/rate-limit';
import { getCalendarFeedPath } from '@shiftlark/domain/schemas/calendarSubscription';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { InvalidCredentialsError, ThrottledError } from '../services/errors';
import { MAX_ADDRESS_FAILURES_PER_MINUTE, MAX_REQUESTS_PER_MINUTE } from './limits';

type RateLimiter = ReturnType<FastifyInstance['createRateLimit']>;

declare module 'fastify' {
  interface FastifyRequest {
    /** On a credential route, whether the address is over `MAX_ADDRESS_FAILURES_PER_MINUTE`. */
    isAddressThrottled: boolean;
  }
}

const CALENDAR_FEED_ROUTE = getCalendarFeedPath(':token');
const CREDENTIAL_ROUTES = ['/auth/sign-in', '/auth/activate'];

function enforceRateLimit(limit: Awaited<ReturnType<RateLimiter>>, reply: FastifyReply): void {
  if (limit.isAllowed || !limit.isExceeded) return;
  reply.header('retry-after', limit.ttlInSeconds);
  throw new ThrottledError(
    `The limit of ${limit.max} a minute is reached; retry in ${limit.ttlInSeconds} s`,
  );
}

/** Keeps its counters in memory. Call after `registerAuthorization`, which identifies the caller. */
export async function registerRateLimits(app: FastifyInstance): Promise<void> {
  await app.register(fastifyRateLimit, { global: false, timeWindow: '1 minute' });

  const countSessionRequest = app.createRateLimit({
    max: MAX_REQUESTS_PER_MINUTE.session,
    keyGenerator: (request: FastifyRequest) => request.employeeContext.sessionId,
  });
  const countConnectorRequest = app.createRateLimit({
    max: MAX_REQUESTS_PER_MINUTE.connector,
    keyGenerator: (request: FastifyRequest) => request.businessContext.business.id,
  });
  const countCalendarRequest = app.createRateLimit({
    max: MAX_REQUESTS_PER_MINUTE.calendar,
    keyGenerator: (request: FastifyRequest) => JSON.stringify(request.params),
  });
  const countAddressFailure = app.createRateLimit({ max: MAX_ADDRESS_FAILURES_PER_MINUTE });

  app.decorateRequest('isAddressThrottled', false);
  app.addHook('onRequest', async (request, reply) => {
    if (request.employeeContext) {
      enforceRateLimit(await countSessionRequest(request), reply);
    } else if (request.businessContext) {
      enforceRateLimit(await countConnectorRequest(request), reply);
    } else if (request.routeOptions.url === CALENDAR_FEED_ROUTE) {
      enforceRateLimit(await countCalendarRequest(request), reply);
    } else if (CREDENTIAL_ROUTES.includes(request.routeOptions.url ?? '')) {
      const limit = await countAddressFailure(request, { increment: false });
      request.isAddressThrottled = !limit.isAllowed && limit.isExceeded;
    }
  });

  app.addHook('onError', async (request, _reply, error) => {
    if (error instanceof InvalidCredentialsError) await countAddressFailure(request);
  });
}
