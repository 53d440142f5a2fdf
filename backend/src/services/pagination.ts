import type { Page } from '@shiftlark/domain/schemas/common';
import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';

import { InvalidInputError } from './errors';

const DEFAULT_PAGE_SIZE = 1000;

interface KeysetOptions<Key extends string> {
  /** The sort columns by row key, most significant first. Together they must be unique. */
  columns: Record<Key, SQLWrapper>;
  /** Validates the values of `columns` in a cursor. */
  schema: z.ZodType<Record<NoInfer<Key>, unknown>>;
  direction?: 'ascending' | 'descending';
  pageSize?: number;
}

interface Keyset<Key extends string> {
  orderBy: SQL[];
  /** One more than the page size: the extra row shows that another page follows. */
  limit: number;
  buildCursorCondition: (cursor: string | undefined) => SQL | undefined;
  buildPage: <Row extends Record<Key, unknown>>(rows: Row[]) => Page<Row>;
}

/** Defines keyset pagination, whose cost does not grow with the number of earlier pages. */
export function defineKeyset<Key extends string>(options: KeysetOptions<Key>): Keyset<Key> {
  const { schema, direction = 'ascending', pageSize = DEFAULT_PAGE_SIZE } = options;
  const keys = Object.keys(options.columns) as Key[];
  const columns = keys.map((key) => options.columns[key]);

  function decodeCursor(cursor: string): unknown[] {
    try {
      const lastRow = schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      return keys.map((key) => lastRow[key]);
    } catch {
      throw new InvalidInputError([
        { path: ['cursor'], message: 'must be a nextCursor of this list' },
      ]);
    }
  }

  return {
    orderBy: columns.map((column) => (direction === 'ascending' ? asc(column) : desc(column))),
    limit: pageSize + 1,
    buildCursorCondition(cursor) {
      if (cursor === undefined) return undefined;
      const values = decodeCursor(cursor);
      return direction === 'ascending' ? sql`${columns} > ${values}` : sql`${columns} < ${values}`;
    },
    buildPage(rows) {
      const items = rows.slice(0, pageSize);
      const nextCursor =
        rows.length > pageSize
          ? Buffer.from(JSON.stringify(items.at(-1), keys)).toString('base64url')
          : null;
      return { items, nextCursor };
    },
  };
}

/** Follows `nextCursor` to the end. For a list that its query bounds, such as a date range. */
export async function listAllItems<Item>(
  listPage: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await listPage(cursor);
  return nextCursor === null ? items : [...items, ...(await listAllItems(listPage, nextCursor))];
}
