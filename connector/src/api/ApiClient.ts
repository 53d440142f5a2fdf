import { createPageSchema } from '@shiftlark/domain/schemas/common';
import { type ErrorResponse, errorResponseSchema } from '@shiftlark/domain/schemas/error';
import { attempt } from 'es-toolkit/util/attempt';
import type { z } from 'zod';

import { ConnectorError, TemporaryError } from '../errors';
import type { ApiSettings } from './apiSettings';
import { describeConnectionFailure } from './connectionFailure';

const REQUEST_TIMEOUT_MS = 15_000;
/** For requests that can carry, or make the server write, 30,000 rows. */
const WRITE_TIMEOUT_MS = 120_000;

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH';

/** A 4xx response that a retry of the same request would get again. */
export class ApiResponseError extends ConnectorError {
  constructor(readonly response: ErrorResponse) {
    super(`The Shiftlark server refused the request: ${response.message}`);
  }
}

export class ApiClient {
  constructor(private readonly settings: ApiSettings) {}

  get url(): string {
    return this.settings.apiUrl;
  }

  /** A response without a body is validated as `undefined`. */
  async sendRequest<Result>(
    method: Method,
    path: string,
    responseSchema: z.ZodType<Result>,
    body?: object,
  ): Promise<Result> {
    const { status, text } = await this.fetchText(method, path, body);
    const [syntaxError, json] = attempt<unknown, SyntaxError>(() =>
      status === 204 ? undefined : JSON.parse(text),
    );
    if (status >= 300 || syntaxError) throw this.createError(status, json);

    const result = responseSchema.safeParse(json);
    if (!result.success) throw this.createError(status, json);
    return result.data;
  }

  /** Reads every page of a list. */
  async listItems<Item>(
    path: string,
    itemSchema: z.ZodType<Item>,
    parameters: Record<string, string> = {},
  ): Promise<Item[]> {
    const pageSchema = createPageSchema(itemSchema);
    const query = new URLSearchParams(parameters);
    const items: Item[] = [];
    while (true) {
      const page = await this.sendRequest('GET', `${path}?${query.toString()}`, pageSchema);
      items.push(...page.items);
      if (page.nextCursor === null) return items;
      query.set('cursor', page.nextCursor);
    }
  }

  private async fetchText(
    method: Method,
    path: string,
    body: object | undefined,
  ): Promise<{ status: number; text: string }> {
    const { apiUrl, connectorKey } = this.settings;
    try {
      const response = await fetch(apiUrl + path, {
        method,
        headers: {
          authorization: `Bearer ${connectorKey}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
        // Following a redirect would send pay data to an address that nobody configured.
        redirect: 'manual',
        signal: AbortSignal.timeout(method === 'GET' ? REQUEST_TIMEOUT_MS : WRITE_TIMEOUT_MS),
      });
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      throw new TemporaryError(
        `The Shiftlark server at ${apiUrl} could not be reached: ${describeConnectionFailure(cause)}.`,
        { cause },
      );
    }
  }

  private createError(status: number, json: unknown): ConnectorError {
    const { apiUrl, labels } = this.settings;
    const response = errorResponseSchema.safeParse(json).data;
    if (status >= 500 || status === 429 || response?.code === 'concurrent_write') {
      return new TemporaryError(
        `The Shiftlark server at ${apiUrl} is not available right now, so try again in a few minutes.`,
      );
    }
    if (status === 413) {
      // A proxy in front of the API sends this status with a body of its own.
      return new ApiResponseError({
        code: 'too_large',
        message: 'it is too large to send at once',
      });
    }
    if (!response) {
      return new TemporaryError(
        `${apiUrl} did not answer as a Shiftlark server does, so check ${labels.apiUrl} and your connection.`,
      );
    }
    if (status === 401 || status === 403) {
      return new ConnectorError(
        `The Shiftlark server did not accept the connector key, so check ${labels.connectorKey}.`,
      );
    }
    return new ApiResponseError(response);
  }
}
