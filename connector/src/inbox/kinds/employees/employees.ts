import { isReinstatement } from '@shiftlark/domain/employeeIdentity';
import { describeManagedLocations, toLocationKey } from '@shiftlark/domain/location';
import { formatFullName } from '@shiftlark/domain/personName';
import type { PublishedEmployee } from '@shiftlark/domain/schemas/employee';
import { compact } from 'es-toolkit/array/compact';
import { xorBy } from 'es-toolkit/array/xorBy';

import { listEmployees } from '../../../api/employees';
import type { Diagnostic } from '../../../table/Diagnostics';
import type { Table } from '../../../table/Table';
import { defineFileKind, type FileContext, type PublishResult } from '../../FileKind';
import { publishRecords } from '../../publishing';
import { describeEmployeeValues } from './employeeChanges';
import type { EmployeeValues } from './employeeColumns';
import { resolveCommaLists } from './employeeLocations';
import {
  confirmChangedNames,
  confirmNewNumbers,
  confirmReinstatedManagers,
  type EmployeeRecord,
  findAccount,
} from './employeeQuestions';
import { applyActiveColumn, EMPLOYEES_FORMAT, readEmployees } from './employeeRecords';

/** Describes the changes that affect what an account can do, which a count would hide. */
function describeAccessChanges(
  { row, fields }: EmployeeRecord,
  { employees, today }: FileContext,
): Diagnostic[] {
  const before = findAccount(fields, employees);
  if (!before) return [];
  const { externalId, role = before.role, employmentEndDate = before.employmentEndDate } = fields;
  const { managedLocations: previousLocations = [] } = before;
  const { managedLocations = previousLocations } = fields;
  const clauses = compact([
    externalId !== before.externalId && `is renumbered from ${before.externalId}`,
    isReinstatement(before, { employmentEndDate }, today) && 'is reinstated',
    role !== before.role && (role === 'manager' ? 'becomes a manager' : 'stops being a manager'),
    role === 'manager' &&
      xorBy(previousLocations, managedLocations, toLocationKey).length > 0 &&
      `now manages ${describeManagedLocations(managedLocations)}`,
  ]);
  return clauses.map((clause) => ({
    rowNumber: row.rowNumber,
    message: `${formatFullName(fields)} (${externalId}) ${clause}`,
  }));
}

async function updateDirectory(
  rows: PublishedEmployee[],
  { api, employees, isDryRun }: FileContext,
): Promise<void> {
  const hasMovedNumber = rows.some(
    (row) => row.previousExternalId || row.identity === 'new_person',
  );
  if (hasMovedNumber && !isDryRun) employees.replaceEmployees(await listEmployees(api));
  else employees.addEmployees(rows, { isPublished: !isDryRun });
}

async function publishEmployees(
  table: Table<EmployeeValues>,
  context: FileContext,
): Promise<PublishResult> {
  let records = readEmployees(table, context);
  records = resolveCommaLists(records, context);
  records = await confirmChangedNames(records, context);
  records = confirmNewNumbers(records, context);
  records = applyActiveColumn(records, context);
  records = confirmReinstatedManagers(records, context);

  const result = await publishRecords(
    {
      records,
      recordNoun: 'employee',
      path: '/connector/employees',
      listName: 'employees',
      describeValues: describeEmployeeValues,
    },
    context,
  );
  for (const record of records)
    context.diagnostics.notes.push(...describeAccessChanges(record, context));
  await updateDirectory(
    records.map(({ fields }) => fields),
    context,
  );
  return result;
}

export const employeesFile = defineFileKind({
  ...EMPLOYEES_FORMAT,
  listRecordKeys: (table) => table.listDistinctValues('externalId'),
  publishTable: publishEmployees,
});
