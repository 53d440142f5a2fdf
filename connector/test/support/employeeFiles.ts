import { requireSuccess } from '../../../dev/harness/apiClient';

export const EMPLOYEES_HEADER = 'Employee number,First name,Last name';
export const EMPLOYEES_FILE = [EMPLOYEES_HEADER, '1001,Priya,Nair'];

export async function listEmployees(connector) {
  const { items } = await requireSuccess(connector.get('/connector/employees'));
  return items;
}
