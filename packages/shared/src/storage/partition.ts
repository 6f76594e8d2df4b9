import { getYearMonth } from '../dates';
import { hasKind, type StoredRecord } from '../records';

/** A session's `YYYY-MM`, or `GENERAL_PARTITION` for every other kind of record. */
export type Partition = string;

export const GENERAL_PARTITION: Partition = 'general';

const PAGE_KEY_PATTERN = /^records\/([^/]+)\/\d+$/;

export function getPartition(record: StoredRecord): Partition {
  return hasKind(record, 'session') ? getYearMonth(record.localDate) : GENERAL_PARTITION;
}

/** Orders the general partition first, then months from the latest to the earliest. */
export function sortByPartition(records: Iterable<StoredRecord>): StoredRecord[] {
  const recordsByPartition = new Map<Partition, StoredRecord[]>();
  for (const record of records) {
    const partition = getPartition(record);
    const group = recordsByPartition.get(partition) ?? [];
    group.push(record);
    recordsByPartition.set(partition, group);
  }
  const partitions = [...recordsByPartition.keys()].sort().reverse();
  return partitions.flatMap((partition) => recordsByPartition.get(partition) ?? []);
}

export function formatPageKey(partition: Partition, pageIndex: number): string {
  return `records/${partition}/${pageIndex}`;
}

/** Ignores the keys that are not record pages. */
export function groupPageKeys(keys: readonly string[]): Map<Partition, string[]> {
  const keysByPartition = new Map<Partition, string[]>();
  for (const key of keys) {
    const partition = PAGE_KEY_PATTERN.exec(key)?.[1];
    if (partition) {
      keysByPartition.set(partition, [...(keysByPartition.get(partition) ?? []), key]);
    }
  }
  return keysByPartition;
}
