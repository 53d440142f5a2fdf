import { listItems } from '../../../backend/test/support/listItems';

export const EMPLOYEES_HEADER = 'Employee number,First name,Last name';
export const EMPLOYEES_FILE = [EMPLOYEES_HEADER, '1001,Priya,Nair'];

export function listEmployees(connector) {
  return listItems(connector, '/connector/employees');
}
