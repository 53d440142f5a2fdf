import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { retry } from 'es-toolkit/function/retry';

import { isLockedFileError } from '../errors';

const RETRY_COUNT = 6;
const FIRST_RETRY_DELAY_MS = 50;

/** Retries for about 3 seconds, because a Windows virus scanner holds a new file open. */
export async function renameWithRetries(sourcePath: string, path: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await retry(() => rename(sourcePath, path), {
    retries: RETRY_COUNT,
    delay: (attemptIndex) => FIRST_RETRY_DELAY_MS * 2 ** attemptIndex,
    shouldRetry: isLockedFileError,
  });
}

export async function writeFileAtomically(
  path: string,
  content: string | Buffer,
  temporaryPath = `${path}.tmp`,
): Promise<void> {
  await mkdir(dirname(temporaryPath), { recursive: true });
  await writeFile(temporaryPath, content, { flush: true });
  await renameWithRetries(temporaryPath, path);
}
