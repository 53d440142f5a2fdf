import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { StackScreenDefinition } from './routes';

export type SettingsParamList = {
  Settings: undefined;
  ChangePassword: undefined;
};

export const SETTINGS_SCREENS: StackScreenDefinition[] = [
  { name: 'Settings', title: 'Settings', component: SettingsScreen },
  { name: 'ChangePassword', title: 'Change password', component: ChangePasswordScreen },
];
