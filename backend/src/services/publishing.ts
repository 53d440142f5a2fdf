import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type {
  PublishCounts,
  PublishQuery,
  PublishResponse,
  RecordChange,
} from '@shiftlark/domain/schemas/publish';
import { eq } from 'drizzle-orm';
import { isEqual, pickBy } from 'es-toolkit';

import type { Database } from '../data/database';
import { employees } from '../models/employees';
import { InvalidInputError } from './errors';

export type PublishOutcome = RecordChange['outcome'] | 'unchanged';

function countOutcomes(outcomes: PublishOutcome[]): PublishCounts {
  const counts = { addedCount: 0, changedCount: 0, unchangedCount: 0, cancelledCount: 0 };
  for (const outcome of outcomes) counts[`${outcome}Count`] += 1;
  return counts;
}

/** Counts `items` by outcome. A dry run also lists each one that is not unchanged. */
export function buildPublishResponse<Item extends { outcome: PublishOutcome }>(
  items: Item[],
  query: PublishQuery,
  describeChange: (item: Item) => Omit<RecordChange, 'outcome'>,
): PublishResponse {
  const counts = countOutcomes(items.map((item) => item.outcome));
  if (!query.dryRun) return counts;
  const changes = items.flatMap<RecordChange>((item) => {
    const { outcome } = item;
    if (outcome === 'unchanged' || outcome !== (query.outcome ?? outcome)) return [];
    const change = describeChange(item);
    return { ...change, outcome, after: outcome === 'cancelled' ? null : change.after };
  });
  return { ...counts, changes };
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

async function loadEmployeeIdsByExternalId(
  database: Database,
  businessId: string,
): Promise<Map<string, string>> {
  const rows = await database
    .select({ id: employees.id, externalId: employees.externalId })
    .from(employees)
    .where(eq(employees.businessId, businessId));
  return new Map(rows.map((row) => [row.externalId, row.id]));
}

/** Reports `fieldName` of each row that has the key of an earlier row. The default key is that field. */
export function findRepeatedRows<
  FieldName extends string,
  Row extends Partial<Record<FieldName, string>>,
>(
  listName: string,
  rows: Row[],
  fieldName: FieldName,
  getKey: (row: Row) => string | undefined = (row) => row[fieldName],
): ErrorDetail[] {
  const firstIndexes = new Map<string, number>();
  const details: ErrorDetail[] = [];
  for (const [index, row] of rows.entries()) {
    const key = getKey(row);
    if (key === undefined) continue;
    const firstIndex = firstIndexes.get(key);
    if (firstIndex === undefined) {
      firstIndexes.set(key, index);
    } else {
      const message = `repeats ${listName}[${firstIndex}]`;
      details.push({ path: [listName, index, fieldName], message, value: row[fieldName] });
    }
  }
  return details;
}

function findUnknownEmployees(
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

/** Rejects the whole publish if `details` reports an invalid row. */
export function assertValidRows(details: ErrorDetail[]): void {
  if (details.length > 0) throw new InvalidInputError(details);
}

interface PublishedList<Row> {
  listName: string;
  rows: Row[];
  /** Identifies a row, in a list whose rows have no `externalId`. */
  getKey: (row: Row) => string;
}

/** Adds `employeeId` to each row. Throws for a repeated key or an unknown employee. */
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

/** Like `resolveEmployeeIds`, for shifts and leave: `externalId` is the key, where a row has one. */
export async function resolveRosterRows<
  Row extends { externalId?: string; employeeExternalId: string | null },
>(
  transaction: Database,
  businessId: string,
  listName: string,
  rows: Row[],
): Promise<(Row & { employeeId: Row['employeeExternalId'] })[]> {
  const employeeIds = await loadEmployeeIdsByExternalId(transaction, businessId);
  assertValidRows([
    ...findRepeatedRows(listName, rows, 'externalId'),
    ...findUnknownEmployees(listName, rows, employeeIds),
  ]);
  return rows.map((row) => ({
    ...row,
    employeeId: employeeIds.get(row.employeeExternalId ?? '') ?? null,
  }));
}
