import { hasSameName, isSamePerson } from '@shiftlark/domain/employeeIdentity';
import { formatFullName } from '@shiftlark/domain/personName';
import type { PublishedEmployee } from '@shiftlark/domain/schemas/employee';
import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import { compact, countBy } from 'es-toolkit';

import type { EmployeeRow } from '../../models/employees';
import { assertValidRows } from '../publishing';

interface EmployeeMatch {
  row: PublishedEmployee;
  /** The account that `row` updates. Undefined when `row` adds one. */
  storedRow?: EmployeeRow;
  /** The account of another person, which releases `row.externalId`. */
  replacedRow?: EmployeeRow;
}

type AccountsByExternalId = Map<string, EmployeeRow>;

/** Ignores a `previousExternalId` that has been applied, because another person may hold it since. */
function findRenumberedAccount(
  { externalId, previousExternalId }: PublishedEmployee,
  accounts: AccountsByExternalId,
): EmployeeRow | undefined {
  if (!previousExternalId || previousExternalId === externalId) return undefined;
  const isApplied =
    accounts.get(externalId)?.lastPublished.previousExternalId === previousExternalId;
  return isApplied ? undefined : accounts.get(previousExternalId);
}

/** After an accepted detail change, the desktop system may hold either version. */
function listKnownVersions(account: EmployeeRow): EmployeeRow[] {
  return [account, { ...account, ...account.lastPublished }];
}

/** A repeated `new_person` row finds the account that it added, and must not replace it again. */
function isReplacement(account: EmployeeRow, row: PublishedEmployee): boolean {
  return (
    row.identity === 'new_person' &&
    !listKnownVersions(account).some((version) => hasSameName(version, row))
  );
}

function isIdentityConfirmed(account: EmployeeRow, row: PublishedEmployee, today: string): boolean {
  return (
    row.identity === 'same_person' ||
    listKnownVersions(account).some((version) => isSamePerson(version, row, today))
  );
}

/** Finds the account of each of `rows`. Throws if a row could give one person's account to another. */
export function matchEmployees(
  rows: PublishedEmployee[],
  storedRows: EmployeeRow[],
  today: string,
): EmployeeMatch[] {
  const accounts = new Map(storedRows.map((account) => [account.externalId, account]));
  const renumberedAccounts = rows.map((row) => findRenumberedAccount(row, accounts));
  const renumberCountsById = countBy(compact(renumberedAccounts), (account) => account.id);
  const errors: ErrorDetail[] = [];

  const matches = rows.map((row, index): EmployeeMatch => {
    const addError = (
      field: 'externalId' | 'previousExternalId' | 'identity',
      message: string,
    ): void => {
      errors.push({ path: ['employees', index, field], message, value: row[field] });
    };
    const renumberedAccount = renumberedAccounts[index];
    const account = accounts.get(row.externalId);
    // An account that another row renumbers leaves its externalId free.
    const holder = account && account.id in renumberCountsById ? undefined : account;
    const replacedRow = holder && isReplacement(holder, row) ? holder : undefined;
    const storedRow = renumberedAccount ?? (replacedRow ? undefined : holder);

    if (renumberedAccount && holder && !replacedRow) {
      addError(
        'externalId',
        `already has an account, for ${formatFullName(holder)}. Two accounts cannot be merged`,
      );
    } else if (renumberedAccount && renumberCountsById[renumberedAccount.id] !== 1) {
      addError('previousExternalId', 'is given for more than one employee');
    } else if (!storedRow && row.previousExternalId && row.previousExternalId !== row.externalId) {
      addError('previousExternalId', 'is not a published employee');
    } else if (storedRow && !isIdentityConfirmed(storedRow, row, today)) {
      const allowedValues = renumberedAccount ? 'same_person' : 'same_person or new_person';
      addError(
        'identity',
        `must be ${allowedValues}, because ${storedRow.externalId} belongs to ${formatFullName(storedRow)} and the row has ${formatFullName(row)}`,
      );
    }
    return { row, storedRow, replacedRow };
  });
  assertValidRows(errors);
  return matches;
}
