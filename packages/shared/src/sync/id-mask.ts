import { hkdf } from '@noble/hashes/hkdf';
import { hmac } from '@noble/hashes/hmac';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import { KEY_BYTE_COUNT } from './encryption';

/** A rest day's id holds its date, and an imported record's id is a hash of guessable values. */
const CONTENT_DERIVED_ID_PATTERN = /^(rest-day|import):/;
const HKDF_SALT = 'upbow-record-id-v1';
const MASKED_ID_BYTE_COUNT = 16;

/** Replaces ids that would reveal content to the server with a keyed hash. */
export class IdMask {
  private readonly key: Uint8Array;
  private readonly localIdsByServerId = new Map<string, string>();

  constructor(dataKey: Uint8Array) {
    this.key = hkdf(sha256, dataKey, HKDF_SALT, 'mask', KEY_BYTE_COUNT);
  }

  /** Returns the id that the server sees, and remembers it for `toLocalId`. */
  toServerId(localId: string): string {
    if (!CONTENT_DERIVED_ID_PATTERN.test(localId)) {
      return localId;
    }
    const digest = hmac(sha256, this.key, localId).subarray(0, MASKED_ID_BYTE_COUNT);
    const serverId = `masked:${bytesToHex(digest)}`;
    this.localIdsByServerId.set(serverId, localId);
    return serverId;
  }

  /** Returns `serverId` itself unless `toServerId` has produced it. */
  toLocalId(serverId: string): string {
    return this.localIdsByServerId.get(serverId) ?? serverId;
  }
}
