import {
  type DateRange,
  getWeekRange,
  listDates,
  toBusinessDate,
} from '@shiftlark/domain/businessDate';
import {
  type DefaultBreakPolicy,
  getDefaultBreakPolicy,
} from '@shiftlark/domain/hours/defaultBreak';
import { buildTimesheetDay, type TimesheetDay } from '@shiftlark/domain/hours/timesheetDays';
import type { PersonName } from '@shiftlark/domain/personName';
import type { RosteredShift } from '@shiftlark/domain/schemas/timesheet';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit/math';

import { useBusinessTime } from '../contexts/BusinessTimeContext';
import { useSession } from '../contexts/SessionContext';
import { fetchTimesheetRecords, type TimesheetRecords } from '../services/clock/timesheetRecords';
import { queryKeys } from '../services/queryKeys';
import { useRecentClockEvents } from './useClockEvents';
import { type QueuedCorrection, useQueuedCorrections } from './useCorrections';
import { useProfile } from './useProfile';
import { useRosteredShifts } from './useRoster';
import { useStaffMember } from './useStaff';

export function useTimesheetRecords(
  employeeId: string,
  range: DateRange,
): UseQueryResult<TimesheetRecords> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.timesheets, employeeId, range],
    queryFn: () => fetchTimesheetRecords(api, employeeId, range),
  });
}

export interface EmployeeDay extends TimesheetDay {
  shifts: RosteredShift[];
  queuedCorrection: QueuedCorrection | undefined;
  /** Whether a correction is queued without an error, or has status `pending`. */
  hasPendingCorrection: boolean;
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
    localEvents: useRecentClockEvents(),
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
      policy: getDefaultBreakPolicy(profile, profile.business),
    });
    const queuedCorrection = queuedCorrections.find(
      ({ body }) => body.date === date && !corrections.some(({ id }) => id === body.id),
    );
    return {
      ...day,
      shifts: shifts.filter((shift) => getShiftDate(shift) === date),
      queuedCorrection,
      hasPendingCorrection:
        queuedCorrection?.errorCode === null ||
        day.corrections.some(({ status }) => status === 'pending'),
    };
  }

  return { query, getDay };
}

/** Reads the week of `date`, so that a day opens offline once its week has been listed. */
export function useTimesheetDay(
  date: string,
  employeeId?: string,
): { query: TimesheetWeek['query']; day: EmployeeDay } {
  const week = getWeekRange(date, useProfile().business.weekStartsOn);
  const { query, getDay } = useTimesheetWeek(week, employeeId);
  return { query, day: getDay(date) };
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
  policy: DefaultBreakPolicy | undefined;
}

/** The employee whose timesheets a screen shows: by default, the signed-in one. */
export function useTimesheetOwner(employeeId?: string): TimesheetOwner {
  const profile = useProfile();
  const id = employeeId ?? profile.id;
  const isSelf = id === profile.id;
  const query = useStaffMember(isSelf ? undefined : id);
  const employee = isSelf ? profile : query.data;
  const policy = employee && getDefaultBreakPolicy(employee, profile.business);
  return { id, isSelf, query, name: employee, policy };
}
