import type { Api } from '../http/api';
import { registerAuthRoutes } from './authController';
import { registerBusinessRoutes } from './businessController';
import { registerClockEventRoutes } from './clockEventController';
import { registerEmployeeRoutes } from './employeeController';
import { registerHealthRoutes } from './healthController';
import { registerShiftRoutes } from './shiftController';
import { registerTimesheetRoutes } from './timesheetController';

export function registerRoutes(api: Api): void {
  registerAuthRoutes(api);
  registerBusinessRoutes(api);
  registerClockEventRoutes(api);
  registerEmployeeRoutes(api);
  registerHealthRoutes(api);
  registerShiftRoutes(api);
  registerTimesheetRoutes(api);
}
