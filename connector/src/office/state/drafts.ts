import { hash, randomUUID } from 'node:crypto';

import type { Configuration } from '../../configuration';
import type { FileKind } from '../../inbox/FileKind';
import { FILE_KINDS, findFileKind } from '../../inbox/fileKinds';
import type { FileSource } from '../../inbox/FileSource';
import { matchSheet } from '../../inbox/readTable';
import { isDayHeader } from '../../inbox/reshapes/dayHeaders';
import { Diagnostics, FileError } from '../../table/Diagnostics';
import type { Sheet } from '../../table/readSheet';

const MAX_DRAFT_COUNT = 20;

/** A file that is being reviewed. It is in memory until it is sent or discarded. */
export interface Draft extends Omit<FileSource, 'kind'> {
  id: string;
  /** Undefined until it is recognized or chosen. */
  kind: FileKind | undefined;
  /** The name in `failed` of the file that the draft was opened from. */
  storedName?: string;
}

/** Removes the oldest drafts beyond `MAX_DRAFT_COUNT`. */
export function addDraft(draftsById: Map<string, Draft>, fields: Omit<Draft, 'id'>): Draft {
  const draft = { ...fields, id: randomUUID() };
  draftsById.set(draft.id, draft);
  for (const id of [...draftsById.keys()].slice(0, -MAX_DRAFT_COUNT)) draftsById.delete(id);
  return draft;
}

/** Removes a sent draft with its other versions, so that an outdated one cannot follow it. */
export function removeDraftVersions(draftsById: Map<string, Draft>, { name, kind }: Draft): void {
  for (const draft of draftsById.values()) {
    if (draft.name === name && draft.kind === kind) draftsById.delete(draft.id);
  }
}

export function getDraftPath({ id }: Draft): string {
  return `/files/drafts/${id}`;
}

/** Returns undefined for a file that is not text in the configured encoding. */
export function findSheet(source: FileSource, configuration: Configuration): Sheet | undefined {
  try {
    return matchSheet(source, configuration, new Diagnostics()).sheet;
  } catch (error) {
    if (error instanceof FileError) return undefined;
    throw error;
  }
}

/** Omits the days of a grid, which differ from one file to the next. */
export function getFileSignature(source: FileSource, configuration: Configuration): string {
  const headers = findSheet(source, configuration)?.headers.filter((text) => !isDayHeader(text));
  return `${source.kind.prefix} ${hash('sha256', JSON.stringify([headers]))}`;
}

/** Returns the one kind that has been sent with these headers, or else the kind in the file's name. */
export function recognizeKind(
  source: Omit<FileSource, 'kind'>,
  configuration: Configuration,
  sentSignatures: Set<string>,
): FileKind | undefined {
  const sentKinds = new Set([...sentSignatures].map(findFileKind));
  const matchingKinds = FILE_KINDS.filter(
    (kind) =>
      sentKinds.has(kind) &&
      sentSignatures.has(getFileSignature({ ...source, kind }, configuration)),
  );
  return matchingKinds.length === 1 ? matchingKinds[0] : findFileKind(source.name);
}
