import { SERVER_TIME_HEADER } from '@shiftlark/domain/schemas/clockEvent';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { Profile } from '@shiftlark/domain/schemas/employee';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  /** The method and the path, such as `GET /shifts`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  token: string | undefined;
}

/** A handler returns one of these for any status other than 200. */
export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body?: unknown,
  ) {}
}

/** Returns the response body. Throwing simulates a connection that drops before the response. */
type RouteHandler = (request: FakeRequest) => unknown;
type Interceptor = (passThrough: () => unknown) => unknown;

const PUBLIC_ROUTES = ['POST /auth/sign-in', 'POST /auth/activate'];

export function buildErrorResponse(status: number, code: string): FakeResponse {
  return new FakeResponse(status, { code, message: code });
}

export function buildPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/**
 * The API's stand-in in app tests, reached as an axios adapter. It serves what a test puts in, and an
 * empty list for any other GET route.
 */
export class InMemoryServer {
  readonly profilesByToken = new Map<string, Profile>();
  /** Once set, every response reports it as the server's time. */
  currentTime: string | undefined;
  private readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, RouteHandler>();
  private readonly interceptors = new Map<string, Interceptor>();

  setHandler(route: string, handler: RouteHandler): void {
    this.handlers.set(route, handler);
  }

  setItems(path: string, items: unknown[]): void {
    this.setHandler(`GET ${path}`, () => buildPage(items));
  }

  /** Handles the next request to `route`. Calling `passThrough` runs the regular handler. */
  interceptOnce(route: string, interceptor: Interceptor): void {
    this.interceptors.set(route, interceptor);
  }

  /** The items that the list at `path` serves to `request`, for a route that combines several lists. */
  readItems<Item>(path: string, request: FakeRequest): Item[] {
    const response = this.getHandler(`GET ${path}`)(request) as Partial<Page<Item>>;
    return response.items ?? [];
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  getCaller(request: FakeRequest): Profile {
    const profile = this.profilesByToken.get(request.token ?? '');
    if (!profile) throw new Error(`${request.route} has no caller`);
    return profile;
  }

  httpAdapter: AxiosAdapter = async (config: InternalAxiosRequestConfig<string>) => {
    const result = await new Promise((resolve, reject) => {
      config.signal?.addEventListener?.('abort', reject);
      Promise.resolve(this.handleRequest(config)).then(resolve, reject);
    });
    const { status, body } =
      result instanceof FakeResponse ? result : new FakeResponse(200, result);
    return {
      status,
      statusText: '',
      headers: { [SERVER_TIME_HEADER]: this.currentTime },
      data: JSON.stringify(body),
      config,
    };
  };

  private handleRequest(config: InternalAxiosRequestConfig<string>): unknown {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: { ...(config.params as FakeRequest['query']) },
      body: config.data && JSON.parse(config.data),
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    this.requests.push(request);

    const isAuthorized =
      PUBLIC_ROUTES.includes(request.route) || this.profilesByToken.has(request.token ?? '');
    if (!isAuthorized) return buildErrorResponse(401, 'invalid_token');

    const passThrough = (): unknown => this.getHandler(request.route)(request);
    const interceptor = this.interceptors.get(request.route);
    this.interceptors.delete(request.route);
    return interceptor ? interceptor(passThrough) : passThrough();
  }

  private getHandler(route: string): RouteHandler {
    const defaultResponse = route.startsWith('GET ')
      ? buildPage([])
      : buildErrorResponse(404, 'not_found');
    return this.handlers.get(route) ?? (() => defaultResponse);
  }
}
