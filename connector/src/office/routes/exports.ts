import { Hono } from 'hono';
import { z } from 'zod';

import { ConnectorError } from '../../errors';
import { type ExportSummary, listExports } from '../../ledger/exportRecords';
import { COPY_NAME_PREFIX, rebuildExportFiles } from '../../payDay/exportCopies';
import { readExportHours } from '../../payDay/previewExport';
import { LAYOUT_NAMES } from '../../payroll/layoutSettings';
import type { Session } from '../../session';
import { type OfficeEnv, parseForm, sendDownload, sendPage } from '../http';
import { listAdjustmentEntries } from '../state/manualEntries';
import { renderCopyPage, renderExportPage, renderHoursPage } from '../views/payDay/exportPages';

const layoutSchema = z.enum(LAYOUT_NAMES);
const downloadFormSchema = z.object({ prefix: z.string(), layout: layoutSchema.optional() });

async function findExport(session: Session, id: string): Promise<ExportSummary | undefined> {
  return (await listExports(session)).find((summary) => summary.id === id);
}

export const exportRoutes = new Hono<OfficeEnv>();

exportRoutes.get('/:id', async (context) => {
  const { office } = context.var;
  const session = await office.openSession();
  const summary = await findExport(session, context.req.param('id'));
  if (!summary) return context.notFound();

  const page = renderExportPage({
    url: new URL(context.req.url),
    summary,
    timezone: session.business.timezone,
    isDownloaded: (await office.downloadedExports.readKeys()).has(summary.id),
    adjustments: await listAdjustmentEntries(office, [summary]),
  });
  return sendPage(context, page);
});

exportRoutes.get('/:id/hours', async (context) => {
  const session = await context.var.office.openSession();
  const summary = await findExport(session, context.req.param('id'));
  if (!summary) return context.notFound();

  const hours = readExportHours(session, summary);
  const url = new URL(context.req.url);
  return sendPage(context, renderHoursPage(summary, hours, session.business.timezone, url));
});

exportRoutes.get('/:id/:layout', async (context) => {
  const session = await context.var.office.openSession();
  const summary = await findExport(session, context.req.param('id'));
  const layout = layoutSchema.safeParse(context.req.param('layout')).data;
  if (!summary || !layout) return context.notFound();
  return sendPage(
    context,
    renderCopyPage(summary, layout, await rebuildExportFiles(session, summary, layout)),
  );
});

// A download is a POST because it is recorded: every one after the first is named as a copy.
exportRoutes.post('/:id', async (context) => {
  const { office } = context.var;
  const { prefix, layout } = await parseForm(context, downloadFormSchema);
  const session = await office.openSession();
  const summary = await findExport(session, context.req.param('id'));
  if (!summary) return context.notFound();

  const files = await rebuildExportFiles(session, summary, layout);
  const file = files.find((candidate) => candidate.prefix === prefix);
  if (!file) throw new ConnectorError('This export has no file to import, only adjustments.');
  const isCopy =
    layout !== undefined || (await office.downloadedExports.readKeys()).has(summary.id);
  await office.downloadedExports.addKeys([summary.id]);
  return sendDownload(context, (isCopy ? COPY_NAME_PREFIX : '') + file.name, file.content);
});
