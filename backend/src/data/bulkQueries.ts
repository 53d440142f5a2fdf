import { getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { mapValues, pick } from 'es-toolkit';

/**
 * Selects complete rows of `table` from a JSON array, for `insert(table).select(...)`. One parameter
 * carries any number of rows, so the statement can be prepared and has no parameter limit.
 */
export function selectJsonRows(table: PgTable, rowsJson: string | Placeholder): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${rowsJson}) as json_row(${sql.join(columnDefinitions, sql`, `)})`;
}

/** Builds the `set` of an upsert that copies the `keys` columns of `table` from the incoming row. */
export function buildUpsertAssignments<
  Table extends PgTable,
  Key extends keyof Table['_']['columns'],
>(table: Table, keys: readonly Key[]): Record<Key, SQL> {
  return mapValues(
    pick(getTableColumns(table), keys),
    (column) => sql`excluded.${sql.identifier(toSnakeCase(column.name))}`,
  );
}

/** Like Drizzle's `inArray`, but with one array parameter for any number of values. */
export function buildAnyOfCondition(column: PgColumn, values: string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
