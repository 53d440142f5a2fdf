import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  recountInputSchema,
  recountSchema,
  reviewDecisionSchema,
  reviewItemCountSchema,
  reviewItemSchema,
} from '@shiftlark/domain/schemas/review';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { previewRecount, recountClockEvents } from '../services/clock/recountService';
import {
  countReviewItems,
  decideReviewItem,
  listReviewItems,
} from '../services/timesheets/reviewService';

export function registerReviewRoutes(api: Api): void {
  api.get('/review-items', {
    config: access.managers,
    schema: {
      summary: "List the employees' dates that await a manager, oldest first",
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(reviewItemSchema) },
    },
    handler: (request) => listReviewItems(request.employeeContext, request.query),
  });

  api.get('/review-items/count', {
    config: access.managers,
    schema: { summary: 'Count the review items', response: { 200: reviewItemCountSchema } },
    handler: (request) => countReviewItems(request.employeeContext),
  });

  api.get('/review-items/recount', {
    config: access.managers,
    schema: {
      summary: 'List the dates whose rejected events a recount would accept',
      querystring: recountInputSchema,
      response: { 200: recountSchema },
    },
    handler: (request) => previewRecount(request.employeeContext, request.query.employeeId),
  });

  api.post('/review-items/recount', {
    config: access.managers,
    schema: {
      summary: "Accept an employee's work periods that were rejected as out of order",
      body: recountInputSchema,
      response: { 200: recountSchema },
    },
    handler: (request) => recountClockEvents(request.employeeContext, request.body.employeeId),
  });

  api.post('/review-items/decision', {
    config: access.managers,
    schema: {
      summary: "Confirm a date's accepted events, or dismiss its rejected ones",
      body: reviewDecisionSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await decideReviewItem(request.employeeContext, request.body);
      return reply.code(204).send();
    },
  });
}
