import { type SQL, sql } from 'drizzle-orm';

import type { Database } from './database';

/** Returns the COLLATE clause for `language`. PostgreSQL built without ICU gets its default. */
export async function loadCollateClause(database: Database, language: string): Promise<SQL> {
  const names = sql`${sql.param([`${language}-x-icu`, 'und-x-icu'])}::name[]`;
  const [collation] = await database
    .select({ name: sql<string>`collname` })
    .from(sql`pg_collation`)
    .where(sql`collname = any(${names})`)
    .orderBy(sql`array_position(${names}, collname)`)
    .limit(1);
  return sql`collate ${sql.identifier(collation?.name ?? 'default')}`;
}
