import type { Cryptography } from '../device';
import type { ApiClient } from './api-client';
import { unwrapDataKey, wrapDataKey } from './encryption';
import { SyncError } from './fault';
import { derivePairingKeys, generatePairingCode, parsePairingCode } from './pairing-code';

/** Uploads `dataKey`, wrapped with a new pairing code, and returns that code. */
export async function offerDataKey(
  api: ApiClient,
  cryptography: Cryptography,
  dataKey: Uint8Array,
): Promise<string> {
  const code = generatePairingCode(cryptography);
  const { lookup, wrappingKey } = derivePairingKeys(code);
  const cipher = await cryptography.createCipher(wrappingKey);
  await api.createOffer(lookup, await wrapDataKey(cipher, dataKey));
  return code;
}

/** Adds the token of `api` to the store that offered `codeText`, and returns its data key. */
export async function claimDataKey(
  api: ApiClient,
  cryptography: Cryptography,
  codeText: string,
): Promise<Uint8Array> {
  const code = parsePairingCode(codeText);
  if (code === null) {
    throw new SyncError('invalidCode', 'The pairing code is not 16 base32 characters');
  }
  const { lookup, wrappingKey } = derivePairingKeys(code);
  const cipher = await cryptography.createCipher(wrappingKey);
  const { wrappedDataKey } = await api.claimOffer(lookup);
  return unwrapDataKey(cipher, wrappedDataKey).catch((cause: unknown) => {
    throw new SyncError('invalidCode', 'The pairing code does not decrypt wrappedDataKey', {
      cause,
    });
  });
}
