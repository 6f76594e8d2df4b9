import * as z from 'zod';

import type { KeyValueStorage } from '../device';
import { isValidRecord, type StoredRecord } from '../records';
import type { Partition } from './partition';
import { encodeValue, type ReadFault, readValue } from './stored-value';

/** With the longest notes, a full page stays well under the 2 MB that Android can read back. */
export const MAX_RECORDS_PER_PAGE = 100;

/** The records that are stored under one key. */
export interface Page {
  key: string;
  partition: Partition;
  records: Map<string, StoredRecord>;
  /** Entries that failed validation. Every rewrite of the page carries them along unchanged. */
  invalidEntries: unknown[];
  /** `false` if the stored value could not be decoded. Such a key is never written. */
  isWritable: boolean;
}

const entriesSchema = z.array(z.unknown());

export function createPage(key: string, partition: Partition): Page {
  return { key, partition, records: new Map(), invalidEntries: [], isWritable: true };
}

export async function readPage(
  storage: KeyValueStorage,
  key: string,
  partition: Partition,
): Promise<{ page: Page; fault: ReadFault | null }> {
  const page = createPage(key, partition);
  const result = await readValue(storage, key, entriesSchema);
  if (result.fault) {
    return { page: { ...page, isWritable: false }, fault: result.fault };
  }
  for (const entry of result.data ?? []) {
    if (isValidRecord(entry)) {
      page.records.set(entry.id, entry);
    } else {
      page.invalidEntries.push(entry);
    }
  }
  return { page, fault: page.invalidEntries.length > 0 ? 'damaged' : null };
}

export function encodePage(page: Page): string {
  return encodeValue([...page.records.values(), ...page.invalidEntries]);
}
