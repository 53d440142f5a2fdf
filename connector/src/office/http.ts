import { randomUUID } from 'node:crypto';

import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';

import { ConnectorError } from '../errors';
import type { Session } from '../session';
import type { Office } from './Office';
import { type Destination, Job } from './state/Job';
import type { FormState } from './views/components/fields';
import { type Page, renderLayout } from './views/layout';

export interface OfficeEnv {
  Variables: { office: Office };
}
export type OfficeContext = Context<OfficeEnv>;

const jobFormSchema = z.object({ jobId: z.uuid() });

export async function sendPage(
  context: OfficeContext,
  page: Page,
  statusCode: ContentfulStatusCode = 200,
): Promise<Response> {
  const { status, noticesById } = context.var.office;
  const notice = noticesById.get(context.req.query('notice') ?? '');
  return context.html(await renderLayout(page, { status, notice }), statusCode);
}

/** `fileName` must be ASCII, with no quotation mark. */
export function sendDownload(
  context: OfficeContext,
  fileName: string,
  content: string | Buffer,
): Response {
  return context.body(new Uint8Array(Buffer.from(content)), 200, {
    'Content-Type': 'application/octet-stream',
    'Content-Disposition': `attachment; filename="${fileName}"`,
  });
}

/** The address holds only the notice's id, so a link cannot put text on a page. */
export function redirectTo(context: OfficeContext, { path, notice }: Destination): Response {
  const url = new URL(path, context.req.url);
  if (notice) {
    const noticeId = randomUUID();
    context.var.office.noticesById.set(noticeId, notice);
    url.searchParams.set('notice', noticeId);
  }
  return context.redirect(url.pathname + url.search + url.hash, 303);
}

export async function readForm(context: OfficeContext): Promise<URLSearchParams> {
  return new URLSearchParams(await context.req.text());
}

/** For a form that the browser has validated, or that has only hidden fields. */
export async function parseForm<Data>(
  context: OfficeContext,
  schema: z.ZodType<Data>,
): Promise<Data> {
  const result = schema.safeParse(Object.fromEntries(await readForm(context)));
  if (result.success) return result.data;
  throw new ConnectorError('Office could not read that form. Go back, reload it and try again.');
}

interface FormSubmission<Data> {
  schema: z.ZodType<Data>;
  saveData: (data: Data) => Promise<Destination>;
  renderPage: (form: FormState) => Page;
}

export const INVALID_FIELDS_MESSAGE = 'Check the fields that are marked.';

/** Shows the form again, as it was typed, if it is invalid or `saveData` fails. */
export async function submitForm<Data>(
  context: OfficeContext,
  { schema, saveData, renderPage }: FormSubmission<Data>,
): Promise<Response> {
  const values = Object.fromEntries(await readForm(context));
  const result = schema.safeParse(values);
  if (!result.success) {
    const errors = Object.fromEntries(
      result.error.issues.map(({ path, message }) => [String(path[0]), message]),
    );
    return sendPage(context, renderPage({ values, errors, failure: INVALID_FIELDS_MESSAGE }), 422);
  }

  try {
    return redirectTo(context, await saveData(result.data));
  } catch (error) {
    const failure = context.var.office.describeError(error);
    return sendPage(context, renderPage({ values, failure }), 422);
  }
}

/** Runs `task` under the directory lock, at most once for each result of `createJobFields`. */
export async function startJob(
  context: OfficeContext,
  description: Job['description'],
  task: (session: Session, reportProgress: (message: string) => void) => Promise<Destination>,
): Promise<Response> {
  const { office } = context.var;
  const { jobId } = await parseForm(context, jobFormSchema);
  const earlierJob = office.jobsById.get(jobId);
  if (!earlierJob || earlierJob.hasFailed) {
    const job = new Job(description, (reportProgress) =>
      office.runLocked((session) => task(session, reportProgress)),
    );
    office.jobsById.set(jobId, job);
  }
  return context.redirect(`/jobs/${jobId}`, 303);
}
