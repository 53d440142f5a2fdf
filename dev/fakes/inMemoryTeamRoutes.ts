import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekRange,
  toBusinessDate,
} from '@shiftlark/domain/businessDate';
import { lateNotificationSettingSchema } from '@shiftlark/domain/schemas/team';
import type { RosterMember, TeamRosterOverview } from '@shiftlark/domain/schemas/teamRoster';
import { uniq } from 'es-toolkit/array';

import type { InMemoryServer } from './InMemoryServer';

/** Adds the managers' routes whose response is not a list. */
export function addTeamRoutes(server: InMemoryServer): void {
  const lateSetting = { isEnabled: false };

  server.setHandler('GET /me/late-notifications', () => lateSetting);
  server.setHandler('PUT /me/late-notifications', ({ body }) =>
    Object.assign(lateSetting, lateNotificationSettingSchema.parse(body)),
  );
  server.setHandler('GET /team/roster-overview', (request): TeamRosterOverview => {
    const { timezone, weekStartsOn } = server.getCaller(request).business;
    const { from, to } = getWeekRange(toBusinessDate(new Date(), timezone), weekStartsOn);
    const shifts = server
      .readItems<RosterMember>('/team/roster', request)
      .flatMap((member) => member.shifts);
    return {
      locations: uniq(shifts.map((shift) => shift.location)),
      offlineRange: { from, to: addCalendarDays(to, DAYS_PER_WEEK) },
    };
  });
}
