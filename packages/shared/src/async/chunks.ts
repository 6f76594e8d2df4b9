import { yieldToEventLoop } from './wait';

/** Processes `items` in order, `chunkSize` at a time, and yields to the event loop in between. */
export async function processInChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
  processChunk: (chunk: Item[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += chunkSize) {
    if (start > 0) {
      await yieldToEventLoop();
    }
    await processChunk(items.slice(start, start + chunkSize));
  }
}
