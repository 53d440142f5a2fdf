import type { DirectoryOptions } from '../directory/paths';
import { describeFailure, isLockedFileError, TemporaryError } from '../errors';
import type { ExitCode, Host } from '../Host';
import { isUnresolved } from '../inbox/FileResult';
import { AMEND_PAY_SLIPS_TOPIC } from '../inbox/kinds/paySlips/paySlips';
import { MASS_CANCEL_TOPIC } from '../inbox/massCancel';
import { processInbox } from '../inbox/processInbox';
import { UnresolvedFiles } from '../inbox/UnresolvedFiles';
import { OtherConsumerError } from '../outbox/exportConsumer';
import { processOutbox } from '../outbox/processOutbox';
import { runInSession, type Session } from '../session';
import { formatDelivery } from './formatDelivery';
import { printFileResults } from './printResults';

const WATCH_INTERVAL_MS = 30_000;

interface SyncOptions extends DirectoryOptions {
  watch?: boolean;
  dryRun?: boolean;
  allowMassCancel?: boolean;
  amendPaySlips?: boolean;
}

async function printIdleStatus({ host, paths }: Session): Promise<void> {
  host.printResult(`There are no files in ${paths.inbox}`);
  const files = (await UnresolvedFiles.load(paths)).listFiles();
  for (const { storedName } of files.filter(({ status }) => status !== 'failed')) {
    host.printResult(`${storedName} is still waiting for an answer. Run questions to see it.`);
  }
}

async function deliverAndPrint(session: Session): Promise<void> {
  try {
    const deliveries = await processOutbox(session);
    for (const line of deliveries.flatMap(formatDelivery)) session.host.printResult(line);
  } catch (error) {
    // A directory that receives no batches can still publish.
    if (!(error instanceof OtherConsumerError)) throw error;
    session.host.printStatus(error.message);
  }
}

function runPass(host: Host, options: SyncOptions): Promise<ExitCode> {
  return runInSession(host, options, async (session) => {
    const results = processInbox(session, {
      isDryRun: options.dryRun,
      reportProgress: host.printStatus,
      answerOverrides: {
        [MASS_CANCEL_TOPIC]: options.allowMassCancel ? 'yes' : undefined,
        [AMEND_PAY_SLIPS_TOPIC]: options.amendPaySlips ? 'yes' : undefined,
      },
    });
    const statuses = await printFileResults(host, results);
    if (statuses.length === 0 && !options.watch) await printIdleStatus(session);
    if (!options.dryRun) await deliverAndPrint(session);
    return statuses.some(isUnresolved) ? 1 : 0;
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
