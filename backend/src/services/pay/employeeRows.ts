import type { ErrorDetail } from '@shiftlark/domain/schemas/error';

import type { Database } from '../../data/database';
import {
  findRepeatedExternalIds,
  findUnknownEmployees,
  loadEmployeeIdsByExternalId,
  refuseInvalidRows,
} from '../publishing';

interface PublishedList<Row> {
  listName: string;
  rows: Row[];
  /** Identifies a row, in a list whose rows have no `externalId`. */
  getKey: (row: Row) => string;
}

function findRepeatedKeys<Row>({ listName, rows, getKey }: PublishedList<Row>): ErrorDetail[] {
  const keys = rows.map((row) => ({ externalId: getKey(row) }));
  return findRepeatedExternalIds(listName, keys).map((detail) => ({
    ...detail,
    path: detail.path.with(-1, 'employeeExternalId'),
  }));
}

/** Adds `employeeId` to each row. A repeated key or an unknown employee refuses the whole list. */
export async function resolveEmployeeIds<Row extends { employeeExternalId: string }>(
  transaction: Database,
  businessId: string,
  list: PublishedList<Row>,
): Promise<(Row & { employeeId: string })[]> {
  const employeeIds = await loadEmployeeIdsByExternalId(transaction, businessId);
  refuseInvalidRows([
    ...findRepeatedKeys(list),
    ...findUnknownEmployees(list.listName, list.rows, employeeIds),
  ]);
  return list.rows.map((row) => ({
    ...row,
    employeeId: employeeIds.get(row.employeeExternalId) as string,
  }));
}
