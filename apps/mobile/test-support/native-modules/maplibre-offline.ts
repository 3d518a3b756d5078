import type { OfflinePackCreateOptions, OfflinePackStatus } from "@maplibre/maplibre-react-native"

type PackStatus = Pick<OfflinePackStatus, "state" | "percentage" | "completedResourceSize">

interface MockPack {
  id: string
  options: OfflinePackCreateOptions
  metadata: OfflinePackCreateOptions["metadata"]
  status: () => Promise<PackStatus>
  emitStatus: (status: PackStatus) => void
  emitError: (message: string) => void
}

/** The packs in the native database. A download advances only when a test emits its status. */
export const offlinePacks = new Map<string, MockPack>()

let createdPackCount = 0

export const OfflineManager = {
  async createPack(
    options: OfflinePackCreateOptions,
    onProgress: (pack: MockPack, status: PackStatus) => void,
    onError: (pack: MockPack, error: { message: string }) => void,
  ) {
    let currentStatus: PackStatus = { state: "active", percentage: 0, completedResourceSize: 0 }
    createdPackCount += 1
    const pack: MockPack = {
      id: `pack-${createdPackCount}`,
      options,
      metadata: options.metadata,
      status: async () => currentStatus,
      emitStatus(status) {
        currentStatus = status
        onProgress(pack, status)
      },
      emitError: (message) => onError(pack, { message }),
    }
    offlinePacks.set(pack.id, pack)
    return pack
  },
  getPacks: async () => [...offlinePacks.values()],
  deletePack: async (id: string) => void offlinePacks.delete(id),
  removeListener() {},
}
