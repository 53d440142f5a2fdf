import type { Business } from '@shiftlark/domain/schemas/business';
import type { Employee } from '@shiftlark/domain/schemas/employee';

import type { DatabasePool } from '../data/database';

/** The first argument of every service that a controller calls. */
export interface RequestContext {
  database: DatabasePool;
  /** The time at which the request arrived. */
  now: Date;
}

/** The context of a connector route, and of a service that the connector and the app share. */
export interface BusinessContext extends RequestContext {
  business: Business;
}

export interface EmployeeContext extends BusinessContext {
  /** The caller. `role` is the effective one: a manager's rights end with their employment. */
  employee: Employee;
  sessionId: string;
}
