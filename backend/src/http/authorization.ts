import fastifyJwt from '@fastify/jwt';
import type { TokenClaims } from '@shiftlark/domain/schemas/auth';
import type { EmployeeRole } from '@shiftlark/domain/schemas/employee';
import { attempt } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { authenticateConnector } from '../services/accounts/businessService';
import { authenticateEmployee } from '../services/accounts/sessionService';
import type { BusinessContext, EmployeeContext, RequestContext } from '../services/context';
import { ForbiddenError, InvalidTokenError } from '../services/errors';

type Role = EmployeeRole | 'connector' | 'anonymous';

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

async function authenticateRequest(
  request: FastifyRequest,
): Promise<EmployeeContext | BusinessContext> {
  const bearerToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!bearerToken) throw new InvalidTokenError();

  const [, claims] = attempt(() => request.server.jwt.verify<TokenClaims>(bearerToken));
  const callerContext = claims
    ? await authenticateEmployee(request.context, claims)
    : await authenticateConnector(request.context, bearerToken);
  if (!callerContext) throw new InvalidTokenError();
  return callerContext;
}

/** Closes every route to all but the roles in its `config`. A route without roles admits nobody. */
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

    const callerContext = await authenticateRequest(request);
    const role = 'employee' in callerContext ? callerContext.employee.role : 'connector';
    if (!allowedRoles.includes(role))
      throw new ForbiddenError(`Role ${role} may not use this route`);

    request.businessContext = callerContext;
    if ('employee' in callerContext) request.employeeContext = callerContext;
  });
}
