import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { INITIAL_CONFIGURATION } from '../configuration';
import { createDirectories, type DirectoryOptions } from '../directory/layout';
import { hasErrorCode } from '../errors';
import type { ExitCode, Host } from '../Host';
import { FILE_KINDS } from '../inbox/fileKinds';
import { formatCsv } from '../table/formatCsv';

async function writeFileUnlessPresent(path: string, content: string): Promise<void> {
  try {
    await writeFile(path, content, { flag: 'wx' });
  } catch (error) {
    if (!hasErrorCode(error, 'EEXIST')) throw error;
  }
}

export async function runInit(host: Host, options: DirectoryOptions): Promise<ExitCode> {
  const paths = await createDirectories(host, options);

  const templateDirectory = join(paths.root, 'templates');
  await mkdir(templateDirectory, { recursive: true });
  for (const { prefix, columns } of FILE_KINDS) {
    const headers = Object.values(columns).map((column) => column.header);
    await writeFileUnlessPresent(join(templateDirectory, `${prefix}.csv`), formatCsv([headers]));
  }

  const configurationText = `${JSON.stringify(INITIAL_CONFIGURATION, null, 2)}\n`;
  await writeFileUnlessPresent(paths.configurationFile, configurationText);

  host.printResult(`${paths.root} is ready. Its templates folder shows the columns of each file.`);
  host.printResult('Next, save your employees file in its inbox folder and run sync.');
  return 0;
}
