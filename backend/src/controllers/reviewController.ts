import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  reviewDecisionSchema,
  reviewItemCountSchema,
  reviewItemSchema,
} from '@shiftlark/domain/schemas/review';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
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
