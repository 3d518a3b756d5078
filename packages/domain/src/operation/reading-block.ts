import type { ProjectChild } from "../sync/synced-document"

/** The readings of one asset and metric in one period. */
export interface ReadingBlock extends ProjectChild {
  assetId: string
  metric: string
  period: string
}
