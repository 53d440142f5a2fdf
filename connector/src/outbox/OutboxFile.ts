import type { EmployeeReference } from '@shiftlark/domain/schemas/exportBatch';

import { type Cell, formatCsv } from '../table/formatCsv';
import { toZonedParts } from './cellFormats';

export interface OutboxFile {
  /** The start of the file's name. */
  prefix: string;
  /** `csv` unless set. */
  extension?: string;
  /** Relative to the outbox directory. */
  subdirectory?: string;
  /** The singular noun for `rowCount` in messages. */
  rowNoun: string;
  rowCount: number;
  content: string | Buffer;
}

/** Maps each header, in order, to the function that returns its cell. */
export type OutboxColumns<Item> = Record<string, (item: Item) => Cell>;

export const EMPLOYEE_REFERENCE_COLUMNS: OutboxColumns<EmployeeReference> = {
  'Employee number': (item) => item.employeeExternalId,
  'Last name': (item) => item.lastName,
  'First name': (item) => item.firstName,
};

export function formatRows<Item>(
  items: Item[],
  columns: OutboxColumns<NoInfer<Item>>,
): Pick<OutboxFile, 'rowCount' | 'content'> {
  const cellGetters = Object.values(columns);
  const rows = items.map((item) => cellGetters.map((getCell) => getCell(item)));
  // A concatenated string takes several times the memory of its bytes.
  const content = Buffer.from(formatCsv([Object.keys(columns), ...rows]));
  return { rowCount: rows.length, content };
}

/** Such as `timesheets-2027-03-22-091500-<id>.csv`, so that names sort oldest first. */
export function buildFileName(
  { prefix, extension = 'csv' }: OutboxFile,
  batch: { id: string; createdAt: string },
  timezone: string,
): string {
  const { date, time } = toZonedParts(batch.createdAt, timezone);
  return `${prefix}-${date}-${time.replaceAll(':', '')}-${batch.id}.${extension}`;
}
