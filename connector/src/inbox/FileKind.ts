import type { Business } from '@shiftlark/domain/schemas/business';

import type { ApiClient } from '../api/ApiClient';
import type { Paths } from '../directory/layout';
import type { Host } from '../Host';
import type { Columns, RowValues } from '../table/columns';
import type { Diagnostic } from '../table/FileError';
import { parseTable, type TableFormat } from '../table/parseTable';
import type { Table } from '../table/Table';
import { type DateOrder, getCountryDateOrder } from '../values/dates';
import type { EmployeeNumbers } from '../values/EmployeeNumbers';

export interface InboxOptions {
  watch?: boolean;
  dryRun?: boolean;
  allowMassCancel?: boolean;
  amendPaySlips?: boolean;
}

export interface InboxContext {
  host: Host;
  paths: Paths;
  api: ApiClient;
  business: Business;
  configuration: { encoding: string; dateOrder?: DateOrder; columnMap: Map<string, string> };
  options: InboxOptions;
  employeeNumbers: EmployeeNumbers;
}

export interface FileContext extends InboxContext {
  fileName: string;
}

export interface PublishResult {
  /** Follows the file's name in its line of output. */
  summary: string;
  notes: Diagnostic[];
}

export interface FileKind {
  /** In lower case. */
  prefix: string;
  /** For a file that the connector wrote, which the desktop program's `encoding` does not describe. */
  encoding?: string;
  columns: Columns;
  /** Publishes the whole file, or throws a FileError and publishes nothing. */
  publishText: (text: string, context: FileContext) => Promise<PublishResult>;
}

interface FileKindDefinition<Definitions extends Columns> extends TableFormat<Definitions> {
  prefix: string;
  encoding?: string;
  /** Returns the summary. */
  publishTable: (table: Table<RowValues<Definitions>>, context: FileContext) => Promise<string>;
}

export function defineFileKind<Definitions extends Columns>(
  definition: FileKindDefinition<Definitions>,
): FileKind {
  return {
    prefix: definition.prefix,
    encoding: definition.encoding,
    columns: definition.columns,
    publishText: async (text, context) => {
      const { business, configuration, employeeNumbers } = context;
      const table = parseTable(text, definition, {
        business,
        employeeNumbers,
        columnMap: configuration.columnMap,
        dateOrder: configuration.dateOrder ?? getCountryDateOrder(business.countryCode),
      });
      return { summary: await definition.publishTable(table, context), notes: table.notes };
    },
  };
}
