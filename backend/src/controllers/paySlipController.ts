import {
  createPageSchema,
  employeePageQuerySchema,
  externalIdSchema,
  idSchema,
} from '@shiftlark/domain/schemas/common';
import {
  payRunPublishSchema,
  paySlipSchema,
  publishedPaySlipSchema,
} from '@shiftlark/domain/schemas/paySlip';
import { publishQuerySchema, publishResponseSchema } from '@shiftlark/domain/schemas/publish';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { createPublishOptions } from '../http/validation';
import { publishPayRun } from '../services/pay/payRunPublishService';
import { getPaySlip, listPaySlips } from '../services/pay/paySlipService';

export function registerPaySlipRoutes(api: Api): void {
  api.get('/payslips', {
    config: access.employees,
    schema: {
      summary: 'List pay slips, newest first',
      querystring: employeePageQuerySchema,
      response: { 200: createPageSchema(paySlipSchema) },
    },
    handler: (request) => listPaySlips(request.employeeContext, request.query),
  });

  api.get('/payslips/:id', {
    config: access.employees,
    schema: {
      summary: 'Get a pay slip',
      params: z.object({ id: idSchema }),
      response: { 200: paySlipSchema },
    },
    handler: (request) => getPaySlip(request.employeeContext, request.params.id),
  });

  api.put('/connector/pay-runs/:externalId', {
    config: access.connector,
    ...createPublishOptions('paySlips', publishedPaySlipSchema),
    schema: {
      summary: 'Publish a pay run',
      params: z.object({ externalId: externalIdSchema }),
      querystring: publishQuerySchema,
      body: payRunPublishSchema,
      response: { 200: publishResponseSchema },
    },
    handler: (request) =>
      publishPayRun(
        request.businessContext,
        {
          ...request.body,
          ...request.params,
        },
        request.query,
      ),
  });
}
