import { addCalendarDays, type DateRange } from '@shiftlark/domain/businessDate';
import { dateRangeSchema, MAX_DATE_RANGE_DAYS } from '@shiftlark/domain/schemas/common';
import { compact } from 'es-toolkit/array/compact';
import { Hono } from 'hono';
import { z } from 'zod';

import { formatCount } from '../../formatting';
import { listExports } from '../../ledger/exportRecords';
import { replaceConsumer } from '../../outbox/exportConsumer';
import { exportPayPeriod, type ExportResult } from '../../payDay/exportPayPeriod';
import { getPayPeriod } from '../../payDay/payPeriod';
import { previewExport } from '../../payDay/previewExport';
import { QuestionStore } from '../../questions/QuestionStore';
import { getToday } from '../../session';
import { fetchDefaultPeriod, getPaySchedule } from '../calendar';
import { saveAnswers } from '../forms/answersForm';
import { type OfficeEnv, parseForm, readForm, redirectTo, sendPage, startJob } from '../http';
import type { Destination } from '../state/Job';
import { listAdjustmentEntries, selectUnentered } from '../state/manualEntries';
import type { Notice } from '../views/components/blocks';
import { getPeriodPath, renderPayDayPage } from '../views/payDay/payDayPage';

const exportFormSchema = dateRangeSchema.safeExtend({ fingerprint: z.string().min(1) });

const INVALID_PERIOD: Destination = {
  path: '/pay-day',
  notice: {
    tone: 'error',
    title: 'The dates that you chose are not a pay period, so another is shown',
    lines: [`Choose up to ${MAX_DATE_RANGE_DAYS} days, with the last day on or after the first.`],
  },
};

/** For an export that delivered no hours. The preview below the notice shows the details. */
const NOTICES_BY_STATUS: Record<ExportResult['status'], Notice> = {
  changed: {
    tone: 'warning',
    title: 'The hours have changed since you looked',
    lines: ['Nothing was exported. Check these hours, then export again.'],
  },
  unanswered: { tone: 'warning', title: 'Nothing was exported. Answer the question first' },
  invalid: { tone: 'error', title: 'Nothing was exported' },
  exported: { tone: 'info', title: 'There were no new hours to export' },
};

function getExportDestination(
  { status, deliveries }: ExportResult,
  period: DateRange,
): Destination {
  const summaries = compact(deliveries.map((delivery) => delivery.summary));
  const [summary] = summaries;
  const path = getPeriodPath(period);
  if (!summary) return { path, notice: NOTICES_BY_STATUS[status] };
  if (status === 'exported' && summaries.length === 1)
    return { path: `/pay-day/exports/${summary.id}` };

  const title = `Download ${formatCount(summaries.length, 'new file')} from Earlier exports`;
  const lines = ['Any hours that are still shown as ready have not been exported.'];
  return { path, notice: { tone: 'warning', title, lines } };
}

export const payDayRoutes = new Hono<OfficeEnv>();

payDayRoutes.get('/', async (context) => {
  const { office } = context.var;
  const query = context.req.query();
  const chosenPeriod = dateRangeSchema.safeParse(query).data;
  if ('from' in query && !chosenPeriod) return redirectTo(context, INVALID_PERIOD);

  const page = await office.runLocked(async (session) => {
    const summaries = await listExports(session);
    const schedule = getPaySchedule(session);
    const period = chosenPeriod ?? (await fetchDefaultPeriod(session, summaries));
    return renderPayDayPage({
      url: new URL(context.req.url),
      today: getToday(session),
      timezone: session.business.timezone,
      period,
      previousPeriod: getPayPeriod(schedule, addCalendarDays(period.from, -1)),
      nextPeriod: getPayPeriod(schedule, addCalendarDays(period.to, 1)),
      preview: await previewExport(session, period),
      summaries,
      adjustments: selectUnentered(await listAdjustmentEntries(office, summaries)),
    });
  });
  return sendPage(context, page);
});

payDayRoutes.post('/', async (context) => {
  const { fingerprint, ...period } = await parseForm(context, exportFormSchema);
  const formPath = getPeriodPath(period);
  return startJob(
    context,
    { title: 'Exporting the hours', section: 'payDay', formPath },
    async (session) =>
      getExportDestination(await exportPayPeriod(session, period, fingerprint), period),
  );
});

payDayRoutes.post('/answers', async (context) => {
  const period = await parseForm(context, dateRangeSchema);
  const fields = await readForm(context);
  await context.var.office.runLocked(async (session) => {
    const { questionnaire } = await previewExport(session, period);
    await (await QuestionStore.load(session)).saveOpenQuestions(questionnaire);
    await saveAnswers(session, fields);
  });
  return redirectTo(context, { path: getPeriodPath(period) });
});

payDayRoutes.post('/consumer', async (context) => {
  const { hasUnfinishedBatch } = await context.var.office.runLocked(replaceConsumer);
  const lines = compact([
    hasUnfinishedBatch &&
      'The other folder’s last export was interrupted, and is finished here. If a file is in both folders, import it only once.',
  ]);
  const title = 'This folder receives the hours and requests';
  return redirectTo(context, { path: '/pay-day', notice: { tone: 'success', title, lines } });
});
