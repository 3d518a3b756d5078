import { randomUUID } from "expo-crypto"
import type { AppConfig } from "@/lib/app-config"
import { expoNetwork } from "@/services/device/expo-network"
import { createFirebaseServices, type FirebaseClients } from "@/services/firebase/firebase-clients"
import type { Services } from "@/services/services"
import { createDownloadFileSharing } from "./download-file-sharing"
import { createMapServices } from "./map/create-map-services"
import { opfsFileSystem } from "./opfs-file-system"

export function createBrowserServices(config: AppConfig, firebase: FirebaseClients): Services {
  // Asks the browser not to evict unsent work when the disk runs low.
  void navigator.storage.persist()
  return {
    ...createFirebaseServices(firebase),
    fileSystem: opfsFileSystem,
    network: expoNetwork,
    mediaStore: null,
    createId: randomUUID,
    getDeviceTimeMs: Date.now,
    map: createMapServices(config.mapStyleUrls),
    fileSharing: createDownloadFileSharing(),
  }
}
