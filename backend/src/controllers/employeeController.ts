import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  employeeSchema,
  employeesPublishSchema,
  profileSchema,
  publishedEmployeeSchema,
} from '@shiftlark/domain/schemas/employee';
import { publishQuerySchema, publishResponseSchema } from '@shiftlark/domain/schemas/publish';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { createPublishOptions } from '../http/validation';
import { publishEmployees } from '../services/accounts/employeePublishService';
import { getProfile, listEmployees } from '../services/accounts/employeeService';

export function registerEmployeeRoutes(api: Api): void {
  api.get('/me', {
    config: access.employees,
    schema: { summary: 'Read the caller and their business', response: { 200: profileSchema } },
    handler: (request) => getProfile(request.employeeContext),
  });

  api.get('/connector/employees', {
    config: access.connector,
    schema: {
      summary: 'List employees',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(employeeSchema) },
    },
    handler: (request) => listEmployees(request.businessContext, request.query),
  });

  api.put('/connector/employees', {
    config: access.connector,
    ...createPublishOptions('employees', publishedEmployeeSchema),
    schema: {
      summary: 'Publish employees',
      querystring: publishQuerySchema,
      body: employeesPublishSchema,
      response: { 200: publishResponseSchema },
    },
    handler: (request) =>
      publishEmployees(request.businessContext, { ...request.body, ...request.query }),
  });
}
