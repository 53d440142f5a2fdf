import { StaffMemberScreen } from '../screens/team/StaffMemberScreen';
import { StaffScreen } from '../screens/team/StaffScreen';
import { TeamTodayScreen } from '../screens/team/TeamTodayScreen';
import type { StackScreenDefinition } from './routes';

export type TeamParamList = {
  TeamToday: undefined;
  Staff: undefined;
  StaffMember: { employeeId: string };
};

export const TEAM_SCREENS: StackScreenDefinition[] = [
  { name: 'TeamToday', title: 'Team today', component: TeamTodayScreen },
  { name: 'Staff', title: 'Staff', component: StaffScreen },
  { name: 'StaffMember', title: 'Staff member', component: StaffMemberScreen },
];
