import { formatList } from '../formatting';
import type { FileKind } from './FileKind';
import { balancesFile } from './kinds/balances/balances';
import { employeesFile } from './kinds/employees/employees';
import { leaveFile } from './kinds/leave/leave';
import { paySlipsFile } from './kinds/paySlips/paySlips';
import { requestsFile } from './kinds/requests';
import { rosterFile } from './kinds/roster/roster';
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

export const FILE_NAME_RULE = `must start with ${formatList(
  FILE_KINDS.map(({ prefix }) => prefix),
  'disjunction',
)}`;

export function findFileKind(fileName: string): FileKind | undefined {
  return FILE_KINDS.find(({ prefix }) => fileName.toLowerCase().startsWith(prefix));
}
