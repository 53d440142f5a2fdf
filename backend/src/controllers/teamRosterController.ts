import { createPageSchema } from '@shiftlark/domain/schemas/common';
import { teamRangeQuerySchema } from '@shiftlark/domain/schemas/team';
import { memberHoursSchema } from '@shiftlark/domain/schemas/teamHours';
import {
  rosterMemberSchema,
  teamRosterOverviewSchema,
  teamRosterQuerySchema,
  teamShiftQuerySchema,
  uncoveredShiftSchema,
} from '@shiftlark/domain/schemas/teamRoster';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { listTeamHours } from '../services/team/teamHoursService';
import { getTeamRosterOverview } from '../services/team/teamRosterOverviewService';
import { listRosterMembers, listUncoveredShifts } from '../services/team/teamRosterService';

export function registerTeamRosterRoutes(api: Api): void {
  api.get('/team/roster', {
    config: access.managers,
    schema: {
      summary: "List each person's shifts, leave and unavailable times in a date range",
      querystring: teamRosterQuerySchema,
      response: { 200: createPageSchema(rosterMemberSchema) },
    },
    handler: (request) => listRosterMembers(request.employeeContext, request.query),
  });

  api.get('/team/uncovered-shifts', {
    config: access.managers,
    schema: {
      summary: 'List the unended shifts in a date range that are unfilled or have an absence',
      querystring: teamShiftQuerySchema,
      response: { 200: createPageSchema(uncoveredShiftSchema) },
    },
    handler: (request) => listUncoveredShifts(request.employeeContext, request.query),
  });

  api.get('/team/roster-overview', {
    config: access.managers,
    schema: {
      summary: "Get the roster's current locations, and the dates that a phone keeps offline",
      response: { 200: teamRosterOverviewSchema },
    },
    handler: (request) => getTeamRosterOverview(request.employeeContext),
  });

  api.get('/team/hours', {
    config: access.managers,
    schema: {
      summary: "Compare each person's rostered and worked minutes in a date range",
      querystring: teamRangeQuerySchema,
      response: { 200: createPageSchema(memberHoursSchema) },
    },
    handler: (request) => listTeamHours(request.employeeContext, request.query),
  });
}
