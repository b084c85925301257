import { ApiError } from '@tallyroll/common/api/errors';
import { DatabaseError, Pool, type PoolClient, type QueryResultRow } from 'pg';

const DEFAULT_TIMEOUT_MS = 5_000;
const RETRY_AFTER_SECONDS = 5;
/** SQLSTATE classes: connection exception, insufficient resources and operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

export interface Queryable {
  query<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
}

/** A connection pool whose calls reject with `serviceUnavailable` while PostgreSQL is unreachable. */
export class Database implements Queryable {
  private readonly pool: Pool;

  constructor(databaseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS) {
    this.pool = new Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: timeoutMs,
      query_timeout: timeoutMs,
      // Releases the locks of an instance that became unreachable inside a transaction.
      idle_in_transaction_session_timeout: timeoutMs,
    });
    // An `error` event without a listener ends the process. The pool discards the broken connection,
    // and a query that was using it rejects.
    this.pool.on('error', () => {});
    this.pool.on('connect', (client) => client.on('error', () => {}));
  }

  query<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]> {
    return runQuery(this.pool, sql, parameters);
  }

  async runTransaction<Result>(callback: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect().catch(throwQueryError);
    try {
      await runQuery(client, 'BEGIN');
      const result = await callback({ query: (sql, parameters) => runQuery(client, sql, parameters) });
      await runQuery(client, 'COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Closing the connection rolls back, and unlike ROLLBACK it needs no reply from the server.
      client.release(true);
      throw error;
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}

async function runQuery<Row extends QueryResultRow>(
  client: Pool | PoolClient,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const { rows } = await client.query<Row>(sql, parameters).catch(throwQueryError);
  return rows;
}

function throwQueryError(error: unknown): never {
  if (error instanceof DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')) throw error;
  const unavailableError = new ApiError(
    'serviceUnavailable',
    'The database is unreachable.',
    RETRY_AFTER_SECONDS,
  );
  throw Object.assign(unavailableError, { cause: error });
}
