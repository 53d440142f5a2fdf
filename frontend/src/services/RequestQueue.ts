import type { z } from 'zod';

import type { ApiClient } from './api/ApiClient';
import { ApiResponseError, UnsupportedResponseError } from './api/apiErrors';
import type { LocalDatabase } from './LocalDatabase';
import type { Services, SqlValue } from './Services';

const NON_RETRYABLE_STATUS_CODES = [400, 403, 404, 409, 413];

export interface QueuedRequest<Body> {
  body: Body;
  queuedAt: string;
  /** Set when the API has rejected the request. A rejected request is not sent again. */
  errorCode: string | null;
}

interface RequestQueueDependencies {
  api: ApiClient;
  database: LocalDatabase;
  employeeId: string;
  services: Pick<Services, 'getCurrentTime' | 'isOnline'>;
}

function isNonRetryableError(error: unknown): error is ApiResponseError {
  return error instanceof ApiResponseError && NON_RETRYABLE_STATUS_CODES.includes(error.status);
}

/**
 * One employee's unsent POST requests to `url`, in SQLite. The API keys on `id`, so retries are safe.
 * `is_in_flight` marks a request that the API may have stored: it was sent, and has no response yet.
 */
export class RequestQueue<Body extends { id: string }> {
  constructor(
    private readonly url: string,
    private readonly dependencies: RequestQueueDependencies,
  ) {}

  /** Replaces a queued request with the same id. That clears `error_code` and keeps `is_in_flight`. */
  async addRequest(body: Body): Promise<void> {
    const { database, employeeId, services } = this.dependencies;
    const queuedAt = services.getCurrentTime().toISOString();
    await database.query(
      `insert or replace into queued_requests (id, employee_id, url, body_json, queued_at, is_in_flight)
       values (?1, ?2, ?3, ?4, ?5, exists (select 1 from queued_requests where id = ?1 and is_in_flight))`,
      [body.id, employeeId, this.url, JSON.stringify(body), queuedAt],
    );
  }

  /** Oldest first. */
  async listRequests(): Promise<QueuedRequest<Body>[]> {
    const rows = await this.dependencies.database.query<QueuedRequest<string>>(
      `select body_json as body, queued_at as queuedAt, error_code as errorCode
       from queued_requests where employee_id = ? and url = ? order by sequence_number`,
      [this.dependencies.employeeId, this.url],
    );
    return rows.map((row) => ({ ...row, body: JSON.parse(row.body) as Body }));
  }

  /** The bodies that have no `errorCode`, oldest first. */
  async listPendingBodies(): Promise<Body[]> {
    const requests = await this.listRequests();
    return requests.filter(({ errorCode }) => errorCode === null).map(({ body }) => body);
  }

  /** Resolves with whether the request was still queued. */
  removeRequest(id: string): Promise<boolean> {
    return this.changeRow('delete from queued_requests where id = ?', [id]);
  }

  /** Removes the request only if the API cannot have stored it, and resolves with whether it did. */
  cancelRequest(id: string): Promise<boolean> {
    return this.changeRow('delete from queued_requests where id = ? and not is_in_flight', [id]);
  }

  /**
   * Sends a queued request, removes it and returns the response. Returns null for a cancelled request,
   * an unsupported response or a non-retryable error. Any other error rejects and leaves it queued.
   */
  async sendRequest<Response>(
    body: Body,
    responseSchema: z.ZodType<Response>,
  ): Promise<Response | null> {
    const { api, services } = this.dependencies;
    const isQueued = await this.changeRow(
      'update queued_requests set is_in_flight = is_in_flight or ? where id = ?',
      [Number(services.isOnline.get()), body.id],
    );
    if (!isQueued) return null;

    try {
      const response = await api.post(this.url, responseSchema, body);
      await this.removeRequest(body.id);
      return response;
    } catch (error) {
      if (error instanceof UnsupportedResponseError) await this.removeRequest(body.id);
      else if (isNonRetryableError(error)) await this.saveErrorCode(body.id, error.code);
      else throw error;
      return null;
    }
  }

  private async saveErrorCode(id: string, errorCode: string): Promise<void> {
    await this.changeRow(
      'update queued_requests set error_code = ?, is_in_flight = 0 where id = ?',
      [errorCode, id],
    );
  }

  /** Resolves with whether `statement` matched a row. */
  private async changeRow(statement: string, parameters: SqlValue[]): Promise<boolean> {
    const rows = await this.dependencies.database.query(`${statement} returning id`, parameters);
    return rows.length > 0;
  }
}
