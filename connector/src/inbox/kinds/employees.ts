import type { PublishedEmployee } from '@shiftlark/domain/schemas/employee';

import { defineFileKind, type FileContext, type PublishResult } from '../FileKind';
import { publishRecords, type SourceRecord } from '../publishing';
import { EMPLOYEES_FORMAT, readEmployees } from './employeeRecords';

async function publishEmployees(
  records: SourceRecord<PublishedEmployee>[],
  context: FileContext,
): Promise<PublishResult> {
  const result = await publishRecords(
    { records, recordNoun: 'employee', path: '/connector/employees', listName: 'employees' },
    context,
  );
  const employees = records.map(({ fields }) => fields);
  context.employees.addEmployees(employees, { isPublished: !context.isDryRun });
  return result;
}

export const employeesFile = defineFileKind({
  ...EMPLOYEES_FORMAT,
  listRecordKeys: (table) => table.listDistinctValues('externalId'),
  publishTable: (table, context) => publishEmployees(readEmployees(table, context), context),
});
