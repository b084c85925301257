import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

import { databaseConfigSchema, readConfig } from '../../server/src/config';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty, unmigrated database on the server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const { DATABASE_URL } = readConfig(databaseConfigSchema);
  const name = `tallyroll_test_${randomBytes(8).toString('hex')}`;
  await runStatement(DATABASE_URL, `CREATE DATABASE ${name}`);
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => dropDatabase(DATABASE_URL, name) };
}

/** WITH (FORCE) would need the privilege to terminate an autovacuum worker, which the role may lack. */
async function dropDatabase(databaseUrl: string, name: string): Promise<void> {
  await runStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}' AND usename = current_user`,
  );
  await runStatement(databaseUrl, `DROP DATABASE ${name}`);
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}
