import { execFile } from 'node:child_process';
import { rename, rm, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { promisify } from 'node:util';

import { ConnectorError } from '../errors';

export const OWNER_ONLY_FILE_MODE = 0o600;

/** Windows ignores a file's mode, and gives it the access list of its directory. */
async function restrictWindowsAccess(path: string): Promise<void> {
  const grant = `${userInfo().username}:F`;
  try {
    await promisify(execFile)('icacls', [path, '/inheritance:r', '/grant:r', grant]);
  } catch (cause) {
    throw new ConnectorError(
      `${path} could not be made private. Use a folder on this computer's own drive.`,
      { cause },
    );
  }
}

/** Replaces `path` atomically. No other user can read `content` at any moment. */
export async function writeOwnerOnlyFile(path: string, content: string): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  await rm(temporaryPath, { force: true });
  await writeFile(temporaryPath, '', { mode: OWNER_ONLY_FILE_MODE, flag: 'wx' });
  if (process.platform === 'win32') await restrictWindowsAccess(temporaryPath);
  await writeFile(temporaryPath, content, { flag: 'r+', flush: true });
  await rename(temporaryPath, path);
}
