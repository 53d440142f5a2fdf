import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { type FileProblem, fileProblemSchema } from '@shiftlark/domain/schemas/fileProblem';
import { partition } from 'es-toolkit/array/partition';
import { union } from 'es-toolkit/array/union';
import { z } from 'zod';

import type { Paths } from '../directory/paths';
import { readStateFile, writeJsonFile } from '../directory/stateFile';
import { formatCount, quoteText } from '../formatting';
import { type FileResult, isUnresolved } from './FileResult';

const unresolvedFileSchema = fileProblemSchema.extend({
  /** The name in `failed`. `fileName` is the one that it had in the inbox. */
  storedName: z.string(),
  prefix: z.string().optional(),
  encoding: z.string().optional(),
  questionIds: z.array(z.string()),
  recordKeys: z.array(z.string()),
  /** The record keys that newer files of the kind have published. */
  newerRecordKeys: z.array(z.string()),
});
export type UnresolvedFile = z.infer<typeof unresolvedFileSchema>;

type FileDetails = Pick<UnresolvedFile, 'storedName' | 'prefix' | 'encoding' | 'occurredAt'>;

/** Omits cell values, which can be amounts or account numbers. */
function describeProblem({ errors, questions }: FileResult): FileProblem['description'] {
  const [firstError] = errors;
  if (!firstError) return `${formatCount(questions.length, 'question')} to answer`;
  const count = formatCount(errors.length, 'error');
  const { rowNumber, cell } = firstError;
  if (rowNumber === undefined) return count;
  const column = cell ? ` under ${quoteText(cell.header)}` : '';
  return `${count}, ${errors.length > 1 ? 'the first ' : ''}in row ${rowNumber}${column}`;
}

function hasPublishedRecords({ status }: FileResult): boolean {
  return status === 'published' || status === 'partial';
}

/** Whether `result`, of a newer file of the same kind, leaves nothing to do about `olderFile`. */
function isSupersededBy(olderFile: UnresolvedFile, result: FileResult): boolean {
  const newerKeys = new Set(result.recordKeys);
  const { recordKeys } = olderFile;
  const isOverlapping = recordKeys.some((key) => newerKeys.has(key));
  if (olderFile.status !== 'failed') {
    const isCovered = result.status === 'waiting' && recordKeys.every((key) => newerKeys.has(key));
    return isOverlapping && (hasPublishedRecords(result) || isCovered);
  }
  if (olderFile.fileName === result.fileName) return true;
  return hasPublishedRecords(result) && (isOverlapping || recordKeys.length === 0);
}

function selectPresentFiles(files: UnresolvedFile[], paths: Paths): UnresolvedFile[] {
  return files.filter(({ storedName }) => existsSync(join(paths.failed, storedName)));
}

/** Unlike `UnresolvedFiles.load`, writes nothing, so it needs no directory lock. */
export async function listUnresolvedFiles(paths: Paths): Promise<UnresolvedFile[]> {
  return selectPresentFiles(
    await readStateFile(paths.unresolvedFilesFile, unresolvedFileSchema),
    paths,
  );
}

/** The files in `failed` that have an error or wait for an answer, oldest first. */
export class UnresolvedFiles {
  private constructor(
    private readonly paths: Paths,
    private files: UnresolvedFile[],
    /** The questions that were open when the list was loaded, including those of removed files. */
    readonly initialQuestionIds: string[],
  ) {}

  /** A file that has been moved or deleted is resolved. */
  static async load(paths: Paths): Promise<UnresolvedFiles> {
    const files = await readStateFile(paths.unresolvedFilesFile, unresolvedFileSchema);
    const unresolvedFiles = new UnresolvedFiles(
      paths,
      files,
      files.flatMap(({ questionIds }) => questionIds),
    );
    const presentFiles = selectPresentFiles(files, paths);
    if (presentFiles.length < files.length) await unresolvedFiles.replaceFiles(presentFiles);
    return unresolvedFiles;
  }

  listFiles(): UnresolvedFile[] {
    return this.files;
  }

  listQuestionIds(): string[] {
    return this.files.flatMap(({ questionIds }) => questionIds);
  }

  /**
   * Records `result`, and returns the older files that it supersedes. `retriedFile` is the entry
   * of a file that was already waiting.
   */
  async recordResult(
    result: FileResult,
    details: FileDetails,
    retriedFile?: UnresolvedFile,
  ): Promise<UnresolvedFile[]> {
    const { fileName, status, recordKeys } = result;
    const index = retriedFile ? this.files.indexOf(retriedFile) : this.files.length;
    const isSameKind = ({ prefix }: UnresolvedFile): boolean =>
      !prefix || prefix === details.prefix;
    const [supersededFiles, files] = partition(
      this.files.slice(0, index),
      (file) => isSameKind(file) && isSupersededBy(file, result),
    );

    for (const file of files.filter(isSameKind)) {
      if (file.status === 'failed' || !hasPublishedRecords(result)) continue;
      file.newerRecordKeys = union(file.newerRecordKeys, recordKeys);
    }
    if (isUnresolved(status)) {
      const questionIds = result.questions.map(({ id }) => id);
      const newerRecordKeys = retriedFile?.newerRecordKeys ?? [];
      files.push({
        ...details,
        fileName,
        status,
        description: describeProblem(result),
        questionIds,
        recordKeys,
        newerRecordKeys,
      });
    }
    await this.replaceFiles([...files, ...this.files.slice(index + 1)]);
    return supersededFiles;
  }

  private async replaceFiles(files: UnresolvedFile[]): Promise<void> {
    if (files.length === 0 && this.files.length === 0) return;
    await writeJsonFile(this.paths.unresolvedFilesFile, files);
    this.files = files;
  }
}
