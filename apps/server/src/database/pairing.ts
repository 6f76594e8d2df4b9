import { PAIRING_LIFETIME_MS } from '@upbow/shared/protocol';
import { DatabaseError } from 'pg';

import type { ServerContext } from '../context';
import { detachDevice, findDevice, lockToken, type NewDevice } from './devices';
import { runTransaction } from './pool';
import { lockStore } from './stores';

interface Offer {
  lookupHash: Buffer;
  wrappedDataKey: string;
}

/**
 * Replaces the store's offer. Repeating the current offer changes nothing, so a delayed retry cannot
 * reopen a used code. Returns `false` if another store's offer has the same lookup.
 */
export async function saveOffer(
  { pool, getNow }: ServerContext,
  tokenHash: Buffer,
  offer: Offer,
): Promise<boolean> {
  const expiresAt = new Date(getNow() + PAIRING_LIFETIME_MS);
  try {
    await runTransaction(pool, async (client) => {
      const store = await lockStore(client, tokenHash);
      await client.query(
        `INSERT INTO pairing_offers (store_id, lookup_hash, wrapped_data_key, expires_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (store_id) DO UPDATE
         SET lookup_hash = $2, wrapped_data_key = $3, expires_at = $4, claimant_token_hash = NULL
         WHERE pairing_offers.lookup_hash <> $2`,
        [store.id, offer.lookupHash, offer.wrappedDataKey, expiresAt],
      );
    });
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.constraint === 'pairing_offers_lookup_hash_key') {
      return false;
    }
    throw error;
  }
}

/** Moves `device` to the offer's store and returns the wrapped data key, or `null` if it cannot. */
export function claimOffer(
  { pool, getNow }: ServerContext,
  device: NewDevice,
  lookupHash: Buffer,
): Promise<string | null> {
  const now = new Date(getNow());
  return runTransaction(pool, async (client) => {
    await lockToken(client, device.tokenHash);
    // In id order, so that two devices that claim each other's offers cannot deadlock.
    const lockedStores = await client.query<{ id: number }>(
      `SELECT id FROM stores
       WHERE id IN ((SELECT store_id FROM pairing_offers WHERE lookup_hash = $1),
                    (SELECT store_id FROM devices WHERE token_hash = $2))
       ORDER BY id FOR UPDATE`,
      [lookupHash, device.tokenHash],
    );
    const claimedOffers = await client.query<{ storeId: number; wrappedDataKey: string }>(
      `UPDATE pairing_offers SET claimant_token_hash = $2
       WHERE lookup_hash = $1 AND store_id = ANY($3) AND expires_at > $4
         AND (claimant_token_hash IS NULL OR claimant_token_hash = $2)
       RETURNING store_id AS "storeId", wrapped_data_key AS "wrappedDataKey"`,
      [lookupHash, device.tokenHash, lockedStores.rows.map(({ id }) => id), now],
    );
    const [offer] = claimedOffers.rows;
    if (!offer) {
      return null;
    }

    const storedDevice = await findDevice(client, device.tokenHash);
    if (storedDevice?.storeId !== offer.storeId) {
      if (storedDevice) {
        await detachDevice(client, storedDevice);
      }
      await client.query(
        'INSERT INTO devices (store_id, token_hash, platform, paired_at) VALUES ($1, $2, $3, $4)',
        [offer.storeId, device.tokenHash, device.platform, now],
      );
    }
    return offer.wrappedDataKey;
  });
}
