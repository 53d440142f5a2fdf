import { AvailableShiftScreen } from '../screens/roster/available/AvailableShiftScreen';
import { LeaveDetailScreen } from '../screens/roster/detail/LeaveDetailScreen';
import { ShiftDetailScreen } from '../screens/roster/detail/ShiftDetailScreen';
import { PostedShiftsScreen } from '../screens/roster/posted/PostedShiftsScreen';
import { PostShiftScreen } from '../screens/roster/posted/PostShiftScreen';
import type { StackScreenDefinition } from './routes';

export type RosterParamList = {
  ShiftDetail: { shiftId: string };
  /** `date` is the day of the block that was tapped. */
  LeaveDetail: { leaveBlockId: string; date: string };
  AvailableShift: { shiftId: string };
  PostedShifts: undefined;
  PostShift: undefined;
};

export const ROSTER_SCREENS: StackScreenDefinition[] = [
  { name: 'ShiftDetail', title: 'Shift', component: ShiftDetailScreen },
  { name: 'LeaveDetail', title: 'Leave', component: LeaveDetailScreen },
  { name: 'AvailableShift', title: 'Available shift', component: AvailableShiftScreen },
  { name: 'PostedShifts', title: 'Posted shifts', component: PostedShiftsScreen },
  { name: 'PostShift', title: 'Post a shift', component: PostShiftScreen },
];
