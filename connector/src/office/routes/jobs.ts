import { setTimeout } from 'node:timers/promises';

import { Hono } from 'hono';

import { type OfficeEnv, redirectTo, sendPage } from '../http';
import { renderProgressPage } from '../views/progressPage';
import { sendErrorPage } from './errors';

/** A job that ends within this time shows no progress page. */
const RESULT_TIMEOUT_MS = 1000;

export const jobRoutes = new Hono<OfficeEnv>();

jobRoutes.get('/:id', async (context) => {
  const job = context.var.office.jobsById.get(context.req.param('id'));
  if (!job) return context.notFound();

  const outcome = await Promise.race([job.outcome, setTimeout(RESULT_TIMEOUT_MS, null)]);
  if (!outcome) {
    context.header('Refresh', '1');
    return sendPage(context, renderProgressPage(job));
  }
  return 'error' in outcome
    ? sendErrorPage(context, outcome.error, { path: job.description.formPath })
    : redirectTo(context, outcome);
});
