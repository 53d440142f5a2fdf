import { type Employee, employeeSchema } from '@shiftlark/domain/schemas/employee';

import type { ApiClient } from './ApiClient';

export function listEmployees(api: ApiClient): Promise<Employee[]> {
  return api.listItems('/connector/employees', employeeSchema);
}
