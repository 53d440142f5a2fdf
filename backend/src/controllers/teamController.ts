import { activationCodeSchema } from '@shiftlark/domain/schemas/auth';
import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import { staffLocationSchema } from '@shiftlark/domain/schemas/location';
import {
  staffDetailsSchema,
  staffMemberParamsSchema,
  staffMemberSchema,
  staffQuerySchema,
} from '@shiftlark/domain/schemas/staff';
import { teamMemberSchema } from '@shiftlark/domain/schemas/team';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { getAccessibleEmployee } from '../services/access/managerScope';
import { listStaffLocations } from '../services/team/locationService';
import { issueStaffActivationCode, listStaff } from '../services/team/staffService';
import { listTeamToday } from '../services/team/teamTodayService';

export function registerTeamRoutes(api: Api): void {
  api.get('/team/today', {
    config: access.managers,
    schema: {
      summary: 'List everyone who is rostered or at work today, with their state and clock events',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(teamMemberSchema) },
    },
    handler: (request) => listTeamToday(request.employeeContext, request.query),
  });

  api.get('/locations', {
    config: access.managers,
    schema: {
      summary: 'List the locations of the current employees that the caller manages',
      response: { 200: createPageSchema(staffLocationSchema) },
    },
    handler: (request) => listStaffLocations(request.employeeContext),
  });

  api.get('/staff', {
    config: access.managers,
    schema: {
      summary: 'List current employees by name, or search current and former ones',
      querystring: staffQuerySchema,
      response: { 200: createPageSchema(staffMemberSchema) },
    },
    handler: (request) => listStaff(request.employeeContext, request.query),
  });

  api.get('/staff/:id', {
    config: access.managers,
    schema: {
      summary: 'Read one employee, with their phone number and emergency contact',
      params: staffMemberParamsSchema,
      response: { 200: staffDetailsSchema },
    },
    handler: (request) => getAccessibleEmployee(request.employeeContext, request.params.id),
  });

  api.post('/staff/:id/activation-codes', {
    config: access.managers,
    schema: {
      summary: 'Issue an activation code for an employee who is not a manager',
      params: staffMemberParamsSchema,
      response: { 200: activationCodeSchema },
    },
    handler: (request) => issueStaffActivationCode(request.employeeContext, request.params.id),
  });
}
