import type { MediaKind } from "@acrewatt/domain/media/media-item"

export interface MediaFile {
  uri: string
  kind: MediaKind
  mimeType: string
  sizeBytes: number
}

/** Shared storage for original files. */
export interface MediaStore {
  /**
   * Stores `file`, replacing any earlier one with this `key`. `onProgress` takes a fraction from 0
   * to 1; an upload that stops reporting counts as stalled. Rejects a file over its size limit.
   */
  put: (key: string, file: MediaFile, onProgress: (fraction: number) => void) => Promise<void>
  /** Rejects if nothing is stored under `key`. */
  getUrl: (key: string) => Promise<string>
  /** A missing `key` is not an error. */
  remove: (key: string) => Promise<void>
}
