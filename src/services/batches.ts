import type { ProgressListener } from './appModel';

/** Bounds the parsed sessions in memory, and the parsing between two storage calls, during which nothing renders. */
const BATCH_SIZE = 25;

export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = items.length;
  onProgress?.({ completedCount: 0, totalCount });
  for (let startIndex = 0; startIndex < totalCount; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await processBatch(batch);
    onProgress?.({ completedCount: startIndex + batch.length, totalCount });
  }
}
