import { hasSameName, isReinstatement } from '@shiftlark/domain/employeeIdentity';
import { formatFullName } from '@shiftlark/domain/personName';
import type { PublishedEmployee } from '@shiftlark/domain/schemas/employee';
import { compact } from 'es-toolkit/array/compact';
import { union } from 'es-toolkit/array/union';

import { listUnconfirmedEmployees } from '../../../api/employees';
import { formatDate } from '../../../formatting';
import type { EmployeeDirectory, KnownEmployee } from '../../../values/EmployeeDirectory';
import type { FileContext } from '../../FileKind';
import type { SourceRecord } from '../../publishing';

// Each confirm function applies the answers to its question, and omits the records that wait for one.

export interface EmployeeRecord extends SourceRecord<PublishedEmployee> {
  /** The Active column, which is not published. */
  isActive?: boolean;
}

export function updateFields(
  record: EmployeeRecord,
  fields: Partial<PublishedEmployee>,
): EmployeeRecord {
  return { ...record, fields: { ...record.fields, ...fields } };
}

/** Returns the account that publishing `employee` updates, or undefined if it adds one. */
export function findAccount(
  employee: PublishedEmployee,
  employees: EmployeeDirectory,
): KnownEmployee | undefined {
  const holder = employees.getEmployee(employee.externalId);
  if (holder && hasSameName(holder, employee)) return holder;
  const renumberedAccount = employees.getEmployee(employee.previousExternalId ?? '');
  return renumberedAccount ?? (employee.identity === 'new_person' ? undefined : holder);
}

/** The API decides which names need an answer, because only it knows each last published name. */
export async function confirmChangedNames(
  records: EmployeeRecord[],
  { api, employees, questionnaire }: FileContext,
): Promise<EmployeeRecord[]> {
  const rows = records.map(({ fields }) => fields);
  if (rows.every((row) => hasSameName(findAccount(row, employees) ?? row, row))) return records;
  const unconfirmedRows = new Set(await listUnconfirmedEmployees(api, rows));

  return records.flatMap((record) => {
    const { row, fields } = record;
    const account = findAccount(fields, employees);
    if (!account || !unconfirmedRows.has(fields)) return record;

    const [storedName, newName] = [formatFullName(account), formatFullName(fields)];
    const answer = questionnaire.askQuestion({
      topic: 'changed-name',
      subject: [account.externalId, storedName, newName],
      text: `Number ${account.externalId} belongs to ${storedName}, but the file gives it to ${newName}. Is that a different person?`,
      scope: 'rows',
      rows: [row],
      employeeNumber: fields.externalId,
      choices: [
        { value: 'new', label: 'A different person, who gets a new account' },
        {
          value: 'same',
          label: `The same person, who keeps the pay slips and hours of ${storedName}`,
        },
      ],
    });
    if (answer === undefined) return [];
    return answer === 'same'
      ? updateFields(record, { identity: 'same_person' })
      : updateFields(record, { identity: 'new_person', previousExternalId: undefined });
  });
}

/** Asks whether someone who would get a new account has one under another number. */
export function confirmNewNumbers(
  records: EmployeeRecord[],
  { employees, questionnaire }: FileContext,
): EmployeeRecord[] {
  const continuingNumbers = new Set(
    records.flatMap(({ fields }) =>
      fields.employmentEndDate && !fields.previousExternalId
        ? []
        : findAccount(fields, employees)?.externalId,
    ),
  );

  return records.flatMap((record) => {
    const { row, fields } = record;
    if (fields.previousExternalId || findAccount(fields, employees)) return record;

    // Relatives can share an e-mail address, so the first name must match too.
    const emailMatches = compact([fields.email])
      .flatMap((email) => employees.listNumbersByEmail(email))
      .filter((number) => employees.getEmployee(number)?.firstName === fields.firstName);
    const candidates = union(
      employees.listNumbersByName(formatFullName(fields)),
      emailMatches,
    ).filter((number) => number !== fields.externalId && !continuingNumbers.has(number));
    if (candidates.length === 0) return record;

    const answer = questionnaire.askQuestion({
      topic: 'new-number',
      subject: [fields.externalId, formatFullName(fields), candidates],
      text: `${formatFullName(fields)} has the new number ${fields.externalId}. Do they already have an account?`,
      scope: 'rows',
      rows: [row],
      employeeNumber: fields.externalId,
      choices: [
        ...candidates.map((value) => ({
          value,
          label: `Yes, renumber ${employees.describeEmployee(value)}`,
        })),
        { value: 'new', label: 'No, they are a different person' },
      ],
    });
    if (answer === undefined) return [];
    return answer === 'new' ? record : updateFields(record, { previousExternalId: answer });
  });
}

export function askIsRehired(
  { row, fields }: EmployeeRecord,
  endDate: string,
  { employees, questionnaire }: FileContext,
): 'yes' | 'no' | undefined {
  const isManager = (fields.role ?? findAccount(fields, employees)?.role) === 'manager';
  return questionnaire.askQuestion({
    topic: 'is-rehired',
    subject: [fields.externalId, endDate],
    text: `${formatFullName(fields)} has the End date ${formatDate(endDate)}, but is active in the file. Do they work for you again${isManager ? ', as a manager' : ''}?`,
    scope: 'rows',
    rows: [row],
    choices: [
      { value: 'yes', label: 'Yes, reinstate them', isSingleUse: true },
      { value: 'no', label: 'No, keep their End date' },
    ],
  });
}

export function confirmReinstatedManagers(
  records: EmployeeRecord[],
  context: FileContext,
): EmployeeRecord[] {
  return records.flatMap((record) => {
    const before = findAccount(record.fields, context.employees);
    if (!before?.employmentEndDate) return record;
    const { role = before.role, employmentEndDate = before.employmentEndDate } = record.fields;
    if (role !== 'manager' || !isReinstatement(before, { employmentEndDate }, context.today))
      return record;

    const answer = askIsRehired(record, before.employmentEndDate, context);
    if (answer === undefined) return [];
    return answer === 'yes'
      ? record
      : updateFields(record, { employmentEndDate: before.employmentEndDate });
  });
}
