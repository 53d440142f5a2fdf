import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import { type PublishCounts, publishCountsSchema } from '@shiftlark/domain/schemas/publish';
import { partition } from 'es-toolkit/array';

import { ApiResponseError } from '../api/ApiClient';
import { formatCount, formatNumber } from '../formatting';
import { type Diagnostic, FileError } from '../table/FileError';
import type { Table } from '../table/Table';
import type { TextRow } from '../table/textRows';
import type { FileContext } from './FileKind';

const MIN_RECORD_COUNT_FOR_PROGRESS = 1000;

/** One item of a request's list, with the part of the file that it came from. */
export interface SourceRecord<Fields extends object = object> {
  fields: Fields & { employeeExternalId?: string | null };
  row: TextRow;
  /** The row of each item in a list that is nested in `fields`. */
  nestedRows?: TextRow[];
}

/** A file as one `PUT` request. */
export interface Publication {
  table: Pick<Table<unknown>, 'describeCell'>;
  /** The user-facing noun for one record. */
  recordNoun: string;
  path: string;
  listName: string;
  records: SourceRecord[];
  otherFields?: object;
  /** Receives the dry-run counts before publishing. Throws a FileError to reject the file. */
  checkCounts?: (counts: PublishCounts) => void;
}

/** Maps a path such as `['paySlips', 3, 'lines', 0, 'label']` to its row, column and value. */
function locateErrorDetail({ path, message }: ErrorDetail, publication: Publication): Diagnostic {
  const [recordIndex = -1, nestedIndex = -1] = path.filter((key) => typeof key === 'number');
  const fieldName = path.findLast((key) => typeof key === 'string') ?? publication.listName;
  const record = publication.records[recordIndex];
  const row = record?.nestedRows?.[nestedIndex] ?? record?.row;
  const diagnostic = row && publication.table.describeCell(row, fieldName, message);
  if (diagnostic?.cell) return diagnostic;
  return { ...diagnostic, message: `The Shiftlark server refused "${fieldName}": ${message}` };
}

async function sendPublication(
  publication: Publication,
  { api, employeeNumbers, fileName, host }: FileContext,
  dryRun: boolean,
): Promise<PublishCounts> {
  const { path, listName, otherFields, recordNoun } = publication;
  // After a dry run of an employees file, the server does not know its new employees. Their
  // records can only be additions.
  const [records, newEmployeeRecords] = partition(
    publication.records,
    ({ fields }) =>
      !fields.employeeExternalId || employeeNumbers.isPublished(fields.employeeExternalId),
  );
  if (records.length >= MIN_RECORD_COUNT_FOR_PROGRESS) {
    const activity = dryRun ? 'Checking' : 'Publishing';
    host.printStatus(`${activity} ${formatCount(records.length, recordNoun)} from ${fileName}...`);
  }

  try {
    const counts = await api.sendRequest('PUT', `${path}?dryRun=${dryRun}`, publishCountsSchema, {
      ...otherFields,
      [listName]: records.map((record) => record.fields),
    });
    return { ...counts, addedCount: counts.addedCount + newEmployeeRecords.length };
  } catch (error) {
    if (!(error instanceof ApiResponseError)) throw error;
    const diagnostics = error.response.details?.map((detail) =>
      locateErrorDetail(detail, { ...publication, records }),
    );
    throw new FileError(diagnostics ?? error.message);
  }
}

function formatCounts(counts: PublishCounts, recordNoun: string, isDryRun: boolean): string {
  return [
    `${formatCount(counts.addedCount, recordNoun)} ${isDryRun ? 'would be added' : 'added'}`,
    `${formatNumber(counts.changedCount)} changed`,
    `${formatNumber(counts.cancelledCount)} cancelled`,
    `${formatNumber(counts.unchangedCount)} unchanged.`,
  ].join(', ');
}

/** Publishes the records, unless this is a dry run, and returns the file's summary. */
export async function publishRecords(
  publication: Publication,
  context: FileContext,
): Promise<string> {
  const { checkCounts, recordNoun } = publication;
  if (context.options.dryRun) {
    const counts = await sendPublication(publication, context, true);
    checkCounts?.(counts);
    return formatCounts(counts, recordNoun, true);
  }
  if (checkCounts) checkCounts(await sendPublication(publication, context, true));
  return formatCounts(await sendPublication(publication, context, false), recordNoun, false);
}
