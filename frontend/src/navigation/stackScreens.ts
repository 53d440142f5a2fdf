import type { ComponentType } from 'react';

import { FindCoverScreen } from '../screens/cover/FindCoverScreen';
import { RecordAbsenceScreen } from '../screens/cover/RecordAbsenceScreen';
import { ReportAbsenceScreen } from '../screens/cover/ReportAbsenceScreen';
import { EditDetailsScreen } from '../screens/details/EditDetailsScreen';
import { MyDetailsScreen } from '../screens/details/MyDetailsScreen';
import { ManageScreen } from '../screens/manage/ManageScreen';
import { ChooseRecipientsScreen } from '../screens/messages/group/ChooseRecipientsScreen';
import { GroupMessageScreen } from '../screens/messages/group/GroupMessageScreen';
import { GroupMessagesScreen } from '../screens/messages/group/GroupMessagesScreen';
import { NewGroupMessageScreen } from '../screens/messages/group/NewGroupMessageScreen';
import { MessageThreadScreen } from '../screens/messages/MessageThreadScreen';
import { NewMessageScreen } from '../screens/messages/NewMessageScreen';
import { ClockedHoursScreen } from '../screens/pay/ClockedHoursScreen';
import { LeaveBalancesScreen } from '../screens/pay/LeaveBalancesScreen';
import { PaySlipScreen } from '../screens/pay/PaySlipScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { ReviewListScreen } from '../screens/review/ReviewListScreen';
import { AvailableShiftScreen } from '../screens/roster/available/AvailableShiftScreen';
import { RosterChangesScreen } from '../screens/roster/changes/RosterChangesScreen';
import { LeaveDetailScreen } from '../screens/roster/detail/LeaveDetailScreen';
import { ShiftDetailScreen } from '../screens/roster/detail/ShiftDetailScreen';
import { EndUnavailabilityScreen } from '../screens/roster/leave/EndUnavailabilityScreen';
import { LeaveRequestScreen } from '../screens/roster/leave/LeaveRequestScreen';
import { RequestLeaveScreen } from '../screens/roster/leave/RequestLeaveScreen';
import { PostedShiftsScreen } from '../screens/roster/posted/PostedShiftsScreen';
import { PostShiftScreen } from '../screens/roster/posted/PostShiftScreen';
import { CalendarScreen } from '../screens/settings/calendar/CalendarScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { RemindersScreen } from '../screens/settings/RemindersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamHoursScreen } from '../screens/team/hours/TeamHoursScreen';
import { TeamRosterScreen } from '../screens/team/roster/TeamRosterScreen';
import { StaffMemberScreen } from '../screens/team/StaffMemberScreen';
import { StaffScreen } from '../screens/team/StaffScreen';
import { TeamTodayScreen } from '../screens/team/TeamTodayScreen';
import { CorrectionScreen } from '../screens/timesheets/correction/CorrectionScreen';
import { TimesheetDetailScreen } from '../screens/timesheets/detail/TimesheetDetailScreen';
import { EmployeeTimesheetsScreen } from '../screens/timesheets/TimesheetsScreen';
import type { StackParamList, StackScreenProps } from './routes';

/** A screen whose title depends on its data replaces `title` with `useScreenTitle`. */
type StackScreenDefinition = {
  [Name in keyof StackParamList]: {
    name: Name;
    title: string;
    component: ComponentType<StackScreenProps<Name>>;
    /** The stack holds one screen for each id. Navigate to it with `pop: true`. */
    getId?: (route: { params: StackParamList[Name] }) => string;
  };
}[keyof StackParamList];

export const STACK_SCREENS: StackScreenDefinition[] = [
  { name: 'RosterChanges', title: 'Roster changes', component: RosterChangesScreen },
  { name: 'ShiftDetail', title: 'Shift', component: ShiftDetailScreen },
  { name: 'LeaveDetail', title: 'Leave', component: LeaveDetailScreen },
  { name: 'EndUnavailability', title: 'End early', component: EndUnavailabilityScreen },
  { name: 'RequestLeave', title: 'Request time off', component: RequestLeaveScreen },
  { name: 'LeaveRequest', title: 'Your request', component: LeaveRequestScreen },
  { name: 'AvailableShift', title: 'Available shift', component: AvailableShiftScreen },
  { name: 'ReportAbsence', title: 'I can’t work', component: ReportAbsenceScreen },
  { name: 'FindCover', title: 'Shift', component: FindCoverScreen },
  { name: 'RecordAbsence', title: 'Record absence', component: RecordAbsenceScreen },
  { name: 'PostedShifts', title: 'Posted shifts', component: PostedShiftsScreen },
  { name: 'PostShift', title: 'Post a shift', component: PostShiftScreen },
  { name: 'TimesheetDetail', title: 'Timesheet', component: TimesheetDetailScreen },
  { name: 'Correction', title: 'Correct times', component: CorrectionScreen },
  { name: 'EmployeeTimesheets', title: 'Timesheets', component: EmployeeTimesheetsScreen },
  { name: 'ReviewList', title: 'Hours to review', component: ReviewListScreen },
  { name: 'PaySlip', title: 'Pay slip', component: PaySlipScreen },
  { name: 'ClockedHours', title: 'Clocked hours', component: ClockedHoursScreen },
  { name: 'LeaveBalances', title: 'Leave balances', component: LeaveBalancesScreen },
  {
    name: 'MessageThread',
    title: 'Messages',
    component: MessageThreadScreen,
    getId: ({ params }) => params.threadEmployeeId,
  },
  { name: 'NewMessage', title: 'New message', component: NewMessageScreen },
  { name: 'GroupMessages', title: 'Group messages', component: GroupMessagesScreen },
  { name: 'GroupMessage', title: 'Group message', component: GroupMessageScreen },
  { name: 'ChooseRecipients', title: 'Who is it for?', component: ChooseRecipientsScreen },
  { name: 'NewGroupMessage', title: 'Your message', component: NewGroupMessageScreen },
  { name: 'Manage', title: 'Manage', component: ManageScreen },
  { name: 'Requests', title: 'Requests', component: RequestsScreen },
  { name: 'TeamToday', title: 'Team today', component: TeamTodayScreen },
  { name: 'TeamRoster', title: 'Team roster', component: TeamRosterScreen },
  { name: 'TeamHours', title: 'Team hours', component: TeamHoursScreen },
  { name: 'Staff', title: 'Staff', component: StaffScreen },
  { name: 'StaffMember', title: 'Staff member', component: StaffMemberScreen },
  { name: 'MyDetails', title: 'My details', component: MyDetailsScreen },
  { name: 'EditDetails', title: 'Edit details', component: EditDetailsScreen },
  { name: 'Settings', title: 'Settings', component: SettingsScreen },
  { name: 'ChangePassword', title: 'Change password', component: ChangePasswordScreen },
  { name: 'Reminders', title: 'Reminders', component: RemindersScreen },
  { name: 'Calendar', title: 'Calendar link', component: CalendarScreen },
];
