import { TOMBSTONE_RETENTION_DAYS } from '@upbow/shared/protocol';
import type { Pool } from 'pg';

import { runTransaction } from './pool';

const TOMBSTONE_RETENTION_MS = TOMBSTONE_RETENTION_DAYS * 86_400_000;

function purgeTombstones(pool: Pool, storeId: number, cutoffStamp: number): Promise<void> {
  return runTransaction(pool, async (client) => {
    await client.query('SELECT FROM stores WHERE id = $1 FOR UPDATE', [storeId]);
    await client.query(
      `WITH purged AS (
         DELETE FROM records WHERE store_id = $1 AND deleted AND stamp < $2
         RETURNING stamp, octet_length(body) AS body_length
       )
       UPDATE stores
       SET purged_through = greatest(purged_through, (SELECT max(stamp) FROM purged)),
           record_count = record_count - (SELECT count(*) FROM purged),
           byte_count = byte_count - (SELECT coalesce(sum(body_length), 0) FROM purged)
       WHERE id = $1`,
      [storeId, cutoffStamp],
    );
  });
}

/**
 * A tombstone's age is measured from its stamp, so a device's clock cannot shorten the retention.
 * Several instances can run this at once.
 */
export async function purgeExpiredData(pool: Pool, now: number): Promise<void> {
  await pool.query('DELETE FROM pairing_offers WHERE expires_at <= $1', [new Date(now)]);
  await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [now]);

  const cutoffStamp = now - TOMBSTONE_RETENTION_MS;
  const { rows } = await pool.query<{ storeId: number }>(
    'SELECT DISTINCT store_id AS "storeId" FROM records WHERE deleted AND stamp < $1',
    [cutoffStamp],
  );
  for (const { storeId } of rows) {
    await purgeTombstones(pool, storeId, cutoffStamp);
  }
}
