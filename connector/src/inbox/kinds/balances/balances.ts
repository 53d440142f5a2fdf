import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import {
  isPlausibleBalanceDate,
  publishedLeaveBalanceSchema,
} from '@shiftlark/domain/schemas/leaveBalance';
import type { RecordValues } from '@shiftlark/domain/schemas/publish';

import { formatDate } from '../../../formatting';
import type { Columns, ReadContext, RowValues } from '../../../table/columns';
import type { Table } from '../../../table/Table';
import { CellError } from '../../../values/CellError';
import { parseYesOrNo } from '../../../values/choices';
import { parseDate } from '../../../values/dates';
import { parseHours } from '../../../values/decimals';
import { defineFileKind, type FileContext, type PublishResult } from '../../FileKind';
import { previewRecords, publishRecords } from '../../publishing';
import { createEmployeeLookup } from '../../reshapes/employeeNames';
import { DECIMAL, EMPLOYEE_NUMBER, PERSON_COLUMNS } from '../commonColumns';
import { resolveRenamedTypes } from './renamedBalances';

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

function describeBalance({ type, hours, asOf }: RecordValues): Record<string, string> {
  return {
    type: String(type),
    hours: `${String(hours)} hours`,
    asOf: `as of ${formatDate(String(asOf))}`,
  };
}

async function publishBalances(
  table: Table<RowValues<typeof COLUMNS>>,
  context: FileContext,
): Promise<PublishResult> {
  table.checkUnique('type', 'employeeExternalId');
  const records = table.requireValidRows().map((row) => ({ row, fields: row.values }));
  const publication = {
    records,
    recordNoun: 'leave balance',
    path: '/connector/leave-balances',
    listName: 'leaveBalances',
    describeValues: describeBalance,
  };
  const { changes } = await previewRecords(
    { ...publication, otherFields: { replaceTypes: true } },
    context,
  );
  return publishRecords(
    { ...publication, records: resolveRenamedTypes(records, changes, context) },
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
