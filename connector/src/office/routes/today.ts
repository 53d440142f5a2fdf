import { isEmployedOn } from '@shiftlark/domain/schemas/employee';
import { Hono } from 'hono';

import { listEmployees } from '../../api/employees';
import { fetchDueHours, fetchOverview } from '../../api/overview';
import { listUnresolvedFiles } from '../../inbox/UnresolvedFiles';
import { listExports } from '../../ledger/exportRecords';
import { getToday } from '../../session';
import { fetchDefaultPeriod } from '../calendar';
import { type OfficeEnv, sendPage } from '../http';
import {
  listAdjustmentEntries,
  listLeaveEndingEntries,
  listShiftEntries,
  selectUnentered,
} from '../state/manualEntries';
import { renderTodayPage } from '../views/todayPage';

export const todayRoutes = new Hono<OfficeEnv>();

todayRoutes.get('/', async (context) => {
  const { office } = context.var;
  const session = await office.openSession();
  const today = getToday(session);
  const summaries = await listExports(session);
  const period = await fetchDefaultPeriod(session, summaries);
  const [overview, dueHours, employees, shiftEntries] = await Promise.all([
    fetchOverview(session),
    fetchDueHours(session, period.to),
    listEmployees(session.api),
    listShiftEntries(office, session),
  ]);
  office.status.pendingRequestCount = overview.pendingRequestCount;

  const page = renderTodayPage({
    url: new URL(context.req.url),
    today,
    timezone: session.business.timezone,
    period,
    overview,
    dueHours,
    employees: employees.filter(
      (employee) => isEmployedOn(employee, today) && !employee.isSuspended,
    ),
    unresolvedFiles: await listUnresolvedFiles(office.paths),
    shiftEntryCount: selectUnentered(shiftEntries).length,
    leaveEndingCount: selectUnentered(await listLeaveEndingEntries(office, overview.leaveEndings))
      .length,
    adjustments: selectUnentered(await listAdjustmentEntries(office, summaries)),
    syncFailure: office.status.syncFailure,
  });
  return sendPage(context, page);
});
