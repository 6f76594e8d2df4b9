import { createCipheriv, createDecipheriv, createSecretKey, randomBytes } from 'node:crypto';

import type { Cipher } from '../../src/device';
import { NONCE_BYTE_COUNT } from '../fakes/fake-sync-adapters';

const TAG_BYTE_COUNT = 16;

/** A faster cipher for tests with many records. It needs Node, so `index.ts` does not export it. */
export async function createNodeCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = createSecretKey(keyBytes);
  return {
    async encrypt(plaintext, associatedData) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
      return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    async decrypt(sealed, associatedData) {
      const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTE_COUNT))
        .setAAD(associatedData)
        .setAuthTag(sealed.subarray(-TAG_BYTE_COUNT));
      const ciphertext = sealed.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    },
  };
}
