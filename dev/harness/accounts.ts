import type { ActivationCode, SignInInput, TokenResponse } from '@shiftlark/domain/schemas/auth';
import type { Profile } from '@shiftlark/domain/schemas/employee';

import { type ApiClient, createApiClient, requireSuccess } from './apiClient';

export interface BusinessAccount {
  id: string;
  code: string;
  apiUrl: string;
  connectorKey: string;
  connector: ApiClient;
}

/** An API client that is signed in as one employee. */
export interface EmployeeAccount extends ApiClient {
  id: string;
  externalId: string;
  token: string;
  credentials: SignInInput;
  business: BusinessAccount;
}

export async function issueActivationCode(
  business: BusinessAccount,
  employeeExternalId: string,
): Promise<string> {
  const { activationCode } = await requireSuccess(
    business.connector.post<ActivationCode>('/connector/activation-codes', { employeeExternalId }),
  );
  return activationCode;
}

/** Activates a published employee through the API, with an activation code from the connector. */
export async function activateEmployee(
  business: BusinessAccount,
  externalId: string,
  password: string,
): Promise<EmployeeAccount> {
  const credentials = { businessCode: business.code, username: externalId, password };
  const activationCode = await issueActivationCode(business, externalId);
  const { token } = await requireSuccess(
    createApiClient(business.apiUrl).post<TokenResponse>('/auth/activate', {
      ...credentials,
      activationCode,
    }),
  );
  const client = createApiClient(business.apiUrl, token);
  const { id } = await requireSuccess(client.get<Profile>('/me'));
  return { ...client, id, externalId, token, credentials, business };
}
