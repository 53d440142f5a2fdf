import { type DateRange, getWeekRange, toBusinessDate } from '@shiftlark/domain/businessDate';
import { getDefaultBreakPolicy } from '@shiftlark/domain/hours/defaultBreak';
import { buildTimesheetDay, type TimesheetDay } from '@shiftlark/domain/hours/timesheetDays';
import type { RosteredShift } from '@shiftlark/domain/schemas/timesheet';
import type { UseQueryResult } from '@tanstack/react-query';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import type { TimesheetRecords } from '../../services/clock/timesheetRecords';
import type { QueuedCorrection } from '../../services/corrections/correctionQueue';
import { useRecentClockEvents } from '../clock/useRecentClockEvents';
import { useRosteredShifts } from '../roster/useRosteredShifts';
import { useProfile } from '../session/useProfile';
import { useQueuedCorrections } from './useQueuedCorrections';
import { useTimesheetRecords } from './useTimesheetRecords';

export interface EmployeeDay extends TimesheetDay {
  shifts: RosteredShift[];
  queuedCorrection: QueuedCorrection | undefined;
  /** Whether a correction is on its way to a manager or awaits their decision. */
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

  /** A clock on that falls across midnight from its shift takes the shift to its own date. */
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
        queuedCorrection?.refusalCode === null ||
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
