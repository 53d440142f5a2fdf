import {
  type PasswordChangeInput,
  type TokenClaims,
  tokenResponseSchema,
} from '@shiftlark/domain/schemas/auth';
import type { CorrectionInput } from '@shiftlark/domain/schemas/correction';
import { hasSameAccess, type Profile, profileSchema } from '@shiftlark/domain/schemas/employee';
import { jwtDecode } from 'jwt-decode';

import { ApiClient } from '../api/ApiClient';
import { ClockQueue } from '../clock/ClockQueue';
import { sendClockEvents } from '../clock/clockSync';
import { sendCorrections } from '../clock/sendCorrections';
import { reportUnexpectedError } from '../crashReports';
import type { LocalDatabase } from '../LocalDatabase';
import { type MessageRequest, sendMessages } from '../messageSync';
import { NotificationReceiver } from '../notifications/NotificationReceiver';
import { ReminderScheduler } from '../notifications/ReminderScheduler';
import { registerOfflineQueries } from '../offline/offlineQueries';
import { UpdatePoller } from '../offline/UpdatePoller';
import { createPersistOptions, type PersistOptions } from '../queryCache';
import { createQueryClient } from '../queryClient';
import { RequestQueue } from '../RequestQueue';
import type { Services } from '../Services';
import { SyncEngine } from '../SyncEngine';
import type { SessionStorage, StoredSession } from './SessionStorage';

const TOKEN_RENEWAL_AGE_MS = 24 * 60 * 60 * 1000;

interface SessionOptions extends StoredSession {
  services: Services;
  storage: SessionStorage;
  database: LocalDatabase;
  onUnauthorized: () => void;
  /** Must store `nextSession`, and replace this session with it. */
  onAccessChanged: (nextSession: StoredSession) => Promise<void>;
}

/**
 * Everything that belongs to one sign-in. Each has its own token, cache and view of the queue, so
 * work that ends after sign-out cannot affect the next employee on a shared phone.
 */
export class Session {
  readonly services: Services;
  readonly storage: SessionStorage;
  readonly database: LocalDatabase;
  readonly employeeId: string;
  readonly initialProfile: Profile;
  readonly api: ApiClient;
  readonly clockQueue: ClockQueue;
  readonly correctionQueue: RequestQueue<CorrectionInput>;
  readonly messageQueue: RequestQueue<MessageRequest>;
  readonly persistOptions: PersistOptions;
  readonly updatePoller: UpdatePoller;
  readonly notificationReceiver: NotificationReceiver;
  readonly reminderScheduler: ReminderScheduler;
  readonly reportError = (error: unknown): void =>
    reportUnexpectedError(this.services.crashReporter, error);
  readonly queryClient = createQueryClient(this.reportError);
  readonly syncEngine = new SyncEngine(() => this.sendClockRecords(), this.reportError);
  /** Separate from `syncEngine`, so that a failing or slow clock sync delays no message. */
  readonly messageSyncEngine = new SyncEngine(
    () => sendMessages(this.messageQueue, this.queryClient),
    this.reportError,
  );
  private readonly onAccessChanged: SessionOptions['onAccessChanged'];
  private pendingPresses: Promise<unknown> = Promise.resolve();
  private token: string;
  private isClosed = false;

  constructor({
    services,
    storage,
    database,
    token,
    profile,
    onUnauthorized,
    onAccessChanged,
  }: SessionOptions) {
    this.services = services;
    this.storage = storage;
    this.database = database;
    this.employeeId = profile.id;
    this.initialProfile = profile;
    this.token = token;
    this.onAccessChanged = onAccessChanged;
    this.api = new ApiClient(services, { getToken: () => this.token, onUnauthorized });
    this.clockQueue = new ClockQueue(database, profile.id, services.createId);
    this.persistOptions = createPersistOptions(services.storage, profile.id, () => this.isOpen);

    const { api, clockQueue, employeeId, queryClient, reportError } = this;
    const dependencies = { api, database, employeeId, queryClient, reportError, services, storage };
    const updatePoller = new UpdatePoller(dependencies);
    const pushChannel = services.createPushChannel({ ...dependencies, updatePoller });
    registerOfflineQueries(queryClient, updatePoller);
    this.updatePoller = updatePoller;
    this.correctionQueue = new RequestQueue('/timesheet-corrections', dependencies);
    this.messageQueue = new RequestQueue('/messages', dependencies);
    this.notificationReceiver = new NotificationReceiver(pushChannel, dependencies);
    this.reminderScheduler = new ReminderScheduler({ ...dependencies, clockQueue });
    api.serverTime.subscribe((serverTime) => {
      if (serverTime) clockQueue.saveServerTime(serverTime).catch(reportError);
    });
  }

  /** False after sign-out. Asynchronous work checks `isOpen` before each write to storage. */
  get isOpen(): boolean {
    return !this.isClosed;
  }

  /** Also renews the token once it is a day old, so that a token in use never expires. */
  async fetchProfile(): Promise<Profile> {
    const issuedAtMs = jwtDecode<TokenClaims>(this.token).iat * 1000;
    if (this.services.getCurrentTime().getTime() - issuedAtMs > TOKEN_RENEWAL_AGE_MS) {
      const { token } = await this.api.post('/auth/renew', tokenResponseSchema);
      await this.replaceToken(token);
    }

    const profile = await this.api.get('/me', profileSchema);
    if (!hasSameAccess(profile, this.initialProfile)) {
      await this.onAccessChanged({ token: this.token, profile });
    } else if (this.isOpen) {
      await this.storage.saveProfile(profile);
    }
    return profile;
  }

  /** `press` is pending until its clock events have a position and can be sent. */
  trackPress<Result>(press: Promise<Result>): Promise<Result> {
    this.pendingPresses = Promise.allSettled([this.waitForPresses(), press]);
    return press;
  }

  async waitForPresses(): Promise<void> {
    await this.pendingPresses;
  }

  /** Resolves with whether sending succeeded. */
  async sendQueues(): Promise<boolean> {
    const results = await Promise.all([
      this.syncEngine.requestSync(),
      this.messageSyncEngine.requestSync(),
    ]);
    return results.every(Boolean);
  }

  /** Sends the queues and receives waiting notifications. Resolves with whether sending succeeded. */
  async synchronizeRecords(): Promise<boolean> {
    const [isQueueSent] = await Promise.all([
      this.sendQueues(),
      this.notificationReceiver.receivePending(),
    ]);
    return isQueueSent;
  }

  /** With a `requestId`, the API keeps this session, so a retry after a lost response succeeds. */
  async changePassword(input: Required<PasswordChangeInput>): Promise<void> {
    const { token } = await this.api.post('/auth/change-password', tokenResponseSchema, input);
    await this.replaceToken(token);
    // The push token was revoked with the other sessions.
    void this.notificationReceiver.register();
  }

  close(): void {
    this.isClosed = true;
    this.syncEngine.stop();
    this.messageSyncEngine.stop();
    this.notificationReceiver.stop();
    this.reminderScheduler.stop();
  }

  /** Clock events are sent first, because corrections reference them. */
  private async sendClockRecords(): Promise<void> {
    const { api, clockQueue, queryClient, services, storage, updatePoller } = this;
    await sendClockEvents({ api, clockQueue, queryClient, services, storage, updatePoller });
    await sendCorrections(this.correctionQueue, clockQueue, queryClient);
  }

  private async replaceToken(token: string): Promise<void> {
    this.token = token;
    if (this.isOpen) await this.storage.saveToken(token);
  }
}
