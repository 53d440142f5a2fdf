import { AvailableShiftScreen } from '../screens/roster/available/AvailableShiftScreen';
import { LeaveDetailScreen } from '../screens/roster/detail/LeaveDetailScreen';
import { ShiftDetailScreen } from '../screens/roster/detail/ShiftDetailScreen';
import { LeaveRequestScreen } from '../screens/roster/leave/LeaveRequestScreen';
import { RequestLeaveScreen } from '../screens/roster/leave/RequestLeaveScreen';
import { PostedShiftsScreen } from '../screens/roster/posted/PostedShiftsScreen';
import { PostShiftScreen } from '../screens/roster/posted/PostShiftScreen';
import type { StackScreenDefinition } from './routes';

export type RosterParamList = {
  ShiftDetail: { shiftId: string };
  /** `date` is the day of the block that was tapped. */
  LeaveDetail: { leaveBlockId: string; date: string };
  /** `date` is the form's initial first and last day. */
  RequestLeave: { date: string };
  LeaveRequest: { requestId: string };
  AvailableShift: { shiftId: string };
  PostedShifts: undefined;
  PostShift: undefined;
};

export const ROSTER_SCREENS: StackScreenDefinition[] = [
  { name: 'ShiftDetail', title: 'Shift', component: ShiftDetailScreen },
  { name: 'LeaveDetail', title: 'Leave', component: LeaveDetailScreen },
  { name: 'RequestLeave', title: 'Request time off', component: RequestLeaveScreen },
  { name: 'LeaveRequest', title: 'Your request', component: LeaveRequestScreen },
  { name: 'AvailableShift', title: 'Available shift', component: AvailableShiftScreen },
  { name: 'PostedShifts', title: 'Posted shifts', component: PostedShiftsScreen },
  { name: 'PostShift', title: 'Post a shift', component: PostShiftScreen },
];
