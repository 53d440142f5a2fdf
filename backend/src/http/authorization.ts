import fastifyJwt from '@fastify/jwt';
import type { TokenClaims } from '@shiftlark/domain/schemas/auth';
import { attempt } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Caller } from '../services/access/caller';
import { authenticateConnector } from '../services/accounts/businessService';
import { authenticateEmployee } from '../services/accounts/sessionService';
import type { BusinessContext, EmployeeContext, RequestContext } from '../services/context';
import { ForbiddenError, InvalidTokenError } from '../services/errors';

type Role = Caller['kind'] | 'anonymous';

/** A route's `config`. Each comment names the context that the route's handler may read. */
export const access = {
  /** `request.context` */
  anyone: { roles: ['anonymous'] },
  /** `request.employeeContext` */
  employees: { roles: ['employee', 'manager'] },
  /** `request.employeeContext` */
  managers: { roles: ['manager'] },
  /** `request.businessContext` */
  connector: { roles: ['connector'] },
} satisfies Record<string, { roles: Role[] }>;

declare module 'fastify' {
  interface FastifyContextConfig {
    roles?: Role[];
  }
  interface FastifyRequest {
    context: RequestContext;
    businessContext: BusinessContext;
    employeeContext: EmployeeContext;
  }
}

interface AuthorizationOptions {
  jwtSecret: string;
  createRequestContext: () => RequestContext;
}

/** Sets `request.businessContext`, and for an employee's token also `request.employeeContext`. */
async function authenticateRequest(request: FastifyRequest): Promise<void> {
  const bearerToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!bearerToken) throw new InvalidTokenError();

  const [, claims] = attempt(() => request.server.jwt.verify<TokenClaims>(bearerToken));
  if (claims) {
    const employeeContext = await authenticateEmployee(request.context, claims);
    if (!employeeContext) throw new InvalidTokenError();
    request.employeeContext = employeeContext;
    request.businessContext = employeeContext;
  } else {
    const connectorContext = await authenticateConnector(request.context, bearerToken);
    if (!connectorContext) throw new InvalidTokenError();
    request.businessContext = connectorContext;
  }
}

/** Rejects a caller whose `kind` is not in the route's `config.roles`, which is empty by default. */
export async function registerAuthorization(
  app: FastifyInstance,
  options: AuthorizationOptions,
): Promise<void> {
  // authenticateEmployee checks expiry, against the injected clock.
  await app.register(fastifyJwt, { secret: options.jwtSecret, verify: { ignoreExpiration: true } });
  app.decorateRequest('context');
  app.decorateRequest('businessContext');
  app.decorateRequest('employeeContext');

  app.addHook('onRequest', async (request) => {
    request.context = options.createRequestContext();
    const allowedRoles = request.routeOptions.config.roles ?? [];
    if (request.is404 || allowedRoles.includes('anonymous')) return;

    await authenticateRequest(request);
    const { kind } = request.businessContext.caller;
    if (!allowedRoles.includes(kind))
      throw new ForbiddenError(`Role ${kind} may not use this route`);
  });
}
