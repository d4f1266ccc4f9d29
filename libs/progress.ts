/** Told how much of a long job is done, from 0 to 1. The job waits for it, so it can let a screen draw. */
export type OnProgress = (fraction: number) => void | Promise<void>;

/** Hands `items` to `job` a batch at a time. */
export async function inBatches<Item>(
  items: Item[],
  size: number,
  onProgress: OnProgress | undefined,
  job: (batch: Item[]) => unknown,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    const batch = items.slice(start, start + size);
    await job(batch);
    await onProgress?.((start + batch.length) / items.length);
  }
}

/** For a job of two stages, the first of which is `share` of the whole. */
export function splitProgress(
  onProgress: OnProgress | undefined,
  share: number,
): [OnProgress, OnProgress] {
  return [
    (fraction) => onProgress?.(fraction * share),
    (fraction) => onProgress?.(1 - (1 - fraction) * (1 - share)),
  ];
}
