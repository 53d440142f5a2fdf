import type { Business } from '@shiftlark/domain/schemas/business';
import type { Employee } from '@shiftlark/domain/schemas/employee';

import type { DatabasePool } from '../data/database';
import type { Caller, EmployeeCaller } from './access/caller';

/** The first argument of every service that a controller calls. */
export interface RequestContext {
  database: DatabasePool;
  /** The time at which the request arrived. */
  now: Date;
}

/** The context of a connector route, and of a service that the connector and the app share. */
export interface BusinessContext extends RequestContext {
  business: Business;
  caller: Caller;
}

export interface EmployeeContext extends BusinessContext {
  caller: EmployeeCaller;
  /** The caller's record. `role` equals `caller.kind`. */
  employee: Employee;
  sessionId: string;
}
