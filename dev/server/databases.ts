import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { DatabaseError, escapeIdentifier } from 'pg';

import { configSchema, parseEnvironment } from '../../server/src/config';
import { connectClient } from '../../server/src/database/openDatabase';

const UNKNOWN_DATABASE_CODE = '3D000';

/** Returns DATABASE_URL, or else `stillmile_dev` on localhost as the operating-system user. */
export function getDevDatabaseUrl(): string {
  const config = parseEnvironment(configSchema.pick({ DATABASE_URL: true }).partial(), process.env);
  return (
    config.DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}@localhost/stillmile_dev`
  );
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Runs `statement` in the `postgres` database of the same PostgreSQL server. */
async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createDatabase(databaseUrl: string): Promise<void> {
  const statement = `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)}`;
  return runMaintenanceStatement(databaseUrl, statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    const isMissing = cause instanceof DatabaseError && cause.code === UNKNOWN_DATABASE_CODE;
    if (!isMissing) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates an empty database beside the dev database and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseName = `stillmile_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl);
  return databaseUrl;
}

export function dropTemporaryDatabase(databaseUrl: string): Promise<void> {
  const statement = `DROP DATABASE ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`;
  return runMaintenanceStatement(databaseUrl, statement);
}
