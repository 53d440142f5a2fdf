import {
  type DateRange,
  getWeekRange,
  listDates,
  toBusinessDate,
} from '@shiftlark/domain/businessDate';
import { listCutOffEvents } from '@shiftlark/domain/hours/correctionDraft';
import { getHoursPolicy, type HoursPolicy } from '@shiftlark/domain/hours/policy';
import {
  buildTimesheetDay,
  type Hours,
  previewCorrection,
  type TimesheetDay,
} from '@shiftlark/domain/hours/timesheetDays';
import type { PersonName } from '@shiftlark/domain/personName';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { CorrectionInput } from '@shiftlark/domain/schemas/correction';
import type { RosteredShift } from '@shiftlark/domain/schemas/timesheet';
import type { UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit/math/sumBy';

import { useBusinessTime } from '../contexts/BusinessTimeContext';
import { useRecentClockEvents } from '../contexts/ClockEventsContext';
import { useSession } from '../contexts/SessionContext';
import { findDownloadedRange, type TimesheetRecords } from '../services/clock/timesheetRecords';
import { type QueuedCorrection, useQueuedCorrections } from './useCorrections';
import { useProfile } from './useProfile';
import { useRosteredShifts } from './useRoster';
import { useStaffMember } from './useStaff';
import { useTimesheetRecords } from './useTimesheetRecords';

export interface EmployeeDay extends TimesheetDay {
  shifts: RosteredShift[];
  queuedCorrection: QueuedCorrection | undefined;
  /** The latest correction that is queued without an error, or has status `pending`. */
  pendingCorrection: CorrectionInput | undefined;
  /** Whether the totals are those of `pendingCorrection`, because the day has no clock off. */
  hasPendingTimes: boolean;
  /** The hours without `pendingCorrection`. */
  countedHours: Hours;
  /** The day's clock events that belong to a later date, each with that `date`. */
  cutOffEvents: ClockEvent[];
}

interface TimesheetWeek {
  query: UseQueryResult<TimesheetRecords>;
  /** Includes what is on this phone, even when `query` has no data. */
  getDay: (date: string) => EmployeeDay;
}

/** `employeeId` defaults to the signed-in employee. */
export function useTimesheetWeek(week: DateRange, employeeId?: string): TimesheetWeek {
  const profile = useProfile();
  const { timezone } = useBusinessTime();
  const query = useTimesheetRecords(employeeId ?? profile.id, week);
  const ownRecords = {
    localEvents: useRecentClockEvents().recentEvents,
    queuedCorrections: useQueuedCorrections(),
    rosteredShifts: useRosteredShifts(),
  };
  const isSelf = (employeeId ?? profile.id) === profile.id;
  const {
    localEvents = [],
    queuedCorrections = [],
    rosteredShifts = [],
  } = isSelf ? ownRecords : {};
  const {
    timesheets = [],
    clockEvents = [],
    corrections = [],
    shifts = rosteredShifts,
  } = query.data ?? {};
  const policy = getHoursPolicy(profile, profile.business);

  /** The date of the shift's `shift_on` event, which differs from `start`'s across midnight. */
  function getShiftDate({ id, start }: RosteredShift): string {
    const shiftOnEvent = [...clockEvents, ...localEvents].find(
      ({ kind, shiftId }) => kind === 'shift_on' && shiftId === id,
    );
    return shiftOnEvent?.date ?? toBusinessDate(start, timezone);
  }

  function getDay(date: string): EmployeeDay {
    const day = buildTimesheetDay(date, {
      serverTimesheets: timesheets,
      serverEvents: clockEvents,
      localEvents,
      corrections,
      shifts,
      policy,
    });
    const queuedCorrection = queuedCorrections
      .filter(({ body }) => body.date === date && !corrections.some(({ id }) => id === body.id))
      .at(-1);
    const pendingCorrection =
      queuedCorrection?.errorCode === null
        ? queuedCorrection.body
        : day.corrections.find(({ status }) => status === 'pending');
    const expectedHours = pendingCorrection ? previewCorrection(day, pendingCorrection) : day;
    const hasPendingTimes =
      pendingCorrection !== undefined && day.reviewReasons.includes('missing_clock_off');
    return {
      ...day,
      ...(hasPendingTimes && expectedHours),
      shifts: shifts.filter((shift) => getShiftDate(shift) === date),
      queuedCorrection,
      pendingCorrection,
      hasPendingTimes,
      countedHours: day,
      cutOffEvents: listCutOffEvents(day.clockEvents, expectedHours.workPeriods, timezone),
    };
  }

  return { query, getDay };
}

/** Reads a download that has `date`, so that any listed day opens offline, or else its week. */
export function useTimesheetDay(
  date: string,
  employeeId?: string,
): TimesheetWeek & { day: EmployeeDay } {
  const week = getWeekRange(date, useProfile().business.weekStartsOn);
  const { employeeId: ownId, queryClient } = useSession();
  const range = findDownloadedRange(queryClient, employeeId ?? ownId, date) ?? week;
  const { query, getDay } = useTimesheetWeek(range, employeeId);
  return { query, getDay, day: getDay(date) };
}

interface PayPeriodTimesheets {
  query: UseQueryResult;
  /** Incomplete, like the totals, until `query` has data. */
  days: EmployeeDay[];
  workedMinutes: number;
  breakMinutes: number;
}

export function usePayPeriodTimesheets(period: DateRange): PayPeriodTimesheets {
  const { query, getDay } = useTimesheetWeek(period);
  const days = listDates(period).map(getDay);
  return {
    query,
    days,
    workedMinutes: sumBy(days, (day) => day.workedMinutes),
    breakMinutes: sumBy(days, (day) => day.breakMinutes),
  };
}

export interface TimesheetOwner {
  id: string;
  isSelf: boolean;
  /** Downloads the record of another employee. */
  query: UseQueryResult;
  /** Undefined, like `policy`, until that download ends. */
  name: PersonName | undefined;
  policy: HoursPolicy | undefined;
  employmentEndDate: string | null;
}

/** The employee whose timesheets a screen shows: by default, the signed-in one. */
export function useTimesheetOwner(employeeId?: string): TimesheetOwner {
  const profile = useProfile();
  const id = employeeId ?? profile.id;
  const isSelf = id === profile.id;
  const query = useStaffMember(isSelf ? undefined : id);
  const employee = isSelf ? profile : query.data;
  const policy = employee && getHoursPolicy(employee, profile.business);
  return {
    id,
    isSelf,
    query,
    name: employee,
    policy,
    employmentEndDate: employee?.employmentEndDate ?? null,
  };
}
