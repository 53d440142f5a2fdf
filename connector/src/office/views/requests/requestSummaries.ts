import { sumLeaveMinutes } from '@shiftlark/domain/hours/shiftLeave';
import { describeShiftTime } from '@shiftlark/domain/notificationText';
import { formatFullName } from '@shiftlark/domain/personName';
import { listLeaveDates } from '@shiftlark/domain/roster/leaveDates';
import { DETAIL_FIELD_NAMES } from '@shiftlark/domain/schemas/detailChange';
import type {
  EmployeeReference,
  ExportedDetailChange,
} from '@shiftlark/domain/schemas/exportBatch';
import type { LeaveDetails, LeavePeriod } from '@shiftlark/domain/schemas/leaveBlock';
import type {
  PendingLeaveRequest,
  PendingRequests,
  PendingShiftRequest,
} from '@shiftlark/domain/schemas/overview';
import { formatWeekdays } from '@shiftlark/domain/weekdays';
import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';

import { formatCount, formatList, formatNumber, truncateList } from '../../../formatting';
import { DETAIL_LABELS } from '../../../requests/requestDescriptions';
import { renderReplacement } from '../components/blocks';
import { type Content, html } from '../components/html';
import { formatDay, formatHours, formatLeaveTimes, joinDetails } from '../format';

const MAX_CLASH_COUNT = 3;

interface Fact {
  label: string;
  text: string;
  isWarning?: boolean;
}

/** A request of any kind, as its card shows it. */
export interface RequestSummary extends EmployeeReference {
  id: string;
  createdAt: string;
  subject: string;
  description: Content;
  facts: Fact[];
}

export function describeLeaveType({ kind, type }: LeaveDetails): string {
  return kind === 'leave' ? type : compact(['Unavailable', type]).join(': ');
}

export function describeLeavePeriod(period: LeavePeriod): string {
  const { start, end, weekdays } = period;
  const dates = uniq([start, end])
    .map((date) => formatDay(date))
    .join(' – ');
  return compact([weekdays && formatWeekdays(weekdays), dates, formatLeaveTimes(period)]).join(
    ', ',
  );
}

function describeClashes(clashes: string[]): Fact {
  const text = truncateList(clashes, MAX_CLASH_COUNT).join('\n');
  return { label: 'Clashes', text: text || 'None', isWarning: clashes.length > 0 };
}

function describeAbsences({ otherAbsences, otherAbsenceCount }: PendingLeaveRequest): string {
  const texts = otherAbsences.map(
    (absence) =>
      `${formatFullName(absence)} (${absence.isPending ? 'has asked for ' : ''}${describeLeavePeriod(absence)})`,
  );
  const unlistedCount = otherAbsenceCount - otherAbsences.length;
  if (unlistedCount > 0) texts.push(`and ${formatNumber(unlistedCount)} more`);
  return texts.join('\n') || 'Nobody';
}

function summarizeLeaveRequest(request: PendingLeaveRequest, timezone: string): RequestSummary {
  const { kind, start, end, note, balance, clashingShifts = [] } = request;
  const dayCount = formatCount(listLeaveDates(request).length, 'day');
  return {
    ...request,
    subject: describeLeaveType(request),
    description: joinDetails(
      describeLeavePeriod(request),
      start !== end && dayCount,
      kind === 'leave' &&
        request.startTime &&
        `${formatHours(sumLeaveMinutes(request, timezone))} hours, including any break`,
      note && `“${note}”`,
    ),
    facts: compact([
      kind === 'leave' && {
        label: 'Balance',
        text: balance
          ? `${balance.hours} hours, as of ${formatDay(balance.asOf)}`
          : 'None sent for this type of leave',
      },
      describeClashes(
        clashingShifts.map((shift) => `Rostered ${describeShiftTime(shift, timezone)}`),
      ),
      { label: 'Also away', text: describeAbsences(request) },
    ]),
  };
}

function summarizeShiftRequest(
  request: PendingShiftRequest,
  allRequests: PendingShiftRequest[],
  timezone: string,
): RequestSummary {
  const { shift, coveredEmployee, weekMinutes, clashingLeave = [] } = request;
  const otherNames = allRequests
    .filter(({ id, shiftId }) => shiftId === request.shiftId && id !== request.id)
    .map(formatFullName);
  return {
    ...request,
    subject: coveredEmployee ? `Cover for ${formatFullName(coveredEmployee)}` : 'Available shift',
    description: joinDetails(describeShiftTime(shift, timezone), shift.role, shift.location),
    facts: compact([
      { label: 'That week', text: `${formatHours(weekMinutes)} rostered hours, with this shift` },
      describeClashes(
        clashingLeave.map(
          (leave) =>
            `${describeLeaveType(leave)}${leave.isPending ? ', asked for' : ''}, ${describeLeavePeriod(leave)}`,
        ),
      ),
      otherNames.length > 0 && {
        label: 'Also asking',
        text: formatList(otherNames, 'conjunction'),
      },
    ]),
  };
}

function summarizeDetailChange(change: ExportedDetailChange): RequestSummary {
  const { fields, previousFields } = change;
  const description = DETAIL_FIELD_NAMES.filter((name) => name in fields).map(
    (name) =>
      html`<p>
        ${DETAIL_LABELS[name]}:
        ${renderReplacement(previousFields[name], fields[name] || 'Removed')}
      </p>`,
  );
  return { ...change, subject: 'New details', description, facts: [] };
}

/** Oldest first. */
export function summarizeRequests(
  { leaveRequests, shiftRequests, detailChanges }: PendingRequests,
  timezone: string,
): RequestSummary[] {
  const summaries = [
    ...leaveRequests.map((request) => summarizeLeaveRequest(request, timezone)),
    ...shiftRequests.map((request) => summarizeShiftRequest(request, shiftRequests, timezone)),
    ...detailChanges.map(summarizeDetailChange),
  ];
  return sortBy(summaries, ['createdAt']);
}
