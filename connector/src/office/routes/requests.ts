import { formatFullName } from '@shiftlark/domain/personName';
import { idSchema } from '@shiftlark/domain/schemas/common';
import { decisionReasonSchema } from '@shiftlark/domain/schemas/request';
import { Hono } from 'hono';
import { z } from 'zod';

import { fetchOverview, fetchPendingRequests, listAppDeclines } from '../../api/overview';
import { type Decision, lookUpRequests, sendDecision } from '../../requests/decisions';
import { type OfficeEnv, parseForm, redirectTo, sendPage } from '../http';
import { listLeaveEndingEntries, listShiftEntries, selectUnentered } from '../state/manualEntries';
import type { Notice } from '../views/components/blocks';
import { renderRequestsPage } from '../views/requests/requestsPage';
import { summarizeRequests } from '../views/requests/requestSummaries';

const decisionFormSchema = z.object({
  id: idSchema,
  isApproved: z.stringbool(),
  reason: decisionReasonSchema,
});

function describeOutcome({ request, isApproved }: Decision, skipReason: string | null): Notice {
  const subject = `${formatFullName(request)}’s ${request.kind.label.toLowerCase()}`;
  if (skipReason) {
    return {
      tone: 'warning',
      title: `Your answer to ${subject} was not sent, because ${skipReason}`,
    };
  }
  if (!isApproved) return { tone: 'success', title: `${subject} is declined` };
  const lines = [`Make the same change in your desktop program: ${request.description}`];
  return { tone: 'success', title: `${subject} is approved`, lines };
}

export const requestRoutes = new Hono<OfficeEnv>();

requestRoutes.get('/', async (context) => {
  const { office } = context.var;
  const session = await office.openSession();
  const { timezone } = session.business;
  const [requests, shiftEntries, appDeclines, { leaveEndings }] = await Promise.all([
    fetchPendingRequests(session),
    listShiftEntries(office, session),
    listAppDeclines(session),
    fetchOverview(session),
  ]);
  const summaries = summarizeRequests(requests, timezone);
  office.status.pendingRequestCount = summaries.length;

  const page = renderRequestsPage({
    url: new URL(context.req.url),
    summaries,
    shiftEntries: selectUnentered(shiftEntries),
    appDeclines,
    leaveEndingEntries: selectUnentered(await listLeaveEndingEntries(office, leaveEndings)),
    timezone,
  });
  return sendPage(context, page);
});

requestRoutes.post('/', async (context) => {
  const { id, isApproved, reason } = await parseForm(context, decisionFormSchema);
  const session = await context.var.office.openSession();
  const [request] = await lookUpRequests([id], session);
  if (!request) return context.notFound();

  const decision = { request, isApproved, reason: reason || undefined };
  const notice = describeOutcome(decision, await sendDecision(decision, session));
  return redirectTo(context, { path: '/requests', notice });
});
