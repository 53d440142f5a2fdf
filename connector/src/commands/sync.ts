import type { DirectoryOptions } from '../directory/layout';
import { describeFailure, isLockedFileError, TemporaryError } from '../errors';
import type { ExitCode, Host } from '../Host';
import type { InboxOptions } from '../inbox/FileKind';
import { processInbox } from '../inbox/processInbox';
import { processOutbox } from '../outbox/processOutbox';
import { runInSession } from '../session';

const WATCH_INTERVAL_MS = 30_000;

type SyncOptions = DirectoryOptions & InboxOptions;

function runPass(host: Host, options: SyncOptions): Promise<ExitCode> {
  return runInSession(host, options, async (session) => {
    const { failedFileCount } = await processInbox(session, options);
    if (!options.dryRun) await processOutbox(session, {});
    return failedFileCount > 0 ? 1 : 0;
  });
}

async function watchInbox(host: Host, options: SyncOptions): Promise<never> {
  host.printStatus('Looking in the inbox every 30 seconds. Press Ctrl+C to stop.');
  while (true) {
    try {
      await runPass(host, options);
    } catch (error) {
      if (!(error instanceof TemporaryError || isLockedFileError(error))) throw error;
      host.printStatus(describeFailure(error));
    }
    await host.sleep(WATCH_INTERVAL_MS);
  }
}

export function runSync(host: Host, options: SyncOptions): Promise<ExitCode> {
  if (options.dryRun) host.printResult('This is a dry run: nothing is published or moved.');
  return options.watch ? watchInbox(host, options) : runPass(host, options);
}
