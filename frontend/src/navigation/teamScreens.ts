import type { StackScreenDefinition } from './routes';

export type TeamParamList = {
  TeamToday: undefined;
  Staff: undefined;
};

export const TEAM_SCREENS: StackScreenDefinition[] = [];
