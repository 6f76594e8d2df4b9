import { processInChunks } from '../async';
import type { Cipher } from '../device';
import { MAX_BATCH_SIZE, type PushResponse, type SealedRecord } from '../protocol';
import { type RecordStore, sortByPartition } from '../storage';
import type { ApiClient } from './api-client';
import { CIPHER_CHUNK_SIZE, encryptRecord } from './encryption';
import { hasHttpStatus } from './fault';
import type { IdMask } from './id-mask';

/** In base64 characters. Far below the server's limit, so that a slow link meets the timeout. */
const MAX_BATCH_BODY_LENGTH = 512 * 1024;

type RejectionReason = PushResponse['rejected'][number]['reason'];

export interface RejectedRecord {
  id: string;
  kind: string;
  reason: RejectionReason;
}

/** Pushes queued records. It never dequeues one: only a pull that returns the revision does. */
export class Uploader {
  /** Revisions that the server refused, by record id. A new launch retries them. */
  private readonly rejections = new Map<string, { rev: string; reason: RejectionReason }>();
  /** Revisions pushed since the last completed pull, so that an interrupted upload resumes. */
  private readonly sentRevisions = new Map<string, string>();

  constructor(
    private readonly records: RecordStore,
    private readonly api: ApiClient,
    private readonly idMask: IdMask,
  ) {}

  listRejected(): RejectedRecord[] {
    return [...this.rejections].flatMap(([id, { rev, reason }]) => {
      const record = this.records.getQueuedRecords().get(id);
      return record?.rev === rev ? [{ id, kind: record.kind, reason }] : [];
    });
  }

  countPending(): number {
    return this.records.getQueuedRecords().size - this.listRejected().length;
  }

  clearRejections(): void {
    this.rejections.clear();
  }

  clearSentRevisions(): void {
    this.sentRevisions.clear();
  }

  async pushPending(cipher: Cipher): Promise<void> {
    // Areas sort first, so that no device pulls a session before its area.
    const pending = sortByPartition(this.records.getQueuedRecords().values()).filter(
      ({ id, rev }) => this.sentRevisions.get(id) !== rev && this.rejections.get(id)?.rev !== rev,
    );
    let batch: SealedRecord[] = [];
    let bodyLength = 0;
    await processInChunks(pending, CIPHER_CHUNK_SIZE, async (chunk) => {
      const sealedRecords = await Promise.all(
        chunk.map((record) => encryptRecord(cipher, record, this.idMask.toServerId(record.id))),
      );
      for (const record of sealedRecords) {
        if (batch.length === MAX_BATCH_SIZE || bodyLength >= MAX_BATCH_BODY_LENGTH) {
          await this.pushBatch(batch);
          batch = [];
          bodyLength = 0;
        }
        batch.push(record);
        bodyLength += record.body.length;
      }
    });
    if (batch.length > 0) {
      await this.pushBatch(batch);
    }
  }

  private async pushBatch(batch: readonly SealedRecord[]): Promise<void> {
    try {
      this.recordResults(batch, await this.api.pushRecords(batch));
    } catch (error) {
      if (!hasHttpStatus(error, 413)) {
        throw error;
      }
      if (batch.length === 1) {
        this.recordResults(batch, { rejected: [{ index: 0, id: null, reason: 'too-large' }] });
      } else {
        // A proxy can have a lower size limit than the server.
        await processInChunks(batch, Math.ceil(batch.length / 2), (half) => this.pushBatch(half));
      }
    }
  }

  private recordResults(batch: readonly SealedRecord[], { rejected }: PushResponse): void {
    const reasonsByIndex = new Map(rejected.map(({ index, reason }) => [index, reason]));
    batch.forEach(({ id: serverId, rev }, index) => {
      const id = this.idMask.toLocalId(serverId);
      const reason = reasonsByIndex.get(index);
      if (reason) {
        this.rejections.set(id, { rev, reason });
      } else {
        this.sentRevisions.set(id, rev);
      }
    });
  }
}
