import { formatFullName } from '@shiftlark/domain/personName';
import type { PublishedEmployee } from '@shiftlark/domain/schemas/employee';
import { omitBy } from 'es-toolkit/object/omitBy';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';

import { CellError } from './CellError';
import { normalizeName } from './names';

/** 1001 as a spreadsheet may format it: 1,001 or 1001.00 or 1.001E+03. */
const FORMATTED_NUMBER_PATTERN = /^([1-9]\d{0,2}([,. ]\d{3})+|[\d,]+\.0+|[\d.,]+E\+\d+)$/i;

export type KnownEmployee = Pick<
  PublishedEmployee,
  | 'externalId'
  | 'firstName'
  | 'lastName'
  | 'role'
  | 'managedLocations'
  | 'email'
  | 'employmentEndDate'
>;

type EmployeeIndex = Map<string, KnownEmployee[]>;

function normalizeNumber(employeeNumber: string): string {
  return employeeNumber.toLowerCase().replace(/^0+/, '');
}

const INDEX_KEY_LISTERS = {
  number: ({ externalId }) => [normalizeNumber(externalId)],
  email: ({ email }) => (email ? [email.toLowerCase()] : []),
  name: (employee) => [normalizeName(formatFullName(employee))],
  nameWord: (employee) => normalizeName(formatFullName(employee)).split(' '),
} satisfies Record<string, (employee: KnownEmployee) => string[]>;

type IndexName = keyof typeof INDEX_KEY_LISTERS;

/** The employees that a file may reference. */
export class EmployeeDirectory {
  private readonly employeesByNumber = new Map<string, KnownEmployee>();
  private readonly publishedNumbers = new Set<string>();
  private indexes: Partial<Record<IndexName, EmployeeIndex>> = {};

  /** `isPublished` is false in a dry run, where later files may still reference `employees`. */
  addEmployees(employees: KnownEmployee[], { isPublished }: { isPublished: boolean }): void {
    for (const employee of employees) {
      const { externalId } = employee;
      const knownEmployee = this.getEmployee(externalId) ?? employee;
      this.employeesByNumber.set(externalId, {
        ...knownEmployee,
        ...omitBy(employee, isUndefined),
      });
      if (isPublished) this.publishedNumbers.add(externalId);
    }
    this.indexes = {};
  }

  replaceEmployees(publishedEmployees: KnownEmployee[]): void {
    this.employeesByNumber.clear();
    this.publishedNumbers.clear();
    this.addEmployees(publishedEmployees, { isPublished: true });
  }

  getEmployee(employeeNumber: string): KnownEmployee | undefined {
    return this.employeesByNumber.get(employeeNumber);
  }

  isPublished(employeeNumber: string): boolean {
    return this.publishedNumbers.has(employeeNumber);
  }

  /** Returns `Priya Nair (1001)`. */
  describeEmployee(employeeNumber: string): string {
    const employee = this.getEmployee(employeeNumber);
    return employee ? `${formatFullName(employee)} (${employeeNumber})` : employeeNumber;
  }

  /** Returns the known numbers that equal `text` apart from letter case and leading zeros. */
  listSimilarNumbers(text: string): string[] {
    return this.searchIndex('number', normalizeNumber(text));
  }

  /** Ignores letter case, as sign-in does. */
  findNumber(text: string): string | undefined {
    const matches = this.listSimilarNumbers(text).filter(
      (candidate) => candidate.toLowerCase() === text.toLowerCase(),
    );
    return matches.length === 1 ? matches[0] : matches.find((candidate) => candidate === text);
  }

  listNumbersByEmail(email: string): string[] {
    return this.searchIndex('email', email.toLowerCase());
  }

  listNumbersByName(name: string): string[] {
    return this.searchIndex('name', normalizeName(name));
  }

  /** Returns the employees whose name shares a word with `name`, rarest word first. */
  listNumbersBySimilarName(name: string): string[] {
    return normalizeName(name)
      .split(' ')
      .map((word) => this.searchIndex('nameWord', word))
      .sort((left, right) => left.length - right.length)
      .flat();
  }

  private searchIndex(indexName: IndexName, key: string): string[] {
    const index = (this.indexes[indexName] ??= this.buildIndex(indexName));
    return (index.get(key) ?? []).map(({ externalId }) => externalId);
  }

  private buildIndex(indexName: IndexName): EmployeeIndex {
    const index: EmployeeIndex = new Map();
    for (const employee of this.employeesByNumber.values()) {
      for (const key of INDEX_KEY_LISTERS[indexName](employee)) {
        const employees = index.get(key) ?? [];
        employees.push(employee);
        index.set(key, employees);
      }
    }
    return index;
  }
}

export function rejectFormattedNumber(text: string): void {
  if (!FORMATTED_NUMBER_PATTERN.test(text)) return;
  throw new CellError('looks like an amount. Format the column as text and save the file again');
}

export function parseEmployeeNumber(
  text: string,
  { employees }: { employees: EmployeeDirectory },
): string {
  const employeeNumber = employees.findNumber(text);
  if (employeeNumber !== undefined) return employeeNumber;

  rejectFormattedNumber(text);
  const [similarNumber] = employees.listSimilarNumbers(text);
  const advice = similarNumber
    ? `If you mean ${similarNumber}, write it exactly so`
    : 'Check it, or add the person to your staff list';
  throw new CellError(`is not an employee number that Shiftlark knows. ${advice}`);
}
