import { randomBytes } from 'node:crypto';

import { createBusiness } from '@shiftlark/backend/services/accounts/businessService';
import type { BusinessUpdate } from '@shiftlark/domain/schemas/business';
import type { PublishedEmployee } from '@shiftlark/domain/schemas/employee';

import { activateEmployee, type BusinessAccount, type EmployeeAccount } from './accounts';
import { createApiClient, requireSuccess } from './apiClient';
import type { RunningApi } from './testApi';

const TEST_PASSWORD = 'test-password';

function generateCode(): string {
  return randomBytes(5).toString('hex').toUpperCase();
}

/** Creates a business with a unique code, so that tests can share one database. */
export async function createTestBusiness(
  api: RunningApi,
  { timezone = 'Australia/Sydney', ...settings }: BusinessUpdate & { timezone?: string } = {},
): Promise<BusinessAccount> {
  const { businessId, code, connectorKey } = await createBusiness(api.database, {
    name: 'Harbour Coffee Co',
    code: generateCode(),
    timezone,
  });
  const connector = createApiClient(api.url, connectorKey);
  await requireSuccess(connector.patch('/connector/business', settings));
  return { id: businessId, code, apiUrl: api.url, connectorKey, connector };
}

/** Publishes one employee, named Priya Nair unless `fields` overrides the name. */
export async function publishTestEmployee(
  business: BusinessAccount,
  fields: Partial<PublishedEmployee> & { externalId: string },
): Promise<void> {
  const employees = [{ firstName: 'Priya', lastName: 'Nair', identity: 'same_person', ...fields }];
  await requireSuccess(business.connector.put('/connector/employees', { employees }));
}

export async function createTestEmployee(
  business: BusinessAccount,
  fields: Partial<PublishedEmployee> = {},
): Promise<EmployeeAccount> {
  const externalId = fields.externalId ?? generateCode();
  await publishTestEmployee(business, { ...fields, externalId });
  return activateEmployee(business, externalId, TEST_PASSWORD);
}
