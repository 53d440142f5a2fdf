import { assertInitializedDirectory, type DirectoryOptions } from '../directory/paths';
import type { ExitCode, Host } from '../Host';
import { replaceConsumer } from '../outbox/exportConsumer';
import { runInSession } from '../session';

export function runReceiveExports(host: Host, options: DirectoryOptions): Promise<ExitCode> {
  assertInitializedDirectory(host, options);
  return runInSession<ExitCode>(host, options, async (session) => {
    const { replacedName, hasUnfinishedBatch } = await replaceConsumer(session);
    const replacement = replacedName ? `, in place of ${replacedName}` : '';
    host.printResult(`This folder receives the business's hours and requests${replacement}.`);
    if (hasUnfinishedBatch) {
      host.printResult(
        "That folder's last export was interrupted, and the next sync writes it here under the same file names. If a file is in both folders, import it only once.",
      );
    }
    return 0;
  });
}
