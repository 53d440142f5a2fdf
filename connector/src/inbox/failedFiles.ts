import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { renameWithRetries } from '../directory/atomicFiles';
import type { Paths } from '../directory/paths';
import { findUnusedPath } from '../directory/unusedPath';
import { REPORT_SUFFIX } from './fileReport';

/** Resolves a file by moving it to `failed/discarded`. A repeat changes nothing. */
export async function discardFailedFile({ failed }: Paths, storedName: string): Promise<void> {
  const path = join(failed, storedName);
  if (!existsSync(path)) return;
  await renameWithRetries(path, findUnusedPath(join(failed, 'discarded'), storedName));
  await rm(path + REPORT_SUFFIX, { force: true });
}
