import type { GeoPoint } from "../geometry"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

export const ASSET_TYPES = ["turbine", "inverter_block", "substation", "met_mast"] as const

export type AssetType = (typeof ASSET_TYPES)[number]

export const ASSET_TYPE_LABELS: Record<AssetType, string> = {
  turbine: "Turbine",
  inverter_block: "Inverter block",
  substation: "Substation",
  met_mast: "Met mast",
}

export const ASSET_HEALTH_STATES = ["ok", "watch", "fault", "offline"] as const

export type AssetHealth = (typeof ASSET_HEALTH_STATES)[number]

export const ASSET_HEALTH_LABELS: Record<AssetHealth, string> = {
  ok: "OK",
  watch: "Watch",
  fault: "Fault",
  offline: "Offline",
}

export interface Asset extends ProjectChild, CreatedByUser {
  type: AssetType
  label: string
  location: GeoPoint
  ratedPowerKw: number | null
  health: AssetHealth
  /** The inspection that `health` comes from. */
  healthSource: { recordId: string; observedAt: number } | null
}

/** The values that the rules require of a new asset in the fields that the server writes. */
export const NEW_ASSET_STATE = { health: "ok", healthSource: null } satisfies Partial<Asset>
