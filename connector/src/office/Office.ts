import { inspect } from 'node:util';

import { Mutex } from 'async-mutex';

import { readConfiguration } from '../configuration';
import type { DirectoryOptions, Paths } from '../directory/paths';
import { describeFailure, TemporaryError } from '../errors';
import type { Host } from '../Host';
import { openUnlockedSession, runInSession, type Session } from '../session';
import type { Draft } from './state/drafts';
import type { Job } from './state/Job';
import { KeyStore } from './state/KeyStore';
import type { ServerStatus } from './state/ServerStatus';
import type { Notice } from './views/components/blocks';

/** The state that the routes share. */
export class Office {
  readonly status: ServerStatus = { isConnected: false, pendingRequestCount: 0 };
  readonly draftsById = new Map<string, Draft>();
  readonly jobsById = new Map<string, Job>();
  readonly noticesById = new Map<string, Notice>();
  /** The key of a connection that could not be saved. It is kept here so that no page holds it. */
  unsavedKey = '';
  readonly directoryOptions: DirectoryOptions;
  /** The adjustments and shifts that are marked as entered in the desktop system. */
  readonly enteredRecords: KeyStore;
  readonly downloadedExports: KeyStore;
  /** The kind and headers of each file that has been sent. */
  readonly fileSignatures: KeyStore;
  /** Holds the id of the business that this directory was set up for. */
  readonly businessIds: KeyStore;
  /** Queues this process's sessions, which would otherwise time out on each other's directory lock. */
  private readonly mutex = new Mutex();

  constructor(
    readonly host: Host,
    readonly paths: Paths,
  ) {
    this.directoryOptions = { directory: paths.root };
    this.enteredRecords = new KeyStore(paths, 'entered-records');
    this.downloadedExports = new KeyStore(paths, 'downloaded-exports');
    this.fileSignatures = new KeyStore(paths, 'file-signatures');
    this.businessIds = new KeyStore(paths, 'business');
  }

  async isSetupComplete(): Promise<boolean> {
    return (await readConfiguration(this.paths.configurationFile)).payPeriod !== undefined;
  }

  /** For a page that writes nothing to the directory, and so need not wait for a sync. */
  async openSession(): Promise<Session> {
    try {
      return this.recordConnection(await openUnlockedSession(this.host, this.directoryOptions));
    } catch (error) {
      this.status.isConnected = false;
      throw error;
    }
  }

  /** Runs `task` under the directory lock that the commands take. */
  async runLocked<Result>(task: (session: Session) => Promise<Result>): Promise<Result> {
    try {
      return await this.mutex.runExclusive(() =>
        runInSession(this.host, this.directoryOptions, (session) =>
          task(this.recordConnection(session)),
        ),
      );
    } catch (error) {
      if (error instanceof TemporaryError) this.status.isConnected = false;
      throw error;
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  /** Returns user-facing text. A defect is printed with its stack trace, and Office keeps running. */
  describeError(error: unknown): string {
    try {
      return describeFailure(error);
    } catch {
      this.host.printStatus(inspect(error));
      return 'Office has a fault. The window where you started it shows the details.';
    }
  }

  private recordConnection(session: Session): Session {
    this.status.isConnected = true;
    this.status.checkedAt = this.host.getCurrentTime();
    this.status.business = session.business;
    return session;
  }
}
