import type { StackScreenDefinition } from './routes';

export type TimesheetsParamList = {
  TimesheetDetail: { date: string; employeeId?: string };
  EmployeeTimesheets: { employeeId: string };
  ReviewList: undefined;
};

export const TIMESHEETS_SCREENS: StackScreenDefinition[] = [];
