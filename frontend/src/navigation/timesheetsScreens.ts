import { ReviewListScreen } from '../screens/review/ReviewListScreen';
import { CorrectionScreen } from '../screens/timesheets/correction/CorrectionScreen';
import { TimesheetDetailScreen } from '../screens/timesheets/detail/TimesheetDetailScreen';
import { EmployeeTimesheetsScreen } from '../screens/timesheets/EmployeeTimesheetsScreen';
import type { StackScreenDefinition } from './routes';

/** An `employeeId` opens a screen for a manager. Without it the screen is the employee's own. */
export type TimesheetsParamList = {
  TimesheetDetail: { date: string; employeeId?: string };
  Correction: { date: string; employeeId?: string };
  EmployeeTimesheets: { employeeId: string };
  ReviewList: undefined;
};

export const TIMESHEETS_SCREENS: StackScreenDefinition[] = [
  { name: 'TimesheetDetail', title: 'Timesheet', component: TimesheetDetailScreen },
  { name: 'Correction', title: 'Correct times', component: CorrectionScreen },
  { name: 'EmployeeTimesheets', title: 'Timesheets', component: EmployeeTimesheetsScreen },
  { name: 'ReviewList', title: 'To review', component: ReviewListScreen },
];
