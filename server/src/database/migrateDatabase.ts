import { runner } from 'node-pg-migrate';
import path from 'node:path';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies pending migrations. An instance that starts beside another waits for the other's lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: path.join(__dirname, '../../migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // A failure rejects, and the caller reports it.
    log: () => {},
  }).catch((cause: unknown) => {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause });
  });
}
