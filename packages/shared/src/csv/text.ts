import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';

import { foldText } from '../records';

const ID_BYTE_COUNT = 16;

/** Removes differences of case, accents, character width and spacing. */
export function normalizeCell(text: string): string {
  return foldText(text).trim().replace(/\s+/g, ' ');
}

/** Returns `text` on one line, with at most `maxLength` code points. */
export function truncateName(text: string, maxLength: number): string {
  return Array.from(text.replace(/[\r\n]+/g, ' '))
    .slice(0, maxLength)
    .join('');
}

/** Toggl Track and many spreadsheets write a dash for an empty value. */
export function isBlank(cell: string): boolean {
  return /^[-–—]?$/.test(cell.trim());
}

/** Equal keys give equal ids on every device, which makes an import idempotent. */
export function deriveRecordId(key: string): string {
  return `import:${bytesToHex(sha256(utf8ToBytes(key)).subarray(0, ID_BYTE_COUNT))}`;
}
