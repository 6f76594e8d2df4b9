import * as z from 'zod';

import type { KeyValueStorage } from '../device';

/** Every stored value carries this. A change that older data does not satisfy must raise it. */
const STORAGE_FORMAT_VERSION = 1;

export type ReadFault = 'unreadable' | 'damaged' | 'newer-format';

export type ReadFaultListener = (fault: ReadFault) => void;

export type ReadResult<Data> = { fault: null; data: Data | null } | { fault: ReadFault };

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

function decodeValue<Data>(text: string, schema: z.ZodType<Data>): ReadResult<Data> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > STORAGE_FORMAT_VERSION
      ? { fault: 'newer-format' }
      : { fault: null, data: schema.parse(data) };
  } catch {
    return { fault: 'damaged' };
  }
}

/** Never rejects. `data` is `null` when `key` does not exist. */
export async function readValue<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Data>,
): Promise<ReadResult<Data>> {
  try {
    const text = await storage.getItem(key);
    return text === null ? { fault: null, data: null } : decodeValue(text, schema);
  } catch {
    return { fault: 'unreadable' };
  }
}
