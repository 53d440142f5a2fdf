import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import {
  isPlausibleBalanceDate,
  type PublishedLeaveBalance,
  publishedLeaveBalanceSchema,
} from '@shiftlark/domain/schemas/leaveBalance';

import { formatDate } from '../../formatting';
import type { Columns, ReadContext, RowValues } from '../../table/columns';
import type { Table } from '../../table/Table';
import { CellError } from '../../values/CellError';
import { parseYesOrNo } from '../../values/choices';
import { parseDate } from '../../values/dates';
import { parseHours } from '../../values/decimals';
import { defineFileKind, type FileContext, type PublishResult } from '../FileKind';
import { publishRecords, type SourceRecord } from '../publishing';
import { createEmployeeLookup } from '../reshapes/employeeNames';
import { DECIMAL, EMPLOYEE_NUMBER, PERSON_COLUMNS } from './commonColumns';

function parseAsOfDate(text: string, context: ReadContext): string {
  const date = parseDate(text, context);
  if (isPlausibleBalanceDate(date, context.today)) return date;
  throw new CellError(
    `is ${formatDate(date)}, and a balance cannot be dated over a month ahead. Check the year, and the order of the day and the month`,
  );
}

const COLUMNS = {
  employeeExternalId: EMPLOYEE_NUMBER,
  type: {
    header: 'Type',
    synonyms: ['Leave type'],
    schema: publishedLeaveBalanceSchema.shape.type,
  },
  hours: {
    header: 'Hours',
    synonyms: ['Balance hours', 'Hours available', 'Available hours'],
    ...DECIMAL,
    parse: parseHours,
  },
  asOf: {
    header: 'As of',
    synonyms: ['As at', 'As of date', 'Balance date'],
    parse: parseAsOfDate,
  },
  removed: { header: 'Removed', isOptional: true, emptyValue: false, parse: parseYesOrNo },
} as const satisfies Columns;

function publishBalances(
  table: Table<RowValues<typeof COLUMNS>>,
  context: FileContext,
): Promise<PublishResult> {
  table.checkUnique('type', 'employeeExternalId');
  const records = table
    .requireValidRows()
    .map((row): SourceRecord<PublishedLeaveBalance> => ({ row, fields: row.values }));
  return publishRecords(
    {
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
  alternativeColumns: PERSON_COLUMNS,
  reshapes: [createEmployeeLookup()],
  maxRowCount: MAX_PUBLISH_ROW_COUNT,
  listRecordKeys: (table) => table.listDistinctValues('employeeExternalId'),
  publishTable: publishBalances,
});
