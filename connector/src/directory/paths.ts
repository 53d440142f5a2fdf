import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { ConnectorError } from '../errors';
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
  /** Holds copies of earlier exports. Created when first needed. */
  copies: string;
  configurationFile: string;
  payRulesFile: string;
  /** Identifies this directory to the server as a consumer of batches. Created when first needed. */
  consumerIdFile: string;
  /** Holds open questions and remembered answers. Created when first needed. */
  questionsFile: string;
  /** Lists the files in `failed` that still need attention. Created when first needed. */
  unresolvedFilesFile: string;
}

function resolvePaths(host: Host, options: DirectoryOptions): Paths {
  const root = resolve(host.workingDirectory, options.directory);
  return {
    root,
    inbox: join(root, 'inbox'),
    outbox: join(root, 'outbox'),
    processed: join(root, 'processed'),
    failed: join(root, 'failed'),
    staging: join(root, '.staging'),
    ledger: join(root, 'ledger'),
    copies: join(root, 'copies'),
    configurationFile: join(root, 'connector.json'),
    payRulesFile: join(root, 'pay-rules.json'),
    consumerIdFile: join(root, '.connector-id'),
    questionsFile: join(root, 'questions.json'),
    unresolvedFilesFile: join(root, '.unresolved-files.json'),
  };
}

/** Creates whichever of the connector's directories are missing, and returns absolute paths. */
export async function createDirectories(host: Host, options: DirectoryOptions): Promise<Paths> {
  const paths = resolvePaths(host, options);
  for (const path of [paths.inbox, paths.outbox, paths.processed, paths.failed]) {
    await mkdir(path, { recursive: true });
  }
  return paths;
}

/** An export from the wrong directory has no ledger, so after a restore it would repeat paid hours. */
export function assertInitializedDirectory(host: Host, options: DirectoryOptions): void {
  const { root, configurationFile, ledger } = resolvePaths(host, options);
  if (existsSync(configurationFile) || existsSync(ledger)) return;
  throw new ConnectorError(
    `${root} has neither connector.json nor a ledger folder. Add --directory with your Shiftlark folder, or run init to start a new one.`,
  );
}
