import { UserFacingError } from "@acrewatt/domain/user-facing-error"

/** A temporary file that the system may remove at any time. Copy it before recording it. */
export interface PickedFile {
  uri: string
  fileName: string
  mimeType: string
  /** Null if the file's provider does not report it. */
  sizeBytes: number | null
}

export type CameraMediaType = "photo" | "video"

export class CameraDeniedError extends UserFacingError {
  constructor() {
    super("Camera access is off. Allow it in Settings, or choose from your library.")
  }
}

/** The system's pickers. Each method resolves with an empty array if the user cancels. */
export interface FilePicker {
  /** Rejects with `CameraDeniedError` if the camera permission is denied. */
  captureMedia: (type: CameraMediaType) => Promise<PickedFile[]>
  /** Picks any number of items from the photo library, which needs no permission. */
  pickMedia: (type: CameraMediaType) => Promise<PickedFile[]>
  /** Picks one file of any type by default. */
  pickFiles: (options?: { mimeTypes?: string[]; allowsMultiple?: boolean }) => Promise<PickedFile[]>
  /** Returns, once, what was captured or picked after Android had terminated the app's process. */
  getPendingFiles: () => Promise<PickedFile[]>
}
