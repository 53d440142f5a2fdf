import { employeeParamsSchema, suspensionSchema } from '@shiftlark/domain/schemas/employee';
import { staffMemberParamsSchema } from '@shiftlark/domain/schemas/staff';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { getEmployeeId } from '../services/accounts/employeeService';
import { setSuspension, signOutEverywhere } from '../services/accounts/revocationService';
import { setStaffSuspension, signOutStaffMember } from '../services/team/staffService';

export function registerRevocationRoutes(api: Api): void {
  api.post('/auth/sign-out-everywhere', {
    config: access.employees,
    schema: {
      summary: "Revoke all of the caller's tokens and their calendar link",
      response: { 204: z.undefined() },
    },
    handler: async ({ employeeContext }, reply) => {
      await signOutEverywhere(employeeContext, employeeContext.employee.id);
      return reply.code(204).send();
    },
  });

  api.post('/staff/:id/sign-out', {
    config: access.managers,
    schema: {
      summary: "Revoke all of an employee's tokens and their calendar link",
      params: staffMemberParamsSchema,
      response: { 204: z.undefined() },
    },
    handler: async ({ employeeContext, params }, reply) => {
      await signOutStaffMember(employeeContext, params.id);
      return reply.code(204).send();
    },
  });

  api.put('/staff/:id/suspension', {
    config: access.managers,
    schema: {
      summary: 'Suspend or restore the access of an employee who is not a manager',
      params: staffMemberParamsSchema,
      body: suspensionSchema,
      response: { 204: z.undefined() },
    },
    handler: async ({ employeeContext, params, body }, reply) => {
      await setStaffSuspension(employeeContext, params.id, body.isSuspended);
      return reply.code(204).send();
    },
  });

  api.post('/connector/employees/:externalId/sign-out', {
    config: access.connector,
    schema: {
      summary: "Revoke all of an employee's tokens and their calendar link",
      params: employeeParamsSchema,
      response: { 204: z.undefined() },
    },
    handler: async ({ businessContext, params }, reply) => {
      const employeeId = await getEmployeeId(businessContext, params.externalId);
      await signOutEverywhere(businessContext, employeeId);
      return reply.code(204).send();
    },
  });

  api.put('/connector/employees/:externalId/suspension', {
    config: access.connector,
    schema: {
      summary: "Suspend or restore an employee's access",
      params: employeeParamsSchema,
      body: suspensionSchema,
      response: { 204: z.undefined() },
    },
    handler: async ({ businessContext, params, body }, reply) => {
      const employeeId = await getEmployeeId(businessContext, params.externalId);
      await setSuspension(businessContext, employeeId, body.isSuspended);
      return reply.code(204).send();
    },
  });
}
