import { Mutex } from 'async-mutex';
import type { z } from 'zod';

import { ApiResponseError } from './api/apiErrors';
import type { Session } from './session/Session';

/** The statuses with which the API would refuse the same request again. */
const NON_RETRYABLE_STATUS_CODES = [400, 403, 404, 409, 413];
/** Marks a request that the API may have stored: it has left the phone and has no response yet. */
const UNANSWERED_KEY_PREFIX = 'unansweredRequest/';

export interface QueuedRequest<Body> {
  body: Body;
  queuedAt: string;
  /** The API's error code, once it has refused the request. A refused request is not sent again. */
  errorCode: string | null;
}

/** One employee's unsent POST requests to `url`, in SQLite. The API keys on `id`, so retries are safe. */
export class RequestQueue<Body extends { id: string }> {
  /** Keeps `cancelRequest` and `startAttempt` from interleaving. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly session: Session,
    private readonly url: string,
  ) {}

  /** Replaces a queued request with the same id, which clears its refusal. */
  async addRequest(body: Body): Promise<void> {
    const { database, employeeId, services } = this.session;
    await database.query(
      `insert or replace into queued_requests (id, employee_id, url, body_json, queued_at)
       values (?, ?, ?, ?, ?)`,
      [
        body.id,
        employeeId,
        this.url,
        JSON.stringify(body),
        services.getCurrentTime().toISOString(),
      ],
    );
  }

  /** Oldest first. */
  async listRequests(): Promise<QueuedRequest<Body>[]> {
    const rows = await this.session.database.query<QueuedRequest<string>>(
      `select body_json as body, queued_at as queuedAt, refusal_code as errorCode
       from queued_requests where employee_id = ? and url = ? order by sequence_number`,
      [this.session.employeeId, this.url],
    );
    return rows.map((row) => ({ ...row, body: JSON.parse(row.body) as Body }));
  }

  /** The bodies that have not been refused, oldest first. */
  async listPendingBodies(): Promise<Body[]> {
    const requests = await this.listRequests();
    return requests.filter(({ errorCode }) => errorCode === null).map(({ body }) => body);
  }

  /** Resolves with whether the request was still queued. */
  async removeRequest(id: string): Promise<boolean> {
    const deletedRows = await this.session.database.query(
      'delete from queued_requests where id = ? returning id',
      [id],
    );
    await this.session.services.storage.removeItem(UNANSWERED_KEY_PREFIX + id);
    return deletedRows.length > 0;
  }

  /** Removes the request only if the API cannot have stored it, and resolves with whether it did. */
  cancelRequest(id: string): Promise<boolean> {
    const { storage } = this.session.services;
    return this.mutex.runExclusive(async () => {
      const isUnanswered = (await storage.getItem(UNANSWERED_KEY_PREFIX + id)) !== null;
      return isUnanswered ? false : this.removeRequest(id);
    });
  }

  /**
   * Sends a queued request, removes it and returns the response. Returns null for a cancelled
   * request, and after recording a final refusal. Any other failure rejects and leaves it queued.
   */
  async sendRequest<Response>(
    body: Body,
    responseSchema: z.ZodType<Response>,
  ): Promise<Response | null> {
    if (!(await this.startAttempt(body.id))) return null;

    try {
      const response = await this.session.api.post(this.url, responseSchema, body);
      await this.removeRequest(body.id);
      return response;
    } catch (error) {
      if (!(error instanceof ApiResponseError && NON_RETRYABLE_STATUS_CODES.includes(error.status)))
        throw error;
      await this.session.database.query(
        'update queued_requests set refusal_code = ? where id = ?',
        [error.code, body.id],
      );
      await this.session.services.storage.removeItem(UNANSWERED_KEY_PREFIX + body.id);
      return null;
    }
  }

  /** Marks the request as unanswered, unless offline. Resolves with whether it is still queued. */
  private startAttempt(id: string): Promise<boolean> {
    const { database, services } = this.session;
    return this.mutex.runExclusive(async () => {
      const rows = await database.query('select id from queued_requests where id = ?', [id]);
      if (rows.length === 0) return false;

      if (services.isOnline.get())
        await services.storage.setItem(UNANSWERED_KEY_PREFIX + id, 'true');
      return true;
    });
  }
}
