import type { Pool, PoolClient } from 'pg';

import { runTransaction } from './pool';

export class UnknownTokenError extends Error {
  constructor() {
    super('The bearer token is missing or unknown');
  }
}

export interface StoreSize {
  recordCount: number;
  /** The total length of the records' bodies. */
  byteCount: number;
}

export interface Store extends StoreSize {
  id: number;
  head: number;
}

/**
 * Every write to a store holds this lock, so stamps commit in order. Locking the device's row too
 * rejects a device that was removed while this query waited.
 */
export async function lockStore(client: PoolClient, tokenHash: Buffer): Promise<Store> {
  const { rows } = await client.query<Store>({
    name: 'lock-store',
    text: `
      SELECT stores.id, head, record_count AS "recordCount", byte_count AS "byteCount"
      FROM stores JOIN devices ON devices.store_id = stores.id
      WHERE token_hash = $1
      FOR UPDATE OF stores FOR KEY SHARE OF devices`,
    values: [tokenHash],
  });
  const [store] = rows;
  if (!store) {
    throw new UnknownTokenError();
  }
  return store;
}

/** Cascades to the store's records, devices, stamp ranges and pairing offer. */
export function deleteStore(pool: Pool, tokenHash: Buffer): Promise<void> {
  return runTransaction(pool, async (client) => {
    const store = await lockStore(client, tokenHash);
    await client.query('DELETE FROM stores WHERE id = $1', [store.id]);
  });
}
