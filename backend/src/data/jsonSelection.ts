import { Column, is, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type {
  SelectResultField,
  SelectResultFields,
} from 'drizzle-orm/query-builders/select.types';
import { mapValues } from 'es-toolkit';

import { type Database, definePreparedQuery } from './database';

type Fields = Record<string, Column | SQL>;
type JsonFields<Selection extends Fields> = {
  [Key in keyof Selection]: SQL.Aliased<SelectResultField<Selection[Key]>>;
};

/** Formats a timestamp as the `instant` column type does. */
function toJsonValue(field: Column | SQL): SQL {
  return is(field, Column) && field.getSQLType() === 'timestamp with time zone'
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${field}`;
}

/**
 * Selects `fields` as one JSON value, for hot paths: decoding a row takes time per column.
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

/** Names each of `fields` by its key, for the subquery of `toJsonArray`. */
export function toJsonFields<Selection extends Fields>(fields: Selection): JsonFields<Selection> {
  return mapValues(fields, (field, key) =>
    toJsonValue(field).as(String(key)),
  ) as JsonFields<Selection>;
}

/** Selects the rows of `subquery`, which selects `toJsonFields`, as one column, in order. */
export function toJsonArray<Row>(subquery: SQLWrapper & PromiseLike<Row[]>): SQL<Row[]> {
  return sql`to_json(array(select json_row from ${subquery} as json_row))`;
}

/** Prepares one statement that returns several `toJsonArray` lists, to save a round trip for each. */
export function defineListsQuery<Lists extends Record<string, SQL<unknown[]>>>(
  name: string,
  selectLists: (database: Database) => Lists,
): (database: Database, values: Record<string, unknown>) => Promise<SelectResultFields<Lists>> {
  const getQuery = definePreparedQuery((database) =>
    database
      .select<Record<string, SQL>>(selectLists(database))
      .from(sql`(select) as single_row`)
      .prepare(name),
  );
  return async (database, values) => {
    const [lists] = await getQuery(database).execute(values);
    return lists as SelectResultFields<Lists>;
  };
}
