import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getDateInMonth,
  getToday,
  getYearMonth,
  shiftDate,
  shiftDateByMonths,
  type YearMonth,
} from '../dates';
import type { Clock, KeyValueStorage, RandomSource } from '../device';
import { groupSessionsByDay, type PracticeDay } from '../practice';
import {
  filterLiveRecords,
  getNextUpdatedAt,
  hasKind,
  isValidRecord,
  type RecordDraft,
  type RecordKind,
  type RecordOfKind,
  type StoredRecord,
} from '../records';
import { GENERAL_PARTITION, type Partition, type ReadFaultListener, RecordStore } from '../storage';
import { type PracticeData, readGeneralData } from './practice-data';

export interface RepositoryDependencies {
  storage: KeyValueStorage;
  clock: Clock;
  random: RandomSource;
  onReadFault: ReadFaultListener;
}

/** The first screen shows the current week, so start-up waits for these days only. */
const RECENT_DAY_COUNT = 7;

/** Reads and writes the player's records, and publishes them as `PracticeData`. */
export class Repository {
  readonly state: StoreApi<PracticeData>;
  readonly records: RecordStore;
  readonly clock: Clock;
  readonly random: RandomSource;
  private readonly daysByMonth = new Map<YearMonth, PracticeDay[]>();
  private historyLoad: Promise<void> = Promise.resolve();

  constructor({ storage, clock, random, onReadFault }: RepositoryDependencies) {
    this.clock = clock;
    this.random = random;
    this.records = new RecordStore({
      storage,
      onReadFault,
      onWrite: (partitions) => this.publishData(partitions),
    });
    this.state = createStore<PracticeData>(() => ({
      ...readGeneralData([]),
      isOnboarded: false,
      history: new Map(),
      partialHistoryStart: null,
    }));
  }

  /** Resolves once recent data is published. Older months follow in the background. */
  async load(): Promise<void> {
    const firstMonth = getYearMonth(shiftDate(getToday(this.clock), -RECENT_DAY_COUNT));
    await this.records.loadRecent(firstMonth);
    if (this.records.isFullyLoaded()) {
      this.publishData(this.records.listPartitions());
      return;
    }
    this.publishData(this.records.listPartitions(), getDateInMonth(firstMonth, 1));
    this.historyLoad = this.records.loadRemaining((partitions, latestUnloadedMonth) =>
      this.publishData(
        partitions,
        latestUnloadedMonth ? shiftDateByMonths(getDateInMonth(latestUnloadedMonth, 1), 1) : null,
      ),
    );
  }

  waitForHistory(): Promise<void> {
    return this.historyLoad;
  }

  getData(): PracticeData {
    return this.state.getState();
  }

  /** Tombstones are returned too. */
  findRecord<Kind extends RecordKind>(kind: Kind, id: string): RecordOfKind<Kind> | undefined {
    const record = this.records.getRecord(id);
    return hasKind(record, kind) ? record : undefined;
  }

  /** Stores each draft as a new revision, atomically. `getDrafts` sees all earlier saves. */
  saveDrafts(getDrafts: () => readonly RecordDraft[]): Promise<void> {
    return this.records.write(() => ({
      upserts: getDrafts().map((draft) => this.createRevision(draft)),
    }));
  }

  /** Call it inside `records.write`, so that the previous revision is current. */
  createRevision(draft: RecordDraft | StoredRecord): StoredRecord {
    const previous = this.records.getRecord(draft.id);
    const record = {
      // Preserves the fields that a newer release added.
      ...previous,
      ...draft,
      updatedAt: getNextUpdatedAt(previous, this.clock.getTime()),
      rev: this.random.createUuid().slice(-12),
      syncedAt: null,
    };
    if (!isValidRecord(record)) {
      throw new Error(`Record ${draft.id} does not satisfy the schema of kind "${draft.kind}"`);
    }
    return record;
  }

  private indexMonth(month: YearMonth): void {
    const sessions = filterLiveRecords(this.records.listRecords(month), 'session');
    if (sessions.length === 0) {
      this.daysByMonth.delete(month);
    } else {
      this.daysByMonth.set(month, groupSessionsByDay(month, sessions));
    }
  }

  private publishData(
    changedPartitions: readonly Partition[],
    partialHistoryStart: PracticeData['partialHistoryStart'] = null,
  ): void {
    const months = changedPartitions.filter((partition) => partition !== GENERAL_PARTITION);
    months.forEach((month) => this.indexMonth(month));
    this.state.setState({
      ...(changedPartitions.includes(GENERAL_PARTITION) &&
        readGeneralData(this.records.listRecords(GENERAL_PARTITION))),
      isOnboarded: !this.records.isEmpty(),
      history: new Map(this.daysByMonth),
      partialHistoryStart,
    });
  }
}
