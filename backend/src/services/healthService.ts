import { sql } from 'drizzle-orm';

import type { RequestContext } from './context';

export async function checkHealth({ database }: RequestContext): Promise<{ status: 'ok' }> {
  await database.execute(sql`select 1`);
  return { status: 'ok' };
}
