import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import {
  type PublishedLeaveBalance,
  publishedLeaveBalanceSchema,
} from '@shiftlark/domain/schemas/leaveBalance';

import type { Columns, RowValues } from '../../table/columns';
import type { Table } from '../../table/Table';
import { parseDate } from '../../values/dates';
import { defineFileKind, type FileContext } from '../FileKind';
import { publishRecords, type SourceRecord } from '../publishing';
import { DECIMAL, EMPLOYEE_NUMBER } from './commonColumns';

const COLUMNS = {
  employeeExternalId: EMPLOYEE_NUMBER,
  type: { header: 'Type', schema: publishedLeaveBalanceSchema.shape.type },
  hours: { header: 'Hours', ...DECIMAL },
  asOf: { header: 'As of', parse: parseDate },
} as const satisfies Columns;

function publishBalances(
  table: Table<RowValues<typeof COLUMNS>>,
  context: FileContext,
): Promise<string> {
  table.checkUnique('type', 'employeeExternalId');
  const records = table
    .requireValidRows()
    .map((row): SourceRecord<PublishedLeaveBalance> => ({ row, fields: row.values }));
  return publishRecords(
    {
      table,
      records,
      recordNoun: 'leave balance',
      path: '/connector/leave-balances',
      listName: 'leaveBalances',
    },
    context,
  );
}

export const balancesFile = defineFileKind({
  prefix: 'balances',
  columns: COLUMNS,
  maxRowCount: MAX_PUBLISH_ROW_COUNT,
  publishTable: publishBalances,
});
