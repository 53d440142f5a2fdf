import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { describe, expect, onTestFinished } from 'vitest';

import { it } from '../../backend/test/support/fixtures';
import { createDatabaseIfMissing } from '../harness/postgres';

function buildUrl(databaseUrl, username) {
  return Object.assign(new URL(databaseUrl), {
    username,
    password: 'password',
    pathname: '/shiftlark_never_created',
  }).href;
}

async function findClosedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

describe('createDatabaseIfMissing', () => {
  it('reports an unreachable server', async () => {
    const port = await findClosedPort();

    await expect(createDatabaseIfMissing(`postgres://127.0.0.1:${port}/shiftlark`)).rejects.toThrow(
      `PostgreSQL is unreachable at 127.0.0.1:${port}`,
    );
  });

  it('reports a rejected login', async ({ databaseUrl }) => {
    await expect(createDatabaseIfMissing(buildUrl(databaseUrl, 'unknown_user'))).rejects.toThrow(
      'rejected the login of user "unknown_user"',
    );
  });

  it('reports a missing CREATEDB privilege', async ({ api, databaseUrl, skip }) => {
    const pool = api.database.$client;
    const { rows } = await pool.query(
      'select rolcreaterole from pg_roles where rolname = current_user',
    );
    skip(!rows[0].rolcreaterole, 'the user of DATABASE_URL cannot create roles');
    const roleName = `shiftlark_test_${randomBytes(4).toString('hex')}`;
    await pool.query(`create role ${roleName} login password 'password'`);
    onTestFinished(() => pool.query(`drop role ${roleName}`));

    await expect(createDatabaseIfMissing(buildUrl(databaseUrl, roleName))).rejects.toThrow(
      `ALTER ROLE "${roleName}" CREATEDB;`,
    );
  });
});
