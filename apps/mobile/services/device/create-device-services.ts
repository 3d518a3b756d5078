import { randomUUID } from "expo-crypto"
import type { AppConfig } from "@/lib/app-config"
import { createFirebaseServices, type FirebaseClients } from "@/services/firebase/firebase-clients"
import type { Services } from "@/services/services"
import { deviceFileSystem } from "./device-file-system"
import { createExpoFileSharing } from "./expo-file-sharing"
import { expoNetwork } from "./expo-network"
import { createMapServices } from "./map/create-map-services"

export function createDeviceServices(config: AppConfig, firebase: FirebaseClients): Services {
  return {
    ...createFirebaseServices(firebase),
    fileSystem: deviceFileSystem,
    network: expoNetwork,
    mediaStore: null,
    createId: randomUUID,
    getDeviceTimeMs: Date.now,
    map: createMapServices(config.mapStyleUrls),
    fileSharing: createExpoFileSharing(),
  }
}
