import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { partition, union } from 'es-toolkit/array';
import { z } from 'zod';

import type { Paths } from '../directory/layout';
import { readStateFile, writeJsonFile } from '../directory/stateFile';
import { type FileResult, isUnresolved, UNRESOLVED_STATUSES } from './FileResult';

const unresolvedFileSchema = z.object({
  /** The name in the inbox. */
  fileName: z.string(),
  /** The name in `failed`. */
  storedName: z.string(),
  prefix: z.string().optional(),
  encoding: z.string().optional(),
  status: z.enum(UNRESOLVED_STATUSES),
  questionIds: z.array(z.string()),
  recordKeys: z.array(z.string()),
  /** The record keys that newer files of the kind have published. */
  newerRecordKeys: z.array(z.string()),
});
export type UnresolvedFile = z.infer<typeof unresolvedFileSchema>;

type FileIdentity = Pick<UnresolvedFile, 'storedName' | 'prefix' | 'encoding'>;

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
    const presentFiles = files.filter(({ storedName }) =>
      existsSync(join(paths.failed, storedName)),
    );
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
    identity: FileIdentity,
    retriedFile?: UnresolvedFile,
  ): Promise<UnresolvedFile[]> {
    const { fileName, status, recordKeys } = result;
    const index = retriedFile ? this.files.indexOf(retriedFile) : this.files.length;
    const isSameKind = ({ prefix }: UnresolvedFile): boolean =>
      !prefix || prefix === identity.prefix;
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
      files.push({ ...identity, fileName, status, questionIds, recordKeys, newerRecordKeys });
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
