import { yieldToEventLoop } from './wait';

/** Receives the completed fraction of a job, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

const TIME_SLICE_MILLISECONDS = 25;

/** Maps the progress of one step onto the range from `start` to `end` of the whole job. */
export function scaleProgress(
  onProgress: OnProgress | undefined,
  start: number,
  end: number,
): OnProgress {
  return (fraction) => onProgress?.(start * (1 - fraction) + end * fraction);
}

/** Like `items.map`, but reports progress and yields to the event loop after each time slice. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStart >= TIME_SLICE_MILLISECONDS) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
      sliceStart = Date.now();
    }
    results.push(mapItem(item));
  }
  onProgress?.(1);
  return results;
}
