import { TEST_DATE, TEST_NOW } from '@shiftlark/domain/testing/clockEventBuilders';

import { UPCOMING_DATE } from '../support/rosterRequests';
import {
  ANY_EMPLOYEE,
  ANY_MANAGER,
  ANYONE,
  CALLER_NAMES,
  OWN_MANAGER,
  OWNER_ONLY,
  OWNER_OR_MANAGER,
} from './expectedStatuses';

const RANGE = { from: TEST_DATE, to: UPCOMING_DATE };
const CURSOR_ID = '3f0c2a52-8f0e-4c57-9d1b-6a7e5b1c9d20';
export const SHIFT_CURSOR = { start: TEST_NOW, id: CURSOR_ID };

/** A read of the caller's own rows. */
function buildOwnRow(route, { query, ...fields } = {}) {
  return {
    route,
    statuses: ANY_EMPLOYEE,
    visibleTo: ['owner'],
    buildRequest: () => ({ query }),
    ...fields,
  };
}

/** A read of the caller's own rows, which a manager can widen to an employee's with `idParameter`. */
function buildWidenableRows(route, { idParameter = 'employeeId', ...options }) {
  const ownRow = buildOwnRow(route, options);
  const widenedRow = {
    ...ownRow,
    statuses: OWNER_OR_MANAGER,
    visibleTo: ['owner', 'manager'],
    buildRequest: ({ owner }) => ({ query: { ...options.query, [idParameter]: owner.id } }),
  };
  return [ownRow, widenedRow];
}

/** A manager's read of their whole business. */
function buildManagerRow(route, fields = {}) {
  return { route, statuses: ANY_MANAGER, visibleTo: ['manager'], ...fields };
}

