import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit/array/compact';
import { countBy } from 'es-toolkit/array/countBy';
import { uniq } from 'es-toolkit/array/uniq';

import { toBusinessDate } from './businessDate';
import type { RosterUpdate } from './roster/rosterUpdates';
import { getLeaveInterval } from './roster/shiftClashes';
import type { Interval } from './roster/shiftTimes';
import type { LeaveDetails } from './schemas/leaveBlock';
import type { Notification } from './schemas/notification';
import type { ShiftDetails } from './schemas/shift';
import type { RequestEndReason, ShiftRequest } from './schemas/shiftRequest';
import { formatWeekdays } from './weekdays';

type NotificationText = Pick<Notification, 'title' | 'body'>;
type Update = Pick<RosterUpdate, 'before' | 'after' | 'offerOutcome'>;

const UPDATE_KINDS = ['added', 'changed', 'covered', 'cancelled'] as const;

/** Formats a `yyyy-MM-dd` date as "Thu 11 March". */
export function formatNotificationDate(date: string): string {
  return format(parseISO(date), 'EEE d MMMM');
}

function formatDay(instant: string, timezone: string): string {
  return formatNotificationDate(toBusinessDate(instant, timezone));
}

function formatTime(instant: string, timezone: string): string {
  return format(new TZDate(instant, timezone), 'h:mm aaa');
}

function formatTimes({ start, end }: Interval, timezone: string): string {
  return `${formatTime(start, timezone)} – ${formatTime(end, timezone)}`;
}

/** Formats as "Thu 11 March, 7:00 am – 3:00 pm". */
export function describeShiftTime(shift: Interval, timezone: string): string {
  return `${formatDay(shift.start, timezone)}, ${formatTimes(shift, timezone)}`;
}

/** Formats as "Thu 11 March, 7:00 am – 3:00 pm · Cook · Harbour St". */
export function describeShift(shift: Omit<ShiftDetails, 'notes'>, timezone: string): string {
  return [describeShiftTime(shift, timezone), shift.role, shift.location]
    .filter(Boolean)
    .join(' · ');
}

function describeTimeChange(before: Interval, after: Interval, timezone: string): string | null {
  if (formatDay(before.start, timezone) !== formatDay(after.start, timezone))
    return `has moved to ${describeShiftTime(after, timezone)}`;
  if (before.start !== after.start && before.end !== after.end)
    return `now starts at ${formatTime(after.start, timezone)} and finishes at ${formatTime(after.end, timezone)}`;
  if (before.start !== after.start) return `now starts at ${formatTime(after.start, timezone)}`;
  if (before.end !== after.end) return `now finishes at ${formatTime(after.end, timezone)}`;
  return null;
}

function describeChange(before: ShiftDetails, after: ShiftDetails, timezone: string): string {
  const clauses = [
    describeTimeChange(before, after, timezone),
    before.location !== after.location &&
      (after.location ? `is now at ${after.location}` : 'no longer has a location'),
    before.role !== after.role &&
      (after.role ? `has a new role (${after.role})` : 'no longer has a role'),
    before.notes !== after.notes && 'has updated notes',
  ];
  return `${formatDay(before.start, timezone)} ${clauses.filter(Boolean).join(', and ')}`;
}

function describeOfferExpiry(updates: Update[]): string {
  const outcomes = updates.map((update) => update.offerOutcome);
  if (outcomes.includes('absence_ended'))
    return '. If you can’t work the new time either, tell your managers again';
  return outcomes.includes('expired') ? '. The change ended your offer for cover' : '';
}

function getUpdateKind({ before, after, offerOutcome }: Update): (typeof UPDATE_KINDS)[number] {
  if (offerOutcome === 'covered') return 'covered';
  if (after.isCancelled) return 'cancelled';
  return before === null || before.isCancelled ? 'added' : 'changed';
}

export function describeRosterUpdate(update: Update, timezone: string): NotificationText {
  const { before, after } = update;
  if (before === null) return { title: 'New shift', body: describeShiftTime(after, timezone) };
  if (after.isCancelled) {
    const body = `You are no longer working ${describeShiftTime(before, timezone)}`;
    return { title: `Shift ${getUpdateKind(update)}`, body };
  }
  if (before.isCancelled)
    return { title: 'Shift back on your roster', body: describeShiftTime(after, timezone) };
  return {
    title: 'Shift changed',
    body: describeChange(before, after, timezone) + describeOfferExpiry([update]),
  };
}

/** Formats as "3 shifts added, 1 shift cancelled, from Thu 11 March". */
export function summarizeRosterUpdates(
  updates: Update[],
  firstStart: string,
  timezone: string,
): NotificationText {
  const counts = countBy(updates, getUpdateKind);
  const clauses = UPDATE_KINDS.filter((kind) => kind in counts).map(
    (kind) => `${counts[kind]} ${counts[kind] === 1 ? 'shift' : 'shifts'} ${kind}`,
  );
  return {
    title: 'Roster updated',
    body: `${clauses.join(', ')}, from ${formatDay(firstStart, timezone)}${describeOfferExpiry(updates)}`,
  };
}

export const REQUEST_END_REASON_TEXTS: Record<RequestEndReason, string> = {
  shift_filled: 'It went to someone else',
  shift_cancelled: 'The shift was cancelled',
  shift_changed: 'The shift changed after you asked for it',
  shift_overlap: 'You have another shift at that time',
  offer_ended: 'It no longer needs cover',
};

/** A request that ended because of its shift was not declined by anyone. */
export function getRequestOutcome({
  status,
  endReason,
}: Pick<ShiftRequest, 'status' | 'endReason'>): ShiftRequest['status'] | 'ended' {
  return endReason && endReason !== 'shift_filled' ? 'ended' : status;
}

export function describeRequestOutcome(request: ShiftRequest & Interval, timezone: string): string {
  const time = describeShiftTime(request, timezone);
  if (request.status === 'approved') return `You are working ${time}`;
  if (!request.endReason) return `You didn’t get ${time}`;
  return `${time}: ${REQUEST_END_REASON_TEXTS[request.endReason]}`;
}

/** Omits the type, note and reason, which can be medical and would show on a locked screen. */
export function describeLeaveOutcome(leave: LeaveDetails, outcome: string): NotificationText {
  const { kind, start, end, startTime, weekdays } = leave;
  return {
    title: `${kind === 'leave' ? 'Leave' : 'Unavailable time'} ${outcome}`,
    body: compact([
      weekdays && formatWeekdays(weekdays),
      uniq([start, end]).map(formatNotificationDate).join(' – '),
      startTime && formatTimes(getLeaveInterval(leave, start, 'UTC'), 'UTC'),
    ]).join(', '),
  };
}
