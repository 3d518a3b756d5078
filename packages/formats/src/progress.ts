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
