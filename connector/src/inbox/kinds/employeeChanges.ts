import { formatFullName } from '@shiftlark/domain/personName';
import type { RecordChange, RecordValues } from '@shiftlark/domain/schemas/publish';
import { mapValues, omit } from 'es-toolkit/object';

import { formatYesOrNo } from '../../outbox/cellFormats';
import { EMPLOYEE_COLUMNS } from './employeeColumns';

const DETAIL_COLUMNS = omit(EMPLOYEE_COLUMNS, ['externalId', 'firstName', 'lastName']);

/** Returns the name and number, and each detail that `change` sets or alters under its header. */
export function describeEmployeeValues(
  values: RecordValues,
  { before, after }: RecordChange,
): Record<string, string> {
  const name = formatFullName({
    firstName: String(values.firstName),
    lastName: String(values.lastName),
  });
  const details = mapValues(DETAIL_COLUMNS, ({ header }, key) => {
    const value = values[key] ?? '';
    const isChanged = before ? before[key] !== after?.[key] : value !== false;
    if (value === '' || !isChanged) return '';
    return `${header}: ${typeof value === 'boolean' ? formatYesOrNo(value) : value}`;
  });
  return { employee: `${name} (${values.externalId})`, ...details };
}
