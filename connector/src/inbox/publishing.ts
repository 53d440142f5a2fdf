import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import { type PublishCounts, publishCountsSchema } from '@shiftlark/domain/schemas/publish';
import { partition } from 'es-toolkit/array';

import { ApiResponseError } from '../api/ApiClient';
import { formatCount, formatNumber } from '../formatting';
import { type Diagnostic, FileError } from '../table/Diagnostics';
import type { TextRow } from '../table/TextTable';
import type { FileContext, PublishResult } from './FileKind';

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
  /** The user-facing noun for one record. */
  recordNoun: string;
  path: string;
  listName: string;
  records: SourceRecord[];
  otherFields?: object;
}

/** Maps a path such as `['paySlips', 3, 'lines', 0, 'label']` to its row, column and value. */
function locateErrorDetail({ path, message }: ErrorDetail, publication: Publication): Diagnostic {
  const [recordIndex = -1, nestedIndex = -1] = path.filter((key) => typeof key === 'number');
  const fieldName = path.findLast((key) => typeof key === 'string') ?? publication.listName;
  const record = publication.records[recordIndex];
  const row = record?.nestedRows?.[nestedIndex] ?? record?.row;
  const { rowNumber, cells } = row ?? {};
  if (cells?.[fieldName]) return { rowNumber, cell: cells[fieldName], message };
  return { rowNumber, message: `The Shiftlark server refused "${fieldName}": ${message}` };
}

async function sendPublication(
  publication: Publication,
  { api, employees, fileName, reportProgress }: FileContext,
  dryRun: boolean,
): Promise<PublishCounts> {
  const { path, listName, otherFields, recordNoun } = publication;
  // After a dry run of an employees file, the server does not know its new employees. Their
  // records can only be additions.
  const [records, newEmployeeRecords] = partition(
    publication.records,
    ({ fields }) => !fields.employeeExternalId || employees.isPublished(fields.employeeExternalId),
  );
  if (records.length >= MIN_RECORD_COUNT_FOR_PROGRESS) {
    const activity = dryRun ? 'Checking' : 'Publishing';
    reportProgress(`${activity} ${formatCount(records.length, recordNoun)} from ${fileName}...`);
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

/** Returns what publishing would do, and changes nothing. */
export function previewRecords(
  publication: Publication,
  context: FileContext,
): Promise<PublishCounts> {
  return sendPublication(publication, context, true);
}

/** Publishes the records, unless this is a dry run. */
export async function publishRecords(
  publication: Publication,
  context: FileContext,
): Promise<PublishResult> {
  const counts = await sendPublication(publication, context, context.isDryRun);
  return { summary: formatCounts(counts, publication.recordNoun, context.isDryRun) };
}
