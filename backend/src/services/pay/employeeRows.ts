import type { Database } from '../../data/database';
import {
  assertValidRows,
  findRepeatedRows,
  findUnknownEmployees,
  loadEmployeeIdsByExternalId,
} from '../publishing';

interface PublishedList<Row> {
  listName: string;
  rows: Row[];
  /** Identifies a row, in a list whose rows have no `externalId`. */
  getKey: (row: Row) => string;
}

/** Adds `employeeId` to each row. A repeated key or an unknown employee refuses the whole list. */
export async function resolveEmployeeIds<Row extends { employeeExternalId: string }>(
  transaction: Database,
  businessId: string,
  { listName, rows, getKey }: PublishedList<Row>,
): Promise<(Row & { employeeId: string })[]> {
  const employeeIds = await loadEmployeeIdsByExternalId(transaction, businessId);
  assertValidRows([
    ...findRepeatedRows(listName, rows, 'employeeExternalId', getKey),
    ...findUnknownEmployees(listName, rows, employeeIds),
  ]);
  return rows.map((row) => ({
    ...row,
    employeeId: employeeIds.get(row.employeeExternalId) as string,
  }));
}
