export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

type SendRequest = <Body = unknown>(path: string, body?: unknown) => Promise<ApiResponse<Body>>;

export type ApiClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest>;

/** Creates a client that resolves with every response, whatever its status. */
export function createApiClient(apiUrl: string, bearerToken?: string): ApiClient {
  const createSender =
    (method: string): SendRequest =>
    async <Body>(path: string, body?: unknown) => {
      const headers = new Headers();
      if (bearerToken) headers.set('authorization', `Bearer ${bearerToken}`);
      if (body !== undefined) headers.set('content-type', 'application/json');

      const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
      const responseBody = (response.status === 204 ? undefined : await response.json()) as Body;
      return { status: response.status, headers: response.headers, body: responseBody };
    };

  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

/** Returns the body of a request that must succeed. */
export async function requireSuccess<Body>(request: Promise<ApiResponse<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 400) throw new Error(`Request failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}
