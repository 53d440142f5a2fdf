import { CalendarScreen } from '../screens/settings/calendar/CalendarScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { RemindersScreen } from '../screens/settings/RemindersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { StackScreenDefinition } from './routes';

export type SettingsParamList = {
  Settings: undefined;
  ChangePassword: undefined;
  Reminders: undefined;
  Calendar: undefined;
};

export const SETTINGS_SCREENS: StackScreenDefinition[] = [
  { name: 'Settings', title: 'Settings', component: SettingsScreen },
  { name: 'ChangePassword', title: 'Change password', component: ChangePasswordScreen },
  { name: 'Reminders', title: 'Reminders', component: RemindersScreen },
  { name: 'Calendar', title: 'Calendar link', component: CalendarScreen },
];
