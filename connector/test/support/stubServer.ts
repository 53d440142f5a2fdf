import { once } from 'node:events';
import { createServer } from 'node:http';

import { onTestFinished } from 'vitest';

/** Returns host overrides that point the connector at a server which runs `handleRequest`. */
export async function startStubServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
  });
  return { environment: { SHIFTLARK_API_URL: `http://127.0.0.1:${server.address().port}` } };
}

export function dropConnection(request) {
  request.socket.destroy();
}

/** Forwards reads to the real API, and passes writes to `handleWrite`. */
export function interceptWrites(connector, handleWrite) {
  return async (request, response) => {
    if (request.method !== 'GET') return handleWrite(request, response);
    response.end(JSON.stringify((await connector.get(request.url)).body));
  };
}
