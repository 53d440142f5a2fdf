import type { FileKind } from './FileKind';
import { balancesFile } from './kinds/balances';
import { employeesFile } from './kinds/employees';
import { leaveFile } from './kinds/leave';
import { paySlipsFile } from './kinds/paySlips';
import { requestsFile } from './kinds/requests';
import { rosterFile } from './kinds/roster';
import { sitesFile } from './kinds/sites';

/** In processing order. */
export const FILE_KINDS: FileKind[] = [
  employeesFile,
  sitesFile,
  rosterFile,
  leaveFile,
  balancesFile,
  paySlipsFile,
  requestsFile,
];
