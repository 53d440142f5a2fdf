import type { StackScreenDefinition } from './routes';

export type SettingsParamList = {
  Settings: undefined;
};

export const SETTINGS_SCREENS: StackScreenDefinition[] = [];
