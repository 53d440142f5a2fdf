import type { DetailChange } from '@shiftlark/domain/schemas/detailChange';

import { EditDetailsScreen } from '../screens/details/EditDetailsScreen';
import { MyDetailsScreen } from '../screens/details/MyDetailsScreen';
import type { StackScreenDefinition } from './routes';

export type DetailsParamList = {
  MyDetails: undefined;
  /** The form starts from `rejectedFields`, so that the employee corrects them without retyping. */
  EditDetails: { rejectedFields?: DetailChange['fields'] };
};

export const DETAILS_SCREENS: StackScreenDefinition[] = [
  { name: 'MyDetails', title: 'My details', component: MyDetailsScreen },
  { name: 'EditDetails', title: 'Edit details', component: EditDetailsScreen },
];
