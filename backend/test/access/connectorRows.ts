import { randomUUID } from 'node:crypto';

import { TEST_DATE } from '@shiftlark/domain/testing/clockEventBuilders';
import { TEST_WORK_SITE } from '@shiftlark/domain/testing/workSites';

import { FILE_PROBLEM } from '../support/fileProblems';
import {
  buildPayRun,
  buildPublishedLeaveBalance,
  buildPublishedPaySlip,
} from '../support/payRequests';
import { buildUpcomingShift, UPCOMING_DATE } from '../support/rosterRequests';
import {
  ANY_CONNECTOR,
  ANY_EMPLOYEE,
  ANY_MANAGER,
  expectNoContent,
  OWN_CONNECTOR,
  OWN_PUBLISHER,
} from './expectedStatuses';
import { SHIFT_CURSOR } from './readRows';
import { buildPublishedLeaveBlock } from './records';

const RANGE = { from: TEST_DATE, to: UPCOMING_DATE };
const CONSUMER = { id: 'payroll-1', name: 'Payroll computer' };
const PUBLISH_QUERY = { dryRun: false };

const EMPLOYEE_FIELDS = {
  firstName: 'Pia',
  lastName: 'Nair',
  role: 'employee',
  email: 'pia@example.com',
  phone: '0412 345 678',
  address: '2 Pier Rd',
  emergencyName: 'Ravi Nair',
  emergencyPhone: '0412 345 679',
  bankLast4: '4821',
  defaultBreakMinutes: 45,
  payGroup: 'Casual',
  locations: ['Harbour St'],
  managedLocations: ['Harbour St'],
  employmentEndDate: '2027-12-31',
  isSuspended: false,
  identity: 'same_person',
};

