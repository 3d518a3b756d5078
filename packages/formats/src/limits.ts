import { UserFacingError } from "@acrewatt/domain/user-facing-error"

const BYTES_PER_MB = 1_000_000

export const MAX_FILE_BYTES = 100 * BYTES_PER_MB
export const MAX_UNPACKED_BYTES = 250 * BYTES_PER_MB
export const MAX_FEATURE_COUNT = 100_000

export function checkFileSize(byteCount: number): void {
  if (byteCount === 0) throw new UserFacingError("This file is empty.")
  if (byteCount > MAX_FILE_BYTES) {
    throw new UserFacingError(
      `This file is ${formatMegabytes(byteCount)}. The limit is ${formatMegabytes(MAX_FILE_BYTES)}.`,
    )
  }
}

export function checkUnpackedSize(byteCount: number): void {
  if (byteCount > MAX_UNPACKED_BYTES) {
    throw new UserFacingError(
      `This file unpacks to more than the limit of ${formatMegabytes(MAX_UNPACKED_BYTES)}.`,
    )
  }
}

export function checkFeatureCount(featureCount: number, maxCount = MAX_FEATURE_COUNT): void {
  if (featureCount > maxCount) {
    throw new UserFacingError(
      `This file has more than ${maxCount.toLocaleString("en-US")} features. ` +
        "Export only the area of the project and try again.",
    )
  }
}

/** Rounds up, so that a file just over a limit is not shown as equal to it. */
function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_MB)} MB`
}
