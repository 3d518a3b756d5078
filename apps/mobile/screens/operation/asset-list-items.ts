import {
  type Asset,
  ASSET_HEALTH_LABELS,
  type AssetHealth,
  type AssetType,
  getLabelSortKey,
  matchesHealthOrType,
} from "@acrewatt/domain/operation/asset"
import type { Production } from "@acrewatt/domain/operation/energy"
import type { FleetOutput } from "@acrewatt/domain/operation/fleet-output"
import { getShortfallRatio } from "@acrewatt/domain/operation/underperformance"
import { sortByKeys } from "@acrewatt/domain/sort-by-keys"
import { pick } from "es-toolkit"

export const HEALTH_STATES_BY_SEVERITY: readonly AssetHealth[] = ["fault", "offline", "watch", "ok"]

export type AssetFilter = "all" | AssetHealth | "low_output" | "flight_due" | AssetType

export const ASSET_FILTER_LABELS: Record<AssetFilter, string> = {
  all: "All",
  ...pick(ASSET_HEALTH_LABELS, HEALTH_STATES_BY_SEVERITY),
  low_output: "Low output",
  flight_due: "Flight due",
  turbine: "Turbines",
  inverter_block: "Inverter blocks",
  substation: "Substations",
  met_mast: "Met masts",
}

export interface AssetListItem {
  asset: Asset
  production: Production | null
  /** Null unless the asset is flagged for low output. */
  shortfallRatio: number | null
  isFlightDue: boolean
}

/** Returns the assets by health, then by shortfall, then by label. */
export function listAssetsBySeverity(
  assets: readonly Asset[],
  fleetOutput: FleetOutput | null,
  dueAssetIds: ReadonlySet<string>,
): AssetListItem[] {
  const items = assets.map((asset) => {
    const underperformance = fleetOutput?.underperformanceByAssetId.get(asset.id)
    return {
      asset,
      production: fleetOutput?.productionByAssetId.get(asset.id) ?? null,
      shortfallRatio: underperformance ? getShortfallRatio(underperformance) : null,
      isFlightDue: dueAssetIds.has(asset.id),
    }
  })
  return sortByKeys(items, ({ asset, shortfallRatio }) => [
    HEALTH_STATES_BY_SEVERITY.indexOf(asset.health),
    -(shortfallRatio ?? 0),
    getLabelSortKey(asset),
  ])
}

export function matchesFilter(
  { asset, shortfallRatio, isFlightDue }: AssetListItem,
  filter: AssetFilter,
): boolean {
  if (filter === "low_output") return shortfallRatio !== null
  if (filter === "flight_due") return isFlightDue
  return matchesHealthOrType(asset, filter)
}
