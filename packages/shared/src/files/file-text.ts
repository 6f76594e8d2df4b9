import { utf8ToBytes } from '@noble/hashes/utils';

import { FileError } from './file-error';

export const MAX_CSV_BYTES = 50_000_000;
export const MAX_CSV_ROWS = 200_000;
export const MAX_BACKUP_BYTES = 100_000_000;

export function assertFileSize(content: Uint8Array | string, maxBytes: number): void {
  const bytes = typeof content === 'string' ? utf8ToBytes(content) : content;
  if (bytes.length > maxBytes) {
    throw new FileError('tooLarge');
  }
}

/** Drops a byte-order mark. Invalid UTF-8 is refused instead of being replaced with U+FFFD. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError('notUtf8');
  }
}

/** Returns one character per byte, for comparison with a file signature. */
export function readSignature(bytes: Uint8Array, byteCount: number): string {
  return String.fromCharCode(...bytes.subarray(0, byteCount));
}
