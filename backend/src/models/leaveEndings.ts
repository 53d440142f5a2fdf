import { index, pgTable } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';

import { leaveColumns } from './leaveRequests';
import { exportFlagColumns, requestColumns } from './requestColumns';

/** `LeaveEnding` describes the columns. */
export const leaveEndings = pgTable(
  'leave_endings',
  { ...omit(requestColumns, ['status']), ...exportFlagColumns, ...leaveColumns },
  (table) => [index().on(table.employeeId)],
);
