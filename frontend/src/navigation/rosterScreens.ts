import type { StackScreenDefinition } from './routes';

export type RosterParamList = {
  ShiftDetail: { shiftId: string };
  PostedShifts: undefined;
};

export const ROSTER_SCREENS: StackScreenDefinition[] = [];
