import { splitIntoChunks } from './collections';

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** The number of records that a long operation handles between two progress reports. */
export const BATCH_SIZE = 1000;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processBatch` on consecutive batches, and lets the UI render between two of them. */
export async function processInBatches<T>(
  items: readonly T[],
  processBatch: (batch: T[], startIndex: number) => void | Promise<void>,
  onProgress: ProgressListener,
): Promise<void> {
  const batches = splitIntoChunks(items, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    if (index > 0) await yieldToEventLoop();
    await processBatch(batch, index * BATCH_SIZE);
    onProgress((index + 1) / batches.length);
  }
}
