import { ANY_EMPLOYEE, expectNoContent, OWN_CONNECTOR, OWN_MANAGER } from './expectedStatuses';

const SUSPENSION = { isSuspended: true };

export const ACCOUNT_ROWS = [
  { route: 'POST /auth/sign-out-everywhere', statuses: expectNoContent(ANY_EMPLOYEE) },
  {
    route: 'POST /staff/:id/sign-out',
    statuses: expectNoContent(OWN_MANAGER),
    buildRequest: ({ owner }) => ({ params: { id: owner.id } }),
  },
  {
    route: 'PUT /staff/:id/suspension',
    statuses: expectNoContent(OWN_MANAGER),
    buildRequest: ({ owner }) => ({ params: { id: owner.id }, body: SUSPENSION }),
  },
  {
    route: 'POST /connector/employees/:externalId/sign-out',
    statuses: expectNoContent(OWN_CONNECTOR),
    buildRequest: ({ owner }) => ({ params: { externalId: owner.externalId } }),
  },
  {
    route: 'PUT /connector/employees/:externalId/suspension',
    statuses: expectNoContent(OWN_CONNECTOR),
    buildRequest: ({ owner }) => ({ params: { externalId: owner.externalId }, body: SUSPENSION }),
  },
];
