import { randomBytes } from 'node:crypto';

import { createDatabasePool } from '@shiftlark/backend/data/database';
import { migrateDatabase } from '@shiftlark/backend/data/migrate';
import pg from 'pg';

import { readSetting } from './settings';
import { SetupError } from './setupError';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/shiftlark_dev';
const CONNECTION_TIMEOUT_MS = 5000;
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

export function getDatabaseUrl(): string {
  return readSetting('DATABASE_URL') ?? DEFAULT_DATABASE_URL;
}

function buildEnvironmentLine(host = 'localhost:5432'): string {
  return `  DATABASE_URL=postgres://USER:PASSWORD@${host}/shiftlark_dev`;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  if (!URL.canParse(databaseUrl)) {
    throw new SetupError(
      `DATABASE_URL is not a URL. Put a line like this in .env:\n${buildEnvironmentLine()}`,
    );
  }
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function describeConnectionFailure(error: unknown, client: pg.Client): string {
  const host = `${client.host}:${client.port}`;
  // pg reports a missing password itself, as a SASL error.
  const isLoginRejected = error instanceof pg.DatabaseError || String(error).includes('SASL');
  return isLoginRejected
    ? `PostgreSQL at ${host} rejected the login of user "${client.user}".\n` +
        `Put a user and password that it accepts in .env:\n${buildEnvironmentLine(host)}`
    : `PostgreSQL is unreachable at ${host}.\n` +
        `Start it, or put its address in .env:\n${buildEnvironmentLine('HOST:PORT')}`;
}

async function runOnServer(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: unknown) => {
      throw new SetupError(describeConnectionFailure(error, client));
    });
    await callback(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  return runOnServer(databaseUrl, async (client) => {
    const name = getDatabaseName(databaseUrl);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;

    try {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${templateName}`,
      );
    } catch (error) {
      if (!(error instanceof pg.DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE_CODE)
        throw error;
      throw new SetupError(
        `PostgreSQL forbids user "${client.user}" to create a database.\n` +
          `Run this in psql as a superuser:\n  ALTER ROLE "${client.user}" CREATEDB;`,
      );
    }
  });
}

async function createFromTemplate(templateName: string): Promise<ScratchDatabase> {
  const name = `shiftlark_scratch_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url, templateName);
  return {
    url,
    drop: () => runOnServer(url, (client) => client.query(`drop database ${name} with (force)`)),
  };
}

/** Creates a database with no tables on the server of `DATABASE_URL`. */
export function createEmptyDatabase(): Promise<ScratchDatabase> {
  return createFromTemplate('template0');
}

/** `source` must have no open connections. */
export function copyDatabase(source: Pick<ScratchDatabase, 'url'>): Promise<ScratchDatabase> {
  return createFromTemplate(getDatabaseName(source.url));
}

/** Creates a migrated database on the server of `DATABASE_URL`. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const scratchDatabase = await createEmptyDatabase();
  const pool = createDatabasePool(scratchDatabase.url);
  await migrateDatabase(pool);
  await pool.$client.end();
  return scratchDatabase;
}
