import type { SolarSettings } from "@acrewatt/domain/screening/screening-settings"
import { EndType, FillRule, inflatePaths, intersect, JoinType, rectClip } from "clipper2-ts"
import { sumBy } from "es-toolkit"
import { getPathsAreaHa } from "../planar/paths"
import { CENTIMETRES_PER_METRE } from "../planar/projection"
import type { Shape } from "../planar/shapes"
import { SOLAR_DENSITY_MW_PER_HA } from "../screening/capacity"
import { createBoundsSearch } from "./bounds-index"
import type { CapacityModel } from "./capacity-model"
import { GAP_MARGIN_CM, mergeParcels } from "./projected-parcel"

const ARC_TOLERANCE_CM = 50

/** Spreads the capacity evenly over `tiles` of buildable land. */
export function createSolarModel(tiles: Shape[], settings: SolarSettings): CapacityModel {
  const densityMwPerHa = SOLAR_DENSITY_MW_PER_HA[settings.arrayType]
  const clearanceCm =
    Math.round(settings.setbacksM.propertyLines * CENTIMETRES_PER_METRE) + GAP_MARGIN_CM
  const searchTiles = createBoundsSearch(tiles)

  return {
    estimatedMw: sumBy(tiles, (tile) => getPathsAreaHa(tile.paths)) * densityMwPerHa,
    clearanceCm,
    regions: tiles.map((tile) => tile.bounds),
    getSecuredMw(region, signedParcels) {
      const buildableLand = searchTiles(region).flatMap((tile) => tile.paths)
      if (buildableLand.length === 0 || signedParcels.length === 0) return 0
      const clearedLand = inflatePaths(
        mergeParcels(signedParcels),
        -clearanceCm,
        JoinType.Round,
        EndType.Polygon,
        undefined,
        ARC_TOLERANCE_CM,
      )
      const securedLand = intersect(buildableLand, rectClip(region, clearedLand), FillRule.NonZero)
      return getPathsAreaHa(securedLand) * densityMwPerHa
    },
  }
}
