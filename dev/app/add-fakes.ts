import type { Services } from "@/services/services"
import { createFakeBilling, type FakeBilling } from "../fakes/fake-billing"
import { createFakeMediaStore } from "../fakes/fake-media-store"
import { getDevUrl } from "../settings"
import { createSwitchableNetwork, devSwitches } from "./dev-switches"

export interface DevServices extends Services {
  billing: FakeBilling
}

/** Returns the real `services` with a fake for each one that has no vendor. */
export function addFakes(services: Services): DevServices {
  const network = createSwitchableNetwork(services.network)
  const mediaStore = createFakeMediaStore({
    fileSystem: services.fileSystem,
    demoFilesUrl: getDevUrl("demoFiles"),
    isUploadSlow: () => devSwitches.getState().areUploadsSlow,
    shouldFailUpload: async () =>
      devSwitches.getState().areUploadsFailing || !(await network.getState()).isConnected,
  })
  const billing = createFakeBilling({
    fileSystem: services.fileSystem,
    createId: services.createId,
    getStoreResponse: async () =>
      (await network.getState()).isConnected ? devSwitches.getState().storeResponse : "unreachable",
  })
  return { ...services, network, mediaStore, billing }
}
