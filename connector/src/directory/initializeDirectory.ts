import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { INITIAL_CONFIGURATION } from '../configuration';
import { hasErrorCode } from '../errors';
import type { FileFormat } from '../inbox/FileFormat';
import { FILE_KINDS } from '../inbox/fileKinds';
import { formatCsv } from '../table/formatCsv';
import type { Paths } from './paths';

async function writeFileUnlessPresent(path: string, content: string): Promise<void> {
  try {
    await writeFile(path, content, { flag: 'wx' });
  } catch (error) {
    if (!hasErrorCode(error, 'EEXIST')) throw error;
  }
}

export function formatTemplate({ columns }: FileFormat): string {
  return formatCsv([Object.values(columns).map((column) => column.header)]);
}

/** Writes whichever of the templates and connector.json are missing. */
export async function initializeDirectory(paths: Paths): Promise<void> {
  const templateDirectory = join(paths.root, 'templates');
  await mkdir(templateDirectory, { recursive: true });
  for (const kind of FILE_KINDS) {
    const path = join(templateDirectory, `${kind.prefix}.csv`);
    await writeFileUnlessPresent(path, formatTemplate(kind));
  }

  const configurationText = `${JSON.stringify(INITIAL_CONFIGURATION, null, 2)}\n`;
  await writeFileUnlessPresent(paths.configurationFile, configurationText);
}
