import type { Page } from '@shiftlark/domain/schemas/common';
import {
  type FileProblem,
  type FileProblemReport,
  MAX_FILE_PROBLEM_COUNT,
} from '@shiftlark/domain/schemas/fileProblem';
import { subDays } from 'date-fns/subDays';
import { and, eq, gte } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';

import { fileProblemReports } from '../../models/fileProblemReports';
import { buildLocationScopeCondition } from '../access/managerScope';
import type { BusinessContext } from '../context';

/** A source that is silent for this long, while another one syncs, has been replaced. */
const MAX_SOURCE_SILENCE_DAYS = 14;

export async function saveFileProblemReport(
  { business, database, now }: BusinessContext,
  sourceId: string,
  { problems }: FileProblemReport,
): Promise<void> {
  const report = { problems, reportedAt: now.toISOString() };
  await database
    .insert(fileProblemReports)
    .values({ ...report, sourceId, businessId: business.id })
    .onConflictDoUpdate({
      target: [fileProblemReports.businessId, fileProblemReports.sourceId],
      set: report,
    });
}

/** Lists the latest problems of every source, newest first. A file has no location. */
export async function listFileProblems(context: BusinessContext): Promise<Page<FileProblem>> {
  const { business, database, now } = context;
  const oldestReportTime = subDays(business.connectorLastSeen ?? now, MAX_SOURCE_SILENCE_DAYS);
  const reports = await database
    .select({ problems: fileProblemReports.problems })
    .from(fileProblemReports)
    .where(
      and(
        eq(fileProblemReports.businessId, business.id),
        buildLocationScopeCondition(context, ''),
        gte(fileProblemReports.reportedAt, oldestReportTime.toISOString()),
      ),
    );
  const problems = orderBy(
    reports.flatMap((report) => report.problems),
    ['occurredAt'],
    ['desc'],
  );
  return { items: problems.slice(0, MAX_FILE_PROBLEM_COUNT), nextCursor: null };
}
