import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import { eq } from 'drizzle-orm';
import { isEqual, pickBy } from 'es-toolkit';

import type { Database } from '../data/database';
import { businesses } from '../models/businesses';
import { employees } from '../models/employees';
import { InvalidInputError } from './errors';

/** Serializes a business's publishes, and the decisions that write the same rows. */
export async function lockBusiness(transaction: Database, businessId: string): Promise<void> {
  await transaction
    .select({ id: businesses.id })
    .from(businesses)
    .where(eq(businesses.id, businessId))
    .for('no key update');
}

/**
 * Returns the fields of `row` that differ from `lastPublished`. Only those are applied, so a stale
 * desktop export does not undo a change that was made in Shiftlark since.
 */
export function pickChangedFields<Row extends object>(
  row: Row,
  lastPublished: Row | null,
): Partial<Row> {
  return pickBy(row, (value, key) => !isEqual(value, lastPublished?.[key as keyof Row]));
}

export async function loadEmployeeIdsByExternalId(
  database: Database,
  businessId: string,
): Promise<Map<string, string>> {
  const rows = await database
    .select({ id: employees.id, externalId: employees.externalId })
    .from(employees)
    .where(eq(employees.businessId, businessId));
  return new Map(rows.map((row) => [row.externalId, row.id]));
}

export function findRepeatedExternalIds(
  listName: string,
  rows: { externalId: string }[],
): ErrorDetail[] {
  const firstIndexes = new Map<string, number>();
  const details: ErrorDetail[] = [];
  for (const [index, { externalId }] of rows.entries()) {
    const firstIndex = firstIndexes.get(externalId);
    if (firstIndex === undefined) {
      firstIndexes.set(externalId, index);
    } else {
      const message = `repeats ${listName}[${firstIndex}]`;
      details.push({ path: [listName, index, 'externalId'], message, value: externalId });
    }
  }
  return details;
}

export function findUnknownEmployees(
  listName: string,
  rows: { employeeExternalId: string | null }[],
  employeeIdsByExternalId: Map<string, string>,
): ErrorDetail[] {
  return rows.flatMap(({ employeeExternalId }, index) => {
    if (employeeExternalId === null || employeeIdsByExternalId.has(employeeExternalId)) return [];
    const path = [listName, index, 'employeeExternalId'];
    return { path, message: 'is not a published employee', value: employeeExternalId };
  });
}

/** One invalid row refuses the whole publish. */
export function refuseInvalidRows(details: ErrorDetail[]): void {
  if (details.length > 0) throw new InvalidInputError(details);
}
