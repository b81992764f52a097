import type { ProgressListener } from './appModel';

/** Bounds the parsed sessions in memory, and the time for which parsing blocks rendering. */
const BATCH_SIZE = 25;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batchCount = Math.ceil(items.length / BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE));
}

/** Yields to the event loop between batches, so that progress renders even when a batch makes no storage call. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<void> | void,
  onProgress?: ProgressListener,
): Promise<void> {
  let completedCount = 0;
  onProgress?.({ completedCount, totalCount: items.length });
  for (const batch of splitIntoBatches(items)) {
    if (completedCount > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    await processBatch(batch);
    completedCount += batch.length;
    onProgress?.({ completedCount, totalCount: items.length });
  }
}
