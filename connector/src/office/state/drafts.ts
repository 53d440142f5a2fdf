import { randomUUID } from 'node:crypto';

import type { FileKind } from '../../inbox/FileKind';
import { type FileSource, PASTED_FILE_NAME } from '../../inbox/FileSource';
import type { AnswerOverrides } from '../../questions/Questionnaire';

const MAX_DRAFT_COUNT = 20;

/** A file that is being reviewed. It is in memory until it is sent or discarded. */
export interface Draft extends Omit<FileSource, 'kind'> {
  id: string;
  /** Undefined until it is recognized or chosen. */
  kind: FileKind | undefined;
  /** The name in `failed` of the file that the draft was opened from. */
  storedName?: string;
  /** The single-use answers, by question id. */
  answerOverrides: AnswerOverrides;
}

export type DraftFields = Omit<Draft, 'id' | 'answerOverrides'>;

/** Removes the oldest drafts beyond `MAX_DRAFT_COUNT`. */
export function addDraft(draftsById: Map<string, Draft>, fields: DraftFields): Draft {
  const draft = { ...fields, id: randomUUID(), answerOverrides: {} };
  draftsById.set(draft.id, draft);
  for (const id of [...draftsById.keys()].slice(0, -MAX_DRAFT_COUNT)) draftsById.delete(id);
  return draft;
}

/** Removes a sent draft with its other versions, so that an outdated one cannot follow it. */
export function removeDraftVersions(
  draftsById: Map<string, Draft>,
  { id, name, kind }: Draft,
): void {
  draftsById.delete(id);
  if (name === PASTED_FILE_NAME) return;
  for (const draft of draftsById.values()) {
    if (draft.name === name && draft.kind === kind) draftsById.delete(draft.id);
  }
}

export function getDraftPath({ id }: Draft): string {
  return `/files/drafts/${id}`;
}
