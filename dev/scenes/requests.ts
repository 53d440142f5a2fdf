import type { PendingRequests } from '@shiftlark/domain/schemas/overview';

import { requireSuccess } from '../harness/apiClient';
import { disableManagerDecisions, openAvailableShifts, openRoster } from '../harness/rosterSteps';
import type { Scene } from '../harness/scenes';
import {
  defineScene,
  discardDownloads,
  disconnectPhone,
  EMPLOYEE,
  MANAGER,
  pressButton,
  restartApp,
  type Step,
} from '../harness/sceneSteps';
import { LOCATION_MANAGER_EXTERNAL_ID } from '../seed/staff';

const LIST_URL_PATTERN = /\/(absences|team\/requested-shifts|team\/leave-requests)/;
const REASON = 'That would take you over your hours for the week.';

const openRequests = pressButton(/^Requests/);
const openDeclineDialog = pressButton('Decline Mia Rossi');

const stallLists: Step = ({ phone }) => phone.page.route(LIST_URL_PATTERN, () => undefined);
const emptyLists: Step = ({ phone }) =>
  phone.page.route(LIST_URL_PATTERN, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );

const declineEmployeeRequest: Step = async ({ connector }) => {
  const { shiftRequests } = await requireSuccess(
    connector.get<PendingRequests>('/connector/pending-requests'),
  );
  const request = shiftRequests.find((item) => item.employeeExternalId === EMPLOYEE);
  const decision = { status: 'declined', reason: REASON };
  await requireSuccess(
    connector.post(`/connector/shift-requests/${request?.id}/decision`, decision),
  );
};

export const scenes: Scene[] = [
  defineScene('requests', MANAGER, openRequests),
  defineScene('requests-time-off', MANAGER, openRequests, ({ phone }) =>
    phone.getText('Waiting for the office').first().scrollIntoViewIfNeeded(),
  ),
  defineScene('requests-loading', MANAGER, stallLists, openRequests),
  defineScene('requests-empty', MANAGER, emptyLists, discardDownloads, openRequests),
  defineScene('requests-not-downloaded', MANAGER, disconnectPhone, openRequests),
  defineScene('requests-approved', MANAGER, openRequests, pressButton('Approve Mia Rossi')),
  defineScene('requests-decline', MANAGER, openRequests, openDeclineDialog),
  defineScene(
    'requests-decline-offline',
    MANAGER,
    openRequests,
    openDeclineDialog,
    ({ phone }) => phone.fillField('Reason (optional)', REASON),
    disconnectPhone,
    pressButton('Decline request'),
  ),
  defineScene(
    'requests-already-decided',
    MANAGER,
    openRequests,
    ({ phone }) => phone.getButton('Approve Priya Nair').waitFor(),
    declineEmployeeRequest,
    pressButton('Approve Priya Nair'),
  ),
  defineScene(
    'requests-office-decides',
    MANAGER,
    disableManagerDecisions,
    openRequests,
    ({ phone }) => phone.getText('Waiting for the office').first().scrollIntoViewIfNeeded(),
  ),
  defineScene(
    'requests-own',
    LOCATION_MANAGER_EXTERNAL_ID,
    openRoster,
    openAvailableShifts,
    pressButton(/^Request: Sat 13 Mar, 5:30/),
    ({ phone }) => phone.openTab('Home'),
    openRequests,
    ({ phone }) => phone.getText('Waiting for another manager').scrollIntoViewIfNeeded(),
  ),
  defineScene(
    'requests-reason-for-employee',
    EMPLOYEE,
    declineEmployeeRequest,
    restartApp,
    openRoster,
    openAvailableShifts,
  ),
];
