import {
  calendarStatusSchema,
  getCalendarFeedPath,
  issuedSubscriptionSchema,
} from '@shiftlark/domain/schemas/calendarSubscription';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { buildCalendarFeed } from '../services/calendar/feedService';
import {
  getCalendarStatus,
  issueCalendarSubscription,
  revokeCalendarSubscriptions,
} from '../services/calendar/subscriptionService';

export function registerCalendarRoutes(api: Api): void {
  api.get('/me/calendar-subscription', {
    config: access.employees,
    schema: {
      summary: "Get the caller's calendar subscription, without its token",
      response: { 200: calendarStatusSchema },
    },
    handler: (request) => getCalendarStatus(request.employeeContext),
  });

  api.post('/me/calendar-subscription', {
    config: access.employees,
    schema: {
      summary: 'Issue a calendar token, which revokes the previous one',
      response: { 200: issuedSubscriptionSchema },
    },
    handler: (request) => issueCalendarSubscription(request.employeeContext),
  });

  api.post('/me/calendar-subscription/revoke', {
    config: access.employees,
    schema: {
      summary: 'Revoke the calendar token; safe to repeat',
      response: { 204: z.undefined() },
    },
    handler: async ({ employeeContext: { database, employee } }, reply) => {
      await revokeCalendarSubscriptions(database, [employee.id]);
      return reply.code(204).send();
    },
  });

  // Calendar apps send no header, so the token in the path is the only credential.
  api.get(getCalendarFeedPath(':token'), {
    config: access.anyone,
    schema: {
      summary: "Get one employee's shifts and leave as iCalendar",
      params: z.object({ token: z.string() }),
      produces: ['text/calendar'],
      response: { 200: z.string() },
    },
    handler: async (request, reply) => {
      const feed = await buildCalendarFeed(request.context, request.params.token);
      return reply.type('text/calendar; charset=utf-8').send(feed);
    },
  });
}
