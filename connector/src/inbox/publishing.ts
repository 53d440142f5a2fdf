import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { PublishCounts, PublishQuery, RecordChange } from '@shiftlark/domain/schemas/publish';
import { type RosterLocation, shiftsPublishResponseSchema } from '@shiftlark/domain/schemas/shift';
import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isPrimitive } from 'es-toolkit/predicate/isPrimitive';

import { ApiResponseError } from '../api/ApiClient';
import { formatCount, formatNumber } from '../formatting';
import { type Diagnostic, FileError } from '../table/Diagnostics';
import type { TextRow } from '../table/TextTable';
import { describeChange, type FileChange, type ValuesDescriber } from './fileChanges';
import type { FileContext, PublishResult } from './FileKind';

const MIN_RECORD_COUNT_FOR_PROGRESS = 1000;

/** One item of a request's list, with the part of the file that it came from. */
export interface SourceRecord<Fields extends object = object> {
  fields: Fields & { employeeExternalId?: string | null };
  row: TextRow;
  /** The row of each item in a list that is nested in `fields`. */
  nestedRows?: TextRow[];
}

/** A file, or one pay run of it, as one `PUT` request. */
export interface Publication {
  /** The user-facing noun for one record. */
  recordNoun: string;
  path: string;
  listName: string;
  records: SourceRecord[];
  otherFields?: object;
  describeValues: ValuesDescriber;
}

/** The API's response, in terms of the file's rows. */
export interface PublicationOutcome extends PublishCounts {
  changes: (FileChange & Pick<RecordChange, 'before' | 'after' | 'employeeExternalId'>)[];
  warnings: Diagnostic[];
  /** Only a dry run of a roster has any. */
  storedLocations: RosterLocation[];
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

function buildAddition({ fields }: SourceRecord, rowIndex: number): RecordChange {
  return {
    outcome: 'added',
    rowIndex,
    employeeExternalId: fields.employeeExternalId ?? null,
    before: null,
    after: pickBy(fields, (value) => value !== undefined && isPrimitive(value)),
    notifiedEmployeeExternalIds: [],
  };
}

async function sendPublication(
  publication: Publication,
  { api, employees, fileName, reportProgress }: FileContext,
  { dryRun, outcome }: PublishQuery,
): Promise<PublicationOutcome> {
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
    const url = `${path}?dryRun=${dryRun}${outcome ? `&outcome=${outcome}` : ''}`;
    // The response for shifts has every field that another kind's has.
    const response = await api.sendRequest('PUT', url, shiftsPublishResponseSchema, {
      ...otherFields,
      [listName]: records.map((record) => record.fields),
    });
    const { changes = [], warnings = [], storedLocations = [] } = response;
    const rowNumbers = [...records, ...newEmployeeRecords].map(({ row }) => row.rowNumber);
    const additions = newEmployeeRecords.map((record, index) =>
      buildAddition(record, records.length + index),
    );
    return {
      ...response,
      addedCount: response.addedCount + additions.length,
      changes: [...changes, ...(outcome ? [] : additions)].map((change) => ({
        ...change,
        ...describeChange(change, employees, publication.describeValues),
        rowNumber: rowNumbers[change.rowIndex ?? -1],
      })),
      warnings: warnings.map(({ rowIndex, message }) => ({
        rowNumber: rowNumbers[rowIndex],
        message,
      })),
      storedLocations,
    };
  } catch (error) {
    if (!(error instanceof ApiResponseError)) throw error;
    const diagnostics = error.response.details?.map((detail) =>
      locateErrorDetail(detail, { ...publication, records }),
    );
    throw new FileError(diagnostics ?? error.message);
  }
}

function formatCounts(outcomes: PublishCounts[], recordNoun: string, isDryRun: boolean): string {
  const sumCounts = (key: keyof PublishCounts): number => sumBy(outcomes, (counts) => counts[key]);
  return [
    `${formatCount(sumCounts('addedCount'), recordNoun)} ${isDryRun ? 'would be added' : 'added'}`,
    `${formatNumber(sumCounts('changedCount'))} changed`,
    `${formatNumber(sumCounts('cancelledCount'))} cancelled`,
    `${formatNumber(sumCounts('unchangedCount'))} unchanged.`,
  ].join(', ');
}

/** Returns what publishing would do, and changes nothing. `outcome` limits the listed changes. */
export function previewRecords(
  publication: Publication,
  context: FileContext,
  outcome?: 'changed' | 'cancelled',
): Promise<PublicationOutcome> {
  return sendPublication(publication, context, { dryRun: true, outcome });
}

/** Publishes each of `publications` in turn, unless this is a dry run, and adds up their counts. */
export async function sendPublications(
  publications: Publication[],
  recordNoun: string,
  context: FileContext,
): Promise<PublishResult> {
  const { isDryRun, diagnostics } = context;
  const outcomes: PublicationOutcome[] = [];
  for (const publication of publications) {
    outcomes.push(await sendPublication(publication, context, { dryRun: isDryRun }));
  }
  diagnostics.notes.push(...outcomes.flatMap(({ warnings }) => warnings));
  return {
    summary: formatCounts(outcomes, recordNoun, isDryRun),
    changes: outcomes.flatMap(({ changes }) => changes),
  };
}

/** Publishes the records, unless this is a dry run. */
export function publishRecords(
  publication: Publication,
  context: FileContext,
): Promise<PublishResult> {
  return sendPublications([publication], publication.recordNoun, context);
}
