import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import type { ColumnSettings } from '../columnLayouts/ColumnLayout';
import { isAmbiguousMatch } from '../columnLayouts/matchColumns';
import { ConnectorError } from '../errors';
import type { Session } from '../session';
import { Diagnostics } from '../table/Diagnostics';
import type { FileResult } from './FileResult';
import type { FileSource } from './FileSource';
import { importFile } from './importFile';
import { createFileContext, type InboxOptions, loadEmployees, openInbox } from './Inbox';
import { statFile } from './inboxFiles';
import { processFiles } from './processInbox';
import { matchSheet } from './readTable';

const SAMPLE_COUNT = 3;
const MAX_NAME_LENGTH = 100;
/** Path separators, and what Windows does not allow in a file name. */
const RESERVED_NAME_CHARACTERS = /[\\/:*?"<>|\p{Cc}]|^\.|^$/gu;

type UploadOptions = Omit<InboxOptions, 'isDryRun'>;

export interface SourceColumn {
  header: string;
  /** The first distinct values. */
  samples: string[];
  /** Shiftlark's headers for the columns that this one supplies. */
  matchedHeaders: string[];
}

/** Lists the columns of `source`, even if none is recognized. Throws a FileError if it is not text. */
export function listSourceColumns(
  source: FileSource,
  configuration: ColumnSettings,
): SourceColumn[] {
  const { sheet, matches } = matchSheet(source, configuration, new Diagnostics());
  return sheet.headers.map((header, index) => ({
    header,
    samples: uniq(compact(sheet.rows.map(({ texts }) => texts[index]))).slice(0, SAMPLE_COUNT),
    matchedHeaders: matches
      .filter((match) => match.indexes.includes(index) && !isAmbiguousMatch(match))
      .map((match) => match.header),
  }));
}

/** Returns what sending `source` would do. Its questions are stored, so that they can be answered. */
export async function previewFile(
  session: Session,
  source: FileSource,
  options: UploadOptions = {},
): Promise<FileResult> {
  const inbox = await openInbox(session, { ...options, isDryRun: true });
  await loadEmployees(inbox);
  const context = createFileContext(inbox, source.name);
  const result = await importFile(source, context);
  await inbox.questionStore.saveOpenQuestions(context.questionnaire);
  return result;
}

/** Processes `source` as `sync` processes an inbox file, with the waiting files that it affects. */
export async function* sendFile(
  session: Session,
  { name, kind, bytes, encoding }: FileSource,
  options: UploadOptions = {},
): AsyncGenerator<FileResult> {
  const path = join(session.paths.inbox, '.upload');
  await writeFile(path, bytes);
  try {
    const safeName = name.slice(0, MAX_NAME_LENGTH).replaceAll(RESERVED_NAME_CHARACTERS, '_');
    const files = compact([statFile({ name: safeName, path, kind, encoding })]);
    for await (const result of processFiles(session, files, options)) {
      // No later pass retries an upload, because `path` is removed.
      if (result.status === 'deferred' && result.fileName === safeName) {
        throw new ConnectorError(
          'A file in your Shiftlark folder is open in another program. Close it, and send this one again.',
        );
      }
      yield result;
    }
  } finally {
    await rm(path, { force: true });
  }
}
