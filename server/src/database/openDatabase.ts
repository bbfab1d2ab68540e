import path from 'node:path';

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, Pool } from 'pg';

import { describeError } from '../runCommand';

/** The pool or one of its transactions. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
/** An arbitrary key that every instance shares. */
const MIGRATION_LOCK_KEY = 7_845_001;

/** Opens one connection. The error omits `databaseUrl`, which may hold a password. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (cause) {
    const address = `${client.host}:${client.port}`;
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (${describeError(cause)}). Check that it is running and that DATABASE_URL is correct.`,
      { cause },
    );
  }
  return client;
}

async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // Instances that start together migrate in turn. Closing the connection releases the lock.
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    await client.end();
  }
}

// An `error` event without a listener ends the process. The pool replaces a lost connection, and
// a query that was using it rejects, so the event needs no further handling.
function ignoreConnectionError(): void {}

/** Applies the pending migrations and returns a pool, which `$client.end()` closes. */
export async function openDatabase(
  databaseUrl: string,
): Promise<NodePgDatabase & { $client: Pool }> {
  await migrateDatabase(databaseUrl);
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}
