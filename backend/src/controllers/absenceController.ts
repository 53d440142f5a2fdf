import {
  absenceParamsSchema,
  absenceSchema,
  newAbsenceSchema,
} from '@shiftlark/domain/schemas/absence';
import { createPageSchema } from '@shiftlark/domain/schemas/common';
import { teamAbsenceSchema } from '@shiftlark/domain/schemas/cover';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import {
  acknowledgeAbsence,
  reportAbsence,
  withdrawAbsence,
} from '../services/cover/absenceService';
import { listTeamAbsences } from '../services/cover/teamAbsenceService';

export function registerAbsenceRoutes(api: Api): void {
  api.get('/absences', {
    config: access.managers,
    schema: {
      summary: 'List the absences from shifts that have not ended',
      response: { 200: createPageSchema(teamAbsenceSchema) },
    },
    handler: (request) => listTeamAbsences(request.employeeContext),
  });

  api.post('/absences', {
    config: access.employees,
    schema: {
      summary: "Report an absence from the caller's shift, or from one that the caller manages",
      body: newAbsenceSchema,
      response: { 200: absenceSchema },
    },
    handler: (request) => reportAbsence(request.employeeContext, request.body),
  });

  api.post('/absences/:id/acknowledgement', {
    config: access.managers,
    schema: {
      summary: 'Mark an absence as seen',
      params: absenceParamsSchema,
      response: { 200: absenceSchema },
    },
    handler: (request) => acknowledgeAbsence(request.employeeContext, request.params.id),
  });

  api.post('/absences/:id/withdrawal', {
    config: access.employees,
    schema: {
      summary: 'Withdraw an absence, its offers and its pending leave request',
      params: absenceParamsSchema,
      response: { 200: absenceSchema },
    },
    handler: (request) => withdrawAbsence(request.employeeContext, request.params.id),
  });
}
