import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { hostname } from 'node:os';

import {
  fileProblemReportSchema,
  MAX_FILE_PROBLEM_COUNT,
} from '@shiftlark/domain/schemas/fileProblem';
import { z } from 'zod';

import type { Inbox } from './Inbox';

/** Sends the unresolved files to the server, which shows them to managers. */
export async function reportFileProblems({ api, paths, unresolvedFiles }: Inbox): Promise<void> {
  // A directory that has never had a problem has no report to clear.
  if (!existsSync(paths.unresolvedFilesFile)) return;
  const sourceId = hash('sha256', `${hostname()} ${paths.root}`.toLowerCase());
  const problems = unresolvedFiles.listFiles().slice(-MAX_FILE_PROBLEM_COUNT);
  const report = fileProblemReportSchema.parse({ problems });
  await api.sendRequest('PUT', `/connector/file-problems/${sourceId}`, z.undefined(), report);
}
