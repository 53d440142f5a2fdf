import { formatFullName } from '@shiftlark/domain/personName';
import type { RecordChange, RecordValues } from '@shiftlark/domain/schemas/publish';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { formatYesOrNo } from '../../../outbox/cellFormats';
import { EMPLOYEE_COLUMNS } from './employeeColumns';

const DETAIL_COLUMNS = omit(EMPLOYEE_COLUMNS, ['externalId', 'firstName', 'lastName']);

function formatValue(value: RecordValues[string] | undefined): string {
  if (Array.isArray(value)) return value.join('; ');
  return typeof value === 'boolean' ? formatYesOrNo(value) : String(value ?? '');
}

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
    const text = formatValue(values[key]);
    const isChanged = before ? !isEqual(before[key], after?.[key]) : values[key] !== false;
    return text !== '' && isChanged ? `${header}: ${text}` : '';
  });
  return { employee: `${name} (${String(values.externalId)})`, ...details };
}
