import type { Cryptography } from '@upbow/shared/device';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

export const cryptography: Cryptography = {
  // expo-crypto's own `getRandomBytes` falls back to Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  async createCipher(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      encrypt: async (plaintext, additionalData) =>
        (await aesEncryptAsync(plaintext, key, { additionalData })).combined(),
      async decrypt(sealed, additionalData) {
        const sealedData = AESSealedData.fromCombined(sealed);
        const output = await aesDecryptAsync(sealedData, key, { additionalData });
        // Android returns a buffer of `Cipher.getOutputSize` bytes, which is only an upper bound.
        return output.slice(0, sealed.length - sealedData.ivSize - sealedData.tagSize);
      },
    };
  },
};
