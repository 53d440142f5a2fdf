import type { StackScreenDefinition } from './routes';

export type DetailsParamList = {
  MyDetails: undefined;
};

export const DETAILS_SCREENS: StackScreenDefinition[] = [];
