import type { TeamRoster } from '@shiftlark/domain/roster/teamRoster';
import {
  rosterMemberSchema,
  type TeamRosterOverview,
  teamRosterOverviewSchema,
  type TeamShiftQuery,
  uncoveredShiftSchema,
} from '@shiftlark/domain/schemas/teamRoster';

import type { ApiClient } from './api/ApiClient';

/** The whole roster of `offlineRange`. On other dates the roster is unknown, not empty. */
export type TeamRosterWindow = TeamRosterOverview & TeamRoster;

export async function fetchTeamRosterWindow(api: ApiClient): Promise<TeamRosterWindow> {
  const overview = await api.get('/team/roster-overview', teamRosterOverviewSchema);
  if (!overview.offlineRange) return { ...overview, members: [], uncoveredShifts: [] };

  const [members, uncoveredShifts] = await Promise.all([
    api.getAllItems('/team/roster', rosterMemberSchema, overview.offlineRange),
    api.getAllItems('/team/uncovered-shifts', uncoveredShiftSchema, overview.offlineRange),
  ]);
  return { ...overview, members, uncoveredShifts };
}

/** Fetches one page of people, in the order that the screen shows. The first has every uncovered shift. */
export async function fetchTeamRosterPage(
  api: ApiClient,
  query: TeamShiftQuery,
): Promise<TeamRoster & { nextCursor: string | null }> {
  const order = query.from === query.to ? 'start' : 'name';
  const [{ items: members, nextCursor }, uncoveredShifts] = await Promise.all([
    api.getPage('/team/roster', rosterMemberSchema, { ...query, order }),
    query.cursor ? [] : api.getAllItems('/team/uncovered-shifts', uncoveredShiftSchema, query),
  ]);
  return { members, uncoveredShifts, nextCursor };
}
