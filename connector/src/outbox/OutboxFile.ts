import type { EmployeeReference } from '@shiftlark/domain/schemas/exportBatch';

import { type Cell, formatCsv } from '../table/formatCsv';

export interface OutboxFile {
  /** The start of the file's name. */
  prefix: string;
  /** Relative to the outbox directory. */
  subdirectory?: string;
  /** The singular noun for `rowCount` in messages. */
  rowNoun: string;
  rowCount: number;
  text: string;
}

/** Maps each header, in order, to the function that returns its cell. */
export type OutboxColumns<Item> = Record<string, (item: Item) => Cell>;

export const EMPLOYEE_COLUMNS: OutboxColumns<EmployeeReference> = {
  'Employee number': (item) => item.employeeExternalId,
  'Last name': (item) => item.lastName,
  'First name': (item) => item.firstName,
};

export function formatRows<Item>(
  items: Item[],
  columns: OutboxColumns<NoInfer<Item>>,
): Pick<OutboxFile, 'rowCount' | 'text'> {
  const cellGetters = Object.values(columns);
  const rows = items.map((item) => cellGetters.map((getCell) => getCell(item)));
  return { rowCount: rows.length, text: formatCsv([Object.keys(columns), ...rows]) };
}
