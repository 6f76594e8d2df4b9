import { mapInTimeSlices, type OnProgress, TaskQueue, yieldToEventLoop } from '../async';
import type { YearMonth } from '../dates';
import type { KeyValueStorage } from '../device';
import type { StoredRecord } from '../records';
import { encodePage, type Page, readPage } from './page';
import { PageTable, type RecordChanges } from './page-table';
import { GENERAL_PARTITION, groupPageKeys, type Partition } from './partition';
import type { ReadFault, ReadFaultListener } from './stored-value';

export type { RecordChanges };

export interface PageFault {
  key: string;
  fault: ReadFault;
  invalidEntryCount: number;
}

/** Overlaps the reads' latency, without holding the thread for long. */
const MONTHS_PER_BATCH = 6;

interface RecordStoreOptions {
  storage: KeyValueStorage;
  onReadFault: ReadFaultListener;
  /** Called after each successful write with the partitions that it changed. */
  onWrite(partitions: Partition[]): void;
}

type StorageEntry = [key: string, value: string];

function toStorageEntry(page: Page): StorageEntry {
  return [page.key, encodePage(page)];
}

/**
 * Persists records in pages, partitioned by month, so that a write costs the same at any history
 * size and recent months can load first.
 */
export class RecordStore {
  private readonly table = new PageTable();
  private readonly queue = new TaskQueue();
  private readonly pageFaults: PageFault[] = [];
  private unloadedKeys = new Map<Partition, string[]>();
  private hasListedKeys = false;

  constructor(private readonly options: RecordStoreOptions) {}

  /** Loads the general partition and the sessions from `firstMonth` on. */
  async loadRecent(firstMonth: YearMonth): Promise<void> {
    this.unloadedKeys = groupPageKeys(await this.options.storage.getAllKeys());
    this.hasListedKeys = true;
    const partitions = [...this.unloadedKeys.keys()].filter(
      (partition) => partition === GENERAL_PARTITION || partition >= firstMonth,
    );
    await Promise.all(partitions.map((partition) => this.loadPartition(partition)));
  }

  /**
   * Loads the other months in batches, newest first. `latestUnloadedMonth` is `undefined` after the
   * last batch. Writes wait until then.
   */
  loadRemaining(
    onBatchLoaded: (
      changedPartitions: Partition[],
      latestUnloadedMonth: YearMonth | undefined,
    ) => void,
  ): Promise<void> {
    return this.queue.enqueue(async () => {
      const months = [...this.unloadedKeys.keys()].sort();
      while (months.length > 0) {
        await yieldToEventLoop();
        const results = await Promise.all(
          months.splice(-MONTHS_PER_BATCH).map((month) => this.loadPartition(month)),
        );
        onBatchLoaded(
          results.flatMap((partitions) => [...partitions]),
          months.at(-1),
        );
      }
    });
  }

  isFullyLoaded(): boolean {
    return this.hasListedKeys && this.unloadedKeys.size === 0;
  }

  /** `false` as soon as any page exists, even one that could not be read. */
  isEmpty(): boolean {
    return this.isFullyLoaded() && this.table.listPartitions().length === 0;
  }

  getRecord(id: string): StoredRecord | undefined {
    return this.table.getRecord(id);
  }

  listPartitions(): Partition[] {
    return this.table.listPartitions();
  }

  listRecords(partition: Partition): StoredRecord[] {
    return this.table.listRecords(partition);
  }

  listAllRecords(): StoredRecord[] {
    return this.listPartitions().flatMap((partition) => this.listRecords(partition));
  }

  /** Returns a live index, by id, of the records that satisfy `isQueued`. */
  getQueuedRecords(): ReadonlyMap<string, StoredRecord> {
    return this.table.queuedRecords;
  }

  /** Lists the pages that did not load completely. */
  listPageFaults(): readonly PageFault[] {
    return this.pageFaults;
  }

  /**
   * Applies changes atomically. `getChanges` runs after all earlier writes, so what it reads is
   * current. If storage rejects, the in-memory records stay as they were.
   */
  write(getChanges: () => RecordChanges): Promise<void> {
    return this.queue.enqueue(async () => {
      this.assertFullyLoaded();
      const pages = this.table.stageChanges(getChanges());
      await this.commitPages(pages, pages.map(toStorageEntry));
    });
  }

  /** Like `write`, for changes that are too many to prepare without yielding to the event loop. */
  writeBulk(getChanges: () => Promise<RecordChanges>, onProgress?: OnProgress): Promise<void> {
    return this.queue.enqueue(async () => {
      this.assertFullyLoaded();
      const pages = this.table.stageChanges(await getChanges());
      await this.commitPages(pages, await mapInTimeSlices(pages, toStorageEntry, onProgress));
    });
  }

  private assertFullyLoaded(): void {
    if (!this.isFullyLoaded()) {
      throw new Error('Cannot write records before all pages have loaded');
    }
  }

  private async commitPages(pages: Page[], entries: StorageEntry[]): Promise<void> {
    if (pages.length === 0) {
      return;
    }
    await this.options.storage.setMany(Object.fromEntries(entries));
    pages.forEach((page) => this.table.setPage(page));
    this.options.onWrite([...new Set(pages.map((page) => page.partition))]);
  }

  /** Returns `partition` and any other partition that held a duplicate of one of its records. */
  private async loadPartition(partition: Partition): Promise<Set<Partition>> {
    const { storage, onReadFault } = this.options;
    const keys = this.unloadedKeys.get(partition) ?? [];
    const results = await Promise.all(keys.map((key) => readPage(storage, key, partition)));
    const changedPartitions = new Set(
      results.flatMap(({ page }) => this.table.addLoadedPage(page)),
    );
    for (const { page, fault } of results) {
      if (fault) {
        this.pageFaults.push({
          key: page.key,
          fault,
          invalidEntryCount: page.invalidEntries.length,
        });
        onReadFault(fault);
      }
    }
    this.unloadedKeys.delete(partition);
    return changedPartitions;
  }
}
