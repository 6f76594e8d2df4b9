import { Pool, type PoolClient, TypeOverrides, types } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;

export function createPool(databaseUrl: string): Pool {
  // Every bigint column (ids, stamps, byte counts) stays far below Number.MAX_SAFE_INTEGER.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Frees the store locks of an instance that lost its network mid-transaction.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    types: typeOverrides,
  });
  // A client that disconnects while checked out rejects its queries, and also emits an error event
  // that would end the process if it had no listener.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
