import type { CalendarDate } from "../calendar-date"
import type { GeoPoint } from "../geometry"
import { type Phase, PHASES } from "../projects/project"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"
import { type Metric, METRICS } from "./metric"

export const ASSET_TYPES = ["turbine", "inverter_block", "substation", "met_mast"] as const

export type AssetType = (typeof ASSET_TYPES)[number]

export const ASSET_TYPE_LABELS: Record<AssetType, string> = {
  turbine: "Turbine",
  inverter_block: "Inverter block",
  substation: "Substation",
  met_mast: "Met mast",
}

/** firestore.rules repeats this limit. */
export const MAX_ASSET_LABEL_LENGTH = 80

export const ASSET_HEALTH_STATES = ["ok", "watch", "fault", "offline"] as const

export type AssetHealth = (typeof ASSET_HEALTH_STATES)[number]

export const ASSET_HEALTH_LABELS: Record<AssetHealth, string> = {
  ok: "OK",
  watch: "Watch",
  fault: "Fault",
  offline: "Offline",
}

/** What the server holds of an asset's readings, so that a phone fetches only blocks that exist. */
export interface ReadingSummary {
  /** The last date with a reading, by metric and then by year. Only those with readings are present. */
  lastDates: Partial<Record<Metric, Record<string, CalendarDate>>>
  /** Increases with each change. A cached block of an earlier revision may be stale. */
  revision: number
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

/** Returns the last date with a reading in each year and metric that has any, in ascending order. */
export function listLastReadingDates(
  assets: readonly Asset[],
  metrics: readonly Metric[] = METRICS,
): CalendarDate[] {
  return assets
    .flatMap(({ readingSummary }) =>
      metrics.flatMap((metric) => Object.values(readingSummary?.lastDates[metric] ?? {})),
    )
    .sort()
}

export function getLastReadingDate(
  assets: readonly Asset[],
  metrics?: readonly Metric[],
): CalendarDate | undefined {
  return listLastReadingDates(assets, metrics).at(-1)
}
