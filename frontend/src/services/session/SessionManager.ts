import { toBusinessDate } from '@shiftlark/domain/businessDate';
import {
  type ActivationInput,
  type SignInInput,
  tokenResponseSchema,
} from '@shiftlark/domain/schemas/auth';
import { isEmployedOn, profileSchema } from '@shiftlark/domain/schemas/employee';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { ApiClient } from '../api/ApiClient';
import { reportUnexpectedError } from '../crashReports';
import { selectDisplayZone } from '../displayZone';
import { LocalDatabase } from '../LocalDatabase';
import { ObservableValue } from '../ObservableValue';
import type { Services } from '../Services';
import { Session } from './Session';
import { SessionStorage, type StoredSession } from './SessionStorage';

interface SignedOutState {
  status: 'signed_out';
  /** The code of the last sign-in, or an empty string. */
  businessCode: string;
  /** Whether the server ended the session. */
  wasRevoked: boolean;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'storage_unreadable' }
  | SignedOutState
  /** `sessionKey` differs between two sessions of one employee. */
  | { status: 'signed_in'; session: Session; sessionKey: string };

/** Starts and ends sessions. Ending one clears the token and the cache, and keeps the queue. */
export class SessionManager {
  readonly state = new ObservableValue<SessionState>({ status: 'restoring' });
  private readonly mutex = new Mutex();
  private readonly storage: SessionStorage;
  private readonly database: LocalDatabase;

  constructor(private readonly services: Services) {
    this.storage = new SessionStorage(services);
    this.database = new LocalDatabase(services.openDatabase);
  }

  getSession(): Session | undefined {
    const state = this.state.get();
    return state.status === 'signed_in' ? state.session : undefined;
  }

  /** Awaits no request and ignores the token's expiry, so that clocking always works offline. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // `App` and each background task call this. After the first call, `state` is newer than storage.
      const { status } = this.state.get();
      if (status === 'signed_in' || status === 'signed_out') return;
      try {
        const storedSession = await this.storage.loadSession();
        const businessCode = await this.storage.loadBusinessCode();
        if (storedSession) this.openSession(await this.expireManagerRole(storedSession));
        else this.state.set({ status: 'signed_out', businessCode, wasRevoked: false });
      } catch (error) {
        reportUnexpectedError(this.services.crashReporter, error);
        this.state.set({ status: 'storage_unreadable' });
      }
    });
  }

  /** Leads from `storage_unreadable` to `signed_out`. The queue is in SQLite, and is kept. */
  async discardUnreadableSession(): Promise<void> {
    await this.mutex
      .runExclusive(async () => {
        if (this.state.get().status === 'storage_unreadable')
          await this.storage.clearUnreadableSession();
      })
      .catch((error) => reportUnexpectedError(this.services.crashReporter, error));
    await this.restoreSession();
  }

  signIn(input: SignInInput): Promise<void> {
    return this.startSession('/auth/sign-in', input);
  }

  activateAccount(input: ActivationInput): Promise<void> {
    return this.startSession('/auth/activate', input);
  }

  /** Works offline too: the token is then deleted from the phone without being revoked. */
  async signOut(): Promise<void> {
    const session = this.getSession();
    if (!session) return;
    await this.endSession(session, { wasRevoked: false });
    session.api.post('/auth/sign-out', z.undefined()).catch(() => undefined);
  }

  /** Sends the queues first, because the token cannot send them afterwards. */
  async signOutEverywhere(): Promise<void> {
    const session = this.getSession();
    if (!session) return;
    await session.waitForPresses();
    await session.sendQueues();
    await session.api.post('/auth/sign-out-everywhere', z.undefined());
    await this.endSession(session, { wasRevoked: false });
  }

  /** Ends the current session, if there is one, only after the API has accepted `credentials`. */
  private async startSession(url: string, credentials: object): Promise<void> {
    const previousSession = this.getSession();
    const { token } = await new ApiClient(this.services).post(
      url,
      tokenResponseSchema,
      credentials,
    );
    const profile = await new ApiClient(this.services, { getToken: () => token }).get(
      '/me',
      profileSchema,
    );
    if (this.getSession() === previousSession) await this.signOut();
    await this.mutex.runExclusive(async () => {
      // A form submitted twice must not leave a second session running after sign-out.
      if (this.getSession()) return;
      await this.storage.saveSession({ token, profile });
      this.openSession({ token, profile });
    });
  }

  /** Discards a manager's downloads after their `employmentEndDate`, without waiting for the API. */
  private async expireManagerRole({ token, profile }: StoredSession): Promise<StoredSession> {
    const now = this.services.getCurrentTime();
    const phoneZone = this.services.device.getTimezone();
    const { timezone } = selectDisplayZone(profile.business.timezone, phoneZone, now);
    const today = toBusinessDate(now, timezone);
    if (profile.role !== 'manager' || isEmployedOn(profile, today)) return { token, profile };

    const nextSession: StoredSession = { token, profile: { ...profile, role: 'employee' } };
    await this.storage.saveSession(nextSession);
    return nextSession;
  }

  private openSession(storedSession: StoredSession): void {
    const session: Session = new Session({
      ...storedSession,
      services: this.services,
      storage: this.storage,
      database: this.database,
      onUnauthorized: () => void this.endSession(session, { wasRevoked: true }),
      onAccessChanged: (nextSession) => this.reopenSession(session, nextSession),
    });
    this.state.set({ status: 'signed_in', session, sessionKey: this.services.createId() });
  }

  /** Discards everything that `session` has downloaded, such as a former manager's message threads. */
  private reopenSession(session: Session, nextSession: StoredSession): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (session !== this.getSession()) return;
      session.close();
      await session.reminderScheduler.waitUntilIdle();
      await this.storage.saveSession(nextSession).catch(session.reportError);
      this.openSession(nextSession);
    });
  }

  private endSession(session: Session, { wasRevoked }: { wasRevoked: boolean }): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // A late 401 for an earlier session must not end the current one.
      if (session !== this.getSession()) return;
      session.close();
      const businessCode = session.initialProfile.business.code;
      this.state.set({ status: 'signed_out', businessCode, wasRevoked });
      // An update in progress would otherwise schedule reminders after they are cleared.
      await session.reminderScheduler.waitUntilIdle();
      await this.storage.clearSession().catch(session.reportError);
    });
  }
}

const sessionManagers = new WeakMap<Services, SessionManager>();

/** Returns the one manager of `services`, which the screens share with background work. */
export function getSessionManager(services: Services): SessionManager {
  const sessionManager = sessionManagers.get(services) ?? new SessionManager(services);
  sessionManagers.set(services, sessionManager);
  return sessionManager;
}
