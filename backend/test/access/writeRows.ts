import { randomUUID } from 'node:crypto';

import { buildWorkPeriod, TEST_DATE, TEST_NOW } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildCorrectionInput } from '@shiftlark/domain/testing/correctionBuilders';

import { buildGroupMessage } from '../support/messageRequests';
import { buildPostedShift } from '../support/rosterRequests';
import {
  ANY_EMPLOYEE,
  ANY_MANAGER,
  ANYONE,
  expectNoContent,
  OWN_BUSINESS,
  OWN_MANAGER,
  OWNER_ONLY,
  OWNER_OR_MANAGER,
} from './expectedStatuses';

const UNUSED_DATE = '2027-03-01';

function buildClockEventBatch({ changedShift }) {
  const events = buildWorkPeriod({
    date: UNUSED_DATE,
    start: '09:00',
    end: '17:00',
    shiftId: changedShift.id,
  });
  return { deviceId: 'test-phone', deviceSentAt: TEST_NOW, events };
}

function buildCorrection(overrides = {}) {
  return buildCorrectionInput({
    date: UNUSED_DATE,
    replacedShiftOnEventIds: [randomUUID()],
    ...overrides,
  });
}

export const WRITE_ROWS = [
  {
    route: 'POST /auth/activate',
    statuses: ANYONE,
    buildRequest: ({ owner, activationCode }) => ({
      body: { ...owner.credentials, activationCode, requestId: randomUUID() },
    }),
  },
  {
    route: 'POST /auth/sign-in',
    statuses: ANYONE,
    buildRequest: ({ owner }) => ({ body: owner.credentials }),
  },
  { route: 'POST /auth/renew', statuses: ANY_EMPLOYEE },
  {
    route: 'POST /auth/change-password',
    statuses: ANY_EMPLOYEE,
    buildRequest: ({ owner }) => ({
      body: {
        currentPassword: owner.credentials.password,
        newPassword: 'another-password',
        requestId: randomUUID(),
      },
    }),
  },
  { route: 'POST /auth/sign-out', statuses: expectNoContent(ANY_EMPLOYEE) },
  {
    route: 'POST /staff/:id/activation-codes',
    statuses: OWN_MANAGER,
    buildRequest: ({ owner }) => ({ params: { id: owner.id } }),
  },
  {
    route: 'POST /detail-changes',
    // The owner already has a pending change.
    statuses: { ...ANY_EMPLOYEE, owner: 409 },
    buildRequest: () => ({
      body: {
        fields: {
          firstName: 'Pia',
          phone: '0412 345 678',
          email: 'pia@example.com',
          address: '2 Pier Rd',
        },
      },
    }),
  },

  {
    route: 'POST /clock-events',
    statuses: ANY_EMPLOYEE,
    buildRequest: (records) => ({ body: buildClockEventBatch(records) }),
  },
  {
    route: 'POST /timesheet-corrections',
    statuses: ANY_EMPLOYEE,
    visibleTo: ['owner'],
    buildRequest: () => ({ body: buildCorrection() }),
  },
  {
    route: 'POST /timesheet-corrections',
    statuses: OWNER_OR_MANAGER,
    buildRequest: ({ owner }) => ({ body: buildCorrection({ employeeId: owner.id }) }),
  },
  {
    route: 'POST /timesheet-corrections',
    // The id is a retry for the owner, and a conflict for anyone else.
    statuses: { ...ANY_EMPLOYEE, colleague: 409, manager: 409, otherManager: 409 },
    buildRequest: ({ correction }) => ({ body: buildCorrection({ id: correction.id }) }),
  },
  {
    route: 'POST /timesheet-corrections/:id/decision',
    statuses: OWN_MANAGER,
    buildRequest: ({ correction }) => ({
      params: { id: correction.id },
      body: { status: 'approved', reason: 'Checked the till' },
    }),
  },
  {
    route: 'POST /timesheet-corrections/:id/withdrawal',
    statuses: OWNER_ONLY,
    buildRequest: ({ correction }) => ({ params: { id: correction.id } }),
  },
  {
    route: 'POST /review-items/recount',
    statuses: OWN_MANAGER,
    buildRequest: ({ owner }) => ({ body: { employeeId: owner.id } }),
  },
  {
    route: 'POST /review-items/decision',
    statuses: expectNoContent(OWN_MANAGER),
    buildRequest: ({ owner, clockEvents }) => ({
      body: {
        employeeId: owner.id,
        date: TEST_DATE,
        status: 'confirmed',
        clockEventIds: clockEvents.map((event) => event.id),
      },
    }),
  },

  {
    route: 'POST /roster-changes/acknowledgement',
    statuses: expectNoContent(ANY_EMPLOYEE),
    buildRequest: ({ changedShift }) => ({
      body: { changeIds: [changedShift.unacknowledgedChange.id] },
    }),
  },
  {
    route: 'POST /shifts/:id/acknowledgement',
    statuses: OWNER_ONLY,
    buildRequest: ({ changedShift }) => ({
      params: { id: changedShift.id },
      body: { changeId: changedShift.unacknowledgedChange.id },
    }),
  },
  {
    route: 'POST /shift-requests',
    statuses: { ...OWN_BUSINESS, departed: 409 },
    visibleTo: ['owner'],
    buildRequest: ({ availableShift }) => ({ body: { shiftId: availableShift.id } }),
  },
  {
    route: 'POST /shift-requests/:id/withdrawal',
    statuses: OWNER_ONLY,
    buildRequest: ({ postedShiftRequest }) => ({ params: { id: postedShiftRequest.id } }),
  },
  {
    route: 'POST /shift-requests/:id/decision',
    statuses: OWN_MANAGER,
    buildRequest: ({ postedShiftRequest }) => ({
      params: { id: postedShiftRequest.id },
      body: { status: 'approved' },
    }),
  },
  {
    route: 'POST /shift-requests/:id/decision',
    statuses: OWN_MANAGER,
    buildRequest: ({ publishedShiftRequest }) => ({
      params: { id: publishedShiftRequest.id },
      body: { status: 'declined', reason: 'Too many hours' },
    }),
  },
  {
    route: 'POST /posted-shifts',
    statuses: { ...ANY_MANAGER, otherLocationManager: 404 },
    buildRequest: () => ({ body: buildPostedShift() }),
  },
  {
    route: 'POST /posted-shifts/:id/cancellation',
    statuses: OWN_MANAGER,
    buildRequest: ({ postedShift }) => ({ params: { id: postedShift.id } }),
  },

  { route: 'POST /me/calendar-subscription', statuses: ANY_EMPLOYEE },
  { route: 'POST /me/calendar-subscription/revoke', statuses: expectNoContent(ANY_EMPLOYEE) },

  {
    route: 'POST /messages',
    statuses: OWNER_OR_MANAGER,
    buildRequest: ({ owner }) => ({
      body: { id: randomUUID(), body: 'Can I swap Friday?', threadEmployeeId: owner.id },
    }),
  },
  {
    route: 'POST /messages/:id/read',
    statuses: expectNoContent(OWNER_OR_MANAGER),
    buildRequest: ({ message }) => ({ params: { id: message.id } }),
  },
  {
    route: 'POST /group-messages',
    statuses: OWN_MANAGER,
    buildRequest: ({ owner }) => ({ body: buildGroupMessage([owner]) }),
  },
  {
    route: 'PUT /me/push-token',
    statuses: expectNoContent(ANY_EMPLOYEE),
    buildRequest: () => ({ body: { pushToken: 'installation-1' } }),
  },
  {
    route: 'POST /me/notification-settings',
    statuses: ANY_EMPLOYEE,
    buildRequest: () => ({ body: { type: 'message', isEnabled: false } }),
  },
  {
    route: 'PUT /me/late-notifications',
    statuses: ANY_MANAGER,
    buildRequest: () => ({ body: { isEnabled: true } }),
  },
  {
    route: 'POST /notifications/ack',
    statuses: expectNoContent(ANY_EMPLOYEE),
    buildRequest: ({ notification }) => ({ body: { ids: [notification.id] } }),
  },
];
