import {
  type Employee,
  employeeSchema,
  type PublishedEmployee,
} from '@shiftlark/domain/schemas/employee';
import { publishCountsSchema } from '@shiftlark/domain/schemas/publish';
import { z } from 'zod';

import { type ApiClient, ApiResponseError } from './ApiClient';

export function listEmployees(api: ApiClient): Promise<Employee[]> {
  return api.listItems('/connector/employees', employeeSchema);
}

/** Returns those of `employees` for which a dry run of their publish requires an `identity`. */
export async function listUnconfirmedEmployees(
  api: ApiClient,
  employees: PublishedEmployee[],
): Promise<PublishedEmployee[]> {
  try {
    await api.sendRequest('PUT', '/connector/employees?dryRun=true', publishCountsSchema, {
      employees,
    });
    return [];
  } catch (error) {
    if (!(error instanceof ApiResponseError)) throw error;
    return (error.response.details ?? []).flatMap(({ path: [, index, fieldName] }) =>
      fieldName === 'identity' ? (employees[Number(index)] ?? []) : [],
    );
  }
}

function getEmployeePath(externalId: string): string {
  return `/connector/employees/${encodeURIComponent(externalId)}`;
}

export function signOutEverywhere(api: ApiClient, externalId: string): Promise<void> {
  return api.sendRequest('POST', `${getEmployeePath(externalId)}/sign-out`, z.undefined());
}

export function setSuspension(
  api: ApiClient,
  externalId: string,
  isSuspended: boolean,
): Promise<void> {
  const path = `${getEmployeePath(externalId)}/suspension`;
  return api.sendRequest('PUT', path, z.undefined(), { isSuspended });
}
