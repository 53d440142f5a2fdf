import type { DirectoryOptions } from '../directory/paths';
import type { Host } from '../Host';
import { startOffice } from '../office/server';

interface OfficeOptions extends DirectoryOptions {
  open: boolean;
}

/** Serves Office and syncs the directory until the process ends. */
export async function runOffice(host: Host, options: OfficeOptions): Promise<never> {
  const { url, watchDirectory } = await startOffice(host, options);
  host.printResult(`Office is at ${url}`);
  host.printResult('Keep this window open while you use it. Press Ctrl+C to stop.');
  if (options.open) {
    await host
      .openBrowser(url)
      .catch(() => host.printStatus('No browser opened, so copy that address into one.'));
  }
  return watchDirectory();
}
