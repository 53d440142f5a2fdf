import { truncateToMinute } from '@shiftlark/domain/duration';
import { SERVER_TIME_HEADER } from '@shiftlark/domain/schemas/clockEvent';
import { createPageSchema, instantSchema, type Page } from '@shiftlark/domain/schemas/common';
import { errorResponseSchema } from '@shiftlark/domain/schemas/error';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { ObservableValue } from '../ObservableValue';
import { ApiResponseError, ConnectionError, UnsupportedResponseError } from './apiErrors';
import { hasOnlyEnumIssues, removeUnknownEnumValues } from './unknownEnumValues';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiConnection {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
}

interface Authorization {
  getToken: () => string;
  /** Called when the API returns 401 for the current token. */
  onUnauthorized?: () => void;
}

/** Validates every response against a schema, so a captive portal's page is never used as data. */
export class ApiClient {
  /** True after any response with an enum value that this app version does not define. */
  readonly isAppOutdated = new ObservableValue(false);
  /** The minute of the API's last response, by the API's clock. */
  readonly serverTime = new ObservableValue<string | null>(null);

  constructor(
    private readonly connection: ApiConnection,
    private readonly authorization?: Authorization,
  ) {}

  get<Body>(url: string, schema: z.ZodType<Body>, params?: object): Promise<Body> {
    return this.request({ method: 'GET', url, params }, schema);
  }

  post<Body>(url: string, schema: z.ZodType<Body>, data: object = {}): Promise<Body> {
    return this.request({ method: 'POST', url, data }, schema);
  }

  put<Body>(url: string, schema: z.ZodType<Body>, data: object): Promise<Body> {
    return this.request({ method: 'PUT', url, data }, schema);
  }

  getPage<Item>(url: string, itemSchema: z.ZodType<Item>, params?: object): Promise<Page<Item>> {
    return this.get(url, createPageSchema(itemSchema), params);
  }

  /** Follows `nextCursor` to the end. For lists that `params` bound, such as one week. */
  async getAllItems<Item>(
    url: string,
    itemSchema: z.ZodType<Item>,
    params?: object,
  ): Promise<Item[]> {
    const { items, nextCursor } = await this.getPage(url, itemSchema, params);
    if (nextCursor === null) return items;
    return [
      ...items,
      ...(await this.getAllItems(url, itemSchema, { ...params, cursor: nextCursor })),
    ];
  }

  private async request<Body>(config: AxiosRequestConfig, schema: z.ZodType<Body>): Promise<Body> {
    const route = `${config.method} ${config.url}`;
    const token = this.authorization?.getToken();
    const { status, data, headers } = await this.sendRequest(config, token).catch(() => {
      throw new ConnectionError(`${route} got no response`);
    });
    const { data: serverTime } = instantSchema.safeParse(headers[SERVER_TIME_HEADER]);
    if (serverTime) this.serverTime.set(truncateToMinute(serverTime));

    if (status < 300) {
      const body = schema.safeParse(status === 204 ? undefined : data);
      if (body.success) return body.data;
      if (hasOnlyEnumIssues(body.error)) return this.parseNewerBody(route, data as object, schema);
    }

    const errorBody = errorResponseSchema.safeParse(data);
    if (!errorBody.success) throw new ConnectionError(`${route} got an unexpected ${status} body`);
    if (status === 401 && token === this.authorization?.getToken())
      this.authorization?.onUnauthorized?.();
    throw new ApiResponseError(route, status, errorBody.data);
  }

  private parseNewerBody<Body>(route: string, data: object, schema: z.ZodType<Body>): Body {
    this.isAppOutdated.set(true);
    removeUnknownEnumValues(data, schema);
    const body = schema.safeParse(data);
    if (!body.success)
      throw new UnsupportedResponseError(`${route} returned an unknown enum value`);
    return body.data;
  }

  /** Aborts at a fixed deadline, because iOS applies axios's `timeout` only to idle time. */
  private async sendRequest(
    config: AxiosRequestConfig,
    token: string | undefined,
  ): Promise<AxiosResponse<unknown>> {
    const abortController = new AbortController();
    const deadlineTimer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await axios.request({
        ...config,
        baseURL: this.connection.apiUrl,
        adapter: this.connection.httpAdapter,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: abortController.signal,
        validateStatus: null,
      });
    } finally {
      clearTimeout(deadlineTimer);
    }
  }
}
