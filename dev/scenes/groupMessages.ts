import { requireSuccess } from '../harness/apiClient';
import type { Scene } from '../harness/scenes';
import {
  defineScene,
  disconnectPhone,
  MANAGER,
  openManagerTool,
  pickValue,
  pressButton,
  selectOption,
  type Step,
} from '../harness/sceneSteps';
import { LOCATION_MANAGER_EXTERNAL_ID, NEW_STARTER_EXTERNAL_ID } from '../seed/staff';

const UNACTIVATED_EMPLOYEE = {
  externalId: '1021',
  firstName: 'Isla',
  lastName: 'Moreau',
  locations: ['The Wharf'],
};
/** The new starter has no locations, so The Wharf's manager cannot message them. */
const NEW_STARTER_SHIFT = {
  externalId: 'new-starter-at-the-wharf',
  employeeExternalId: NEW_STARTER_EXTERNAL_ID,
  start: '2027-03-10T17:00:00+11:00',
  end: '2027-03-10T21:00:00+11:00',
  role: 'Floor',
  location: 'The Wharf',
};

const openList = openManagerTool('Group messages');
const OPEN_RECIPIENTS = [openList, pressButton('Message a group')];
const SELECT_LOCATION: Step[] = [
  ({ connector }) =>
    requireSuccess(connector.put('/connector/employees', { employees: [UNACTIVATED_EMPLOYEE] })),
  ...OPEN_RECIPIENTS,
  selectOption('The Wharf'),
];
const COMPOSE_MESSAGE: Step[] = [
  ...SELECT_LOCATION,
  pressButton(/^Write to/),
  ({ phone }) => phone.fillField('Message', 'The ferry is off tonight. Allow an extra half hour.'),
];

export const scenes: Scene[] = [
  defineScene('group-messages', MANAGER, openList),
  defineScene('group-messages-empty', LOCATION_MANAGER_EXTERNAL_ID, openList),
  defineScene('group-message-receipts', MANAGER, openList, pressButton(/^Chosen people/)),
  defineScene('group-recipients', MANAGER, ...OPEN_RECIPIENTS),
  defineScene('group-recipients-offline', MANAGER, disconnectPhone, ...OPEN_RECIPIENTS),
  defineScene('group-recipients-location', MANAGER, ...SELECT_LOCATION),
  defineScene(
    'group-recipients-day',
    LOCATION_MANAGER_EXTERNAL_ID,
    ({ connector }) =>
      requireSuccess(connector.put('/connector/shifts', { shifts: [NEW_STARTER_SHIFT] })),
    ...OPEN_RECIPIENTS,
    selectOption('Day'),
  ),
  defineScene(
    'group-recipients-day-empty',
    MANAGER,
    ...OPEN_RECIPIENTS,
    selectOption('Day'),
    pickValue('Everyone rostered on', '2027-12-25'),
  ),
  defineScene(
    'group-recipients-people',
    MANAGER,
    ...OPEN_RECIPIENTS,
    selectOption('People'),
    ({ phone }) => phone.page.getByRole('checkbox', { name: 'Aisha Rahman' }).click(),
  ),
  defineScene('group-message-form', MANAGER, ...COMPOSE_MESSAGE),
  defineScene(
    'group-message-form-offline',
    MANAGER,
    ...COMPOSE_MESSAGE,
    disconnectPhone,
    pressButton(/^Send to/),
  ),
  defineScene('group-message-sent', MANAGER, ...COMPOSE_MESSAGE, pressButton(/^Send to/)),
];
