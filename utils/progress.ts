/** Takes the completed share of a task, from 0 to 1. Awaiting it lets the UI render. */
export type ReportProgress = (fraction: number) => Promise<void>;

const BATCH_SIZE = 250;

/** Passes `items` to `processBatch` in slices, and reports progress after each. */
export async function runInBatches<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  processBatch: (batch: Item[]) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    processBatch(batch);
    await reportProgress((startIndex + batch.length) / items.length);
  }
}
