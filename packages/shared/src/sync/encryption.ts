import { bytesToUtf8, concatBytes, utf8ToBytes } from '@noble/hashes/utils';
import { fromByteArray, toByteArray } from 'base64-js';

import type { Cipher } from '../device';
import type { SealedRecord, StampedRecord } from '../protocol';
import { isValidRecord, type StoredRecord } from '../records';

export const KEY_BYTE_COUNT = 32;

/** How many records are encrypted or decrypted between two yields to the event loop. */
export const CIPHER_CHUNK_SIZE = 100;

/** The first byte of every encrypted message, and part of its associated data. */
const MESSAGE_FORMAT_VERSION = 1;

/** Without padding, a body's length would reveal a short value such as the theme. */
const PADDING_BLOCK_BYTES = 64;

const DATA_KEY_CONTEXT = ['data-key'];

function encodeAssociatedData(context: readonly unknown[]): Uint8Array {
  return utf8ToBytes(JSON.stringify([MESSAGE_FORMAT_VERSION, ...context]));
}

async function encryptMessage(
  cipher: Cipher,
  plaintext: Uint8Array,
  context: readonly unknown[],
): Promise<string> {
  const sealed = await cipher.encrypt(plaintext, encodeAssociatedData(context));
  return fromByteArray(concatBytes(Uint8Array.of(MESSAGE_FORMAT_VERSION), sealed));
}

async function decryptMessage(
  cipher: Cipher,
  message: string,
  context: readonly unknown[],
): Promise<Uint8Array> {
  const bytes = toByteArray(message);
  if (bytes[0] !== MESSAGE_FORMAT_VERSION) {
    throw new Error(`Unsupported message format version ${bytes[0]}`);
  }
  return cipher.decrypt(bytes.slice(1), encodeAssociatedData(context));
}

function getRecordContext(header: Omit<SealedRecord, 'body'>): unknown[] {
  return [header.id, header.kind, header.updatedAt, header.rev, header.deleted];
}

function encodePaddedJson(value: unknown): Uint8Array {
  const json = utf8ToBytes(JSON.stringify(value));
  const paddingLength = PADDING_BLOCK_BYTES - (json.length % PADDING_BLOCK_BYTES);
  return concatBytes(json, utf8ToBytes(' '.repeat(paddingLength)));
}

/** If `serverId` differs from the record's id, the body holds that id. */
export async function encryptRecord(
  cipher: Cipher,
  record: StoredRecord,
  serverId: string,
): Promise<SealedRecord> {
  const { id, kind, updatedAt, rev, deleted, syncedAt, ...fields } = record;
  const header = { id: serverId, kind, updatedAt, rev, deleted };
  const plaintext = encodePaddedJson(serverId === id ? fields : { ...fields, id });
  return { ...header, body: await encryptMessage(cipher, plaintext, getRecordContext(header)) };
}

/** Returns `null` if the record was altered, is invalid, or has a newer format. */
export async function decryptRecord(
  cipher: Cipher,
  { body, ...header }: StampedRecord,
): Promise<StoredRecord | null> {
  try {
    const plaintext = await decryptMessage(cipher, body, getRecordContext(header));
    const fields = JSON.parse(bytesToUtf8(plaintext)) as { id?: unknown };
    const record = { ...fields, ...header, id: fields.id ?? header.id };
    return isValidRecord(record) ? record : null;
  } catch {
    return null;
  }
}

export function wrapDataKey(cipher: Cipher, dataKey: Uint8Array): Promise<string> {
  return encryptMessage(cipher, dataKey, DATA_KEY_CONTEXT);
}

export function unwrapDataKey(cipher: Cipher, wrappedDataKey: string): Promise<Uint8Array> {
  return decryptMessage(cipher, wrappedDataKey, DATA_KEY_CONTEXT);
}
