import { randomUUID } from "expo-crypto"
import type { AppConfig } from "@/lib/app-config"
import { createAccountServices } from "@/services/device/create-account-services"
import { expoFilePicker } from "@/services/device/expo-file-picker"
import { expoNetwork } from "@/services/device/expo-network"
import { encodePreview } from "@/services/device/expo-preview-encoder"
import { createFirebaseServices, type FirebaseClients } from "@/services/firebase/firebase-clients"
import type { Services } from "@/services/services"
import { BrowserDateInput } from "./browser-date-input"
import { browserLocation } from "./browser-location"
import { browserPrinting } from "./browser-printing"
import { createDownloadFileSharing } from "./download-file-sharing"
import { extractVideoFrame } from "./extract-video-frame"
import { createMapServices } from "./map/create-map-services"
import { opfsFileSystem } from "./opfs-file-system"
import { createViewers } from "./viewers/create-viewers"

export function createBrowserServices(config: AppConfig, firebase: FirebaseClients): Services {
  // Asks the browser not to evict unsent work when the disk runs low.
  void navigator.storage.persist()
  return {
    ...createFirebaseServices(firebase),
    ...createAccountServices(config),
    fileSystem: opfsFileSystem,
    network: expoNetwork,
    mediaStore: null,
    createId: randomUUID,
    getDeviceTimeMs: Date.now,
    map: createMapServices(config.mapStyleUrls),
    printing: browserPrinting,
    extractVideoFrame,
    viewers: createViewers(config.functionsUrl),
    DateInput: BrowserDateInput,
    location: browserLocation,
    encodePreview,
    openSystemSettings: null,
    filePicker: expoFilePicker,
    fileSharing: createDownloadFileSharing(),
  }
}
