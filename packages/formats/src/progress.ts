/**
 * Receives the completed fraction of a long operation, from 0 to 1. The operation awaits it between
 * short steps, so the caller can yield to the UI there, or throw to cancel.
 */
export type ReportProgress = (fraction: number) => void | Promise<void>

/** Returns a reporter that maps 0 to 1 onto the range from `start` to `end` of `onProgress`. */
export function scaleProgress(
  onProgress: ReportProgress | undefined,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => onProgress?.(start + fraction * (end - start))
}

/** Maps `items` like `Array.prototype.map`, and awaits `onProgress` before each of them. */
export async function mapInSteps<Item, Result>(
  items: readonly Item[],
  onProgress: ReportProgress | undefined,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = []
  for (const item of items) {
    await onProgress?.(results.length / items.length)
    results.push(mapItem(item))
  }
  return results
}