export const CONNECTOR_ROWS = [
  {
    route: 'GET /connector/business',
    statuses: ANY_CONNECTOR,
    visibleTo: ['connector'],
    getMarker: ({ owner }) => owner.business.id,
  },
  {
    route: 'PATCH /connector/business',
    statuses: ANY_CONNECTOR,
    visibleTo: ['connector'],
    getMarker: ({ owner }) => owner.business.id,
    buildRequest: () => ({
      body: {
        name: 'Pier Coffee',
        taxNumber: '123-456-789',
        currency: 'NZD',
        countryCode: 'NZ',
        weekStartsOn: 0,
        defaultBreakThresholdMinutes: 300,
      },
    }),
  },
  {
    route: 'PUT /connector/file-problems/:sourceId',
    statuses: expectNoContent(ANY_CONNECTOR),
    buildRequest: () => ({ params: { sourceId: 'laptop' }, body: { problems: [FILE_PROBLEM] } }),
  },
  {
    route: 'GET /file-problems',
    statuses: ANY_MANAGER,
    visibleTo: ['manager'],
    getMarker: () => FILE_PROBLEM.fileName,
  },
  {
    route: 'GET /connector/employees',
    statuses: ANY_CONNECTOR,
    visibleTo: ['connector'],
    cursor: { externalId: 'E1' },
  },
  {
    route: 'PUT /connector/employees',
    statuses: ANY_CONNECTOR,
    visibleTo: ['connector'],
    getMarker: () => '"changedCount":1',
    buildRequest: ({ owner }) => ({
      query: PUBLISH_QUERY,
      body: {
        employees: [
          {
            ...EMPLOYEE_FIELDS,
            externalId: owner.externalId,
            previousExternalId: owner.externalId,
          },
        ],
      },
    }),
  },
  {
    route: 'POST /connector/activation-codes',
    statuses: OWN_CONNECTOR,
    buildRequest: ({ owner }) => ({ body: { employeeExternalId: owner.externalId } }),
  },
  {
    route: 'PUT /connector/shifts',
    statuses: OWN_PUBLISHER,
    buildRequest: ({ owner }) => ({
      query: PUBLISH_QUERY,
      body: {
        shifts: [buildUpcomingShift(owner, { notes: 'Open up', cancelled: false })],
        replaceRange: { ...RANGE, locations: ['Harbour St'] },
      },
    }),
  },
  {
    route: 'PUT /connector/work-sites',
    statuses: ANY_CONNECTOR,
    buildRequest: () => ({
      query: PUBLISH_QUERY,
      body: { workSites: [{ ...TEST_WORK_SITE, removed: false }] },
    }),
  },
  { route: 'GET /work-sites', statuses: ANY_EMPLOYEE, visibleTo: [] },
  {
    route: 'PUT /connector/leave-blocks',
    statuses: OWN_PUBLISHER,
    buildRequest: ({ owner }) => ({
      query: PUBLISH_QUERY,
      body: {
        leaveBlocks: [buildPublishedLeaveBlock(owner, { cancelled: false })],
        replaceRange: RANGE,
      },
    }),
  },
  {
    route: 'PUT /connector/leave-balances',
    statuses: OWN_PUBLISHER,
    buildRequest: ({ owner }) => ({
      query: PUBLISH_QUERY,
      body: { leaveBalances: [buildPublishedLeaveBalance(owner)] },
    }),
  },
  {
    route: 'PUT /connector/pay-runs/:externalId',
    statuses: OWN_PUBLISHER,
    buildRequest: ({ owner }) => ({
      params: { externalId: 'R2' },
      query: PUBLISH_QUERY,
      body: buildPayRun([
        buildPublishedPaySlip(owner, { yearToDate: { gross: '3960.00' }, voided: false }),
      ]),
    }),
  },
  {
    route: 'POST /connector/shift-requests/:id/decision',
    statuses: OWN_CONNECTOR,
    buildRequest: ({ publishedShiftRequest }) => ({
      params: { id: publishedShiftRequest.id },
      body: { status: 'approved' },
    }),
  },
  {
    route: 'POST /connector/detail-changes/:id/decision',
    statuses: OWN_CONNECTOR,
    buildRequest: ({ detailChange }) => ({
      params: { id: detailChange.id },
      body: { status: 'accepted', reason: 'Confirmed by phone' },
    }),
  },
  {
    route: 'POST /connector/exports',
    // The other business has nothing to export.
    statuses: { ...ANY_CONNECTOR, otherConnector: 204 },
    visibleTo: ['connector'],
    buildRequest: () => ({
      body: { timesheetEndDate: TEST_DATE, payPeriodStart: TEST_DATE, consumer: CONSUMER },
    }),
  },
  {
    route: 'PUT /connector/export-consumer',
    statuses: ANY_CONNECTOR,
    buildRequest: () => ({ body: CONSUMER }),
  },
  {
    route: 'GET /connector/export-preview',
    statuses: ANY_CONNECTOR,
    visibleTo: ['connector'],
    getMarker: ({ exportBatch }) => exportBatch.id,
    buildRequest: () => ({ query: RANGE }),
  },
  {
    route: 'POST /connector/exported-timesheets/lookup',
    statuses: ANY_CONNECTOR,
    buildRequest: () => ({ body: { ids: [randomUUID()] } }),
  },
  {
    route: 'GET /connector/rostered-hours',
    statuses: ANY_CONNECTOR,
    visibleTo: ['connector'],
    getMarker: ({ owner }) => owner.externalId,
    cursor: { employeeExternalId: 'E1' },
    buildRequest: () => ({ query: RANGE }),
  },
  { route: 'GET /connector/overview', statuses: ANY_CONNECTOR, visibleTo: ['connector'] },
  { route: 'GET /connector/pending-requests', statuses: ANY_CONNECTOR, visibleTo: ['connector'] },
  {
    route: 'GET /connector/due-hours',
    statuses: ANY_CONNECTOR,
    visibleTo: ['connector'],
    getMarker: () => '"reviewDayCount":1',
    buildRequest: () => ({ query: { to: TEST_DATE } }),
  },
  {
    route: 'GET /connector/app-decisions',
    statuses: ANY_CONNECTOR,
    visibleTo: ['connector'],
    getMarker: ({ postedShift }) => postedShift.id,
    cursor: SHIFT_CURSOR,
  },
  { route: 'GET /connector/app-declines', statuses: ANY_CONNECTOR, visibleTo: ['connector'] },
  {
    route: 'POST /connector/exports/:id/ack',
    statuses: expectNoContent(OWN_CONNECTOR),
    buildRequest: ({ exportBatch }) => ({ params: { id: exportBatch.id }, body: {} }),
  },
  {
    route: 'POST /connector/requests/lookup',
    statuses: ANY_CONNECTOR,
    visibleTo: ['connector'],
    buildRequest: ({ detailChange, publishedShiftRequest }) => ({
      body: { ids: [detailChange.id, publishedShiftRequest.id] },
    }),
  },
  {
    route: 'GET /connector/timesheet-exceptions',
    statuses: ANY_CONNECTOR,
    visibleTo: ['connector'],
    getMarker: ({ owner }) => owner.externalId,
    cursor: { date: TEST_DATE, employeeExternalId: 'E1' },
    buildRequest: () => ({ query: RANGE }),
  },
];
