import { Column, is, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Fields = Record<string, Column | SQL>;

/** Writes an instant as the `instant` column type reads it. */
function toJsonValue(field: Column | SQL): SQL {
  return is(field, Column) && field.getSQLType() === 'timestamp with time zone'
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${field}`;
}

/**
 * Selects `fields` as one JSON value, for hot paths: pg and Drizzle pay per column to decode a row.
 * Not for `numeric` columns, which JSON would turn into floats.
 */
export function toJsonObject<Selection extends Fields>(
  fields: Selection,
): SQL<SelectResultFields<Selection>> {
  const entries = Object.entries(fields).map(
    ([key, field]) => sql`${sql.raw(`'${key}'`)}, ${toJsonValue(field)}`,
  );
  return sql`json_build_object(${sql.join(entries, sql`, `)})`;
}

/** Aggregates the `toJsonObject` of every row. */
export function toJsonArray<Selection extends Fields>(
  fields: Selection,
): SQL<SelectResultFields<Selection>[]> {
  return sql`coalesce(json_agg(${toJsonObject(fields)}), '[]')`;
}
