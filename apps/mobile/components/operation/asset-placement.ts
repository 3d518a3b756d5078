import type { GeoPoint } from "@acrewatt/domain/geometry"
import type { Asset } from "@acrewatt/domain/operation/asset"
import { getDistanceM } from "@acrewatt/geo/measurement"
import { minBy } from "es-toolkit"

/** An inspection drone works within about a tip height of its subject. */
const MAX_IMAGE_DISTANCE_M = 250

/** A position within this distance of an existing turbine is treated as that turbine. */
const SAME_TURBINE_DISTANCE_M = 100

type LocatedAsset = Pick<Asset, "id" | "label" | "type" | "location">

function findNearestAsset(
  assets: readonly LocatedAsset[],
  point: GeoPoint,
  maxDistanceM: number,
): LocatedAsset | undefined {
  const nearest = minBy(assets, ({ location }) => getDistanceM(point, location))
  return nearest && getDistanceM(point, nearest.location) <= maxDistanceM ? nearest : undefined
}

/** Returns the id of the asset that an image taken at `point` most likely shows. */
export function suggestImageAssetId(
  assets: readonly LocatedAsset[],
  point: GeoPoint | null,
): string | null {
  return (point && findNearestAsset(assets, point, MAX_IMAGE_DISTANCE_M)?.id) ?? null
}

/** Labels the `positions` that have no turbine yet, continuing from the highest T number in use. */
export function planNewTurbines(
  positions: GeoPoint[],
  assets: readonly LocatedAsset[],
): Pick<Asset, "label" | "location">[] {
  const turbines = assets.filter(({ type }) => type === "turbine")
  const lastNumber = Math.max(
    0,
    ...assets.map(({ label }) => Number(/^T-?(\d+)$/i.exec(label)?.[1] ?? 0)),
  )
  return positions
    .filter((position) => !findNearestAsset(turbines, position, SAME_TURBINE_DISTANCE_M))
    .map((location, index) => ({
      location,
      label: `T${String(lastNumber + index + 1).padStart(2, "0")}`,
    }))
}
