import { hkdf } from '@noble/hashes/hkdf';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import type { Cryptography } from '../device';
import { KEY_BYTE_COUNT } from './encryption';

/** Crockford's base32. Its length divides 256, so a random byte selects without bias. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 16;
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);
/** Includes dashes, the minus sign, and the long vowel mark on a Japanese keyboard's hyphen key. */
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212\u30fc-]/g;
const HKDF_SALT = 'upbow-pairing-v1';

function formatCode(characters: string): string {
  return characters.replace(/(.{4})(?!$)/g, '$1-');
}

export function generatePairingCode(cryptography: Cryptography): string {
  const bytes = cryptography.getRandomBytes(CODE_LENGTH);
  return formatCode(Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join(''));
}

/** Accepts a code, or a link that ends in `#CODE` or `#code=CODE`. Returns `XXXX-XXXX-XXXX-XXXX`. */
export function parsePairingCode(text: string): string | null {
  const input = text.normalize('NFKC').toUpperCase();
  const characters = input
    .slice(input.lastIndexOf('#') + 1)
    .replace(/^CODE=/, '')
    .replace(SEPARATOR_PATTERN, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(characters) ? formatCode(characters) : null;
}

/** The server receives only `lookup`, which reveals neither `code` nor `wrappingKey`. */
export function derivePairingKeys(code: string): { lookup: string; wrappingKey: Uint8Array } {
  return {
    lookup: bytesToHex(hkdf(sha256, code, HKDF_SALT, 'lookup', KEY_BYTE_COUNT)),
    wrappingKey: hkdf(sha256, code, HKDF_SALT, 'wrapping-key', KEY_BYTE_COUNT),
  };
}
