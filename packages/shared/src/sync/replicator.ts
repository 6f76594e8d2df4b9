import { hexToBytes } from '@noble/hashes/utils';

import { toTimestamp } from '../dates';
import type { Cipher, SyncAdapters } from '../device';
import { EPOCH_TIMESTAMP } from '../records';
import type { Repository } from '../repository';
import type { DocumentStore } from '../storage';
import { ApiClient } from './api-client';
import type { Pairing } from './credentials';
import { type Download, Downloader } from './downloader';
import { IdMask } from './id-mask';
import { mergeDownload } from './merge';
import { getRefetchStart, getRefetchState } from './refetch';
import { getProgress, type SyncDocument, type SyncProgress } from './sync-document';
import { Uploader } from './uploader';

/** A pull can queue records, which the next round pushes. Any rest waits for the next cycle. */
const MAX_ROUND_COUNT = 3;

/** Exchanges records with the store of one pairing. */
export class Replicator {
  readonly api: ApiClient;
  readonly uploader: Uploader;
  private readonly downloader: Downloader;
  private cipher: Cipher | null = null;
  private lastSyncedAt: string | null = null;
  /** `purgedThrough` of the last merge. `null` at launch and after an interrupted merge. */
  private mergedPurgeStamp: string | null = null;

  constructor(
    readonly pairing: Pairing,
    private readonly repository: Repository,
    private readonly document: DocumentStore<SyncDocument>,
    private readonly adapters: SyncAdapters,
  ) {
    this.api = new ApiClient(pairing, adapters, repository.clock);
    const idMask = new IdMask(hexToBytes(pairing.dataKey));
    this.uploader = new Uploader(repository.records, this.api, idMask);
    this.downloader = new Downloader(repository.records, this.api, idMask);
  }

  getProgress(): SyncProgress {
    const progress = getProgress(this.document.getValue(), this.pairing);
    return { ...progress, lastSyncedAt: this.lastSyncedAt ?? progress.lastSyncedAt };
  }

  /** Pushes, then pulls. Calls must not overlap. */
  async runCycle(): Promise<void> {
    this.api.assertOnline();
    await this.repository.waitForHistory();
    this.cipher ??= await this.adapters.cryptography.createCipher(hexToBytes(this.pairing.dataKey));
    for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
      await this.uploader.pushPending(this.cipher);
      await this.pullChanges(this.cipher);
      this.uploader.clearSentRevisions();
      if (this.uploader.countPending() === 0) {
        break;
      }
    }
    this.lastSyncedAt = toTimestamp(this.repository.clock.getTime());
  }

  /** An idle poll updates `lastSyncedAt` only in memory. */
  saveLastSyncedAt(): Promise<void> {
    return this.saveProgress({ lastSyncedAt: this.getProgress().lastSyncedAt });
  }

  private async pullChanges(cipher: Cipher): Promise<void> {
    const progress = this.getProgress();
    const { cursor } = progress;
    const since =
      this.mergedPurgeStamp === null
        ? getRefetchStart(progress, this.repository.records.listPageFaults())
        : cursor;
    const download = await this.downloader.pullPages(cipher, since, cursor);
    const isIdle =
      download.since === cursor &&
      download.head === cursor &&
      download.purgedThrough === this.mergedPurgeStamp;
    if (!isIdle) {
      await this.applyDownload(download, progress);
    }
  }

  private async applyDownload(download: Download, progress: SyncProgress): Promise<void> {
    const { repository } = this;
    const { cursor } = progress;
    const isFullPull = download.since === EPOCH_TIMESTAMP;
    const scansLocalRecords = isFullPull || download.purgedThrough !== this.mergedPurgeStamp;
    this.mergedPurgeStamp = null;
    if (isFullPull) {
      // The merge can erase records, after which the old cursor no longer describes the device.
      await this.saveProgress({ refetchSince: EPOCH_TIMESTAMP });
    }
    const assertActive = (): void => this.api.assertOpen();
    await mergeDownload({ repository, download, cursor, scansLocalRecords, assertActive });
    if (isFullPull || download.since !== download.head) {
      await this.saveProgress({
        ...getRefetchState(progress, download, repository.records.listPageFaults()),
        cursor: download.head,
        lastSyncedAt: toTimestamp(repository.clock.getTime()),
      });
    }
    this.mergedPurgeStamp = download.purgedThrough;
  }

  private saveProgress(changes: Partial<SyncProgress>): Promise<void> {
    return this.document.update((current) => {
      this.api.assertOpen();
      return { ...current, progress: { ...getProgress(current, this.pairing), ...changes } };
    });
  }
}
