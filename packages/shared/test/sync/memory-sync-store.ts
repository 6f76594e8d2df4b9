import { toTimestamp } from '../../src/dates';
import {
  MAX_BATCH_SIZE,
  MAX_RECORD_BODY_LENGTH,
  type PullResponse,
  type PushResponse,
  type SealedRecord,
  sealedRecordSchema,
  type StampedRecord,
} from '../../src/protocol';
import { EPOCH_TIMESTAMP, isNewerRevision } from '../../src/records';

/** One player's records on `MemorySyncServer`. */
export class MemorySyncStore {
  /** In stamp order. */
  records = new Map<string, StampedRecord>();
  private stampRanges: { first: string; last: string }[] = [];
  private head = EPOCH_TIMESTAMP;
  private purgedThrough = EPOCH_TIMESTAMP;

  pushRecords(entries: unknown[], now: number, maxRecordCount: number): PushResponse {
    const rejected: PushResponse['rejected'] = [];
    const stamps: string[] = [];
    entries.forEach((entry, index) => {
      const { data: record } = sealedRecordSchema.safeParse(entry);
      if (!record) {
        const { id, body } = Object(entry);
        const isTooLarge = typeof body === 'string' && body.length > MAX_RECORD_BODY_LENGTH;
        const reason = isTooLarge ? 'too-large' : 'invalid';
        rejected.push({ index, id: typeof id === 'string' ? id : null, reason });
      } else if (!this.records.has(record.id) && this.records.size >= maxRecordCount) {
        rejected.push({ index, id: record.id, reason: 'store-full' });
      } else {
        stamps.push(this.stampRecord(record, now));
      }
    });
    if (stamps[0]) {
      this.stampRanges.push({ first: stamps[0], last: this.head });
    }
    return { rejected };
  }

  pullRecords(since: string, seen: string, pageSize = MAX_BATCH_SIZE): PullResponse {
    const records =
      since >= this.head
        ? []
        : [...this.records.values()].filter(({ syncedAt }) => syncedAt > since);
    const rangeEnd = this.stampRanges.filter(({ first }) => first <= seen).at(-1)?.last;
    return {
      records: records.slice(0, pageSize),
      hasMore: records.length > pageSize,
      head: this.head,
      knownThrough: rangeEnd && rangeEnd > seen ? seen : (rangeEnd ?? EPOCH_TIMESTAMP),
      purgedThrough: this.purgedThrough,
    };
  }

  purgeTombstones(cutoff: string) {
    for (const { id, deleted, syncedAt } of this.records.values()) {
      if (deleted && syncedAt < cutoff) {
        this.records.delete(id);
        this.purgedThrough = syncedAt;
      }
    }
  }

  createCopy(): MemorySyncStore {
    return Object.assign(new MemorySyncStore(), {
      ...this,
      records: new Map(this.records),
      stampRanges: [...this.stampRanges],
    });
  }

  private stampRecord(record: SealedRecord, now: number) {
    const current = this.records.get(record.id);
    const winner = current && !isNewerRevision(record, current) ? current : record;
    this.head = toTimestamp(Math.max(now, Date.parse(this.head) + 1));
    this.records.delete(record.id);
    this.records.set(record.id, { ...winner, syncedAt: this.head });
    return this.head;
  }
}
