import { createPageSchema, type Page } from '@shiftlark/domain/schemas/common';
import { errorResponseSchema } from '@shiftlark/domain/schemas/error';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import type { Services } from '../Services';
import { ApiResponseError, ConnectionError } from './apiErrors';

const REQUEST_TIMEOUT_MS = 15_000;

interface Authorization {
  getToken: () => string;
  /** Called when the API answers 401 to the current token. */
  onUnauthorized?: () => void;
}

/** Checks every response against a schema, so a captive portal's page never passes for data. */
export class ApiClient {
  constructor(
    private readonly services: Pick<Services, 'apiUrl' | 'httpAdapter'>,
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
    const { status, data } = await this.sendRequest(config, token).catch(() => {
      throw new ConnectionError(`${route} got no response`);
    });

    if (status < 300) {
      const body = schema.safeParse(status === 204 ? undefined : data);
      if (body.success) return body.data;
    }

    const refusal = errorResponseSchema.safeParse(data);
    if (!refusal.success) throw new ConnectionError(`${route} got an unexpected ${status} body`);
    if (status === 401 && token === this.authorization?.getToken())
      this.authorization?.onUnauthorized?.();
    throw new ApiResponseError(route, status, refusal.data);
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
        baseURL: this.services.apiUrl,
        adapter: this.services.httpAdapter,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: abortController.signal,
        validateStatus: null,
      });
    } finally {
      clearTimeout(deadlineTimer);
    }
  }
}
