import type { SealedRecord } from '@upbow/shared/protocol';
import type { PoolClient } from 'pg';

import type { ServerContext } from '../context';
import { mergeRecords, type MergeResult } from './merge';
import { runTransaction } from './pool';
import { lockStore } from './stores';

// LIMIT 1 forces one index lookup per id. With `id = ANY(...)` the planner can scan the whole store
// when its statistics are stale, as they are during a first sync.
const READ_RECORDS_SQL = `
  SELECT stored.*
  FROM unnest($2::text[]) AS pushed (id), LATERAL (
    SELECT id, kind, updated_at AS "updatedAt", rev, deleted, body
    FROM records WHERE store_id = $1 AND id = pushed.id LIMIT 1
  ) AS stored`;

const WRITE_RECORDS_SQL = `
  WITH updated_store AS (
    UPDATE stores SET head = $3, record_count = $4, byte_count = $5 WHERE id = $1
  ), logged_range AS (
    INSERT INTO stamp_ranges (store_id, first_stamp, last_stamp) VALUES ($1, $2, $3)
  )
  INSERT INTO records (store_id, stamp, id, kind, updated_at, rev, deleted, body)
  SELECT $1, $2 + ordinal - 1, id, kind, updated_at, rev, deleted, body
  FROM ROWS FROM (
    json_to_recordset($6)
    AS (id text, kind text, "updatedAt" text, rev text, deleted boolean, body text)
  ) WITH ORDINALITY AS winners (id, kind, updated_at, rev, deleted, body, ordinal)
  ON CONFLICT (id, store_id) DO UPDATE
  SET stamp = excluded.stamp, kind = excluded.kind, updated_at = excluded.updated_at,
      rev = excluded.rev, deleted = excluded.deleted, body = excluded.body`;

async function readRecords(
  client: PoolClient,
  storeId: number,
  ids: string[],
): Promise<SealedRecord[]> {
  const { rows } = await client.query<SealedRecord>({
    name: 'read-records',
    text: READ_RECORDS_SQL,
    values: [storeId, ids],
  });
  return rows;
}

async function writeRecords(
  client: PoolClient,
  storeId: number,
  firstStamp: number,
  { winners, size }: MergeResult,
): Promise<void> {
  const lastStamp = firstStamp + winners.length - 1;
  const { recordCount, byteCount } = size;
  await client.query({
    name: 'write-records',
    text: WRITE_RECORDS_SQL,
    values: [storeId, firstStamp, lastStamp, recordCount, byteCount, JSON.stringify(winners)],
  });
}

/**
 * Gives each accepted id a new stamp, even if the pushed revision loses or repeats, so that the
 * sender's next pull returns the winner. Returns the records that the store had no capacity for.
 */
export function pushRecords(
  { config, pool, getNow }: ServerContext,
  tokenHash: Buffer,
  pushedRecords: SealedRecord[],
): Promise<Set<SealedRecord>> {
  const ids = [...new Set(pushedRecords.map(({ id }) => id))];
  return runTransaction(pool, async (client) => {
    const store = await lockStore(client, tokenHash);
    const storedRecords = await readRecords(client, store.id, ids);
    const result = mergeRecords({ pushedRecords, storedRecords, size: store, limits: config });
    if (result.winners.length > 0) {
      await writeRecords(client, store.id, Math.max(getNow(), store.head + 1), result);
    }
    return result.overQuotaRecords;
  });
}
