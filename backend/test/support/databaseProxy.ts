import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** Starts a loopback TCP proxy to PostgreSQL, with which a test simulates an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (!isAvailable) return clientSocket.destroy();
    clientSockets.add(clientSocket);
    const databaseSocket = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  function destroyConnections() {
    for (const socket of clientSockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    destroyConnections,
    /** Stops forwarding on the open connections without closing them. */
    suspendConnections() {
      for (const socket of clientSockets) socket.unpipe().resume();
    },
    setAvailable(value) {
      isAvailable = value;
      destroyConnections();
    },
  };
}
