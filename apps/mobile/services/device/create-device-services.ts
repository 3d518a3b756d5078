import { randomUUID } from "expo-crypto"
import { Linking } from "react-native"
import type { AppConfig } from "@/lib/app-config"
import { createFirebaseServices, type FirebaseClients } from "@/services/firebase/firebase-clients"
import type { Services } from "@/services/services"
import { createAccountServices } from "./create-account-services"
import { deviceFileSystem } from "./device-file-system"
import { expoFilePicker } from "./expo-file-picker"
import { createExpoFileSharing } from "./expo-file-sharing"
import { expoLocation } from "./expo-location"
import { expoNetwork } from "./expo-network"
import { encodePreview } from "./expo-preview-encoder"
import { expoPrinting } from "./expo-printing"
import { extractVideoFrame } from "./extract-video-frame"
import { createMapServices } from "./map/create-map-services"
import { NativeDateInput } from "./native-date-input"
import { createViewers } from "./viewers/create-viewers"

export function createDeviceServices(config: AppConfig, firebase: FirebaseClients): Services {
  return {
    ...createFirebaseServices(firebase),
    ...createAccountServices(config),
    fileSystem: deviceFileSystem,
    network: expoNetwork,
    mediaStore: null,
    createId: randomUUID,
    getDeviceTimeMs: Date.now,
    map: createMapServices(config.mapStyleUrls),
    printing: expoPrinting,
    extractVideoFrame,
    viewers: createViewers(config.functionsUrl),
    DateInput: NativeDateInput,
    location: expoLocation,
    encodePreview,
    openSystemSettings: () => Linking.openSettings(),
    filePicker: expoFilePicker,
    fileSharing: createExpoFileSharing(),
  }
}
