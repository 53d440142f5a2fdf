import { externalIdSchema } from '@shiftlark/domain/schemas/common';
import { decimalSchema } from '@shiftlark/domain/schemas/decimal';

import { parseDecimal } from '../../values/decimals';
import { parseEmployeeNumber } from '../../values/EmployeeNumbers';

export const EMPLOYEE_NUMBER = { header: 'Employee number', parse: parseEmployeeNumber } as const;

export const OPTIONAL_ID = {
  isOptional: true,
  emptyValue: undefined,
  schema: externalIdSchema,
} as const;

export const DECIMAL = { isDecimal: true, parse: parseDecimal, schema: decimalSchema } as const;
