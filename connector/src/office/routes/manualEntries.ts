import { Hono } from 'hono';
import { z } from 'zod';

import { type OfficeEnv, parseForm, readForm, redirectTo } from '../http';

const entryFormSchema = z.object({
  isEntered: z.stringbool(),
  returnPath: z.string().regex(/^\/(?!\/)[\w/?=&-]*$/),
});

export const manualEntryRoutes = new Hono<OfficeEnv>();

manualEntryRoutes.post('/', async (context) => {
  const { enteredRecords } = context.var.office;
  const { isEntered, returnPath } = await parseForm(context, entryFormSchema);
  const keys = (await readForm(context)).getAll('key');
  await (isEntered ? enteredRecords.addKeys(keys) : enteredRecords.removeKeys(keys));
  return redirectTo(context, { path: `${returnPath}#manual-entries` });
});
