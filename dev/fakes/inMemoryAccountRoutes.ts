import { signInSchema, type TokenClaims, type TokenResponse } from '@shiftlark/domain/schemas/auth';
import type { Profile } from '@shiftlark/domain/schemas/employee';

import { DEV_PASSWORD } from '../testLogins';
import {
  buildErrorResponse,
  type FakeRequest,
  FakeResponse,
  type InMemoryServer,
} from './InMemoryServer';

const TOKEN_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

export function issueFakeToken(server: InMemoryServer, profile: Profile): TokenResponse {
  const iat = Math.floor(Date.now() / 1000);
  const claims: TokenClaims = {
    sub: profile.id,
    sid: crypto.randomUUID(),
    role: profile.role,
    businessId: profile.businessId,
    iat,
    exp: iat + TOKEN_LIFETIME_SECONDS,
  };
  const token = `header.${btoa(JSON.stringify(claims))}.signature`;
  server.profilesByToken.set(token, profile);
  return { token };
}

/** Lets each of `profiles` sign in with their employee number and `DEV_PASSWORD`. */
export function addAccountRoutes(server: InMemoryServer, profiles: Profile[]): void {
  function signIn(request: FakeRequest): TokenResponse | FakeResponse {
    const { businessCode, username, password } = signInSchema.parse(request.body);
    const profile = profiles.find(
      ({ business, externalId }) => business.code === businessCode && externalId === username,
    );
    return profile && password === DEV_PASSWORD
      ? issueFakeToken(server, profile)
      : buildErrorResponse(401, 'invalid_credentials');
  }

  server.setHandler('POST /auth/sign-in', signIn);
  server.setHandler('POST /auth/activate', signIn);
  server.setHandler('POST /auth/renew', (request) =>
    issueFakeToken(server, server.getCaller(request)),
  );
  server.setHandler('POST /auth/sign-out', ({ token = '' }) => {
    server.profilesByToken.delete(token);
    return new FakeResponse(204);
  });
  server.setHandler('POST /auth/sign-out-everywhere', () => {
    server.profilesByToken.clear();
    return new FakeResponse(204);
  });
  server.setHandler('GET /me', (request) => server.getCaller(request));
}
