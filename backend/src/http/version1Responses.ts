import { API_VERSION_HEADER } from '@shiftlark/domain/apiVersion';
import type { DetailChange } from '@shiftlark/domain/schemas/detailChange';
import type { ReviewItem } from '@shiftlark/domain/schemas/review';
import type { AttendanceState, TeamMember } from '@shiftlark/domain/schemas/team';
import type { Timesheet } from '@shiftlark/domain/schemas/timesheet';
import type {
  ExceptionReason,
  TimesheetException,
} from '@shiftlark/domain/schemas/timesheetException';
import { uniq } from 'es-toolkit';
import type { preSerializationHookHandler } from 'fastify';

// A version 1 client rejects a whole response that has an enum value from a later version.

const VERSION_1_REASONS: ExceptionReason[] = [
  'open',
  'pending_correction',
  'clock_skew',
  'correction_overlap',
  'long_work_period',
  'long_break',
  'missing_clock_off',
  'rejected_event',
  'mocked_location',
  'off_site',
  'not_clocked',
];

const UNCLOCKED_STATES: AttendanceState[] = ['absent', 'on_leave', 'not_worked'];

/** Converts each item of the response's `listName` for a version 1 client. A null result is omitted. */
export function createVersion1Hook<Item>(
  listName: string,
  convertItem: (item: Item) => Item | null,
): preSerializationHookHandler {
  return (request, reply, payload, done) => {
    const version = request.headers[API_VERSION_HEADER] ?? '1';
    if (version !== '1' || reply.statusCode !== 200) return done(null, payload);

    const body = payload as Record<string, Item[]>;
    done(null, { ...body, [listName]: body[listName]?.flatMap((item) => convertItem(item) ?? []) });
  };
}

function selectVersion1Reasons<Reason extends ExceptionReason>(reasons: Reason[]): Reason[] {
  return reasons.filter((reason) => VERSION_1_REASONS.includes(reason));
}

export function toVersion1Timesheet(timesheet: Timesheet): Timesheet {
  return { ...timesheet, reviewReasons: selectVersion1Reasons(timesheet.reviewReasons) };
}

export function toVersion1ReviewItem(item: ReviewItem): ReviewItem {
  return { ...item, reasons: selectVersion1Reasons(item.reasons) };
}

/** Keeps an exception with `isHeldBack` even if no reason remains, because its hours are unpaid. */
export function toVersion1Exception(exception: TimesheetException): TimesheetException | null {
  const generalizedReasons = exception.reasons.map((reason) =>
    reason === 'absent' || reason === 'on_leave' ? 'not_clocked' : reason,
  );
  const reasons = selectVersion1Reasons(uniq(generalizedReasons));
  return reasons.length > 0 || exception.isHeldBack ? { ...exception, reasons } : null;
}

export function toVersion1TeamMember(member: TeamMember): TeamMember {
  return UNCLOCKED_STATES.includes(member.state) ? { ...member, state: 'not_clocked_on' } : member;
}

export function toVersion1DetailChange(change: DetailChange): DetailChange {
  return change.status === 'withdrawn'
    ? { ...change, status: 'rejected', reason: 'The request was withdrawn.' }
    : change;
}
