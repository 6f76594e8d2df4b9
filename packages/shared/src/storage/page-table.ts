import { isNewerRevision, isQueued, type StoredRecord } from '../records';
import { createPage, MAX_RECORDS_PER_PAGE, type Page } from './page';
import { formatPageKey, getPartition, type Partition } from './partition';

export interface RecordChanges {
  upserts: readonly StoredRecord[];
  /** Ids to erase without leaving a tombstone. */
  removedIds?: readonly string[];
}

/** The in-memory copy of the stored pages, indexed by partition and by record id. */
export class PageTable {
  readonly queuedRecords = new Map<string, StoredRecord>();
  private readonly pagesByKey = new Map<string, Page>();
  private readonly keysByPartition = new Map<Partition, Set<string>>();
  private readonly keysByRecordId = new Map<string, string>();

  getRecord(id: string): StoredRecord | undefined {
    return this.findPage(id)?.records.get(id);
  }

  listPartitions(): Partition[] {
    return [...this.keysByPartition.keys()];
  }

  listRecords(partition: Partition): StoredRecord[] {
    return [...(this.keysByPartition.get(partition) ?? [])].flatMap((key) => [
      ...(this.pagesByKey.get(key)?.records.values() ?? []),
    ]);
  }

  /**
   * A record that was saved while its page was unreadable exists twice. The newer copy wins.
   * Returns the partitions whose records changed.
   */
  addLoadedPage(page: Page): Partition[] {
    const changedPartitions = [page.partition];
    for (const record of page.records.values()) {
      const duplicate = this.getRecord(record.id);
      if (duplicate) {
        const stalePage = isNewerRevision(record, duplicate) ? this.findPage(record.id) : page;
        stalePage?.records.delete(record.id);
        changedPartitions.push(getPartition(duplicate));
      }
    }
    this.setPage(page);
    return changedPartitions;
  }

  setPage(page: Page): void {
    for (const id of this.pagesByKey.get(page.key)?.records.keys() ?? []) {
      // A record that moved may already be indexed under its new page.
      if (!page.records.has(id) && this.keysByRecordId.get(id) === page.key) {
        this.queuedRecords.delete(id);
      }
    }
    this.pagesByKey.set(page.key, page);
    const partitionKeys = this.keysByPartition.get(page.partition) ?? new Set<string>();
    this.keysByPartition.set(page.partition, partitionKeys.add(page.key));
    for (const record of page.records.values()) {
      this.keysByRecordId.set(record.id, page.key);
      if (isQueued(record)) {
        this.queuedRecords.set(record.id, record);
      } else {
        this.queuedRecords.delete(record.id);
      }
    }
  }

  /** Returns changed copies of the pages that `changes` affects. The table is not modified. */
  stageChanges({ upserts, removedIds = [] }: RecordChanges): Page[] {
    const stagedPages = new Map<string, Page>();
    const stagePage = (page: Page): Page => {
      const stagedPage = stagedPages.get(page.key) ?? { ...page, records: new Map(page.records) };
      stagedPages.set(page.key, stagedPage);
      return stagedPage;
    };

    for (const id of removedIds) {
      const page = this.findPage(id);
      if (page) {
        stagePage(page).records.delete(id);
      }
    }
    for (const record of new Map(upserts.map((upsert) => [upsert.id, upsert])).values()) {
      const partition = getPartition(record);
      const sourcePage = this.findPage(record.id);
      const targetPage =
        sourcePage?.partition === partition
          ? sourcePage
          : this.findPageWithCapacity(partition, stagedPages);
      if (sourcePage && sourcePage !== targetPage) {
        stagePage(sourcePage).records.delete(record.id);
      }
      stagePage(targetPage).records.set(record.id, record);
    }
    return [...stagedPages.values()];
  }

  private findPage(recordId: string): Page | undefined {
    const key = this.keysByRecordId.get(recordId);
    const page = key === undefined ? undefined : this.pagesByKey.get(key);
    return page?.records.has(recordId) ? page : undefined;
  }

  private findPageWithCapacity(partition: Partition, stagedPages: Map<string, Page>): Page {
    for (let pageIndex = 0; ; pageIndex += 1) {
      const key = formatPageKey(partition, pageIndex);
      const page = stagedPages.get(key) ?? this.pagesByKey.get(key) ?? createPage(key, partition);
      if (page.isWritable && page.records.size < MAX_RECORDS_PER_PAGE) {
        return page;
      }
    }
  }
}
