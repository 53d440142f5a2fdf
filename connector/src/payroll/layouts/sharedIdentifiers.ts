import type { ApiClient } from '../../api/ApiClient';
import { listEmployees } from '../../api/employees';
import type { LayoutSettings } from '../layoutSettings';
import type { Layout } from './Layout';

/**
 * Returns, in lower case, each identifier that more than one employee has. Employees without hours
 * count, and so do former ones, because the payroll program would match a row to them too.
 */
export async function fetchSharedIdentifiers(
  api: ApiClient,
  { getIdentifier }: Layout,
  settings: LayoutSettings,
): Promise<Set<string>> {
  if (!getIdentifier) return new Set();
  const identifiers = (await listEmployees(api))
    .map((employee) => ({ ...employee, employeeExternalId: employee.externalId }))
    .map((employee) => getIdentifier(employee, settings).toLowerCase())
    .sort();
  return new Set(identifiers.filter((text, index) => text === identifiers[index + 1]));
}
