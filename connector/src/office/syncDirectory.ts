import { fetchOverview } from '../api/overview';
import { processInbox } from '../inbox/processInbox';
import { OtherConsumerError } from '../outbox/exportConsumer';
import { processOutbox } from '../outbox/processOutbox';
import type { Office } from './Office';

const SYNC_INTERVAL_MS = 30_000;

/** Makes one pass as `sync` does, once set-up is complete. A failure is shown on Today. */
export async function syncDirectory(office: Office): Promise<void> {
  const { host, status } = office;
  try {
    if (!(await office.isSetupComplete())) return;

    const overview = await fetchOverview(await office.openSession());
    status.pendingRequestCount = overview.pendingRequestCount;
    await office.runLocked(async (session) => {
      for await (const { fileName, summary } of processInbox(session, {})) {
        host.printResult(`${fileName}: ${summary}`);
      }
      await processOutbox(session);
    });
    status.syncFailure = undefined;
  } catch (error) {
    // A directory that receives no batches can still publish. Pay day explains its state.
    status.syncFailure =
      error instanceof OtherConsumerError ? undefined : office.describeError(error);
  }
}

export async function watchDirectory(office: Office): Promise<never> {
  while (true) {
    await syncDirectory(office);
    await office.host.sleep(SYNC_INTERVAL_MS);
  }
}
