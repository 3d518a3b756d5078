import type { AccountServices } from "./account-services"
import type { AuthService } from "./auth"
import type { CloudFunctions } from "./cloud-functions"
import type { DateInput } from "./date-input"
import type { FilePicker } from "./file-picker"
import type { FileSharing } from "./file-sharing"
import type { FileSystem } from "./file-system"
import type { LocationService } from "./location"
import type { MapServices } from "./map-services"
import type { MediaStore } from "./media-store"
import type { Network } from "./network"
import type { PreviewEncoder } from "./preview-encoder"
import type { Printing } from "./printing"
import type { RemoteDatabase } from "./remote-database"
import type { VideoFrameExtractor } from "./video-frames"
import type { Viewers } from "./viewers"

/** The services that the stores and the sync engine use. */
export interface SyncServices {
  auth: AuthService
  database: RemoteDatabase
  functions: CloudFunctions
  fileSystem: FileSystem
  network: Network
  /** Null in a build with no media vendor: original files then stay on the phone. */
  mediaStore: MediaStore | null
  map: Pick<MapServices, "offlineMaps">
  createId: () => string
  getDeviceTimeMs: () => number
}

/** Everything that differs between phone, browser and development. An entry point builds it. */
export interface Services extends SyncServices, AccountServices {
  map: MapServices
  printing: Printing
  extractVideoFrame: VideoFrameExtractor
  viewers: Viewers
  /** Null in a browser. */
  openSystemSettings: (() => Promise<void>) | null
  DateInput: DateInput
  location: LocationService
  encodePreview: PreviewEncoder
  filePicker: FilePicker
  fileSharing: FileSharing
}
