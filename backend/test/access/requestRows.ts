import { buildLeaveRequest, PART_DAY } from '../support/leaveRequests';
import { ANY_EMPLOYEE, OWN_BUSINESS, OWN_CONNECTOR, OWNER_ONLY } from './expectedStatuses';

/** The writes of leave requests and offers for cover, and the withdrawal of a detail change. */
export const REQUEST_ROWS = [
  {
    route: 'POST /leave-requests',
    statuses: { ...ANY_EMPLOYEE, departed: 409 },
    visibleTo: ['owner'],
    buildRequest: () => ({ body: buildLeaveRequest({ ...PART_DAY, note: 'Exam week' }) }),
  },
  {
    route: 'POST /leave-requests',
    // The id is a retry for the owner, and a conflict for anyone else.
    statuses: { ...ANY_EMPLOYEE, colleague: 409, manager: 409, otherManager: 409 },
    buildRequest: ({ leaveRequest }) => ({ body: buildLeaveRequest({ id: leaveRequest.id }) }),
  },
  {
    route: 'POST /leave-requests/:id/withdrawal',
    statuses: OWNER_ONLY,
    buildRequest: ({ leaveRequest }) => ({ params: { id: leaveRequest.id } }),
  },
  {
    route: 'POST /leave-blocks/:id/ending',
    statuses: { ...OWNER_ONLY, owner: 204 },
    buildRequest: ({ repeatingBlock }) => ({
      params: { id: repeatingBlock.id },
      body: { availableFrom: repeatingBlock.start },
    }),
  },
  {
    route: 'POST /detail-changes/:id/withdrawal',
    statuses: OWNER_ONLY,
    buildRequest: ({ detailChange }) => ({ params: { id: detailChange.id } }),
  },
  {
    route: 'POST /connector/leave-requests/:id/decision',
    statuses: OWN_CONNECTOR,
    buildRequest: ({ leaveRequest }) => ({
      params: { id: leaveRequest.id },
      body: { status: 'approved', reason: 'Enjoy the break' },
    }),
  },

  {
    route: 'POST /shifts/:id/cover-offer',
    statuses: OWNER_ONLY,
    buildRequest: ({ offeredShift }) => ({ params: { id: offeredShift.id } }),
  },
  {
    route: 'POST /shifts/:id/cover-offer/withdrawal',
    statuses: OWNER_ONLY,
    buildRequest: ({ offeredShift }) => ({ params: { id: offeredShift.id } }),
  },
  {
    route: 'POST /shift-requests',
    // The owner still has the shift.
    statuses: { ...OWN_BUSINESS, owner: 409, departed: 409 },
    visibleTo: [],
    buildRequest: ({ offeredShift }) => ({ body: { shiftId: offeredShift.id } }),
  },
];
