import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import type { Host } from '../Host';

export interface DirectoryOptions {
  directory: string;
}

export interface Paths {
  root: string;
  inbox: string;
  outbox: string;
  processed: string;
  failed: string;
  /** Holds outbox files until they are complete. Created when first needed. */
  staging: string;
  /** Holds the last delivered revision of each timesheet. Created when first needed. */
  ledger: string;
  configurationFile: string;
  /** Holds open questions and remembered answers. Created when first needed. */
  questionsFile: string;
  /** Lists the files in `failed` that still need attention. Created when first needed. */
  unresolvedFilesFile: string;
}

/** Creates whichever of the connector's directories are missing, and returns absolute paths. */
export async function createDirectories(host: Host, options: DirectoryOptions): Promise<Paths> {
  const root = resolve(host.workingDirectory, options.directory);
  const directories = {
    inbox: join(root, 'inbox'),
    outbox: join(root, 'outbox'),
    processed: join(root, 'processed'),
    failed: join(root, 'failed'),
  };
  for (const path of Object.values(directories)) await mkdir(path, { recursive: true });
  return {
    root,
    ...directories,
    staging: join(root, '.staging'),
    ledger: join(root, 'ledger'),
    configurationFile: join(root, 'connector.json'),
    questionsFile: join(root, 'questions.json'),
    unresolvedFilesFile: join(root, '.unresolved-files.json'),
  };
}
