import { MAX_BATCH_SIZE, type PullResponse, type SealedRecord } from '@upbow/shared/protocol';
import type { Pool } from 'pg';

import { UnknownTokenError } from './stores';

interface PullCursor {
  since: number;
  seen: number;
}

interface StoreStamps {
  head: number;
  knownThrough: number;
  purgedThrough: number;
}

/** An empty page is one row whose record columns are null. */
type PageRow = StoreStamps & ((SealedRecord & { stamp: number }) | { stamp: null });

// One statement, so that the store's stamps and its records come from one snapshot.
const READ_PAGE_SQL = `
  WITH store AS MATERIALIZED (
    SELECT id, head, purged_through, coalesce((
      SELECT least(last_stamp, $3) FROM stamp_ranges
      WHERE store_id = stores.id AND first_stamp <= $3
      ORDER BY first_stamp DESC LIMIT 1
    ), 0) AS known_through
    FROM stores WHERE id = (SELECT store_id FROM devices WHERE token_hash = $1)
  )
  SELECT head, known_through AS "knownThrough", purged_through AS "purgedThrough", page.*
  FROM store LEFT JOIN LATERAL (
    SELECT stamp, id, kind, updated_at AS "updatedAt", rev, deleted, body
    FROM records WHERE store_id = store.id AND stamp > $2
    ORDER BY stamp LIMIT ${MAX_BATCH_SIZE + 1}
  ) AS page ON true
  ORDER BY stamp`;

function formatStamp(stamp: number): string {
  return new Date(stamp).toISOString();
}

export async function pullRecords(
  pool: Pool,
  tokenHash: Buffer,
  { since, seen }: PullCursor,
): Promise<PullResponse> {
  const { rows } = await pool.query<PageRow>({
    name: 'read-page',
    text: READ_PAGE_SQL,
    values: [tokenHash, since, seen],
  });
  const [store] = rows;
  if (!store) {
    throw new UnknownTokenError();
  }
  return {
    records: rows
      .slice(0, MAX_BATCH_SIZE)
      .filter((row) => row.stamp !== null)
      .map(({ id, kind, updatedAt, rev, deleted, body, stamp }) => ({
        id,
        kind,
        updatedAt,
        rev,
        deleted,
        body,
        syncedAt: formatStamp(stamp),
      })),
    hasMore: rows.length > MAX_BATCH_SIZE,
    head: formatStamp(store.head),
    knownThrough: formatStamp(store.knownThrough),
    purgedThrough: formatStamp(store.purgedThrough),
  };
}
