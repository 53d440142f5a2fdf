import { initializeDirectory } from '../directory/initializeDirectory';
import { createDirectories, type DirectoryOptions } from '../directory/paths';
import type { ExitCode, Host } from '../Host';

export async function runInit(host: Host, options: DirectoryOptions): Promise<ExitCode> {
  const paths = await createDirectories(host, options);
  await initializeDirectory(paths);

  host.printResult(`${paths.root} is ready. Its templates folder shows the columns of each file.`);
  host.printResult('Next, save your employees file in its inbox folder and run sync.');
  return 0;
}
