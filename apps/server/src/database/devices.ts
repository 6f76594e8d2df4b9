import type { PairedDevice } from '@upbow/shared/protocol';
import type { Pool, PoolClient } from 'pg';

import type { ServerContext } from '../context';
import { runTransaction } from './pool';
import { lockStore, UnknownTokenError } from './stores';

export interface NewDevice {
  tokenHash: Buffer;
  platform: PairedDevice['platform'];
}

interface StoredDevice {
  id: string;
  storeId: number;
}

/** Serializes the registrations and claims of one token, which may have no row to lock yet. */
export async function lockToken(client: PoolClient, tokenHash: Buffer): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock($1)', [tokenHash.readBigInt64BE()]);
}

export async function findDevice(
  client: PoolClient,
  tokenHash: Buffer,
): Promise<StoredDevice | undefined> {
  const { rows } = await client.query<StoredDevice>(
    'SELECT id, store_id AS "storeId" FROM devices WHERE token_hash = $1',
    [tokenHash],
  );
  return rows[0];
}

/** Creates a store for `device`, unless it already belongs to one. */
export function registerDevice({ pool, getNow }: ServerContext, device: NewDevice): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockToken(client, device.tokenHash);
    if (await findDevice(client, device.tokenHash)) {
      return;
    }
    await client.query(
      `WITH store AS (INSERT INTO stores DEFAULT VALUES RETURNING id)
       INSERT INTO devices (store_id, token_hash, platform, paired_at)
       SELECT id, $1, $2, $3 FROM store`,
      [device.tokenHash, device.platform, new Date(getNow())],
    );
  });
}

export async function listDevices(
  database: Pool | PoolClient,
  tokenHash: Buffer,
): Promise<PairedDevice[]> {
  const { rows } = await database.query<Omit<PairedDevice, 'pairedAt'> & { pairedAt: Date }>(
    `SELECT id, platform, paired_at AS "pairedAt", token_hash = $1 AS "isCurrent"
     FROM devices
     WHERE store_id = (SELECT store_id FROM devices WHERE token_hash = $1)
     ORDER BY paired_at, id`,
    [tokenHash],
  );
  if (rows.length === 0) {
    throw new UnknownTokenError();
  }
  return rows.map((row) => ({ ...row, pairedAt: row.pairedAt.toISOString() }));
}

/**
 * Also deletes the store's offer, whose code the device may know, and the store itself if no device
 * is left, because no token could reach it again. The caller holds the store's lock.
 */
export async function detachDevice(
  client: PoolClient,
  { id, storeId }: StoredDevice,
): Promise<void> {
  await client.query('DELETE FROM devices WHERE id = $1', [id]);
  await client.query('DELETE FROM pairing_offers WHERE store_id = $1', [storeId]);
  await client.query(
    'DELETE FROM stores WHERE id = $1 AND NOT EXISTS (SELECT FROM devices WHERE store_id = $1)',
    [storeId],
  );
}

/** Returns `false` if `deviceId` is not in the store of `tokenHash`. */
export function removeDevice(pool: Pool, tokenHash: Buffer, deviceId: string): Promise<boolean> {
  return runTransaction(pool, async (client) => {
    const store = await lockStore(client, tokenHash);
    const devices = await listDevices(client, tokenHash);
    if (!devices.some(({ id }) => id === deviceId)) {
      return false;
    }
    await detachDevice(client, { id: deviceId, storeId: store.id });
    return true;
  });
}
