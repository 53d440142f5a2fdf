import type { RecordSet } from '@shiftlark/domain/schemas/updates';
import { and, between, type Column, eq, gte, lte, type SQL, sql, type Table } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

import { definePreparedQuery } from '../../data/database';
import { absences } from '../../models/absences';
import { businesses } from '../../models/businesses';
import { businessRevisions } from '../../models/businessRevisions';
import { buildPendingReviewCondition, clockEvents } from '../../models/clockEvents';
import { detailChanges } from '../../models/detailChanges';
import { leaveBalances } from '../../models/leaveBalances';
import { leaveBlocks } from '../../models/leaveBlocks';
import { leaveRequests } from '../../models/leaveRequests';
import { paySlips } from '../../models/paySlips';
import { reassignedShifts } from '../../models/reassignedShifts';
import { shiftChanges } from '../../models/shiftChanges';
import { shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { timesheets } from '../../models/timesheets';
import { workSites } from '../../models/workSites';
import { SHIFT_WORK_SITE_CONDITION } from '../workSites/workSiteService';

const businessId = sql.placeholder('businessId');
const employeeId = sql.placeholder('employeeId');
const from = sql`${sql.placeholder('from')}::date`;
const to = sql`${sql.placeholder('to')}::date`;

/** `xmin` is the id of the transaction that last wrote a row, so no writer has to maintain a counter. */
function selectRowVersions(table: Table & { employeeId: Column }, condition?: SQL): SQL {
  return sql`select xmin::text from ${table} where ${and(eq(table.employeeId, employeeId), condition)}`;
}

/** The earliest date that `listLatestClockEvents` can select. */
const MIN_LATEST_DATE = sql`(
  select max(date) - 2 from ${clockEvents} where employee_id = ${employeeId} and sync_state = 'synced')`;

/** Must list every row that the routes of a record set read, or a phone keeps an outdated copy. */
const ROW_VERSIONS: Record<Exclude<RecordSet, 'messages'>, SQL[]> = {
  clockEvents: [selectRowVersions(clockEvents, gte(clockEvents.date, MIN_LATEST_DATE))],
  rejectedEvents: [
    selectRowVersions(
      clockEvents,
      and(buildPendingReviewCondition(clockEvents), eq(clockEvents.syncState, 'rejected')),
    ),
  ],
  timesheets: [
    selectRowVersions(clockEvents, between(clockEvents.date, from, to)),
    selectRowVersions(timesheets, between(timesheets.date, from, to)),
    selectRowVersions(timesheetCorrections, between(timesheetCorrections.date, from, to)),
    selectRowVersions(shifts, between(shifts.start, from, to)),
    selectRowVersions(leaveBlocks, and(gte(leaveBlocks.end, from), lte(leaveBlocks.start, to))),
  ],
  roster: [
    selectRowVersions(shifts, gte(shifts.start, from)),
    selectRowVersions(reassignedShifts, gte(reassignedShifts.start, from)),
    selectRowVersions(shiftChanges),
    selectRowVersions(absences),
    selectRowVersions(leaveBlocks, gte(leaveBlocks.end, from)),
  ],
  leaveRequests: [selectRowVersions(leaveRequests)],
  workSites: [
    sql`select xmin::text from ${workSites} where ${eq(workSites.businessId, businessId)}`,
    selectRowVersions(
      shifts,
      and(
        gte(shifts.start, from),
        sql`exists (select from ${workSites} where ${SHIFT_WORK_SITE_CONDITION})`,
      ),
    ),
  ],
  teamRoster: [
    sql`select write_count::text from ${businessRevisions}
      where ${sql.placeholder('isManager')} and ${eq(businessRevisions.businessId, businessId)}`,
  ],
  paySlips: [selectRowVersions(paySlips)],
  leaveBalances: [selectRowVersions(leaveBalances)],
  detailChanges: [selectRowVersions(detailChanges)],
};

function buildDigest(rowVersions: SQL[]): SQL<string> {
  return sql`(
    select md5(concat(${sql.placeholder('salt')}::text, string_agg(version, ',' order by version collate "C")))
    from (${sql.join(rowVersions, sql` union all `)}) as row_versions (version))`;
}

/** Selects one digest for each record set. It changes with `salt`, and with any insert, update or delete. */
export const selectRevisions = definePreparedQuery((database) =>
  database
    .select(mapValues(ROW_VERSIONS, buildDigest))
    .from(businesses)
    .where(eq(businesses.id, businessId))
    .prepare('select_revisions'),
);
