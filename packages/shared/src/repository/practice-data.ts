import { type LocalDate, toEpochDay } from '../dates';
import {
  type AreaCatalog,
  buildAreaCatalog,
  computeStreaks,
  findLatestSession,
  type PracticeHistory,
  type RestDays,
} from '../practice';
import {
  type Area,
  filterLiveRecords,
  type Piece,
  readSettings,
  type Settings,
  type StoredRecord,
} from '../records';

interface GeneralData {
  settings: Settings;
  areas: AreaCatalog;
  restDays: RestDays;
  pieces: ReadonlyMap<string, Piece>;
}

/** An immutable view of the stored records, without tombstones. */
export interface PracticeData extends GeneralData {
  isOnboarded: boolean;
  history: PracticeHistory;
  /** While older months are loading, the first date that `history` covers. Then `null`. */
  partialHistoryStart: LocalDate | null;
}

/** A value is `null` while months that could change it are loading. */
export interface KnownStreaks {
  current: number | null;
  best: number | null;
}

export function readGeneralData(records: readonly StoredRecord[]): GeneralData {
  const settings = readSettings(filterLiveRecords(records, 'setting'));
  return {
    settings,
    areas: buildAreaCatalog(filterLiveRecords(records, 'area'), settings.language),
    restDays: new Set(filterLiveRecords(records, 'rest-day').map(({ date }) => toEpochDay(date))),
    pieces: new Map(filterLiveRecords(records, 'piece').map((piece) => [piece.id, piece])),
  };
}

export function getKnownStreaks(data: PracticeData, today: LocalDate): KnownStreaks {
  const { current, currentStartDay, best } = computeStreaks(data.history, today, data.restDays);
  if (data.partialHistoryStart === null) {
    return { current, best };
  }
  const startsInLoadedRange = currentStartDay > toEpochDay(data.partialHistoryStart);
  return { current: startsInLoadedRange ? current : null, best: null };
}

/** Returns the area that pickers preselect: the last one practised, or else the first. */
export function findSuggestedArea({ areas, history }: PracticeData): Area | undefined {
  const latestSession = findLatestSession(history);
  const latestArea = latestSession && areas.byId.get(latestSession.areaId);
  return latestArea && !latestArea.archived ? latestArea : areas.active[0];
}
