import { type DateRange, listDates } from '@shiftlark/domain/businessDate';
import type { UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit/math';

import { type EmployeeDay, useTimesheetWeek } from '../timesheets/useTimesheetWeek';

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
