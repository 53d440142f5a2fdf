import { buildAbsence } from '../support/coverRequests';
import { buildLeaveRequest } from '../support/leaveRequests';
import { UPCOMING_LEAVE } from '../support/rosterRequests';
import { ANY_MANAGER, expectNoContent, OWN_MANAGER, OWNER_OR_MANAGER } from './expectedStatuses';

const buildAbsenceRequest = ({ absentShift }) => ({ params: { id: absentShift.absence.id } });
const buildCandidateRequest = ({ availableShift, owner }) => ({
  params: { id: availableShift.id },
  body: { employeeId: owner.id },
});

/** The routes of absences and of finding cover. */
export const COVER_ROWS = [
  { route: 'GET /absences', statuses: ANY_MANAGER, visibleTo: ['manager'] },
  {
    route: 'POST /absences',
    statuses: OWNER_OR_MANAGER,
    buildRequest: ({ offeredShift }) => ({ body: buildAbsence(offeredShift) }),
  },
  {
    route: 'POST /absences',
    statuses: { ...OWNER_OR_MANAGER, manager: 400 },
    buildRequest: ({ offeredShift }) => {
      const leave = buildLeaveRequest(UPCOMING_LEAVE);
      return { body: buildAbsence(offeredShift, { leave }) };
    },
  },
  {
    route: 'POST /absences/:id/acknowledgement',
    statuses: OWN_MANAGER,
    buildRequest: buildAbsenceRequest,
  },
  {
    route: 'POST /absences/:id/withdrawal',
    statuses: OWNER_OR_MANAGER,
    buildRequest: buildAbsenceRequest,
  },
  {
    route: 'GET /shifts/:id/cover',
    statuses: OWN_MANAGER,
    visibleTo: ['manager'],
    buildRequest: ({ absentShift }) => ({ params: { id: absentShift.id } }),
  },
  {
    route: 'POST /shifts/:id/assignment',
    statuses: OWN_MANAGER,
    buildRequest: buildCandidateRequest,
  },
  {
    route: 'POST /shifts/:id/direct-offer',
    statuses: expectNoContent(OWN_MANAGER),
    buildRequest: buildCandidateRequest,
  },
  {
    route: 'POST /shifts/:id/direct-offer/withdrawal',
    statuses: expectNoContent(OWN_MANAGER),
    buildRequest: buildCandidateRequest,
  },
];
