import { toTimestamp } from '../dates';
import { EPOCH_TIMESTAMP } from '../records';
import type { PageFault } from '../storage';
import type { Download } from './downloader';
import type { SyncProgress } from './sync-document';

/** Keeps the sync document under the 2 MB that Android can read back. It limits only the count. */
const MAX_UNREADABLE_ID_COUNT = 10_000;

type RefetchState = Pick<SyncProgress, 'refetchSince' | 'unreadableIds' | 'pageFaultSignature'>;

function getFaultSignature(pageFaults: readonly PageFault[]): string {
  return pageFaults
    .map(({ key, fault, invalidEntryCount }) => `${key}:${fault}:${invalidEntryCount}`)
    .sort()
    .join();
}

/** Returns the `since` of a launch's first pull, which recovers the records that the device lacks. */
export function getRefetchStart(progress: SyncProgress, pageFaults: readonly PageFault[]): string {
  // A page with an I/O error may have been readable, and have changed, since the last pull.
  const needsFullPull =
    getFaultSignature(pageFaults) !== progress.pageFaultSignature ||
    pageFaults.some(({ fault }) => fault === 'unreadable');
  return needsFullPull ? EPOCH_TIMESTAMP : (progress.refetchSince ?? progress.cursor);
}

/** Returns what remains to be fetched again once `download` is merged. */
export function getRefetchState(
  progress: SyncProgress,
  download: Download,
  pageFaults: readonly PageFault[],
): RefetchState {
  const unreadableRecords = [...download.records.values()].filter(
    ({ isUnreadable }) => isUnreadable,
  );
  const [firstStamp] = unreadableRecords.map(({ syncedAt }) => syncedAt).sort();
  let refetchSince = firstStamp ? toTimestamp(Date.parse(firstStamp) - 1) : null;
  let unreadableIds = unreadableRecords.map(({ id }) => id);

  if (progress.refetchSince !== null && progress.refetchSince < download.since) {
    refetchSince = progress.refetchSince;
    unreadableIds = unreadableIds.concat(
      progress.unreadableIds.filter((id) => !download.records.has(id)),
    );
  }
  return {
    refetchSince,
    unreadableIds: unreadableIds.slice(0, MAX_UNREADABLE_ID_COUNT),
    pageFaultSignature: getFaultSignature(pageFaults),
  };
}
