import type { GeoPoint } from "../geometry"
import { getNaturalSortKey } from "../natural-sort-key"
import { type Phase, PHASES, type Technology } from "../projects/project"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"
import type { ReadingSummary } from "./reading-summary"

export const ASSET_TYPES = ["turbine", "inverter_block", "substation", "met_mast"] as const

export type AssetType = (typeof ASSET_TYPES)[number]

export const ASSET_TYPE_LABELS: Record<AssetType, string> = {
  turbine: "Turbine",
  inverter_block: "Inverter block",
  substation: "Substation",
  met_mast: "Met mast",
}

/** The built-in inspection template for each type. */
export const INSPECTION_TEMPLATE_IDS: Record<AssetType, string> = {
  turbine: "turbine-inspection",
  inverter_block: "solar-inspection",
  substation: "equipment-inspection",
  met_mast: "equipment-inspection",
}

/** firestore.rules repeats these limits. */
export const MAX_ASSET_LABEL_LENGTH = 80
export const MIN_RATED_POWER_KW = 0.1
export const MAX_RATED_POWER_KW = 5_000_000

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
  readingSummary: ReadingSummary | null
}

/** The values that the rules require of a new asset in the fields that the server writes. */
export const NEW_ASSET_STATE = {
  health: "ok",
  healthSource: null,
  readingSummary: null,
} satisfies Partial<Asset>

export const ASSETS_CLOSED_MESSAGE = "Assets open when the project reaches construction."

export function isAssetPhase(phase: Phase): boolean {
  return PHASES.indexOf(phase) >= PHASES.indexOf("construction")
}

export function getDefaultAssetType(technology: Technology): AssetType {
  return technology === "solar" ? "inverter_block" : "turbine"
}

export function matchesHealthOrType(
  asset: Asset,
  filter: AssetHealth | AssetType | "all",
): boolean {
  return filter === "all" || asset.health === filter || asset.type === filter
}

/** A substation meters the energy of other assets, so totals leave it out. */
export function isGenerator({ type }: Pick<Asset, "type">): boolean {
  return type === "turbine" || type === "inverter_block"
}

export function getLabelSortKey({ label }: Pick<Asset, "label">): string {
  return getNaturalSortKey(label)
}
