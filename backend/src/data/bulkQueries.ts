import { getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/**
 * Selects complete rows of `table` from a JSON array, for `insert(table).select(...)`. One parameter
 * carries any number of rows, so the statement can be prepared and has no parameter limit.
 */
export function selectJsonRows(table: PgTable, rowsJson: string | Placeholder): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from jsonb_to_recordset(${rowsJson}) as json_row(${sql.join(columnDefinitions, sql`, `)})`;
}

/** Builds the `set` of an upsert that takes the columns named by `keys` from the incoming row. */
export function buildUpsertAssignments(keys: readonly string[]): Record<string, SQL> {
  return Object.fromEntries(
    keys.map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
}

/** Like Drizzle's `inArray`, but with one array parameter for any number of values. */
export function isAnyOf(column: PgColumn, values: string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
