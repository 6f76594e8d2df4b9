import type { SealedRecord } from '@upbow/shared/protocol';
import { isNewerRevision } from '@upbow/shared/records';

import type { Config } from '../config';
import type { StoreSize } from './stores';

interface MergeInput {
  pushedRecords: SealedRecord[];
  /** The stored copies of the pushed ids. */
  storedRecords: SealedRecord[];
  size: StoreSize;
  limits: Pick<Config, 'MAX_STORE_RECORDS' | 'MAX_STORE_BYTES'>;
}

export interface MergeResult {
  /** One revision for each accepted id, which is the stored one if the pushed one is not newer. */
  winners: SealedRecord[];
  overQuotaRecords: Set<SealedRecord>;
  size: StoreSize;
}

/** `limits` apply to new ids only, so a full store still accepts edits and deletions. */
export function mergeRecords({
  pushedRecords,
  storedRecords,
  size,
  limits,
}: MergeInput): MergeResult {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const winnersById = new Map<string, SealedRecord>();
  const overQuotaRecords = new Set<SealedRecord>();
  let { recordCount, byteCount } = size;

  for (const record of pushedRecords) {
    const current = winnersById.get(record.id) ?? storedById.get(record.id);
    if (current) {
      const winner = isNewerRevision(record, current) ? record : current;
      winnersById.set(record.id, winner);
      byteCount += winner.body.length - current.body.length;
    } else if (
      recordCount < limits.MAX_STORE_RECORDS &&
      byteCount + record.body.length <= limits.MAX_STORE_BYTES
    ) {
      winnersById.set(record.id, record);
      recordCount += 1;
      byteCount += record.body.length;
    } else {
      overQuotaRecords.add(record);
    }
  }
  return { winners: [...winnersById.values()], overQuotaRecords, size: { recordCount, byteCount } };
}
