import { ACTIVATION_PAGE_PATH } from '@shiftlark/domain/activationLink';
import {
  activationCodeRequestSchema,
  activationCodeSchema,
  activationSchema,
  passwordChangeSchema,
  signInSchema,
  type TokenClaims,
  type TokenResponse,
  tokenResponseSchema,
} from '@shiftlark/domain/schemas/auth';
import { z } from 'zod';

import { ACTIVATION_PAGE_HEADERS, ACTIVATION_PAGE_HTML } from '../http/activationPage';
import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { activateAccount, issueActivationCode } from '../services/accounts/activationService';
import { getEmployeeId } from '../services/accounts/employeeService';
import { changePassword, signIn } from '../services/accounts/passwordService';
import { endSession, renewSession } from '../services/accounts/sessionService';

export function registerAuthRoutes(api: Api): void {
  const signToken = (claims: TokenClaims): TokenResponse => ({ token: api.jwt.sign(claims) });

  api.post('/auth/activate', {
    config: access.anyone,
    schema: {
      summary: 'Redeem an activation code and set a password',
      body: activationSchema,
      response: { 200: tokenResponseSchema },
    },
    handler: async ({ context, isAddressThrottled, body }) =>
      signToken(await activateAccount({ ...context, isAddressThrottled }, body)),
  });

  api.post('/auth/sign-in', {
    config: access.anyone,
    schema: { summary: 'Sign in', body: signInSchema, response: { 200: tokenResponseSchema } },
    handler: async ({ context, isAddressThrottled, body }) =>
      signToken(await signIn({ ...context, isAddressThrottled }, body)),
  });

  api.get(ACTIVATION_PAGE_PATH, {
    config: access.anyone,
    schema: {
      summary: 'Get the page that opens an invitation link in the app',
      produces: ['text/html'],
      response: { 200: z.string() },
    },
    handler: async (_request, reply) =>
      reply.headers(ACTIVATION_PAGE_HEADERS).send(ACTIVATION_PAGE_HTML),
  });

  api.post('/auth/renew', {
    config: access.employees,
    schema: {
      summary: 'Get a token that lasts another 30 days',
      response: { 200: tokenResponseSchema },
    },
    handler: async ({ employeeContext }) =>
      signToken(await renewSession(employeeContext.database, employeeContext)),
  });

  api.post('/auth/change-password', {
    config: access.employees,
    schema: {
      summary: 'Change the password, revoke other tokens and get a new one',
      body: passwordChangeSchema,
      response: { 200: tokenResponseSchema },
    },
    handler: async (request) =>
      signToken(await changePassword(request.employeeContext, request.body)),
  });

  api.post('/auth/sign-out', {
    config: access.employees,
    schema: { summary: "Revoke this session's tokens", response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await endSession(request.employeeContext);
      return reply.code(204).send();
    },
  });

  api.post('/connector/activation-codes', {
    config: access.connector,
    schema: {
      summary: 'Issue a single-use activation code',
      body: activationCodeRequestSchema,
      response: { 200: activationCodeSchema },
    },
    handler: async ({ businessContext, body }) => {
      const employeeId = await getEmployeeId(businessContext, body.employeeExternalId);
      return issueActivationCode(businessContext, employeeId);
    },
  });
}
