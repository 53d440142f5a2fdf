import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DateRange } from '@shiftlark/domain/businessDate';
import type { AccountName } from '@shiftlark/domain/schemas/auth';
import type { DetailChange } from '@shiftlark/domain/schemas/detailChange';
import type { Audience } from '@shiftlark/domain/schemas/groupMessage';
import type { LeaveDetails } from '@shiftlark/domain/schemas/leaveBlock';

export type SignedOutParamList = {
  SignIn: { businessCode: string; wasRevoked: boolean };
  Activation: AccountName & { activationCode?: string };
};

export type TabParamList = {
  Home: undefined;
  Roster:
    { segment?: 'roster' | 'available'; date?: string; showsAllRequests?: boolean } | undefined;
  Timesheets: { date?: string } | undefined;
  Pay: undefined;
  Messages: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;

  RosterChanges: undefined;
  ShiftDetail: { shiftId: string };
  /** `date` is the day of the block that was tapped. */
  LeaveDetail: { leaveBlockId: string; date: string };
  /** `date` is the form's initial first and last day. */
  EndUnavailability: { leaveBlockId: string; series: LeaveDetails; date: string };
  RequestLeave: { date: string };
  LeaveRequest: { requestId: string };
  AvailableShift: { shiftId: string };
  ReportAbsence: { shiftId: string };
  /** A manager's view of any shift: who has it, who is absent from it, and who is free to take it. */
  FindCover: { shiftId: string };
  RecordAbsence: { shiftId: string };
  PostedShifts: undefined;
  PostShift: undefined;

  /** With `employeeId`, a manager's view of that employee. Without it, the employee's own. */
  TimesheetDetail: { date: string; employeeId?: string };
  /** `sourceDate` is the date that holds clock events of `date`. It defaults to the date before. */
  Correction: { date: string; employeeId?: string; sourceDate?: string };
  /** `date` is in the week to show first. */
  EmployeeTimesheets: { employeeId: string; date?: string };
  ReviewList: undefined;

  PaySlip: { paySlipId: string };
  ClockedHours: DateRange;
  LeaveBalances: undefined;

  /** `draft` prefills the compose box. */
  MessageThread: { threadEmployeeId: string; draft?: string };
  NewMessage: undefined;
  GroupMessages: undefined;
  GroupMessage: { groupMessageId: string };
  ChooseRecipients: undefined;
  NewGroupMessage: { audience: Audience; recipientIds: string[] };

  Manage: undefined;
  Requests: undefined;
  TeamToday: undefined;
  TeamRoster: undefined;
  TeamHours: undefined;
  Staff: undefined;
  StaffMember: { employeeId: string };

  MyDetails: undefined;
  /** `rejectedFields` override the profile as the form's initial values. */
  EditDetails: { rejectedFields?: DetailChange['fields'] };

  Settings: undefined;
  ChangePassword: undefined;
  Reminders: undefined;
  Calendar: undefined;
};

export type SignedOutScreenProps<Name extends keyof SignedOutParamList> = NativeStackScreenProps<
  SignedOutParamList,
  Name
>;
export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;
