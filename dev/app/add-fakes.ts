import type { Services } from "@/services/services"
import { createFakeMediaStore } from "../fakes/fake-media-store"
import { getDevUrl } from "../settings"
import { createSwitchableNetwork, devSwitches } from "./dev-switches"

/** Returns the real `services` with a fake for each one that has no vendor. */
export function addFakes(services: Services): Services {
  const network = createSwitchableNetwork(services.network)
  const mediaStore = createFakeMediaStore({
    fileSystem: services.fileSystem,
    demoFilesUrl: getDevUrl("demoFiles"),
    shouldFailUpload: async () =>
      devSwitches.getState().areUploadsFailing || !(await network.getState()).isConnected,
  })
  return { ...services, network, mediaStore }
}