export const READ_ROWS = [
  { route: 'GET /health', statuses: ANYONE, visibleTo: [] },
  { route: 'GET /activate', statuses: ANYONE, visibleTo: [] },
  { route: 'GET /openapi.json', statuses: ANYONE, visibleTo: [] },

  buildOwnRow('GET /me'),
  buildOwnRow('GET /me/notification-settings', { visibleTo: [] }),
  buildOwnRow('GET /me/updates'),
  buildOwnRow('GET /notifications'),
  buildOwnRow('GET /detail-changes', { cursor: { sequenceNumber: 1 } }),

  ...buildWidenableRows('GET /clock-events', {
    query: RANGE,
    cursor: { at: TEST_NOW, sequenceNumber: 1, id: CURSOR_ID },
  }),
  buildOwnRow('GET /clock-events/latest'),
  buildOwnRow('GET /clock-events/rejected'),
  ...buildWidenableRows('GET /timesheets', { query: RANGE, cursor: { date: TEST_DATE } }),
  ...buildWidenableRows('GET /timesheets/rostered-shifts', {
    query: RANGE,
    getMarker: ({ changedShift }) => changedShift.id,
  }),
  ...buildWidenableRows('GET /timesheet-records', { query: RANGE }),
  ...buildWidenableRows('GET /timesheet-corrections', { query: RANGE }),

  buildOwnRow('GET /shifts', { query: RANGE, cursor: SHIFT_CURSOR }),
  buildOwnRow('GET /shifts', {
    query: { ...RANGE, available: true },
    cursor: SHIFT_CURSOR,
    visibleTo: ['owner', 'colleague', 'manager'],
    getMarker: ({ availableShift }) => availableShift.id,
  }),
  {
    route: 'GET /shifts/:id',
    statuses: OWNER_ONLY,
    visibleTo: ['owner'],
    buildRequest: ({ changedShift }) => ({ params: { id: changedShift.id } }),
  },
  buildOwnRow('GET /changed-shifts', { cursor: SHIFT_CURSOR }),
  buildOwnRow('GET /changed-leave-blocks', { cursor: { start: TEST_DATE, id: CURSOR_ID } }),
  buildOwnRow('GET /shift-requests', { cursor: { createdAt: TEST_NOW, id: CURSOR_ID } }),
  buildOwnRow('GET /leave-requests', { cursor: { start: TEST_DATE, id: CURSOR_ID } }),
  buildOwnRow('GET /leave-blocks', { query: RANGE, cursor: { start: TEST_DATE, id: CURSOR_ID } }),

  buildOwnRow('GET /me/calendar-subscription', {
    getMarker: ({ calendarSubscription }) => calendarSubscription.id,
  }),
  {
    route: 'GET /calendars/:token/roster.ics',
    // The token in the path is the only credential.
    statuses: ANYONE,
    visibleTo: CALLER_NAMES,
    getMarker: ({ changedShift }) => changedShift.id,
    buildRequest: ({ calendarSubscription }) => ({ params: { token: calendarSubscription.token } }),
  },

  ...buildWidenableRows('GET /payslips', {
    cursor: { payDate: TEST_DATE, periodEnd: TEST_DATE, id: CURSOR_ID },
  }),
  {
    route: 'GET /payslips/:id',
    statuses: OWNER_OR_MANAGER,
    visibleTo: ['owner', 'manager'],
    buildRequest: ({ paySlip }) => ({ params: { id: paySlip.id } }),
  },
  ...buildWidenableRows('GET /leave-balances', { cursor: { type: 'Annual leave' } }),

  ...buildWidenableRows('GET /messages', {
    idParameter: 'threadEmployeeId',
    cursor: { sequenceNumber: 1 },
  }),
  buildOwnRow('GET /messages/summary', { getMarker: () => '"unreadCount":2' }),
  buildOwnRow('GET /messages/recipient-count', {
    visibleTo: ['owner', 'colleague', 'departed', 'otherLocationManager'],
    getMarker: () => '"recipientCount":1',
  }),
  buildOwnRow('GET /message-threads', {
    cursor: { lastSentAt: TEST_NOW, employeeId: CURSOR_ID },
    visibleTo: ['owner', 'manager'],
  }),
  buildManagerRow('GET /message-recipients', { cursor: { id: CURSOR_ID } }),
  buildManagerRow('GET /message-recipients/rostered', {
    cursor: { id: CURSOR_ID },
    buildRequest: () => ({ query: RANGE }),
  }),
  buildManagerRow('GET /group-messages', {
    cursor: { sentAt: TEST_NOW, id: CURSOR_ID },
    getMarker: ({ groupMessage }) => groupMessage.id,
  }),
  buildManagerRow('GET /group-messages/:id', {
    statuses: OWN_MANAGER,
    buildRequest: ({ groupMessage }) => ({ params: { id: groupMessage.id } }),
  }),

  buildManagerRow('GET /team/today', { cursor: { externalId: '0' } }),
  buildManagerRow('GET /team/roster', {
    buildRequest: () => ({ query: { ...RANGE, location: 'Harbour St', order: 'start' } }),
    cursor: { sortTime: 0, sortName: 'a', id: CURSOR_ID },
  }),
  buildManagerRow('GET /team/uncovered-shifts', {
    buildRequest: () => ({ query: { ...RANGE, location: 'Harbour St' } }),
    cursor: SHIFT_CURSOR,
    getMarker: ({ availableShift }) => availableShift.id,
  }),
  buildManagerRow('GET /team/roster-overview', { getMarker: () => 'Harbour St' }),
  buildManagerRow('GET /team/hours', {
    buildRequest: () => ({ query: RANGE }),
    cursor: { externalId: '0' },
  }),
  buildManagerRow('GET /me/late-notifications', { visibleTo: [] }),
  buildManagerRow('GET /posted-shifts', { cursor: SHIFT_CURSOR }),
  buildManagerRow('GET /team/requested-shifts', { cursor: SHIFT_CURSOR }),
  buildManagerRow('GET /team/shift-requests/:id', {
    statuses: OWN_MANAGER,
    buildRequest: ({ publishedShiftRequest }) => ({ params: { id: publishedShiftRequest.id } }),
  }),
  buildManagerRow('GET /team/leave-requests', { cursor: { start: TEST_DATE, id: CURSOR_ID } }),
  buildManagerRow('GET /review-items', { cursor: { date: TEST_DATE, employeeId: CURSOR_ID } }),
  buildManagerRow('GET /review-items/count', { getMarker: () => '"itemCount":1' }),
  buildManagerRow('GET /review-items/recount', {
    statuses: OWN_MANAGER,
    buildRequest: ({ owner }) => ({ query: { employeeId: owner.id } }),
    getMarker: () => '"dates"',
  }),
  buildManagerRow('GET /locations', { getMarker: () => 'Harbour St' }),
  buildManagerRow('GET /staff', { cursor: { sortName: 'priya nair', id: CURSOR_ID } }),
  buildManagerRow('GET /staff', { buildRequest: () => ({ query: { search: 'priya' } }) }),
  buildManagerRow('GET /staff/:id', {
    statuses: OWN_MANAGER,
    buildRequest: ({ owner }) => ({ params: { id: owner.id } }),
  }),
];
