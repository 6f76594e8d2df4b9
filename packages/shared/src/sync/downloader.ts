import { processInChunks } from '../async';
import type { Cipher } from '../device';
import type { PullResponse, StampedRecord } from '../protocol';
import { EPOCH_TIMESTAMP, isNewerRevision, type StoredRecord } from '../records';
import type { RecordStore } from '../storage';
import type { ApiClient } from './api-client';
import { CIPHER_CHUNK_SIZE, decryptRecord } from './encryption';
import { SyncError } from './fault';
import type { IdMask } from './id-mask';

const MAX_ATTEMPT_COUNT = 3;

export interface IncomingRecord extends Omit<StampedRecord, 'body'> {
  /** `null` if it is unreadable, or was not decrypted because the local copy is as new. */
  decrypted: StoredRecord | null;
  isUnreadable: boolean;
}

/** The pages of one pull. `knownThrough` refers to the device's cursor. */
export interface Download extends Omit<PullResponse, 'records'> {
  /** The download covers the stamps after this one. The epoch means a full pull. */
  since: string;
  lastStamp: string;
  records: Map<string, IncomingRecord>;
}

/** Pulls and decrypts records. It writes nothing. */
export class Downloader {
  /** Kept after a failed request, so that an interrupted download resumes. */
  private partialDownload: Download | null = null;
  private hasMaskedLocalIds = false;

  constructor(
    private readonly records: RecordStore,
    private readonly api: ApiClient,
    private readonly idMask: IdMask,
  ) {}

  /** `since` is at most `cursor`. After a restore or a missed purge, everything is pulled. */
  async pullPages(cipher: Cipher, since: string, cursor: string): Promise<Download> {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const download = this.partialDownload ?? (await this.pullFirstPage(cipher, since, cursor));
      this.partialDownload = download;
      const isConsistent = await this.pullLaterPages(cipher, download);
      this.partialDownload = null;
      if (isConsistent) {
        return download;
      }
    }
    throw new SyncError('server', `The store's history changed during ${MAX_ATTEMPT_COUNT} pulls`);
  }

  private async pullFirstPage(cipher: Cipher, since: string, cursor: string): Promise<Download> {
    const page = await this.api.pullRecords(since, cursor);
    if (since !== EPOCH_TIMESTAMP && (page.knownThrough < cursor || cursor < page.purgedThrough)) {
      return this.pullFirstPage(cipher, EPOCH_TIMESTAMP, cursor);
    }
    const download: Download = { ...page, since, lastStamp: since, records: new Map() };
    await this.addPage(cipher, download, page);
    return download;
  }

  /** Returns `false` if the server was restored or purged between two pages. */
  private async pullLaterPages(cipher: Cipher, download: Download): Promise<boolean> {
    while (download.hasMore) {
      const page = await this.api.pullRecords(download.lastStamp, download.head);
      if (page.knownThrough < download.head || page.purgedThrough !== download.purgedThrough) {
        return false;
      }
      await this.addPage(cipher, download, page);
    }
    return true;
  }

  private async addPage(cipher: Cipher, download: Download, page: PullResponse): Promise<void> {
    const lastStamp = page.records.at(-1)?.syncedAt ?? download.lastStamp;
    if (page.hasMore && lastStamp <= download.lastStamp) {
      throw new SyncError('server', `A page with hasMore did not advance past ${lastStamp}`);
    }
    await processInChunks(page.records, CIPHER_CHUNK_SIZE, async (chunk) => {
      const records = await Promise.all(chunk.map((record) => this.readRecord(cipher, record)));
      records.forEach((record) => download.records.set(record.id, record));
    });
    download.lastStamp = lastStamp;
    download.head = page.head;
    download.hasMore = page.hasMore;
  }

  private async readRecord(cipher: Cipher, record: StampedRecord): Promise<IncomingRecord> {
    const { body, ...header } = record;
    const id = this.idMask.toLocalId(record.id);
    const local = this.records.getRecord(id);
    if (local && !isNewerRevision(record, local)) {
      return { ...header, id, decrypted: null, isUnreadable: false };
    }
    const decrypted = await decryptRecord(cipher, record);
    return {
      ...header,
      id: decrypted?.id ?? this.identifyUnreadableRecord(record.id),
      decrypted,
      isUnreadable: decrypted === null,
    };
  }

  /** Without its local id, the merge would conclude that the server lacks the record. */
  private identifyUnreadableRecord(serverId: string): string {
    if (!this.hasMaskedLocalIds) {
      this.records.listAllRecords().forEach(({ id }) => this.idMask.toServerId(id));
      this.hasMaskedLocalIds = true;
    }
    return this.idMask.toLocalId(serverId);
  }
}
